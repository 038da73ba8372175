import { splitGraphemes } from "unicode-segmenter/grapheme";

import { t } from "#/core/i18n";
import { listText } from "#/core/text/listText";
import { cleanText, isTooLong } from "#/core/text/userText";

export const MAX_NAME_LENGTH = 30;
/** How many names one line of a row has room for. */
export const NAMED_IN_A_ROW = 3;

export interface Named {
  name: string;
}

/** One line with single spaces, whatever was pasted. */
export function tidyName(typed: string): string {
  return cleanText(typed.replace(/[\s\p{Cc}\u200B]+/gu, " "));
}

/** Case, composition and unseen marks are not enough to tell two names apart. */
export function isSameName(one: string, other: string): boolean {
  return comparable(one) === comparable(other);
}

function comparable(name: string): string {
  return tidyName(name.replace(/\p{Cf}/gu, "")).toLowerCase();
}

/** Names differ, because in the morning the name is all that says where to go. */
export function nameFault(
  name: string,
  others: Named[],
): "empty" | "tooLong" | "taken" | undefined {
  if (name === "") return "empty";
  if (isTooLong(name, MAX_NAME_LENGTH)) return "tooLong";
  if (others.some((other) => isSameName(other.name, name))) return "taken";
}

/** For a name that nobody typed: cut to fit, and "Kitchen 2" if it is taken. */
export function freeName(wanted: string, others: Named[]): string {
  const taken = new Set(others.map(({ name }) => comparable(name)));
  let name = fitted(wanted, "");
  for (let number = 2; taken.has(comparable(name)); number += 1) {
    name = fitted(wanted, ` ${number}`);
  }
  return name;
}

function fitted(wanted: string, ending: string): string {
  let start = "";
  for (const character of splitGraphemes(wanted)) {
    const longer = start + character;
    if (isTooLong(longer + ending, MAX_NAME_LENGTH)) break;
    start = longer;
  }
  return tidyName(start + ending);
}

/** "A, B and C". With more than `limit` names, "A, B and 2 more". */
export function namesText(names: string[], limit = Infinity): string {
  if (names.length < 2) return names.join();
  const first = names.slice(0, Math.min(names.length, limit) - 1);
  const others = listText(first);
  const count = names.length - first.length;
  return count > 1
    ? t("belongings.list.more", { others, count })
    : t("belongings.list.last", { others, last: names.at(-1) });
}
