import { getLocales } from "react-native-localize";

import type { Languages } from "../Languages";

export const languages: Languages = {
  preferred: () => getLocales().map(({ languageTag }) => languageTag),
};
