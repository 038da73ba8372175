import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  isUnfinished,
  readHour,
  readMinute,
  type TimePart,
  type TypedTime,
} from "#/features/alarms/services/typedTime";
import { useDelay } from "#/hooks/useDelay";
import { FieldError } from "#/ui/components/FieldError";
import { IconButton } from "#/ui/components/IconButton";
import { spacing } from "#/ui/tokens";

import { DialSheet } from "./DialSheet";
import { TimeFields } from "./TimeFields";

/** Longer than the gap between two digits of one time. */
const TYPING_PAUSE_MS = 1200;

interface Props {
  time: TypedTime;
  /** After a refused Save, even a field that is being typed in shows its message. */
  submitted: boolean;
  onChange(time: TypedTime): void;
}

/** A time of day, typed or picked on the dial, with a message if it is not one. */
export const TimeEntry = memo(
  ({ time, submitted, onChange }: Props): ReactNode => {
    const { t } = useTranslation();
    const [focused, setFocused] = useState<TimePart | null>(null);
    const [dialOpen, setDialOpen] = useState(false);
    const [pausedAt, setPausedAt] = useState<TypedTime | null>(null);

    const values = { hour: readHour(time), minute: readMinute(time) };
    const unreadable = (["hour", "minute"] as const).filter(
      (part) => values[part] === null,
    );
    useDelay(
      TYPING_PAUSE_MS,
      () => {
        if (unreadable.length > 0) setPausedAt(time);
      },
      time,
    );
    const isBeingTyped = (part: TimePart): boolean =>
      part === focused &&
      (time[part] === "" || (isUnfinished(time, part) && time !== pausedAt));
    const wrong = unreadable.filter((part) => submitted || !isBeingTyped(part));
    const hourRule = time.period ? "hour12" : "hour24";

    return (
      <View>
        <View style={styles.row}>
          <TimeFields
            time={time}
            wrong={wrong}
            focused={focused}
            onFocus={setFocused}
            onChange={onChange}
          />
          <IconButton
            icon="clock-outline"
            color="muted"
            label={t("editor.dial.open")}
            onPress={() => setDialOpen(true)}
          />
        </View>
        {wrong.map((part) => (
          <FieldError
            key={part}
            message={t(`editor.errors.${part === "hour" ? hourRule : part}`)}
            style={styles.error}
          />
        ))}
        {dialOpen && (
          <DialSheet
            typed={time}
            onPick={(picked) => {
              onChange(picked);
              setDialOpen(false);
            }}
            onClose={() => setDialOpen(false)}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.base,
    paddingRight: spacing.xs,
  },
  error: { paddingHorizontal: spacing.base, paddingTop: spacing.sm },
});
