import { useSyncExternalStore } from "react";

import { i18n } from ".";

function onChange(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

const current = (): string => i18n.language;

/**
 * Redraws a component whose text comes from services when the language changes.
 * It mounts far faster than `useTranslation`, so each row of a list can call it.
 */
export function useLanguage(): string {
  return useSyncExternalStore(onChange, current);
}
