import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, TOUCH_TARGET } from "#/ui/tokens";
import { fonts } from "#/ui/typography";

import type { PadKey } from "./drill";

const ROWS: PadKey[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ["backspace", 0, "submit"],
];

const COMMAND_ICONS = {
  backspace: { name: "backspace-outline", color: "text" },
  submit: { name: "check", color: "onPrimary" },
} as const;

interface Props {
  /** Keep it stable, and typing renders no key again. */
  onKey(key: PadKey): void;
}

export const NumberPad = memo(PadRows);

function PadRows({ onKey }: Props): ReactNode {
  const { t } = useTranslation();
  const height = clamp(
    Math.round(useSafeAreaFrame().height / 12),
    TOUCH_TARGET,
    72,
  );
  const gap = useIsCompact() ? 6 : 10;
  return (
    <View style={{ gap }}>
      {ROWS.map((keys, row) => (
        <View key={row} style={[styles.row, { gap, height }]}>
          {keys.map((key) => (
            <Key
              key={key}
              value={key}
              label={typeof key === "string" ? t(`math.${key}`) : undefined}
              onKey={onKey}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function Key({
  value,
  label,
  onKey,
}: Props & { value: PadKey; label?: string }): ReactNode {
  const isDigit = typeof value === "number";
  return (
    <Touchable
      aria-label={label}
      repeatable={value !== "submit"}
      onPress={() => onKey(value)}
      style={[styles.key, !isDigit && styles[value]]}
    >
      {isDigit ? (
        <Text
          variant="headline"
          maxFontSizeMultiplier={1.1}
          style={styles.digit}
        >
          {value}
        </Text>
      ) : (
        <Icon size={28} {...COMMAND_ICONS[value]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.medium,
    // See-through, to stand out from every band of the sky alike.
    backgroundColor: `${colors.text}17`,
  },
  digit: { fontFamily: fonts.regular, userSelect: "none" },
  backspace: { backgroundColor: "transparent" },
  submit: { backgroundColor: colors.primary },
});
