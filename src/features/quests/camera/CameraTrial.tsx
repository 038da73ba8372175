import { useAtomValue, useSetAtom } from "jotai";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import type { CameraFailure } from "#/core/device/Camera";
import { useDevice } from "#/hooks/useDevice";
import type { QuestStep } from "#/models/QuestStep";
import { OverlayPage } from "#/ui/components/OverlayPage";
import { spacing } from "#/ui/tokens";

import type { CameraQuestProps } from "./CameraQuestProps";
import { Verdict } from "./Verdict";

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
  const grants = useAtomValue(grantsAtom);
  const fixPermission = useSetAtom(fixPermissionAtom);
  const progress = useSharedValue(0);
  const [outcome, setOutcome] = useState<"passed" | CameraFailure | null>(null);

  if (outcome === "passed") {
    return (
      <Verdict
        icon="check"
        color="success"
        {...success}
        action={{ label: t("common.done"), onPress: onClose }}
      />
    );
  }
  if (!grants.camera) {
    return (
      <Verdict
        icon="camera-outline"
        color="secondary"
        title={t("camera.denied.title")}
        detail={t("camera.denied.detail")}
        action={{
          label: t("camera.denied.action"),
          onPress: () => fixPermission("camera"),
        }}
      />
    );
  }
  if (outcome) {
    return (
      <Verdict
        icon="camera-off-outline"
        color="error"
        title={t(`camera.${outcome}.title`)}
        detail={t(`camera.${outcome}.detail`)}
        action={{ label: t("camera.retry"), onPress: () => setOutcome(null) }}
      />
    );
  }
  return (
    <View style={styles.quest}>
      <Quest
        step={step}
        progress={progress}
        onComplete={() => {
          feedback.haptic("success");
          setOutcome("passed");
        }}
        onUnavailable={setOutcome}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quest: { flex: 1, padding: spacing.base, paddingTop: 0 },
});
