import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { uses24HoursAtom } from "#/atoms/clock";
import { clockFace } from "#/core/time/timeText";
import type { TimeOfDay } from "#/core/time/wallClock";

import type { ColorName } from "../tokens";
import { Quantity } from "./Quantity";
import { Text } from "./Text";

interface Props {
  time: TimeOfDay;
  variant: "giant" | "huge" | "figure";
  color?: ColorName;
}

/** A time in large digits, with a small AM or PM where the phone uses them. */
export function ClockText({ time, variant, color }: Props): ReactNode {
  const { digits, period } = clockFace(time, useAtomValue(uses24HoursAtom));
  const standsAlone = variant !== "figure";
  return (
    <Quantity accessible={standsAlone} centered={standsAlone}>
      <Text variant={variant} color={color}>
        {digits}
      </Text>
      {period !== "" && (
        <Text
          variant={variant === "giant" ? "title" : "body"}
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {` ${period}`}
        </Text>
      )}
    </Quantity>
  );
}
