import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import { characterCount } from "#/core/text/userText";
import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

import type { CameraQuestProps } from "../camera/CameraQuestProps";
import { PrivacyNote } from "../camera/PrivacyNote";
import { Viewfinder } from "../camera/Viewfinder";
import { QuestPrompt } from "../components/QuestPrompt";
import { codeOf } from "./codeOf";
import { useScan } from "./useScan";

/** A longer name goes in smaller type, which leaves room for the picture. */
const LONGEST_HEADLINE_NAME = 16;

export function ScanQuest({
  step,
  onComplete,
  onUnavailable,
}: CameraQuestProps<StepOf<"qr">>): ReactNode {
  const { t } = useTranslation();
  const { CodeScanner } = useDevice().camera;
  const code = codeOf(step, useAtomValue(savedCodesAtom));
  const { isWrong, onCodes } = useScan(code?.payload, onComplete);
  // The runner swaps a step whose code is gone.
  if (!code) return null;

  return (
    <>
      {characterCount(code.name) > LONGEST_HEADLINE_NAME ? (
        <QuestPrompt title={t("qr.scanYours")} detail={code.name} />
      ) : (
        <QuestPrompt
          title={t("qr.scan", { name: code.name })}
          detail={t("qr.aim")}
        />
      )}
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
  const { t } = useTranslation();
  return (
    <View style={styles.wrong}>
      <Icon name="close-circle-outline" color="text" />
      <Text
        role="alert"
        aria-live="assertive"
        variant="action"
        maxFontSizeMultiplier={1.3}
      >
        {t("qr.wrong")}
      </Text>
    </View>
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
