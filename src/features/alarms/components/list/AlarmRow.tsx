import { useNavigation } from "@react-navigation/native";
import { type Atom, useAtomValue, useSetAtom, useStore } from "jotai";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { uses24HoursAtom } from "#/atoms/clock";
import { alarmName } from "#/core/text/alarmText";
import {
  deleteAlarmAtom,
  needsDateAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import type { Alarm } from "#/models/Alarm";
import { Switch } from "#/ui/components/Switch";
import { spacing } from "#/ui/tokens";

import { AlarmSummary } from "./AlarmSummary";
import { SwipeToDelete } from "./SwipeToDelete";

interface Props {
  alarmAtom: Atom<Alarm>;
  onHeight(alarmAtom: Atom<Alarm>, height: number): void;
}

/** Only its contents follow the alarm, so a change sets up no gesture again. */
export const AlarmRow = memo(({ alarmAtom, onHeight }: Props): ReactNode => {
  const navigation = useNavigation();
  const { id } = useStore().get(alarmAtom);
  const deleteAlarm = useSetAtom(deleteAlarmAtom);

  return (
    <View
      onLayout={(event) => onHeight(alarmAtom, event.nativeEvent.layout.height)}
      style={styles.row}
    >
      <SwipeToDelete
        onPress={() => navigation.navigate("Editor", { alarmId: id })}
        onDelete={() => deleteAlarm(id)}
        style={styles.summary}
        control={<AlarmSwitch alarmAtom={alarmAtom} />}
      >
        <AlarmSummary alarmAtom={alarmAtom} />
      </SwipeToDelete>
    </View>
  );
});

function AlarmSwitch({ alarmAtom }: Pick<Props, "alarmAtom">): ReactNode {
  const navigation = useNavigation();
  const alarm = useAtomValue(alarmAtom);
  const switchAlarm = useSetAtom(switchAlarmAtom);
  const needsDate = useSetAtom(needsDateAtom);

  function change(on: boolean): void {
    if (on && needsDate(alarm)) {
      navigation.navigate("Editor", { alarmId: alarm.id, needsDate: true });
    } else void switchAlarm(alarm.id, on);
  }

  return (
    <View style={styles.switch}>
      <Switch
        label={alarmName(alarm, useAtomValue(uses24HoursAtom))}
        on={alarm.enabled}
        onChange={change}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  summary: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.base,
  },
  switch: { position: "absolute", top: 10, right: spacing.base },
});
