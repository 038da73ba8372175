import { getLocales } from "react-native-localize";

import type { Languages } from "../Device";

export const languages: Languages = {
  preferred: () => getLocales().map(({ languageTag }) => languageTag),
};
