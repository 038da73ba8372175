import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EditAlarm } from "#/features/alarms/hooks/useAlarmForm";
import { SoundRow } from "#/features/sounds/SoundRow";
import { type AlarmDefinition, SUNRISE_MINUTES, VOLUME } from "#/models/Alarm";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { Icon } from "#/ui/components/Icon";
import { SectionTitle } from "#/ui/components/SectionTitle";
import { Slider } from "#/ui/components/Slider";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { MinutesRow, SwitchRow } from "./optionRows";

interface Props extends Pick<
  AlarmDefinition,
  | "soundId"
  | "soundIds"
  | "volume"
  | "vibrate"
  | "gentleStart"
  | "quietQuests"
  | "preAlarmMinutes"
> {
  error: string | undefined;
  edit: EditAlarm;
}

export const WakingCard = memo(
  ({ error, edit, ...alarm }: Props): ReactNode => {
    const { t } = useTranslation();
    const isMuted = alarm.volume === 0;
    return (
      <>
        <SectionTitle title={t("editor.waking")} />
        <Card>
          <SoundRow
            title={t("editor.sound")}
            soundId={alarm.soundId}
            soundIds={alarm.soundIds}
            canTakeTurns
            volume={alarm.volume}
            onChange={edit}
          />
          <View style={styles.volume}>
            <Icon name={isMuted ? "volume-off" : "volume-high"} />
            <Slider
              label={t("editor.volume")}
              value={alarm.volume}
              range={VOLUME}
              step={5}
              onChange={(volume) => edit({ volume })}
            />
            <Text aria-hidden tabular style={styles.level}>
              {alarm.volume}
            </Text>
          </View>
          <FieldError message={error} style={styles.error} />
          <SwitchRow
            icon="vibrate"
            title={t("editor.vibrate")}
            detail={
              isMuted && alarm.vibrate ? t("editor.vibrationOnly") : undefined
            }
            value={alarm.vibrate}
            onChange={(vibrate) => edit({ vibrate })}
          />
          <SwitchRow
            icon="trending-up"
            title={t("editor.gentleStart")}
            detail={t("editor.gentleStartDetail")}
            value={alarm.gentleStart ?? false}
            onChange={(gentleStart) => edit({ gentleStart })}
          />
          <SwitchRow
            icon="volume-low"
            title={t("editor.quietQuests")}
            detail={t("editor.quietQuestsDetail")}
            value={alarm.quietQuests ?? false}
            onChange={(quietQuests) => edit({ quietQuests })}
          />
          <MinutesRow
            icon="weather-sunset-up"
            title={t("editor.sunrise")}
            detail={t("editor.sunriseDetail")}
            choices={SUNRISE_MINUTES}
            value={alarm.preAlarmMinutes}
            onChange={(preAlarmMinutes) => edit({ preAlarmMinutes })}
          />
        </Card>
      </>
    );
  },
);

const styles = StyleSheet.create({
  volume: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    paddingHorizontal: spacing.base,
  },
  level: { minWidth: 28, textAlign: "right" },
  error: { paddingHorizontal: spacing.base },
});
