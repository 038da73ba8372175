import { useIsFocused } from "@react-navigation/native";
import { type Atom, useAtom, useAtomValue, useStore } from "jotai";
import { splitAtom } from "jotai/utils";
import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { listedAlarmsAtom } from "#/atoms/alarms";
import { announcedAlarmIdAtom } from "#/features/alarms/services/alarmActions";
import { useDevice } from "#/hooks/useDevice";
import type { Alarm } from "#/models/Alarm";
import { MAIN_ACTION_CLEARANCE } from "#/ui/components/Screen";
import { spacing } from "#/ui/tokens";

import { AlarmRow } from "./AlarmRow";
import { RowHeights } from "./RowHeights";

/** The last row can scroll clear of a toast as well. */
const TOAST_CLEARANCE = 72;
/** Rows that a jump brings into view are measured within this time. */
const SETTLING_MS = 600;

/** An atom for each row, so that a change redraws that row alone. */
const rowAtomsAtom = splitAtom(listedAlarmsAtom, ({ id }) => id);

export function AlarmList({ header }: { header: ReactNode }): ReactNode {
  const store = useStore();
  const rows = useAtomValue(rowAtomsAtom);
  const list = useRef<FlatList<Atom<Alarm>>>(null);
  const [heights] = useState(() => new RowHeights<Atom<Alarm>>());

  const showAnnounced = useCallback(() => {
    const id = store.get(announcedAlarmIdAtom);
    if (id === null) return;
    const index = store.get(listedAlarmsAtom).findIndex((row) => row.id === id);
    // A nap has no row: it is in the header.
    const offset =
      index < 0 ? 0 : heights.centring(store.get(rowAtomsAtom), index);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [store, heights]);

  const onHeight = useCallback(
    (row: Atom<Alarm>, height: number) => {
      if (heights.measure(row, height)) showAnnounced();
    },
    [heights, showAnnounced],
  );

  return (
    <>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={String}
        renderItem={({ item }) => (
          <AlarmRow alarmAtom={item} onHeight={onHeight} />
        )}
        getItemLayout={(_, index) => heights.layout(rows, index)}
        onLayout={(event) => (heights.window = event.nativeEvent.layout.height)}
        ListHeaderComponent={
          <View
            onLayout={(event) =>
              (heights.header = event.nativeEvent.layout.height)
            }
            style={styles.header}
          >
            {header}
          </View>
        }
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
      <WhileAnnounced onShown={showAnnounced} />
    </>
  );
}

/** Apart from the list, which a change of focus would otherwise redraw. */
function WhileAnnounced({ onShown }: { onShown(): void }): null {
  const { clock } = useDevice();
  const [id, setId] = useAtom(announcedAlarmIdAtom);
  const isInFront = useIsFocused();
  useEffect(() => {
    if (id === null || !isInFront) return undefined;
    onShown();
    return clock.after(SETTLING_MS, () => setId(null));
  }, [id, isInFront, onShown, clock, setId]);
  return null;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  list: {
    paddingHorizontal: spacing.base,
    paddingBottom: MAIN_ACTION_CLEARANCE + TOAST_CLEARANCE,
  },
});
