import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  inPeriod,
  nearestTime,
  type TimePart,
  type TypedTime,
  withPeriod,
  withPicked,
} from "#/features/alarms/services/typedTime";
import { Button } from "#/ui/components/Button";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import { Dial } from "./Dial";
import { PeriodChoice, useDigitVariant } from "./PeriodChoice";

interface Props {
  typed: TypedTime;
  /** Called on OK, and only then. */
  onPick(time: TypedTime): void;
  onClose(): void;
}

export function DialSheet({ typed, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [setting, setSetting] = useState<TimePart>("hour");
  const [shown, setShown] = useState(withPicked(typed, nearestTime(typed)));
  const digits = useDigitVariant();
  const time = nearestTime(shown);
  const { period } = shown;
  const pick = (part: TimePart, value: number): void =>
    setShown(withPicked(shown, { ...time, [part]: value }));

  const readout = (part: TimePart): ReactNode => (
    <Touchable
      aria-label={t(`editor.dial.${part}`, { value: shown[part] })}
      onPress={() => setSetting(part)}
      style={[styles.part, part === setting && styles.partInUse]}
    >
      <Text
        variant={digits}
        color={part === setting ? "onPrimaryContainer" : "text"}
      >
        {shown[part]}
      </Text>
    </Touchable>
  );

  return (
    <Sheet title={t("editor.dial.title")} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.readout}>
          {readout("hour")}
          <Text aria-hidden variant={digits}>
            :
          </Text>
          {readout("minute")}
          {period && (
            <PeriodChoice
              period={period}
              onChange={(half) => setShown(withPeriod(shown, half))}
            />
          )}
        </View>
        {setting === "hour" ? (
          <Dial
            face={period ? "hours12" : "hours24"}
            value={period ? time.hour % 12 : time.hour}
            onChange={(hour) =>
              pick("hour", period ? inPeriod(hour, period) : hour)
            }
            onRelease={() => setSetting("minute")}
          />
        ) : (
          <Dial
            face="minutes"
            value={time.minute}
            onChange={(minute) => pick("minute", minute)}
          />
        )}
        <Button
          label={t("common.ok")}
          onPress={() => onPick(shown)}
          style={styles.ok}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    gap: spacing.base,
    paddingHorizontal: spacing.base,
  },
  readout: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: 6,
  },
  part: {
    flex: 1,
    alignSelf: "stretch",
    minHeight: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.medium,
    backgroundColor: colors.card,
  },
  partInUse: { backgroundColor: colors.primaryContainer },
  ok: { alignSelf: "stretch" },
});
