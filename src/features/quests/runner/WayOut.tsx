import { atom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { stopwatchText } from "#/core/time/timeText";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";
import { Appear } from "#/ui/components/Appear";
import { Button } from "#/ui/components/Button";
import { Prompt } from "#/ui/components/Prompt";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import { WAY_OUT_AFTER_MS, WAY_OUT_PROBLEMS } from "./swap";
import { useCountdown } from "./useCountdown";

const ANNOUNCED_AFTER_MS = 30 * SECOND_MS;

interface Props {
  onPress(): void;
}

/** "I can't do this", once the step has had its three minutes. Before that, when it will come. */
export function WayOut({
  stepMs,
  onPress,
}: Props & { stepMs: number }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [comesAtAtom] = useState(() =>
    atom(clock.monotonic() + WAY_OUT_AFTER_MS - stepMs),
  );
  const seconds = useCountdown(
    comesAtAtom,
    WAY_OUT_AFTER_MS - ANNOUNCED_AFTER_MS,
  );

  // The timer may pause out of sight, but the session's count does not.
  if (seconds === 0 || stepMs >= WAY_OUT_AFTER_MS) {
    return (
      <Appear>
        <WayOutButton onPress={onPress} />
      </Appear>
    );
  }
  // Its line is kept from the start, so that a viewfinder does not jump.
  return (
    <Text
      variant="caption"
      color="muted"
      centered
      tabular
      maxFontSizeMultiplier={1.15}
      style={styles.line}
    >
      {seconds !== null &&
        t("quests.wayOutIn", { wait: stopwatchText(seconds * SECOND_MS) })}
    </Text>
  );
}

/** Takes the place of a step that the app keeps dying on, until the sleeper chooses. */
export function WayOutFirst({
  onTry,
  onPress,
}: Props & { onTry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.middle}>
        <Prompt
          title={t("quests.keepsDying.title")}
          detail={t("quests.keepsDying.detail")}
        />
      </View>
      <Button
        size="large"
        label={t("quests.keepsDying.retry")}
        onPress={onTry}
      />
      <WayOutButton onPress={onPress} />
    </>
  );
}

function WayOutButton({ onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const cost = t("quests.wayOutCost", { count: WAY_OUT_PROBLEMS });
  return (
    <Touchable
      aria-label={t("quests.wayOut")}
      accessibilityHint={cost}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="strong"
        color="primary"
        centered
        maxFontSizeMultiplier={1.3}
      >
        {t("quests.wayOut")}
      </Text>
      <Text
        variant="caption"
        color="muted"
        centered
        maxFontSizeMultiplier={1.1}
      >
        {cost}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 18, marginTop: spacing.xs },
  middle: { flex: 1, justifyContent: "center", paddingBottom: spacing.lg },
  button: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
});
