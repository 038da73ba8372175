import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  interpolate,
  type SharedValue,
  useDerivedValue,
} from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { ProgressRing } from "#/ui/components/ProgressRing";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";

import { useRingSize } from "../components/useRingSize";
import type { Hold } from "./hold";
import { HoldTarget } from "./HoldTarget";

/** At rest a sliver of sun shows, which invites the press. */
const FIRST_LIGHT = 0.26;

interface Props {
  hold: Hold;
  seconds: number;
  progress: SharedValue<number>;
}

/** The sun that rises under a thumb. It sits at the bottom, where no change of words moves it. */
export function HoldRing({ hold, seconds, progress }: Props): ReactNode {
  const size = useRingSize();
  const { height } = useSafeAreaFrame();
  const marginBottom = interpolate(height, [640, 840], [8, 72], "clamp");
  const daylight = useDerivedValue(() =>
    interpolate(progress.get(), [0, 0.2, 1], [FIRST_LIGHT, DAYLIGHT.dawn, 1]),
  );

  return (
    <View style={[styles.ring, { marginBottom }]}>
      <HoldTarget hold={hold} seconds={seconds} size={size}>
        <ProgressRing size={size} progress={progress}>
          <Sky
            progress={daylight}
            sunSize={size / 3}
            ground="card"
            groundHeight={size / 5}
          />
        </ProgressRing>
      </HoldTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center" },
});
