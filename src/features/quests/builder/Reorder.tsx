import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { useFocusKeys } from "#/hooks/useKeys";
import { Button } from "#/ui/components/Button";
import { Icon } from "#/ui/components/Icon";
import { radius, TOUCH_TARGET } from "#/ui/tokens";

const MOVES = [
  { name: "moveUp", by: -1, key: "ArrowUp", icon: "arrow-up" },
  { name: "moveDown", by: 1, key: "ArrowDown", icon: "arrow-down" },
] as const;

type Move = (typeof MOVES)[number];

export interface Grip {
  pickUp(): void;
  drag(distance: number): void;
  drop(distance: number): void;
}

export interface Place {
  index: number;
  total: number;
  grip: Grip;
  onMove(to: number): void;
}

function allows({ index, total }: Place, { by }: Move): boolean {
  return index + by >= 0 && index + by < total;
}

/** Moves its step by dragging, by the arrow keys and by TalkBack's actions. */
export function DragHandle({
  name,
  ...place
}: Place & { name: string }): ReactNode {
  const { t } = useTranslation();
  const { index, total, grip, onMove } = place;
  const pan = usePanGesture({
    disableReanimated: true,
    // Less than a scroll needs, so that the handle wins.
    minDistance: 2,
    onActivate: () => grip.pickUp(),
    onUpdate: ({ translationY }) => grip.drag(translationY),
    onDeactivate: ({ canceled, translationY }) =>
      grip.drop(canceled ? 0 : translationY),
  });
  const moves = MOVES.filter((move) => allows(place, move));

  function runCommand(command: string): void {
    const asked = moves.find(
      (move) => move.name === command || move.key === command,
    );
    if (asked) onMove(index + asked.by);
  }

  const keys = useFocusKeys(
    moves.map(({ key }) => key),
    ({ key, action }) => {
      if (action !== "up") runCommand(key);
    },
  );

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={t("builder.reorder", { name, number: index + 1, total })}
      accessibilityActions={moves.map((move) => ({
        name: move.name,
        label: t(`builder.${move.name}`),
      }))}
      onAccessibilityAction={(event) =>
        runCommand(event.nativeEvent.actionName)
      }
      {...keys}
      style={styles.target}
    >
      <GestureDetector gesture={pan}>
        <View style={styles.handle}>
          <Icon name="drag-vertical" />
        </View>
      </GestureDetector>
    </View>
  );
}

/** The same moves, for a finger that cannot drag. */
export function MoveButtons(place: Place): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {MOVES.map((move) => (
        <Button
          key={move.name}
          tone="text"
          icon={move.icon}
          label={t(`builder.${move.name}`)}
          disabled={!allows(place, move)}
          onPress={() => place.onMove(place.index + move.by)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.small, cursor: "pointer" },
  handle: {
    width: TOUCH_TARGET,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
  },
  buttons: { flexDirection: "row", flexWrap: "wrap" },
  button: { flexGrow: 1, paddingHorizontal: 0 },
});
