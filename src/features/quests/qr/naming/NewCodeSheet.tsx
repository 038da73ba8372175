import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createCodeAtom } from "./createCode";
import { NameSheet } from "./NameSheet";

interface Props {
  onCreated(codeId: string): void;
  onClose(): void;
}

export function NewCodeSheet({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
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
