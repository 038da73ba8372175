import { type Atom, useAtomValue, useSetAtom, useStore } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";

import { uses24HoursAtom } from "#/atoms/clock";
import { alarmName } from "#/core/text/alarmText";
import {
  deleteAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import type { Alarm } from "#/models/Alarm";
import { Card } from "#/ui/components/Card";
import { Switch } from "#/ui/components/Switch";
import { colors, radius, spacing } from "#/ui/tokens";

import { AlarmSummary } from "./AlarmSummary";
import { SwipeToDelete } from "./SwipeToDelete";

interface Props {
  alarmAtom: Atom<Alarm>;
  onOpen(alarmId: string): void;
}

/** Only its contents follow the alarm, so a change sets up no gesture again. */
export const AlarmRow = memo(({ alarmAtom, onOpen }: Props): ReactNode => {
  const { t } = useTranslation();
  const { id } = useStore().get(alarmAtom);
  const deleteAlarm = useSetAtom(deleteAlarmAtom);
  const remove = (): Promise<boolean> => deleteAlarm(id);

  return (
    <SwipeToDelete onDelete={remove}>
      <Card>
        {/* Gesture handler's Pressable gives way to the swipe. */}
        <Pressable
          role="button"
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === "delete") void remove();
          }}
          onPress={() => onOpen(id)}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <AlarmSummary alarmAtom={alarmAtom} />
        </Pressable>
        <AlarmSwitch alarmAtom={alarmAtom} />
      </Card>
    </SwipeToDelete>
  );
});

function AlarmSwitch({ alarmAtom }: Pick<Props, "alarmAtom">): ReactNode {
  const alarm = useAtomValue(alarmAtom);
  const switchAlarm = useSetAtom(switchAlarmAtom);
  return (
    <View style={styles.switch}>
      <Switch
        label={alarmName(alarm, useAtomValue(uses24HoursAtom))}
        on={alarm.enabled}
        onChange={(on) => switchAlarm(alarm.id, on)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    padding: spacing.base,
    paddingTop: spacing.md,
    borderRadius: radius.card,
  },
  pressed: { backgroundColor: colors.raised },
  switch: { position: "absolute", top: spacing.base, right: spacing.base },
});
