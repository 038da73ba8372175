import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";

import { useDevice } from "#/hooks/useDevice";
import type { QuestStep } from "#/models/QuestStep";
import { CameraGate } from "#/ui/camera/CameraGate";
import { Verdict } from "#/ui/camera/Verdict";
import { OverlayPage } from "#/ui/components/OverlayPage";

import type { CameraQuestProps } from "./CameraQuestProps";

interface Props<Step extends QuestStep> {
  title: string;
  Quest: ComponentType<CameraQuestProps<Step>>;
  step: Step;
  success: { title: string; detail: string };
  onClose(): void;
}

/** Runs a camera quest just as the morning will, and says how it went. */
export function CameraTrial<Step extends QuestStep>(
  props: Props<Step>,
): ReactNode {
  return (
    <OverlayPage title={props.title} onClose={props.onClose}>
      <Attempt {...props} />
    </OverlayPage>
  );
}

function Attempt<Step extends QuestStep>({
  Quest,
  step,
  success,
  onClose,
}: Props<Step>): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const progress = useSharedValue(0);
  const [hasPassed, setHasPassed] = useState(false);

  if (hasPassed) {
    return (
      <Verdict
        icon="check"
        color="success"
        {...success}
        action={{ label: t("common.done"), onPress: onClose }}
      />
    );
  }
  return (
    <CameraGate>
      {(onFailure) => (
        <Quest
          step={step}
          progress={progress}
          onComplete={() => {
            feedback.haptic("success");
            setHasPassed(true);
          }}
          onUnavailable={onFailure}
        />
      )}
    </CameraGate>
  );
}
