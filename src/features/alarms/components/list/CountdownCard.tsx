import { atom, useAtomValue, useSetAtom, useStore } from "jotai";
import { memo, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { clockReadingAtom, uses24HoursAtom } from "#/atoms/clock";
import { nextCheckAtAtom, sendRingEventAtom } from "#/atoms/ring";
import { t } from "#/core/i18n";
import { useLanguage } from "#/core/i18n/useLanguage";
import { isLockedIn } from "#/core/scheduling/guard";
import { whenText } from "#/core/text/alarmText";
import { isolated } from "#/core/text/userText";
import { countdownText, timeText } from "#/core/time/timeText";
import { DAY_MS } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";
import { skipWithUndoAtom } from "#/features/alarms/services/dayActions";
import {
  pauseAtom,
  pauseText,
  setPauseAtom,
} from "#/features/alarms/services/pause";
import {
  type DayRing,
  soonestRingAtom,
  todayAtom,
} from "#/features/alarms/services/week";
import { useDevice } from "#/hooks/useDevice";
import { useIsCompact } from "#/hooks/useIsCompact";
import type { Pause } from "#/models/Settings";
import { Button } from "#/ui/components/Button";
import { Card } from "#/ui/components/Card";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { colors, spacing, TOUCH_TARGET } from "#/ui/tokens";

import { WeekStrip } from "./WeekStrip";

export function CountdownCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.sky}>
        <CardSky />
        <NextRing />
      </View>
      <WeekStrip />
      <Footnotes />
    </Card>
  );
}

const willRingAtom = atom((get) => get(soonestRingAtom) !== null);

function CardSky(): ReactNode {
  const daylight = useAtomValue(willRingAtom) ? DAYLIGHT.early : DAYLIGHT.night;
  return <Sky progress={daylight} sunSize={64} sunAt="81%" ground="card" />;
}

/** A switch moves first, and the countdown follows it. */
function NextRing(): ReactNode {
  return <Countdown ring={useDeferredValue(useAtomValue(soonestRingAtom))} />;
}

const Countdown = memo(({ ring }: { ring: DayRing | null }): ReactNode => {
  useLanguage();
  const { clock } = useDevice();
  const reading = useAtomValue(clockReadingAtom);
  const isCompact = useIsCompact();
  const shownRing = useLatestCallback(() => ring);
  if (!ring) {
    return (
      <View>
        <Text variant="title">{t("alarms.allOff.title")}</Text>
        <Text variant="caption" color="muted">
          {t("alarms.allOff.detail")}
        </Text>
      </View>
    );
  }

  const when = whenText(localTime(ring.atMillis, clock), reading);
  const leftMs = ring.atMillis - reading.now;
  const { label } = ring.alarm;
  return (
    <View style={styles.top}>
      <View accessible style={styles.countdown}>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t("alarms.next")}
        </Text>
        <Text
          variant={isCompact || leftMs > DAY_MS ? "title" : "headline"}
          maxFontSizeMultiplier={1.2}
        >
          {countdownText(leftMs)}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {label ? when + t("common.separator") + isolated(label) : when}
        </Text>
      </View>
      <RingButton
        isLocked={isLockedIn(ring.alarm, clock.now())}
        shownRing={shownRing}
      />
    </View>
  );
});

interface RingButtonProps {
  isLocked: boolean;
  /** A function, so that a new ring does not redraw the button. */
  shownRing(): DayRing | null;
}

/** Skip, unless "No backing out" leaves only getting up. */
const RingButton = memo(
  ({ isLocked, shownRing }: RingButtonProps): ReactNode => {
    useLanguage();
    const store = useStore();

    function act(): void {
      const ring = shownRing();
      if (!ring) return;
      const send = store.get(sendRingEventAtom);
      if (isLocked) send({ type: "upEarly", alarmId: ring.alarm.id });
      else void store.set(skipWithUndoAtom, ring);
    }

    return (
      <Button
        tone="plain"
        icon={isLocked ? "run-fast" : "debug-step-over"}
        label={t(isLocked ? "alarms.upEarly" : "week.skip")}
        onPress={act}
        style={styles.onSky}
      />
    );
  },
);

function Footnotes(): ReactNode {
  const checkAt = useAtomValue(nextCheckAtAtom);
  const pause = useAtomValue(pauseAtom);
  return (
    <>
      {checkAt !== null && <CheckLine checkAt={checkAt} />}
      {pause && <PauseLine pause={pause} />}
    </>
  );
}

function CheckLine({ checkAt }: { checkAt: number }): ReactNode {
  useLanguage();
  const { clock } = useDevice();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const time = timeText(localTime(checkAt, clock), uses24Hours);
  return <Line icon="eye-check-outline" text={t("alarms.checkAt", { time })} />;
}

function PauseLine({ pause }: { pause: Pause }): ReactNode {
  useLanguage();
  const today = useAtomValue(todayAtom);
  const setPause = useSetAtom(setPauseAtom);
  return (
    <Line icon="beach" text={pauseText(pause, today)}>
      <Button
        tone="text"
        label={t("week.pause.resume")}
        onPress={() => setPause(null)}
      />
    </Line>
  );
}

function Line({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="secondary" />
      <Text variant="caption" style={styles.lineText}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The night sky starts in the screen's own colour.
  card: { borderWidth: 1, borderColor: colors.card },
  sky: { minHeight: 132, padding: spacing.base, paddingBottom: 38 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  countdown: { flexGrow: 1, flexBasis: 130 },
  onSky: { margin: -spacing.xs, backgroundColor: colors.scrim },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.base,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  lineText: { flexGrow: 1, flexBasis: 140, padding: spacing.sm },
});
