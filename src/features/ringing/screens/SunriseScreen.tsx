import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { sendRingEventAtom } from "#/atoms/ring";
import { isolated } from "#/core/text/userText";
import { countdownText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import { useDevice } from "#/hooks/useDevice";
import { useThisSecond } from "#/hooks/useThisSecond";
import type { RingSession } from "#/models/RingSession";
import { Button } from "#/ui/components/Button";
import { ClockText } from "#/ui/components/ClockText";
import { useGuardedPress } from "#/ui/components/DoubleTapGuard";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Stars } from "#/ui/sky/Stars";
import { radius, TOUCH_TARGET } from "#/ui/tokens";

import { Landscape } from "../components/Landscape";
import { sunriseLight } from "../services/sunriseLight";

const NO_BREAK_SPACE = "\u00A0";

/** Rises from night to the ringing screen's own sky. */
export function SunriseScreen({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const send = useAtomValue(sendRingEventAtom);
  const now = useThisSecond();
  const { untilAlarmMs, risen, brightness } = sunriseLight(session, now);
  useBrightness(brightness);
  const silence = (): void => send({ type: "sunriseTapped" });
  const silenceFromSky = useGuardedPress(silence);

  return (
    // A finger may land anywhere. Screen readers and keyboards get the footer.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={silenceFromSky}
      style={styles.screen}
    >
      <Landscape
        daylight={risen * DAYLIGHT.dawn}
        inSky={
          <>
            <ClockText time={localTime(now, clock)} variant="giant" />
            <Text
              role="heading"
              variant="lead"
              centered
              maxFontSizeMultiplier={1.5}
            >
              {t("sunrise.ringsIn", {
                name: isolated(session.alarm.label) || t("sunrise.yourAlarm"),
                countdown: countdownText(untilAlarmMs).replaceAll(
                  " ",
                  NO_BREAK_SPACE,
                ),
              })}
            </Text>
          </>
        }
        footer={
          <>
            <Touchable onPress={silence} style={styles.hint}>
              <Text color="muted" centered maxFontSizeMultiplier={1.4}>
                {t("sunrise.hint")}
              </Text>
            </Touchable>
            <Button
              tone="tonal"
              size="large"
              label={t("staying.imUp")}
              onPress={() =>
                send({ type: "upEarly", alarmId: session.alarmId })
              }
            />
          </>
        }
      />
      <Stars opacity={(1 - risen) ** 2} />
    </Pressable>
  );
}

/** Holds the screen at this brightness. Unmounting gives the user's own back. */
function useBrightness(level: number): void {
  const { display } = useDevice();
  useEffect(() => {
    display.setBrightness(level);
  }, [display, level]);
  useEffect(() => () => display.setBrightness(null), [display]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hint: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: radius.card,
  },
});
