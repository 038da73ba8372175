import { useIsFocused } from "@react-navigation/native";
import { useAtom, useAtomValue } from "jotai";
import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Snackbar } from "react-native-paper";

import { toastAtom } from "#/atoms/toast";
import { SECOND_MS } from "#/core/time/units";
import { useDelay } from "#/hooks/useDelay";

import { colors, radius, spacing } from "../tokens";
import { FLOATING_TEXT_SCALE } from "../typography";
import { Appear } from "./Appear";
import { Button } from "./Button";
import { toastIsOverLayerAtom } from "./layers";
import { Text } from "./Text";

const SHOWN_MS = 8 * SECOND_MS;
/** Paper's own entrance ignores reduced motion. */
const STILL = { animation: { scale: 0 } };

/** Shows `toastAtom` on whichever screen is in front. */
export function Toast(): ReactNode {
  return useAtomValue(toastAtom) && <TimedToast />;
}

function TimedToast(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const isOverLayer = useAtomValue(toastIsOverLayerAtom);
  const isInFront = useIsFocused();
  useDelay(SHOWN_MS, () => setToast(null), toast);
  return isInFront && !isOverLayer && <Message />;
}

/** The same, over a sheet or an overlay. */
export function LayerToast({ style }: Pick<ViewProps, "style">): ReactNode {
  return useAtomValue(toastIsOverLayerAtom) && <Message style={style} />;
}

function Message({ style }: Pick<ViewProps, "style">): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  // It fades in anyway, so the change that it reports is drawn first.
  const isDue = useDeferredValue(toast !== null, false);
  if (!toast || !isDue) return null;

  const dismiss = (): void => setToast(null);
  const { text, isError, action } = toast;
  return (
    <Appear key={text} style={style}>
      <Snackbar
        visible
        collapsable={false}
        role="status"
        // Paper's timer would start again on each screen that shows the toast.
        duration={Infinity}
        elevation={0}
        theme={STILL}
        onDismiss={dismiss}
        wrapperStyle={styles.place}
        style={styles.toast}
        contentStyle={styles.content}
      >
        <View style={styles.line}>
          <Text
            role={isError ? "alert" : undefined}
            maxFontSizeMultiplier={FLOATING_TEXT_SCALE}
            style={styles.text}
          >
            {text}
          </Text>
          {action && (
            <Button
              tone="text"
              maxTextScale={FLOATING_TEXT_SCALE}
              label={action.label}
              onPress={() => {
                dismiss();
                action.onPress();
              }}
            />
          )}
        </View>
      </Snackbar>
    </Appear>
  );
}

const styles = StyleSheet.create({
  place: { position: "relative", paddingBottom: 0 },
  toast: {
    margin: 0,
    borderRadius: radius.medium,
    backgroundColor: colors.track,
  },
  content: { marginHorizontal: 0, marginVertical: 0, padding: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  text: { flexGrow: 1, flexBasis: 150, padding: spacing.md },
});
