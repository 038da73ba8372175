import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { storageTroubleAtom } from "#/atoms/saved";
import { useLanguage } from "#/core/i18n/useLanguage";
import type { JournalEntry } from "#/models/Journal";
import { EmptyState } from "#/ui/components/EmptyState";
import { IconButton } from "#/ui/components/IconButton";
import { Question } from "#/ui/components/Question";
import { Screen } from "#/ui/components/Screen";
import { SectionTitle } from "#/ui/components/SectionTitle";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { spacing } from "#/ui/tokens";

import { ChartCard } from "../components/ChartCard";
import { MorningRow } from "../components/MorningRow";
import { clearMorningsAtom, morningsAtom } from "../services/mornings";
import { periodText } from "../services/morningText";

export function MorningsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mornings = useAtomValue(morningsAtom);
  const hasMornings = mornings.length > 0;

  return (
    <Screen
      title={t("mornings.title")}
      exit={{ kind: "back", onPress: () => navigation.goBack() }}
      headerActions={hasMornings && <ClearButton />}
    >
      <FlatList
        tabIndex={0}
        data={mornings}
        renderItem={({ item, index }) => (
          <ListedMorning
            morning={item}
            above={mornings[index - 1]}
            below={mornings[index + 1]}
          />
        )}
        windowSize={5}
        ListHeaderComponent={
          hasMornings ? <ChartCard mornings={mornings} /> : undefined
        }
        ListEmptyComponent={NoMornings}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

interface PlaceInList {
  morning: JournalEntry;
  above?: JournalEntry;
  below?: JournalEntry;
}

const ListedMorning = memo(RowUnderHeading);

/** Each row finds its own heading, so only those on screen are ever worked out. */
function RowUnderHeading({ morning, above, below }: PlaceInList): ReactNode {
  useLanguage();
  const reading = useAtomValue(clockReadingAtom);
  const period = periodText(morning, reading);
  const isFirst = !above || periodText(above, reading) !== period;
  const isLast = !below || periodText(below, reading) !== period;
  return (
    <>
      {isFirst && (
        <View style={styles.heading}>
          <SectionTitle title={period} />
        </View>
      )}
      <MorningRow morning={morning} isFirst={isFirst} isLast={isLast} />
    </>
  );
}

function NoMornings(): ReactNode {
  const { t } = useTranslation();
  const { unread } = useAtomValue(storageTroubleAtom);
  const why = unread.includes("journal") ? "unread" : "empty";
  return (
    <EmptyState
      picture={
        <Sky
          progress={DAYLIGHT.dawn}
          sunSize={56}
          ground="card"
          groundHeight={32}
        />
      }
      title={t(`mornings.${why}.title`)}
      detail={t(`mornings.${why}.detail`)}
    />
  );
}

function ClearButton(): ReactNode {
  const { t } = useTranslation();
  const clearMornings = useSetAtom(clearMorningsAtom);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);

  function clear(): void {
    close();
    void clearMornings();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t("mornings.clear.action")}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title={t("mornings.clear.title")}
          detail={t("mornings.clear.detail")}
          answers={[
            {
              label: t("mornings.clear.confirm"),
              tone: "danger",
              onPress: clear,
            },
            { label: t("mornings.clear.keep"), onPress: close },
          ]}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.lg,
  },
  heading: { paddingVertical: spacing.md },
});
