import { atom, useAtom, useAtomValue, useStore } from "jotai";
import { type ReactNode, useEffect, useId, useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View, type ViewProps } from "react-native";
import { Portal } from "react-native-paper";

import { toastAtom } from "#/atoms/toast";
import { useBackButton } from "#/hooks/useBackButton";

interface Layer {
  id: string;
  /** The toast that was up when the layer opened. */
  olderToast: unknown;
}

const openLayersAtom = atom<Layer[]>([]);

/** A toast that comes while a layer is open shows over it. An older one stays under. */
export const toastIsOverLayerAtom = atom((get) => {
  const top = get(openLayersAtom).at(-1);
  return top !== undefined && top.olderToast !== get(toastAtom);
});

/** Draws sheets and overlays over its children, which they put out of reach. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useAtomValue(openLayersAtom).length > 0;
  return (
    <Portal.Host>
      {/* Flattened, it would detach every screen each time a layer came or went. */}
      <View
        collapsable={false}
        inert={covered}
        aria-hidden={covered}
        style={styles.fill}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

/** Puts the caller on top of the pile. Returns the props of its dialog. */
export function useLayer(title: string, onClose: () => void): ViewProps {
  const id = useId();
  const store = useStore();
  const [openLayers, setOpenLayers] = useAtom(openLayersAtom);
  const covered = openLayers.slice(0, -1).some((layer) => layer.id === id);

  // A keyboard that is already up would cover the layer. This runs before the
  // portal mounts, so a field in the layer can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const olderToast = store.get(toastAtom);
    setOpenLayers((layers) => [...layers, { id, olderToast }]);
    return () =>
      setOpenLayers((layers) => layers.filter((layer) => layer.id !== id));
  }, [id, setOpenLayers, store]);

  useBackButton(() => {
    onClose();
    return true;
  });

  return {
    role: "dialog",
    "aria-modal": true,
    "aria-label": title,
    "aria-hidden": covered,
    inert: covered,
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
