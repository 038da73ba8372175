import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./locales/en/translation.json";
import { ENGLISH } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: ENGLISH,
  fallbackLng: ENGLISH,
  resources: { en: { translation: en } },
  initAsync: false,
  // Said outright, these spare each look-up a guess at whether its key is prose.
  keySeparator: ".",
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** For services. A component calls `useTranslation`, or this with `useLanguage`. */
export const t = i18n.t;
