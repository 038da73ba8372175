import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For text made outside a component. Components call `useTranslation`. */
export const t = i18n.t;
