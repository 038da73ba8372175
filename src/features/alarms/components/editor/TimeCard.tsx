import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { scheduleContextAtom } from "#/atoms/alarms";
import { clockReadingAtom } from "#/atoms/clock";
import { nextRing } from "#/core/scheduling/upcoming";
import { countdownText } from "#/core/time/timeText";
import type { AlarmForm } from "#/features/alarms/hooks/useAlarmForm";
import { readTime, toTyped } from "#/features/alarms/services/typedTime";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { IconButton } from "#/ui/components/IconButton";
import { Text } from "#/ui/components/Text";
import { spacing, TOUCH_TARGET } from "#/ui/tokens";

import { DialSheet } from "./DialSheet";
import { RepeatDays } from "./RepeatDays";
import { TimeFields, type TimePart } from "./TimeFields";

interface Props extends AlarmForm {
  triedToSave: boolean;
}

export function TimeCard({
  draft,
  errors,
  edit,
  triedToSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { now, local } = useAtomValue(clockReadingAtom);
  const [focused, setFocused] = useState<TimePart | null>(null);
  const [dialOpen, setDialOpen] = useState(false);

  const uses24Hours = draft.time.period === null;
  const time = readTime(draft.time);
  const context = useAtomValue(scheduleContextAtom);
  const trigger =
    time && nextRing({ ...draft, ...time, saveId: undefined }, context);
  // A field that was just cleared to be typed in again is no mistake yet.
  const isRetyping = focused && draft.time[focused] === "" && !triedToSave;
  const shown = isRetyping ? { ...errors, [focused]: undefined } : errors;

  return (
    <Card style={styles.card}>
      <TimeFields
        time={draft.time}
        errors={shown}
        focused={focused}
        onFocus={setFocused}
        onChange={(typed) => edit({ time: typed })}
      />
      <View style={styles.status}>
        <View style={styles.message}>
          <FieldError message={shown.hour} />
          <FieldError message={shown.minute} />
          {trigger && (
            <Text
              variant="strong"
              color="primary"
              centered
              style={styles.countdown}
            >
              {t("alarms.ringsIn", {
                countdown: countdownText(trigger.atMillis - now),
              })}
            </Text>
          )}
        </View>
        <IconButton
          icon="clock-outline"
          color="muted"
          label={t("editor.dial.open")}
          onPress={() => {
            Keyboard.dismiss();
            setDialOpen(true);
          }}
        />
      </View>
      <RepeatDays
        days={draft.repeatDays}
        onChange={(repeatDays) => edit({ repeatDays })}
      />
      {dialOpen && (
        <DialSheet
          time={time ?? local}
          uses24Hours={uses24Hours}
          onChange={(picked) => edit({ time: toTyped(picked, uses24Hours) })}
          onClose={() => setDialOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.base, paddingBottom: spacing.md },
  status: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.base,
    paddingRight: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  // Balances the clock button, so that the words sit in the card's middle.
  countdown: { marginLeft: TOUCH_TARGET - spacing.sm },
});
