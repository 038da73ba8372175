import type { ViewStyle } from "react-native";

/** A CSS gradient as a background, under React Native's name and the browser's. */
export function gradient(css: string): ViewStyle & { backgroundImage: string } {
  return { experimental_backgroundImage: css, backgroundImage: css };
}
