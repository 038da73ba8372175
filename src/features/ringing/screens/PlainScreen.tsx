import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";

import { sendRingEventAtom } from "#/atoms/ring";
import { createHold, type HoldStatus } from "#/features/quests/simple/hold";
import { useDevice } from "#/hooks/useDevice";
import { HOLD_SECONDS } from "#/models/QuestStep";
import type { RingSession } from "#/models/RingSession";
import { useGuardedPress } from "#/ui/components/DoubleTapGuard";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

import { useHeartbeat } from "../hooks/useHeartbeat";

/**
 * Stands in for any screen of the flow that fails, hard math included. It uses
 * no drawing, animation, gesture or icon library, as one of them may be the fault.
 */
export function PlainScreen({ session }: { session: RingSession }): ReactNode {
  const { t } = useTranslation();
  const send = useAtomValue(sendRingEventAtom);
  const { id: sessionId, alarm, currentStep } = session;
  const name = alarm.label || t("sunrise.yourAlarm");
  const silence = useGuardedPress(() => send({ type: "sunriseTapped" }));
  const close = useGuardedPress(() => send({ type: "closed", sessionId }));
  useHeartbeat();

  switch (session.state) {
    case "pre":
      return (
        <Page
          title={name}
          detail={t("sunrise.hint")}
          action={t("ringing.plain.silence")}
          onPress={silence}
        />
      );
    case "ringing":
      return (
        <Page
          title={name}
          action={t("ringing.start")}
          onPress={() => send({ type: "questStarted" })}
        />
      );
    case "questing":
      return (
        <PlainHold key={`${sessionId}/${currentStep}`} session={session} />
      );
    default:
      return (
        <Page
          title={t("ringing.morning.title")}
          action={t("common.done")}
          onPress={close}
        />
      );
  }
}

/** The longest hold, in place of one step or of the wake-up check. */
function PlainHold({ session }: { session: RingSession }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const send = useAtomValue(sendRingEventAtom);
  const { id: sessionId, currentStep: step, alarm, mode } = session;
  const [{ phase, secondsLeft }, setStatus] = useState<HoldStatus>({
    phase: "ready",
    secondsLeft: HOLD_SECONDS.max,
  });
  const [hold] = useState(() =>
    createHold(HOLD_SECONDS.max, clock, (status) => {
      setStatus(status);
      if (status.phase !== "finished") send({ type: "input" });
      else if (mode === "check") send({ type: "checkPassed" });
      else send({ type: "stepCompleted", sessionId, step });
    }),
  );
  useEffect(() => hold.interrupt, [hold]);
  // A press that no finger or key began comes from an accessibility service.
  const wasPressedIn = useRef(false);

  return (
    <Page
      title={
        mode === "check"
          ? t("staying.check.title")
          : t("quests.step", { number: step + 1, total: alarm.quests.length })
      }
      detail={t(
        phase === "waiting" || phase === "confirming"
          ? `ringing.plain.${phase}`
          : "ringing.plain.hold",
      )}
      action={t("simple.control")}
      onPressIn={() => {
        wasPressedIn.current = true;
        hold.press(0);
      }}
      onPressOut={() => hold.lift(0)}
      onPress={() => {
        if (!wasPressedIn.current) hold.activate();
        wasPressedIn.current = false;
      }}
    >
      <Text role="timer" variant="giant" centered tabular>
        {secondsLeft}
      </Text>
    </Page>
  );
}

interface PageProps extends Omit<PressableProps, "children"> {
  title: string;
  detail?: string;
  action: string;
  children?: ReactNode;
}

function Page({
  title,
  detail,
  action,
  children,
  ...press
}: PageProps): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.words}>
        <Text role="heading" variant="headline" centered>
          {title}
        </Text>
        <Text
          variant="lead"
          color="muted"
          centered
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
        >
          {detail}
        </Text>
        {children}
      </View>
      <Pressable
        role="button"
        {...press}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text variant="title" color="onPrimary" centered style={styles.label}>
          {action}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clears any status bar and home bar without asking for the safe area.
  page: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 64 },
  words: { flex: 1, justifyContent: "center", gap: spacing.sm },
  button: {
    minHeight: 96,
    justifyContent: "center",
    padding: spacing.base,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  pressed: { opacity: 0.8 },
  label: { userSelect: "none" },
});
