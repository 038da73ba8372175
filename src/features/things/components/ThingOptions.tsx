import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DeleteQuestion } from "#/features/belongings/DeleteQuestion";
import { usersOfTargetAtom } from "#/features/belongings/users";
import type { Thing } from "#/models/Thing";
import { Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";

import { deleteThingAtom, saveThingAtom } from "../services/thingActions";
import { ThingNameSheet } from "./ThingNameSheet";

interface Props {
  thing: Thing;
  onTeachAgain(): void;
  /** Closes every sheet, so that the toast can be seen. */
  onDeleted(): void;
  onClose(): void;
}

export function ThingOptions({
  thing,
  onTeachAgain,
  onDeleted,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const usersOf = useAtomValue(usersOfTargetAtom);
  const saveThing = useSetAtom(saveThingAtom);
  const deleteThing = useSetAtom(deleteThingAtom);
  const [chosen, setChosen] = useState<"rename" | "delete" | null>(null);

  if (chosen === "rename") {
    return (
      <ThingNameSheet
        title={t("belongings.rename")}
        action={t("common.save")}
        current={thing.name}
        onSubmit={(name) => saveThing({ ...thing, name }).then(onClose)}
        onClose={onClose}
      />
    );
  }
  if (chosen === "delete") {
    return (
      <DeleteQuestion
        name={thing.name}
        users={usersOf(thing.id)}
        words={{ inUse: t("things.inUse"), warning: t("things.deleteWarning") }}
        onDelete={() => deleteThing(thing).then(onDeleted)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={thing.name} onClose={onClose}>
      <Row
        icon="pencil-outline"
        title={t("belongings.rename")}
        onPress={() => setChosen("rename")}
      />
      <Row
        icon="camera-retake-outline"
        title={t("things.teachAgain")}
        detail={t("things.teachAgainDetail")}
        onPress={onTeachAgain}
      />
      <Row
        icon="trash-can-outline"
        iconColor="error"
        title={t("common.delete")}
        onPress={() => setChosen("delete")}
      />
    </Sheet>
  );
}
