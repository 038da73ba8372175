import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import type { CameraFailure } from "#/core/device/Camera";
import { spacing } from "#/ui/tokens";

import { Verdict } from "./Verdict";

interface Props {
  children(onFailure: (failure: CameraFailure) => void): ReactNode;
}

/** Fills a page that needs the camera: asks for it first, and explains a failure. */
export function CameraGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const grants = useAtomValue(grantsAtom);
  const fixPermission = useSetAtom(fixPermissionAtom);
  const [failure, setFailure] = useState<CameraFailure | null>(null);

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
  if (failure) {
    return (
      <Verdict
        icon="camera-off-outline"
        color="error"
        title={t(`camera.${failure}.title`)}
        detail={t(`camera.${failure}.detail`)}
        action={{ label: t("camera.retry"), onPress: () => setFailure(null) }}
      />
    );
  }
  return <View style={styles.page}>{children(setFailure)}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: spacing.base, paddingTop: 0 },
});
