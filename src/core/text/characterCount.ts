import { countGraphemes } from "unicode-segmenter/grapheme";

/** Counts as a reader does: a family emoji or an accented letter is one. */
export function characterCount(text: string): number {
  return countGraphemes(text.trim());
}
