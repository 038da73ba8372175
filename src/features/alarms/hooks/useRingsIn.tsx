import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { scheduleContextAtom } from "#/atoms/alarms";
import { clockReadingAtom } from "#/atoms/clock";
import { whenText } from "#/core/text/alarmText";
import { countdownText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import type { ActionBarProps } from "#/ui/components/ActionBar";
import { Text } from "#/ui/components/Text";

import { firstRing } from "../services/scheduleEdits";
import { readTime } from "../services/typedTime";
import type { AlarmForm } from "./useAlarmForm";

/** What Save would arm, in the words that stand beside it. */
export function useRingsIn({
  alarm,
  time,
}: AlarmForm): Omit<ActionBarProps, "action"> {
  const { t } = useTranslation();
  const clock = useAtomValue(clockReadingAtom);
  const context = useAtomValue(scheduleContextAtom);
  if (!readTime(time)) return { summary: t("editor.noTime") };
  const ring = firstRing(alarm, context);
  if (!ring) return { summary: t("editor.neverRings") };

  const countdown = countdownText(ring.atMillis - context.now);
  return {
    summary: (
      <Text variant="strong" color="primary" maxFontSizeMultiplier={1.25}>
        {t("editor.ringsIn", { countdown })}
      </Text>
    ),
    detail: whenText(localTime(ring.atMillis, context.zone), clock),
  };
}
