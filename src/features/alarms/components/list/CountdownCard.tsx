import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { nextRingAtom } from "#/atoms/alarms";
import { clockReadingAtom } from "#/atoms/clock";
import { countdownText } from "#/core/time/timeText";
import { useDayAndTime } from "#/hooks/useDayAndTime";
import { Card } from "#/ui/components/Card";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { colors, spacing } from "#/ui/tokens";

export function CountdownCard(): ReactNode {
  const { t } = useTranslation();
  const nextRing = useAtomValue(nextRingAtom);
  const daylight = nextRing === null ? DAYLIGHT.night : DAYLIGHT.early;
  return (
    <Card style={styles.card}>
      <Sky
        progress={daylight}
        sunSize={68}
        sunAt="82%"
        ground="card"
        groundHeight={spacing.base}
      />
      {nextRing === null ? (
        <View>
          <Text variant="title">{t("alarms.allOff.title")}</Text>
          <Text variant="caption" color="muted">
            {t("alarms.allOff.detail")}
          </Text>
        </View>
      ) : (
        <Countdown atMillis={nextRing} />
      )}
    </Card>
  );
}

function Countdown({ atMillis }: { atMillis: number }): ReactNode {
  const { t } = useTranslation();
  const { now } = useAtomValue(clockReadingAtom);
  return (
    <View accessible>
      <Text variant="caption">{t("alarms.next")}</Text>
      <Text variant="headline">{countdownText(atMillis - now)}</Text>
      <Text variant="caption" style={styles.clearOfSun}>
        {useDayAndTime(atMillis)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 140,
    padding: spacing.base,
    paddingBottom: 44,
    // The night sky starts in the screen's own colour.
    borderWidth: 1,
    borderColor: colors.card,
  },
  clearOfSun: { maxWidth: "70%" },
});
