import {
  characterCount,
  cleanText,
  cutToFit,
  isTooLong,
} from "#/core/text/userText";

export const MAX_NAME_LENGTH = 30;
const LONGEST_HEADLINE_NAME = 16;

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
  return tidyName(cutToFit(wanted, MAX_NAME_LENGTH, ending));
}

/** Over a viewfinder, a longer name goes in smaller type to leave the picture room. */
export function fitsHeadline(name: string): boolean {
  return characterCount(name) <= LONGEST_HEADLINE_NAME;
}
