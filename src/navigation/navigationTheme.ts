import { DarkTheme, type Theme } from "@react-navigation/native";

import { colors } from "#/ui/tokens";

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, ...colors, border: colors.track },
};
