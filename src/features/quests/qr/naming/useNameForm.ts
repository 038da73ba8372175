import { useStore } from "jotai";
import { useRef, useState } from "react";

import { savedCodesAtom } from "../../../../atoms/saved";
import { t } from "../../../../core/i18n";
import { nameError, tidyName } from "./codeName";

interface NameForm {
  typed: string;
  error: string | undefined;
  hasChanges: boolean;
  type(text: string): void;
  submit(): Promise<void>;
}

export function useNameForm(
  current: string,
  save: (name: string) => Promise<void>,
): NameForm {
  const store = useStore();
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string>();
  const isSaving = useRef(false);
  const name = tidyName(typed);

  async function submit(): Promise<void> {
    if (isSaving.current) return;
    const others = store
      .get(savedCodesAtom)
      .filter((code) => code.name !== current);
    const refusal = nameError(name, others);
    setError(refusal);
    if (refusal) return;

    isSaving.current = true;
    await save(name).catch(() => setError(t("common.notSavedToast")));
    isSaving.current = false;
  }

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  return { typed, error, hasChanges: name !== current, type, submit };
}
