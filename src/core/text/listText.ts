import { t } from "#/core/i18n";

/** "Mon, Wed, Fri". Hermes has no `Intl.ListFormat`. */
export function listText(items: string[]): string {
  return items.join(t("lists.separator"));
}
