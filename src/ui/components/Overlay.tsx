import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Portal } from "react-native-paper";

import { ringFlowShowsAtom } from "#/atoms/ring";

import { colors, spacing } from "../tokens";
import { Appear } from "./Appear";
import { useLayer } from "./layers";
import { LayerToast } from "./Toast";

interface Props {
  title: string;
  onClose(): void;
  /** Outside the navigator: pass callbacks in. */
  children: ReactNode;
}

/**
 * A whole screen over the current one, for trying something out. A real alarm
 * closes it, which frees the camera and the sensors.
 */
export function Overlay({ title, onClose, children }: Props): ReactNode {
  const dialog = useLayer(title, onClose);
  const ringFlowShows = useAtomValue(ringFlowShowsAtom);

  useEffect(() => {
    if (ringFlowShows) onClose();
  }, [ringFlowShows, onClose]);

  return (
    <Portal>
      <Appear {...dialog} style={styles.overlay}>
        {children}
        {!dialog.inert && <LayerToast style={styles.toast} />}
      </Appear>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  // Clear of a footer and the home bar.
  toast: {
    position: "absolute",
    left: spacing.base,
    right: spacing.base,
    bottom: 144,
  },
});
