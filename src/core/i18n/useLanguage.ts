import { useTranslation } from "react-i18next";

/** For a component that has all its text from services, to follow the language. */
export function useLanguage(): string {
  return useTranslation().i18n.language;
}
