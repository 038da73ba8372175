import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";

import { CameraTrial } from "#/features/belongings/CameraTrial";
import type { StepOf } from "#/models/QuestStep";

import { FindQuest } from "./FindQuest";

interface Props {
  step: StepOf<"object">;
  name: string;
  onClose(): void;
}

/** Runs the quest just as the morning will, and says how it went. */
export function FindTrial({ step, name, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const progress = useSharedValue(0);

  return (
    <CameraTrial
      title={t("object.try.action")}
      passed={{
        title: t("object.try.title", { name }),
        detail: t("object.try.detail"),
      }}
      onClose={onClose}
    >
      {({ onPass, onFailure }) => (
        <FindQuest
          step={step}
          progress={progress}
          onComplete={onPass}
          onUnavailable={onFailure}
        />
      )}
    </CameraTrial>
  );
}
