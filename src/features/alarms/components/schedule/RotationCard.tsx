import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { dayName, rotationText } from "#/core/text/alarmText";
import { addDays, type LocalDate } from "#/core/time/wallClock";
import {
  follows,
  resized,
  ROTATION_PRESETS,
  rotationFrom,
} from "#/features/alarms/services/rotations";
import { lastDateFrom } from "#/features/alarms/services/scheduleEdits";
import { type Rotation, ROTATION_DAYS } from "#/models/Alarm";
import { Card } from "#/ui/components/Card";
import { Chip } from "#/ui/components/Chip";
import { Icon } from "#/ui/components/Icon";
import { Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";
import { Stepper } from "#/ui/components/Stepper";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { MonthGrid } from "./MonthGrid";
import { RotationDays } from "./RotationDays";

interface Props {
  rotation: Rotation;
  today: LocalDate;
  onChange(rotation: Rotation): void;
}

export const RotationCard = memo((props: Props): ReactNode => {
  const { rotation, onChange } = props;
  const { t } = useTranslation();
  const [picksStart, setPicksStart] = useState(false);

  return (
    <Card>
      <View style={styles.pattern}>
        <View
          collapsable={false}
          role="group"
          aria-label={t("schedule.presets")}
          style={styles.presets}
        >
          {ROTATION_PRESETS.map((preset, index) => {
            const offered = rotationFrom(preset, rotation.start);
            return (
              <Chip
                key={index}
                label={rotationText(offered)}
                selected={follows(rotation, preset)}
                onPress={() => onChange(offered)}
              />
            );
          })}
        </View>
        <Stepper
          label={t("schedule.length")}
          value={rotation.length}
          valueText={t("schedule.days", { count: rotation.length })}
          fewerLabel={t("schedule.fewerDays")}
          moreLabel={t("schedule.moreDays")}
          range={ROTATION_DAYS}
          onChange={(length) => onChange(resized(rotation, length))}
        />
      </View>
      <RotationDays rotation={rotation} onChange={onChange} />
      <Row title={t("schedule.start")} onPress={() => setPicksStart(true)}>
        <View style={styles.start}>
          <Text>{dayName(rotation.start)}</Text>
          <Icon name="chevron-right" />
        </View>
      </Row>
      {picksStart && (
        <StartSheet {...props} onClose={() => setPicksStart(false)} />
      )}
    </Card>
  );
});

/** Day 1 may have passed, by as much as the longest rotation lasts. */
function StartSheet({
  rotation,
  today,
  onChange,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const first = addDays(today, -ROTATION_DAYS.max);
  return (
    <Sheet title={t("schedule.pickStart")} onClose={onClose}>
      <Text variant="caption" color="muted" style={styles.hint}>
        {t("schedule.startHint")}
      </Text>
      <MonthGrid
        opensAt={rotation.start < first ? today : rotation.start}
        first={first}
        last={lastDateFrom(today)}
        markOf={(date) => (date === rotation.start ? "chosen" : undefined)}
        onPress={(start) => {
          onChange({ ...rotation, start });
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pattern: { paddingHorizontal: spacing.base, paddingTop: spacing.sm },
  presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  start: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  hint: { paddingHorizontal: spacing.base, paddingBottom: spacing.xs },
});
