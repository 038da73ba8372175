export type Translations = Record<string, () => Promise<{ default: object }>>;

/** Always at hand, so that no screen ever waits for its text. */
export const ENGLISH = "en";

export const TRANSLATIONS: Translations = {
  de: () => import("./locales/de/translation.json"),
  es: () => import("./locales/es/translation.json"),
  fr: () => import("./locales/fr/translation.json"),
  ja: () => import("./locales/ja/translation.json"),
  pl: () => import("./locales/pl/translation.json"),
  pt: () => import("./locales/pt/translation.json"),
};

/** The first of the phone's languages that Roust has, whatever its region. */
export function bestLanguage(tags: string[]): string {
  const known = [ENGLISH, ...Object.keys(TRANSLATIONS)];
  const languages = tags.map((tag) => tag.replace(/-.*/, ""));
  return languages.find((language) => known.includes(language)) ?? ENGLISH;
}
