import { useSetAtom } from "jotai";
import type { ReactNode } from "react";

import { t } from "../../../../core/i18n";
import { createCodeAtom } from "./createCode";
import { NameSheet } from "./NameSheet";

interface Props {
  onCreated(codeId: string): void;
  onClose(): void;
}

export function NewCodeSheet({ onCreated, onClose }: Props): ReactNode {
  const createCode = useSetAtom(createCodeAtom);
  return (
    <NameSheet
      title={t("qr.new")}
      action={t("qr.create")}
      onSubmit={async (name) => onCreated(await createCode(name))}
      onClose={onClose}
    />
  );
}
