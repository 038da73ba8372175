import { splitGraphemes } from "unicode-segmenter/grapheme";

import { t } from "#/core/i18n";

/** The shared picture, in pixels, whatever the phone's density. */
export const PAPER = { width: 1170, height: 1404 } as const;

/** 29 modules of 30 pixels, so no edge is blurred, in a quiet zone of five. */
export const CODE_SIZE = 870;
export const QUIET_ZONE = (PAPER.width - CODE_SIZE) / 2;

const NAME_WIDTH = 1050;
const LARGEST_NAME = 92;

/** SVG cannot measure or shrink text, so widths in ems are guessed on the wide side. */
function emsOf(character: string): number {
  const letter = character.normalize("NFD").charAt(0);
  if (/[ .,'Ifijlrt]/.test(letter)) return 0.45;
  if (/[MWmw@%]/.test(letter)) return 1.05;
  if (/[a-z]/.test(letter)) return 0.62;
  return /^[!-~а-я]$/.test(character) ? 0.85 : 1.3;
}

/** The font size at which the name fits on one line. */
export function nameSize(name: string): number {
  const ems = [...splitGraphemes(name)].reduce(
    (sum, character) => sum + emsOf(character),
    0,
  );
  return Math.min(LARGEST_NAME, Math.floor(NAME_WIDTH / ems));
}

/** Keeps every script, and drops the signs that mean something in a path. */
export function fileNameOf(name: string): string {
  const words = name.match(/[\w\u00C0-\uFFFF]+/g) ?? [];
  // At four bytes a code point, this stays inside a file name's 255.
  return [...[t("common.appName"), ...words].join("-")].slice(0, 50).join("");
}
