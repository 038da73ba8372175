import type { TextStyle } from "react-native";

/** Named after the files in `assets/fonts`, which is how Android finds them. */
export const fonts = {
  light: "Outfit-Light",
  regular: "Outfit-Regular",
  medium: "Outfit-Medium",
  semiBold: "Outfit-SemiBold",
} as const;

function face(
  weight: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily: fonts[weight], fontSize, lineHeight };
}

export const typography = {
  giant: face("light", 96, 104),
  huge: face("light", 56, 64),
  figure: face("regular", 44, 52),
  display: face("medium", 44, 52),
  headline: face("medium", 32, 40),
  title: face("medium", 22, 28),
  action: face("semiBold", 18, 24),
  lead: face("regular", 18, 24),
  body: face("regular", 16, 22),
  strong: face("medium", 16, 22),
  label: face("medium", 14, 20),
  caption: face("regular", 14, 18),
} as const;

export type TextVariant = keyof typeof typography;

/** Text that is large already grows less with the phone's text size. */
export const maxTextScale: Partial<Record<TextVariant, number>> = {
  giant: 1,
  huge: 1,
  figure: 1.2,
  display: 1.2,
  headline: 1.3,
  title: 1.6,
};

/** The same for text that lies over something in use. */
export const FLOATING_TEXT_SCALE = 1.3;
