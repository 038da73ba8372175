import type { Device } from "#/core/device/Device";
import { switchLanguage } from "#/core/i18n/switchLanguage";
import {
  bestLanguage,
  ENGLISH,
  TRANSLATIONS,
  type Translations,
} from "#/core/i18n/translations";

/**
 * Keeps the app in the phone's language. Nothing waits for this: until a
 * translation has loaded, the text stays as it was.
 */
export function followLanguage(
  { languages, clock, display, log }: Device,
  translations: Translations = TRANSLATIONS,
): void {
  let wanted: string | null = ENGLISH;

  async function load(language: string): Promise<void> {
    const text = await translations[language]?.();
    if (language === wanted) await switchLanguage(language, text?.default);
  }

  function catchUp(): void {
    const language = bestLanguage(languages.preferred());
    if (language === wanted) return;
    wanted = language;
    load(language).catch((error: unknown) => {
      if (language === wanted) wanted = null;
      log.error("A translation could not be loaded", error);
    });
  }

  catchUp();
  clock.onChange(catchUp);
  display.onVisibilityChange((visible) => visible && catchUp());
}
