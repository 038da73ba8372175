import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from "react-native-paper";

import { colors } from "./tokens";
import { fonts } from "./typography";

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    ...colors,
    surface: colors.card,
    surfaceVariant: colors.raised,
    onBackground: colors.text,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
  },
};
