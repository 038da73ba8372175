import { i18n } from "#/core/i18n";
import { bestLanguage } from "#/core/i18n/translations";

import type { Handset } from "../../test/phone/Handset";

const PATIENCE_MS = 300;

/** "sv-SE,de-CH" as a list. Throws a RangeError if one is no language tag. */
export function languagesIn(list: string): string[] {
  return Intl.getCanonicalLocales(list.replaceAll("_", "-").split(/\s*,\s*/));
}

/** The browser takes its fonts, line breaks and speech from `lang`. */
export function markLanguage(app: HTMLElement): void {
  i18n.on("languageChanged", (language) => (app.lang = language));
}

/**
 * Android has each translation in its bundle, but a browser has to fetch one,
 * and would flash English meanwhile. An alarm does not wait.
 */
export async function translationFetched(handset: Handset): Promise<void> {
  const language = bestLanguage(handset.memory.languages);
  if (language === i18n.language || handset.alarms.sound()) return;
  await new Promise((resolve) => {
    i18n.on("languageChanged", resolve);
    setTimeout(resolve, PATIENCE_MS);
  });
}
