import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ringFlowShowsAtom } from "#/atoms/ring";
import { RingFlow } from "#/features/ringing/RingFlow";

import { MainStack } from "./MainStack";

// One element for good, so that an alarm redraws none of the screens under it.
const mainStack = <MainStack />;

/**
 * The ringing flow hides the other screens, which keep their drafts. On a
 * start by alarm they are not mounted until it is over.
 */
export function Root(): ReactNode {
  const ringFlowShows = useAtomValue(ringFlowShowsAtom);
  const [mainWasShown, setMainWasShown] = useState(!ringFlowShows);
  if (!ringFlowShows && !mainWasShown) setMainWasShown(true);

  return (
    <>
      {/* Flattened, it would make Android detach the screens at each alarm. */}
      <View
        collapsable={false}
        style={ringFlowShows ? styles.hidden : styles.shown}
      >
        {mainWasShown && mainStack}
      </View>
      {ringFlowShows && <RingFlow />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
});
