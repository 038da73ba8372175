export const colors = {
  background: "#0D0F1C",
  card: "#171A2C",
  raised: "#21253C",
  track: "#323753",
  outline: "#7E82A0",
  text: "#F2F0FA",
  muted: "#A9ACC6",
  primary: "#FFB86B",
  onPrimary: "#2E1600",
  primaryContainer: "#4A2E0E",
  onPrimaryContainer: "#FFDDB8",
  secondary: "#BFC2FF",
  secondaryContainer: "#33376B",
  onSecondaryContainer: "#E0E0FF",
  error: "#FFB4AB",
  errorContainer: "#7A1C1C",
  success: "#8FDDB0",
  scrim: "rgba(5, 6, 12, 0.6)",
  pressed: "rgba(242, 240, 250, 0.14)",
} as const;

export type ColorName = keyof typeof colors;

/** Each band at night, early, at dawn and by day. */
export const skyColors = {
  top: ["#0D0F1C", "#12132E", "#1B1B45", "#2F3272"],
  middle: ["#141633", "#43295E", "#6B3468", "#9C4E72"],
  horizon: ["#2B2350", "#C4605A", "#F08A5D", "#FFC27D"],
} as const;

export const sunColors = { top: "#FFE6B0", bottom: "#FF9E57" } as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 24,
  xl: 32,
} as const;

export const radius = {
  small: 12,
  medium: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const TOUCH_TARGET = 48;

export const motion = { quick: 150, calm: 250 } as const;
