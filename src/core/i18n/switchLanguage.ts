// Hermes has no plural rules. English does without, so its start never runs this.
import "intl-pluralrules";

import { i18n } from ".";

/** Redraws each component that calls `useTranslation`. */
export async function switchLanguage(
  language: string,
  text: object = {},
): Promise<void> {
  i18n.addResourceBundle(language, "translation", text);
  await i18n.changeLanguage(language);
}
