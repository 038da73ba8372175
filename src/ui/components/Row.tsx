import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon?: IconName;
  /** Sets the icon on a tile. */
  tiled?: boolean;
  title: string;
  detail?: string;
  /** Makes the whole row a button, with a chevron unless it has children. */
  onPress?(): void;
  /** The control at the row's end. Large text moves it onto its own line. */
  children?: ReactNode;
}

export function Row({
  icon,
  tiled,
  title,
  detail,
  onPress,
  children,
}: Props): ReactNode {
  const content = (
    <>
      {icon && (tiled ? <IconTile icon={icon} /> : <Icon name={icon} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text>{title}</Text>
          {detail !== undefined && (
            <View style={styles.detailLine}>
              <Text variant="caption" color="muted" style={styles.detail}>
                {detail}
              </Text>
            </View>
          )}
        </View>
        {children}
      </View>
      {onPress && children === undefined && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    minHeight: 60,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  // The glyph brings a margin of its own.
  chevron: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  // If they could shrink too, Yoga would squeeze them and never wrap the control.
  words: { flexGrow: 1, maxWidth: "100%", paddingVertical: spacing.xs },
  // With no width of its own, the detail wraps and never pushes the control down.
  detailLine: { flexDirection: "row" },
  detail: { width: 0, flexGrow: 1 },
});
