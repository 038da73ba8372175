import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { QrCode } from "#/models/QrCode";
import { Question } from "#/ui/components/Question";

import { usersOfCodeAtom, usersText } from "../services/codeUsers";

interface Props {
  code: QrCode;
  onDelete(): void;
  onClose(): void;
}

/** Offers to delete a code only while nothing uses it. */
export function DeleteQuestion({
  code: { id, name },
  onDelete,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const users = useAtomValue(usersOfCodeAtom)(id);

  if (users.length > 0) {
    return (
      <Question
        title={t("codes.inUse.title")}
        detail={t(`codes.inUse.${users.length > 1 ? "detailMany" : "detail"}`, {
          users: usersText(users),
        })}
        answers={[{ label: t("common.ok"), onPress: onClose }]}
        onClose={onClose}
      />
    );
  }
  return (
    <Question
      title={t("codes.confirm.title", { name })}
      detail={t("codes.confirm.detail")}
      answers={[
        { label: t("common.delete"), tone: "danger", onPress: onDelete },
        { label: t("common.cancel"), onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
