import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Overlay } from "./Overlay";
import { TitleBar } from "./TitleBar";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** An overlay with a title bar, clear of the phone's own bars. */
export function OverlayPage({ title, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.fill, { marginTop: top, marginBottom: bottom }]}>
        <TitleBar title={title} exit={{ kind: "close", onPress: onClose }} />
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
