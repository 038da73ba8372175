import { useNavigation } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { type Atom, useAtomValue, useSetAtom, useStore } from "jotai";
import { selectAtom } from "jotai/utils";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { uses24HoursAtom } from "#/atoms/clock";
import { t } from "#/core/i18n";
import { useLanguage } from "#/core/i18n/useLanguage";
import { alarmName } from "#/core/text/alarmText";
import {
  deleteAlarmAtom,
  needsDateAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { type Alarm, definitionOf } from "#/models/Alarm";
import { Switch } from "#/ui/components/Switch";
import { Touchable } from "#/ui/components/Touchable";
import { spacing } from "#/ui/tokens";

import { AlarmSummary } from "./AlarmSummary";
import { type Swipe, SwipeToDelete } from "./SwipeToDelete";

interface Props {
  alarmAtom: Atom<Alarm>;
  onHeight(alarmAtom: Atom<Alarm>, height: number): void;
}

/** Only its contents follow the alarm, so a change sets up no gesture again. */
export const AlarmRow = memo(({ alarmAtom, onHeight }: Props): ReactNode => {
  useLanguage();
  const navigation = useNavigation();
  const { id } = useStore().get(alarmAtom);
  const deleteAlarm = useSetAtom(deleteAlarmAtom);
  const open = (): void => navigation.navigate("Editor", { alarmId: id });
  // One element, so that a swipe redraws none of it.
  const summary = <AlarmSummary alarmAtom={alarmAtom} />;

  return (
    <SwipeToDelete
      onHeight={(height) => onHeight(alarmAtom, height)}
      onDelete={() => deleteAlarm(id)}
    >
      {(swipe) => (
        <>
          <Touchable
            accessibilityActions={[
              { name: "delete", label: t("common.delete") },
            ]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === "delete") void deleteAlarm(id);
            }}
            onPress={() => swipe.isUnderWay() || open()}
            style={styles.summary}
          >
            {summary}
            {swipe.sensor}
          </Touchable>
          <AlarmSwitch alarmAtom={alarmAtom} swipe={swipe} />
        </>
      )}
    </SwipeToDelete>
  );
});

function AlarmSwitch({
  alarmAtom,
  swipe,
}: {
  alarmAtom: Atom<Alarm>;
  swipe: Swipe;
}): ReactNode {
  useLanguage();
  const navigation = useNavigation();
  const alarm = useAtomValue(selectAtom(alarmAtom, definitionOf, equal));
  const switchAlarm = useSetAtom(switchAlarmAtom);
  const needsDate = useSetAtom(needsDateAtom);

  function change(on: boolean): void {
    if (on && needsDate(alarm)) {
      navigation.navigate("Editor", { alarmId: alarm.id, needsDate: true });
    } else void switchAlarm(alarm.id, on);
  }

  return (
    <Switch
      label={alarmName(alarm, useAtomValue(uses24HoursAtom))}
      on={alarm.enabled}
      onChange={(on) => swipe.isUnderWay() || change(on)}
      style={styles.switch}
    >
      {swipe.sensor}
    </Switch>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.base,
  },
  switch: { position: "absolute", top: 10, right: spacing.base },
});
