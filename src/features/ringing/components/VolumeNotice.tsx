import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { ringSoundAtom } from "#/atoms/ring";
import { SECOND_MS } from "#/core/time/units";
import { useDelay } from "#/hooks/useDelay";
import { Appear } from "#/ui/components/Appear";
import { Notice } from "#/ui/components/Notice";

import { attemptText } from "../services/volumeLockText";

const SHOWN_MS = 4 * SECOND_MS;

/** Answers each attempt on the volume lock for a moment. Touches pass through. */
export function VolumeNotice({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const sound = useAtomValue(ringSoundAtom);
  const attempts = sound?.attempts ?? 0;
  const [answered, setAnswered] = useState(attempts);
  useDelay(SHOWN_MS, () => setAnswered(attempts), attempts);
  if (!sound || attempts <= answered) return null;

  return (
    <Appear style={[styles.untouchable, style]}>
      <Notice compact tone="calm" icon="lock-outline" {...attemptText(sound)} />
    </Appear>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
});
