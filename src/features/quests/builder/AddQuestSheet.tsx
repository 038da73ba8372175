import { useStore } from "jotai";
import type { ReactNode } from "react";
import uuid from "react-native-uuid";

import { readGrantsAtom } from "#/atoms/permissions";
import { savedCodesAtom } from "#/atoms/saved";
import { useDevice } from "#/hooks/useDevice";
import type { QuestStep } from "#/models/QuestStep";
import { Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";

import { kindOf, QUEST_KINDS } from "../questKinds";

interface Props {
  title: string;
  onAdd(step: QuestStep): void;
  onClose(): void;
}

export function AddQuestSheet({ title, onAdd, onClose }: Props): ReactNode {
  const { permissions, log } = useDevice();
  const store = useStore();

  /** Asks for the camera now, because a ringing alarm never does. */
  async function add(step: QuestStep): Promise<void> {
    onAdd(step);
    if (kindOf(step).needs === "camera" && !permissions.granted().camera) {
      await permissions
        .prompt("camera")
        .catch((cause: unknown) =>
          log.error("Could not ask for the camera", cause),
        );
      store.set(readGrantsAtom);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {Object.values(QUEST_KINDS).map(({ icon, name, pitch, create }) => (
        <Row
          key={name()}
          tiled
          icon={icon}
          title={name()}
          detail={pitch()}
          onPress={() => add(create(uuid.v4(), store.get(savedCodesAtom)))}
        />
      ))}
    </Sheet>
  );
}
