import { createInstance } from "i18next";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// A label such as "{{time}}" must stay text. This non-character breaks up
// i18next's syntax inside values, and is taken out of the finished sentence.
const BREAK = "\uFFFF";

const i18n = createInstance().use({
  type: "postProcessor",
  name: "plainValues",
  process: (sentence: string) => sentence.replaceAll(BREAK, ""),
});

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  postProcess: "plainValues",
  interpolation: {
    escape: (value) => value.replace(/[{$]/g, (sign) => sign + BREAK),
  },
});

export const t = i18n.t;
