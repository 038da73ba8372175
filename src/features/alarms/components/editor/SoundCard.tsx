import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AlarmForm } from "#/features/alarms/hooks/useAlarmForm";
import type { AlarmDraft } from "#/features/alarms/services/alarmDraft";
import { SUNRISE_MINUTES, VOLUME } from "#/models/Alarm";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { Icon } from "#/ui/components/Icon";
import { Row } from "#/ui/components/Row";
import { Segments } from "#/ui/components/Segments";
import { Slider } from "#/ui/components/Slider";
import { Switch } from "#/ui/components/Switch";
import { Text } from "#/ui/components/Text";
import { SoundRow } from "#/ui/sounds/SoundRow";
import { spacing } from "#/ui/tokens";

interface Props extends Pick<
  AlarmDraft,
  "soundId" | "volume" | "vibrate" | "volumeLock" | "preAlarmMinutes"
> {
  error: string | undefined;
  edit: AlarmForm["edit"];
}

export const SoundCard = memo(({ error, edit, ...draft }: Props): ReactNode => {
  const { t } = useTranslation();
  const isMuted = draft.volume === 0;
  return (
    <Card>
      <SoundRow
        title={t("editor.sound")}
        soundId={draft.soundId}
        volume={draft.volume}
        onChange={(soundId) => edit({ soundId })}
      />
      <View style={styles.volume}>
        <Icon name={isMuted ? "volume-off" : "volume-high"} />
        <Slider
          label={t("editor.volume")}
          value={draft.volume}
          range={VOLUME}
          step={5}
          onChange={(volume) => edit({ volume })}
        />
        <Text aria-hidden tabular style={styles.level}>
          {draft.volume}
        </Text>
      </View>
      <FieldError message={error} style={styles.error} />
      <Row
        icon="vibrate"
        title={t("editor.vibrate")}
        detail={
          isMuted && draft.vibrate ? t("editor.vibrationOnly") : undefined
        }
      >
        <Switch
          label={t("editor.vibrate")}
          on={draft.vibrate}
          onChange={(vibrate) => edit({ vibrate })}
        />
      </Row>
      <Row
        icon="lock-outline"
        title={t("editor.volumeLock")}
        detail={t("editor.volumeLockDetail")}
      >
        <Switch
          label={t("editor.volumeLock")}
          on={draft.volumeLock}
          onChange={(volumeLock) => edit({ volumeLock })}
        />
      </Row>
      <Row icon="weather-sunset-up" title={t("editor.sunrise")} />
      <View style={styles.sunrise}>
        <Segments
          label={t("editor.sunrise")}
          values={SUNRISE_MINUTES}
          chosen={draft.preAlarmMinutes}
          nameOf={(amount) =>
            amount
              ? t("time.units.minutes", { amount })
              : t("editor.sunriseOff")
          }
          onChange={(preAlarmMinutes) => edit({ preAlarmMinutes })}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  volume: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    paddingHorizontal: spacing.base,
  },
  level: { minWidth: 28, textAlign: "right" },
  error: { paddingHorizontal: spacing.base },
  sunrise: { padding: spacing.base, paddingTop: 0 },
});
