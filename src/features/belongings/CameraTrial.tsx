import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CameraFailure } from "#/core/device/Camera";
import { useDevice } from "#/hooks/useDevice";
import { CameraGate } from "#/ui/camera/CameraGate";
import { Verdict } from "#/ui/camera/Verdict";
import { OverlayPage } from "#/ui/components/OverlayPage";

export interface TrialListeners {
  onPass(): void;
  onFailure(failure: CameraFailure): void;
}

interface Props {
  title: string;
  /** What it says once the camera has found its target. */
  passed: Record<"title" | "detail", string>;
  onClose(): void;
  children(listeners: TrialListeners): ReactNode;
}

/** A page for trying a code or an object before an alarm depends on it. */
export function CameraTrial({
  title,
  passed,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const [hasPassed, setHasPassed] = useState(false);

  function onPass(): void {
    feedback.haptic("success");
    setHasPassed(true);
  }

  return (
    <OverlayPage title={title} onClose={onClose}>
      {hasPassed ? (
        <Verdict
          icon="check"
          color="success"
          {...passed}
          action={{ label: t("common.done"), onPress: onClose }}
        />
      ) : (
        <CameraGate>
          {(onFailure) => children({ onPass, onFailure })}
        </CameraGate>
      )}
    </OverlayPage>
  );
}
