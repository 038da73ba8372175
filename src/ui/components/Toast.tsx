import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { toastAtom } from "#/atoms/toast";
import { SECOND_MS } from "#/core/time/units";
import { useDelay } from "#/hooks/useDelay";

import { colors, radius, spacing } from "../tokens";
import { Appear } from "./Appear";
import { Button } from "./Button";
import { Text } from "./Text";

const SHOWN_MS = 8 * SECOND_MS;

/** Shows `toastAtom` on whichever screen is in front. */
export function Toast(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const isInFront = useIsFocused();
  useDelay(SHOWN_MS, () => setToast(null), toast);
  if (!toast || !isInFront) return null;

  const { text, action } = toast;
  return (
    <Appear key={text} style={styles.wide}>
      <View role="status" aria-live="polite" style={styles.toast}>
        <Text style={styles.text}>{text}</Text>
        {action && (
          <Button
            tone="text"
            label={action.label}
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          />
        )}
      </View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: "stretch" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
    borderRadius: radius.medium,
    backgroundColor: colors.track,
  },
  text: { flex: 1, padding: spacing.md },
});
