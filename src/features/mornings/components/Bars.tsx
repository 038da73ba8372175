import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { isMiss, type JournalEntry } from "#/models/Journal";
import { Icon } from "#/ui/components/Icon";
import { colors, skyColors } from "#/ui/tokens";

import { timeTaken } from "../services/mornings";

export const BAR_COUNT = 14;

const HEIGHT = 120;
const SHORTEST = 12;
const EMPTY_PLACE = 4;
const WIDTH_PERCENT = 5;

const leftOf = (place: number): `${number}%` =>
  `${(place * (100 - WIDTH_PERCENT)) / (BAR_COUNT - 1)}%`;

/** A bar for each time taken and a cross for each miss, with the latest at the right. */
export function Bars({ mornings }: { mornings: JournalEntry[] }): ReactNode {
  const gradient = useId();
  const longestMs = Math.max(1, ...mornings.map((one) => timeTaken(one) ?? 0));
  const places = Array.from(
    { length: BAR_COUNT },
    (_, place) => mornings[place - BAR_COUNT + mornings.length],
  );

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={skyColors.horizon[1]} />
          </LinearGradient>
        </Defs>
        {places.map((morning, place) => {
          if (morning && isMiss(morning)) return null;
          const height = morning
            ? Math.max(SHORTEST, (HEIGHT * (morning.takenMs ?? 0)) / longestMs)
            : EMPTY_PLACE;
          return (
            <Rect
              key={place}
              x={leftOf(place)}
              y={HEIGHT - height}
              width={`${WIDTH_PERCENT}%`}
              height={height}
              rx={Math.min(height, SHORTEST) / 2}
              fill={morning ? `url(#${gradient})` : colors.track}
            />
          );
        })}
      </Svg>
      {places.map(
        (morning, place) =>
          morning &&
          isMiss(morning) && (
            <View key={place} style={[styles.cross, { left: leftOf(place) }]}>
              <Icon name="close" size={16} color="error" />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cross: {
    position: "absolute",
    bottom: 0,
    // Wider than its place, so that a narrow phone does not cut the glyph.
    width: `${WIDTH_PERCENT + 4}%`,
    marginLeft: "-2%",
    alignItems: "center",
  },
});
