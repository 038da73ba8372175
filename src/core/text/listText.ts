import { t } from "#/core/i18n";

/** How many names one line of a row has room for. */
export const NAMED_IN_A_ROW = 3;

/** "Mon, Wed, Fri". Hermes has no `Intl.ListFormat`. */
export function listText(items: string[]): string {
  return items.join(t("lists.separator"));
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
