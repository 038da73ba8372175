import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import { savedCodesAtom, savedThingsAtom } from "#/atoms/saved";
import { useDevice } from "#/hooks/useDevice";
import type { QuestStep } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { FieldError } from "#/ui/components/FieldError";
import { spacing } from "#/ui/tokens";

import { kindOf } from "../questKinds";

/** Whatever would keep this step from running in the morning. */
export function StepProblems({ step }: { step: QuestStep }): ReactNode {
  const { t } = useTranslation();
  const { motion } = useDevice();
  const codes = useAtomValue(savedCodesAtom);
  const things = useAtomValue(savedThingsAtom);
  const grants = useAtomValue(grantsAtom);
  const fix = useSetAtom(fixPermissionAtom);
  const { needs, missingTarget } = kindOf(step);

  return (
    <>
      <FieldError
        message={missingTarget?.(step, codes, things)}
        style={styles.problem}
      />
      {needs === "accelerometer" && !motion.hasAccelerometer() && (
        <FieldError
          message={t("builder.noAccelerometer")}
          style={styles.problem}
        />
      )}
      {needs === "camera" && !grants.camera && (
        <View style={[styles.problem, styles.fixable]}>
          <FieldError
            message={t("builder.cameraDenied")}
            style={styles.message}
          />
          <Button label={t("common.fix")} onPress={() => fix("camera")} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  fixable: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  message: { flexGrow: 1, flexBasis: 180 },
});
