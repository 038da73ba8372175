import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { uses24HoursAtom } from "#/atoms/clock";
import { useLanguage } from "#/core/i18n/useLanguage";
import { clockFace, timeText } from "#/core/time/timeText";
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
  useLanguage();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const { digits } = clockFace(time, uses24Hours);
  // Some languages put the period first.
  const [before, after] = timeText(time, uses24Hours).split(digits);
  const standsAlone = variant !== "figure";
  const small = {
    variant: variant === "giant" ? "title" : "body",
    color,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Quantity accessible={standsAlone} centered={standsAlone}>
      {before !== "" && <Text {...small}>{before}</Text>}
      <Text variant={variant} color={color}>
        {digits}
      </Text>
      {after !== "" && <Text {...small}>{after}</Text>}
    </Quantity>
  );
}
