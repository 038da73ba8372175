import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { namesText } from "#/core/text/listText";
import { isolated } from "#/core/text/userText";
import { Question } from "#/ui/components/Question";

interface Props {
  name: string;
  users: string[];
  /** The refusal's title, and what deleting would cost. */
  words: Record<"inUse" | "warning", string>;
  onDelete(): void;
  onClose(): void;
}

/** Offers to delete a code or a thing only while no chain needs it. */
export function DeleteQuestion({
  name,
  users,
  words,
  onDelete,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();

  if (users.length > 0) {
    return (
      <Question
        title={words.inUse}
        detail={t("belongings.inUse", {
          count: users.length,
          users: namesText(users),
        })}
        answers={[{ label: t("common.ok"), onPress: onClose }]}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDelete
      name={name}
      warning={words.warning}
      onDelete={onDelete}
      onClose={onClose}
    />
  );
}

export function ConfirmDelete({
  name,
  warning,
  onDelete,
  onClose,
}: Omit<Props, "users" | "words"> & { warning: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Question
      title={t("belongings.confirmDelete", { name: isolated(name) })}
      detail={warning}
      answers={[
        { label: t("common.delete"), tone: "danger", onPress: onDelete },
        { label: t("common.cancel"), onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
