import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** One character can be any length, with enough accents piled on it. */
const MAX_CODE_UNITS = 1000;

/** Spaces, controls, joiners, direction marks, lone accents and blank letters. */
const NOTHING_VISIBLE =
  /^[\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A label or a name as it is stored and compared. */
export function cleanText(typed: string): string {
  return NOTHING_VISIBLE.test(typed) ? "" : typed.normalize("NFC").trim();
}

/** Counts as a reader does: a family emoji or an accented letter is one. */
export function characterCount(text: string): number {
  return countGraphemes(text.trim());
}

export function isTooLong(text: string, maxCharacters: number): boolean {
  return text.length > MAX_CODE_UNITS || characterCount(text) > maxCharacters;
}

/** The longest start of the text that is not too long, with `ending` after it. */
export function cutToFit(
  text: string,
  maxCharacters: number,
  ending = "",
): string {
  let start = "";
  for (const character of splitGraphemes(text)) {
    if (isTooLong(start + character + ending, maxCharacters)) break;
    start += character;
  }
  return cleanText(start + ending);
}

/** For a label or a name inside other text, which it must never reorder. */
export function isolated(text: string): string {
  const plain = text.replace(DIRECTION_MARKS, "");
  // The first mark keeps a line that starts with the label from running right to left.
  return RIGHT_TO_LEFT.test(plain) ? `\u200E\u2068${plain}\u2069` : plain;
}
