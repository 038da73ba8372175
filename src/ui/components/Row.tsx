import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { List } from "react-native-paper";

import { type ColorName, radius, spacing } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { type TouchableProps, useRipple } from "./Touchable";

interface Words {
  title: string;
  detail?: string;
  /** The control at the row's end. Large text moves it onto its own line. */
  children?: ReactNode;
}

interface Props extends Words {
  icon?: IconName;
  iconColor?: ColorName;
  /** Sets the icon on a tile. */
  tiled?: boolean;
  /** Makes the whole row a button, with a chevron unless it has children. */
  onPress?(): void;
}

export function Row({
  icon,
  iconColor,
  tiled,
  onPress,
  ...words
}: Props): ReactNode {
  const start =
    icon &&
    (tiled ? <IconTile icon={icon} /> : <Icon name={icon} color={iconColor} />);

  // Paper marks an item that takes no press as disabled, with its control.
  if (!onPress) {
    return (
      <View style={[styles.row, styles.line]}>
        {start}
        <Middle {...words} style={styles.content} />
      </View>
    );
  }

  const chevron = words.children === undefined && (
    <View style={styles.chevron}>
      <Icon name="chevron-right" />
    </View>
  );
  return (
    <Item start={start} end={chevron} onPress={onPress}>
      <Middle {...words} />
    </Item>
  );
}

const MARKS = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
} as const;

interface ChoiceProps extends Omit<Words, "children"> {
  role: keyof typeof MARKS;
  checked: boolean;
  onPress(): void;
  /** Buttons of their own, after the part that chooses. */
  children?: ReactNode;
}

export function ChoiceRow({
  role,
  checked,
  onPress,
  children,
  ...words
}: ChoiceProps): ReactNode {
  const mark = (
    <Icon
      name={checked ? MARKS[role].on : MARKS[role].off}
      color={checked ? "primary" : "muted"}
    />
  );
  return (
    <View style={styles.choiceLine}>
      <Item
        role={role}
        aria-checked={checked}
        start={mark}
        onPress={onPress}
        style={styles.choice}
      >
        <Middle {...words} />
      </Item>
      {children}
    </View>
  );
}

function Item({
  start,
  end,
  role,
  onPress,
  style,
  children,
  ...props
}: TouchableProps & { start: ReactNode; end?: ReactNode }): ReactNode {
  return (
    <List.Item
      {...useRipple({ role, onPress })}
      {...props}
      left={() => start}
      title={() => children}
      right={() => end}
      style={[styles.row, style]}
      containerStyle={styles.line}
      contentStyle={styles.content}
    />
  );
}

function Middle({
  title,
  detail,
  children,
  style,
}: Words & Pick<ViewProps, "style">): ReactNode {
  return (
    <View style={[styles.middle, style]}>
      <View style={[styles.words, detail !== undefined && styles.roomy]}>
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
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    minHeight: 60,
    paddingLeft: spacing.base,
    paddingRight: spacing.base,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    marginVertical: 0,
  },
  content: { flex: 1, paddingLeft: 0 },
  middle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  // The glyph brings a margin of its own.
  chevron: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  // If they could shrink too, Yoga would squeeze them and never wrap the control.
  words: { flexGrow: 1, maxWidth: "100%", paddingVertical: spacing.xs },
  roomy: { minWidth: "45%" },
  // With no width of its own, the detail wraps and never pushes the control down.
  detailLine: { flexDirection: "row" },
  detail: { width: 0, flexGrow: 1 },
  choiceLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  choice: { flex: 1, minHeight: 56, borderRadius: radius.medium },
});
