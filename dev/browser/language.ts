import { i18n } from "#/core/i18n";
import { bestLanguage } from "#/core/i18n/translations";

import type { Handset } from "../../test/phone/Handset";
import type { PhoneLocale } from "../../test/phone/memory";

const TRANSLATION_WAIT_MS = 300;

/** From a list such as "sv-SE,de-CH". Throws a RangeError on a malformed tag. */
export function localeIn(list: string): PhoneLocale {
  const tags = list.replaceAll("_", "-").split(/\s*,\s*/);
  const first = new Intl.Locale(tags[0] ?? "") as Intl.Locale & {
    getWeekInfo?(): { firstDay: number };
  };
  return {
    languages: Intl.getCanonicalLocales(tags),
    firstWeekday: (first.getWeekInfo?.().firstDay ?? 0) % 7,
  };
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
    setTimeout(resolve, TRANSLATION_WAIT_MS);
  });
}
