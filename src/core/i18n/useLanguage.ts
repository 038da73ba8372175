import { useSyncExternalStore } from "react";

import { i18n } from ".";

function onChange(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

const current = (): string => i18n.language;

/**
 * Redraws the caller when the language changes, for text made with the plain `t`.
 * It mounts far faster than `useTranslation`, so rows and the first screen use it.
 */
export function useLanguage(): string {
  return useSyncExternalStore(onChange, current);
}
