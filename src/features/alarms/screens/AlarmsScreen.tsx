import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { splitAtom } from "jotai/utils";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { listedAlarmsAtom } from "#/atoms/alarms";
import type { ButtonProps } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import {
  CardColumn,
  MAIN_ACTION_CLEARANCE,
  Screen,
} from "#/ui/components/Screen";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { spacing } from "#/ui/tokens";

import { AlarmRow } from "../components/list/AlarmRow";
import { CountdownCard } from "../components/list/CountdownCard";
import { Warnings } from "../components/list/Warnings";
import { claimRoomAtom } from "../services/alarmActions";

/** An atom for each row, so that a change redraws that row alone. */
const rowAtomsAtom = splitAtom(listedAlarmsAtom, ({ id }) => id);

export function AlarmsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowAtoms = useAtomValue(rowAtomsAtom);
  const claimRoom = useSetAtom(claimRoomAtom);
  const openEditor = useCallback(
    (alarmId?: string) => navigation.navigate("Editor", { alarmId }),
    [navigation],
  );
  const add: ButtonProps = {
    icon: "plus",
    label: t("alarms.add"),
    onPress: () => claimRoom() && openEditor(),
  };

  if (rowAtoms.length === 0) {
    return (
      <Screen title={t("alarms.title")}>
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
        </CardColumn>
      </Screen>
    );
  }

  return (
    <Screen title={t("alarms.title")} mainAction={add}>
      <FlatList
        data={rowAtoms}
        keyExtractor={String}
        renderItem={({ item }) => (
          <AlarmRow alarmAtom={item} onOpen={openEditor} />
        )}
        ListHeaderComponent={ListHeader}
        ListHeaderComponentStyle={styles.header}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function ListHeader(): ReactNode {
  return (
    <>
      <Warnings />
      <CountdownCard />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  header: { gap: spacing.md },
  list: {
    paddingHorizontal: spacing.base,
    paddingBottom: MAIN_ACTION_CLEARANCE,
  },
});
