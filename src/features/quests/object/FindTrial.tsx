import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";

import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { CameraGate } from "#/ui/camera/CameraGate";
import { Verdict } from "#/ui/camera/Verdict";
import { OverlayPage } from "#/ui/components/OverlayPage";

import { FindQuest } from "./FindQuest";

interface Props {
  step: StepOf<"object">;
  name: string;
  onClose(): void;
}

/** Runs the quest just as the morning will, and says how it went. */
export function FindTrial({ step, name, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const progress = useSharedValue(0);
  const [hasPassed, setHasPassed] = useState(false);

  function pass(): void {
    feedback.haptic("success");
    setHasPassed(true);
  }

  return (
    <OverlayPage title={t("object.try.action")} onClose={onClose}>
      {hasPassed ? (
        <Verdict
          icon="check"
          color="success"
          title={t("object.try.title", { name })}
          detail={t("object.try.detail")}
          action={{ label: t("common.done"), onPress: onClose }}
        />
      ) : (
        <CameraGate>
          {(onFailure) => (
            <FindQuest
              step={step}
              progress={progress}
              onComplete={pass}
              onUnavailable={onFailure}
            />
          )}
        </CameraGate>
      )}
    </OverlayPage>
  );
}
