import { useAtomValue } from "jotai";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ringFlowShowsAtom } from "#/atoms/ring";
import { RingFlow } from "#/features/ringing/RingFlow";

import { MainStack } from "./MainStack";
import { ScreenBoundary } from "./ScreenBoundary";

// Memoised, so that an alarm redraws none of the screens under it. The navigator
// is named only in here, so that a start by alarm does not load it.
const MainScreens = memo(() => <MainStack />);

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
        {mainWasShown && (
          <ScreenBoundary name="main">
            <MainScreens />
          </ScreenBoundary>
        )}
      </View>
      {ringFlowShows && <RingFlow />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
});
