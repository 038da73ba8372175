import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar, type ActionBarProps } from "./ActionBar";
import { Overlay } from "./Overlay";
import { type Exit, TitleBar } from "./TitleBar";

interface Props {
  title: string;
  exitKind?: Exit["kind"];
  onClose(): void;
  footer?: ActionBarProps;
  children: ReactNode;
}

/** An overlay with a title bar, clear of the phone's own bars. */
export function OverlayPage({
  title,
  exitKind = "close",
  onClose,
  footer,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const marginBottom = footer ? 0 : bottom;
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.fill, { marginTop: top, marginBottom }]}>
        <TitleBar title={title} exit={{ kind: exitKind, onPress: onClose }} />
        {children}
      </View>
      {footer && <ActionBar {...footer} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
