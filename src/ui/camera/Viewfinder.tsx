import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CameraFailure, CameraViewProps } from "#/core/device/Camera";
import { useDevice } from "#/hooks/useDevice";
import { Text } from "#/ui/components/Text";
import {
  type ColorName,
  colors,
  radius,
  spacing,
  TOUCH_TARGET,
} from "#/ui/tokens";

import { Corners } from "./Corners";
import { TorchSwitch } from "./TorchSwitch";
import { useFrameWatch } from "./useFrameWatch";

export interface ViewfinderProps {
  /** Draws one of the device's camera views. */
  children(view: CameraViewProps): ReactNode;
  cornerColor?: ColorName;
  /** Shows where to aim, in place of the corners. */
  guide?: ReactNode;
  /** Shown between the corners. */
  message?: ReactNode;
  /** The torch's state, for a caller that keeps it. */
  torch?: [isOn: boolean, onChange: (isOn: boolean) => void];
  onFailure(failure: CameraFailure): void;
}

/** The camera's picture with its torch, in whatever height is left over. */
export function Viewfinder({
  children,
  cornerColor = "primary",
  guide,
  message,
  torch: keptTorch,
  onFailure,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { log } = useDevice();
  const ownTorch = useState(false);
  const [torch, setTorch] = keptTorch ?? ownTorch;
  const { isOpen, onFrame } = useFrameWatch(fail);

  function fail(failure: CameraFailure, cause?: unknown): void {
    log.error(`The camera view ended with ${failure}`, cause);
    onFailure(failure);
  }

  return (
    <View style={styles.viewfinder}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children({ torch, onFrame, onFailure: fail })}
      </View>
      <View style={styles.aim}>
        {guide ?? <Corners color={isOpen ? cornerColor : "track"} />}
      </View>
      <View style={styles.balance} />
      <View style={styles.message}>
        {isOpen ? (
          message
        ) : (
          <Text color="muted" centered maxFontSizeMultiplier={1.3}>
            {t("camera.opening")}
          </Text>
        )}
      </View>
      <TorchSwitch on={torch} onChange={setTorch} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: TOUCH_TARGET + 2 * spacing.md,
    alignItems: "center",
    marginTop: spacing.base,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  aim: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.base,
    pointerEvents: "none",
  },
  // As tall as the torch where there is room, which centres the message.
  balance: { flexBasis: TOUCH_TARGET, flexShrink: 1 },
  message: { flexGrow: 1, justifyContent: "center" },
});
