import { useNavigation } from "@react-navigation/native";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { listedAlarmsAtom } from "#/atoms/alarms";
import { nextCheckAtAtom } from "#/atoms/ring";
import { storageTroubleAtom } from "#/atoms/saved";
import { t } from "#/core/i18n";
import { useLanguage } from "#/core/i18n/useLanguage";
import { Button, type ButtonProps } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import { IconButton } from "#/ui/components/IconButton";
import { CardColumn, Screen } from "#/ui/components/Screen";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";

import { AlarmList } from "../components/list/AlarmList";
import { CountdownCard } from "../components/list/CountdownCard";
import { NapRow } from "../components/list/NapRow";
import { NapSheet } from "../components/list/NapSheet";
import { Warnings } from "../components/list/Warnings";
import { claimRoomAtom } from "../services/alarmActions";
import { waitingNapAtom } from "../services/nap";

/** Alarms that could not be read are not "No alarms yet". */
const isEmptyAtom = atom(
  (get) =>
    get(listedAlarmsAtom).length === 0 &&
    !get(waitingNapAtom) &&
    get(nextCheckAtAtom) === null &&
    !get(storageTroubleAtom).unread.includes("alarms"),
);

// One element for good, so that opening a sheet redraws none of it.
const list = (
  <AlarmList
    header={
      <>
        <Warnings />
        <CountdownCard />
        <NapRow />
      </>
    }
  />
);

export function AlarmsScreen(): ReactNode {
  useLanguage();
  const navigation = useNavigation();
  const isEmpty = useAtomValue(isEmptyAtom);
  const claimRoom = useSetAtom(claimRoomAtom);
  const [isChoosingNap, setChoosingNap] = useState(false);
  const add: ButtonProps = {
    icon: "plus",
    label: t("alarms.add"),
    onPress: () => claimRoom() && navigation.navigate("Editor", {}),
  };
  const nap: ButtonProps = {
    icon: "power-sleep",
    label: t("nap.title"),
    onPress: () => setChoosingNap(true),
  };

  return (
    <Screen
      title={t("alarms.title")}
      headerActions={
        <IconButton
          icon="chart-timeline-variant"
          label={t("mornings.title")}
          onPress={() => navigation.navigate("Mornings")}
        />
      }
      mainAction={isEmpty ? undefined : add}
      secondAction={isEmpty ? undefined : nap}
    >
      {isEmpty ? <NoAlarms add={add} nap={nap} /> : list}
      {isChoosingNap && <NapSheet onClose={() => setChoosingNap(false)} />}
    </Screen>
  );
}

function NoAlarms({ add, nap }: Record<"add" | "nap", ButtonProps>): ReactNode {
  useLanguage();
  return (
    <CardColumn contentContainerStyle={styles.empty}>
      <Warnings />
      <EmptyState
        picture={
          <Sky
            progress={DAYLIGHT.early}
            sunSize={72}
            ground="card"
            groundHeight={40}
          />
        }
        title={t("alarms.empty.title")}
        detail={t("alarms.empty.detail")}
        action={add}
      />
      <Button tone="text" {...nap} style={styles.nap} />
    </CardColumn>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  nap: { alignSelf: "center" },
});
