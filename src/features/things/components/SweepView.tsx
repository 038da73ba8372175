import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDerivedValue, withTiming } from "react-native-reanimated";

import type { CameraFailure, Look } from "#/core/device/Camera";
import { useDevice } from "#/hooks/useDevice";
import { CameraAlert } from "#/ui/camera/CameraAlert";
import { CameraGate } from "#/ui/camera/CameraGate";
import { PrivacyNote } from "#/ui/camera/PrivacyNote";
import { useQuarterTurns } from "#/ui/camera/useMotion";
import { Viewfinder } from "#/ui/camera/Viewfinder";
import { Button } from "#/ui/components/Button";
import { ProgressRing } from "#/ui/components/ProgressRing";
import { Prompt } from "#/ui/components/Prompt";
import { Text } from "#/ui/components/Text";
import { motion, spacing, TOUCH_TARGET } from "#/ui/tokens";

import { type Flaw, LOOK_PERIOD_MS, type Sweep } from "../services/sweeps";

const MAX_RING_SIZE = 300;

interface Props<Result> {
  subject: "thing" | "bed";
  createSweep(): Sweep<Result>;
  onDone(result: Result): void;
}

/** The user aims, presses Start, and moves the camera while a ring fills. */
export function SweepView<Result>(props: Props<Result>): ReactNode {
  return (
    <CameraGate>
      {(onFailure) => <Attempt {...props} onFailure={onFailure} />}
    </CameraGate>
  );
}

function Attempt<Result>({
  subject,
  createSweep,
  onDone,
  onFailure,
}: Props<Result> & { onFailure(failure: CameraFailure): void }): ReactNode {
  const { t } = useTranslation();
  const { camera, feedback } = useDevice();
  const quarterTurns = useQuarterTurns();
  const [sweep] = useState(createSweep);
  const [hasStarted, setHasStarted] = useState(false);
  const [progress, setProgress] = useState(0);
  const [flaw, setFlaw] = useState<Flaw | null>(null);
  const isOver = useRef(false);
  const stage = hasStarted ? "busy" : "aim";

  function onLook(look: Look): void {
    setFlaw(sweep.flawOf(look));
    if (!hasStarted || isOver.current) return;
    const taken = sweep.take(look);
    setProgress(taken.progress);
    if (taken.result === undefined) return;
    isOver.current = true;
    feedback.haptic("tick");
    onDone(taken.result);
  }

  return (
    <>
      <Prompt
        title={t(`things.teach.${subject}.${stage}`)}
        detail={t(
          hasStarted && flaw
            ? `things.teach.${flaw}.advice`
            : `things.teach.${subject}.${stage}Detail`,
        )}
      />
      <Viewfinder
        guide={<Ring progress={progress} />}
        message={
          flaw && (
            <CameraAlert
              text={t(`things.teach.${flaw}.title`)}
              isError={hasStarted}
            />
          )
        }
        onFailure={onFailure}
      >
        {(view) => (
          <camera.ThingReader
            {...view}
            periodMs={LOOK_PERIOD_MS}
            quarterTurns={quarterTurns}
            onLook={onLook}
          />
        )}
      </Viewfinder>
      <PrivacyNote />
      <View style={styles.footer}>
        {hasStarted ? (
          <Percentage
            label={t(`things.teach.${subject}.progress`)}
            progress={progress}
          />
        ) : (
          <Button
            size="large"
            label={t(`things.teach.${subject}.start`)}
            onPress={() => setHasStarted(true)}
          />
        )}
      </View>
    </>
  );
}

/** As large as the picture has room for, clear of the torch. */
function Ring({ progress }: { progress: number }): ReactNode {
  const [size, setSize] = useState(0);
  const eased = useDerivedValue(() =>
    withTiming(progress, { duration: motion.calm }),
  );
  return (
    <View
      style={styles.ring}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(
          Math.min(
            layout.width,
            layout.height - 2 * TOUCH_TARGET,
            MAX_RING_SIZE,
          ),
        )
      }
    >
      {size > TOUCH_TARGET && <ProgressRing size={size} progress={eased} />}
    </View>
  );
}

function Percentage(props: { label: string; progress: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(props.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text
        variant="title"
        color="primary"
        centered
        tabular
        maxFontSizeMultiplier={1.5}
      >
        {t("object.percent", { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  // As tall as its button, so that the picture stays still at Start.
  footer: {
    justifyContent: "center",
    minHeight: 56,
    marginTop: spacing.md,
    marginHorizontal: spacing.sm,
  },
});
