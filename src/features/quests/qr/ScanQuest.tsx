import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { savedCodesAtom } from "../../../atoms/saved";
import { t } from "../../../core/i18n";
import { useDevice } from "../../../hooks/useDevice";
import type { StepOf } from "../../../models/QuestStep";
import { Appear } from "../../../ui/components/Appear";
import { Icon } from "../../../ui/components/Icon";
import { Text } from "../../../ui/components/Text";
import { colors, radius, spacing } from "../../../ui/tokens";
import type { CameraQuestProps } from "../camera/CameraQuestProps";
import { PrivacyNote } from "../camera/PrivacyNote";
import { Viewfinder } from "../camera/Viewfinder";
import { QuestPrompt } from "../components/QuestPrompt";
import { codeOf } from "./codeOf";
import { useScan } from "./useScan";

export function ScanQuest({
  step,
  onComplete,
  onUnavailable,
}: CameraQuestProps<StepOf<"qr">>): ReactNode {
  const { CodeScanner } = useDevice().camera;
  const code = codeOf(step, useAtomValue(savedCodesAtom));
  const { isWrong, onCodes } = useScan(code?.payload, onComplete);
  // The runner swaps a step whose code is gone.
  if (!code) return null;

  return (
    <>
      <QuestPrompt
        title={t("qr.scan", { name: code.name })}
        detail={t("qr.aim")}
      />
      <Viewfinder
        cornerColor={isWrong ? "error" : "primary"}
        message={isWrong && <WrongCode />}
        onFailure={onUnavailable}
      >
        {(view) => <CodeScanner {...view} onCodes={onCodes} />}
      </Viewfinder>
      <PrivacyNote />
    </>
  );
}

function WrongCode(): ReactNode {
  return (
    <Appear rise={spacing.sm} style={styles.wrong}>
      <Icon name="close-circle-outline" color="text" />
      <Text
        role="alert"
        aria-live="assertive"
        variant="action"
        maxFontSizeMultiplier={1.3}
      >
        {t("qr.wrong")}
      </Text>
    </Appear>
  );
}

const styles = StyleSheet.create({
  wrong: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    backgroundColor: colors.errorContainer,
  },
});
