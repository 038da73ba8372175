import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import { claimCodeRoomAtom } from "#/features/quests/qr/naming/createCode";
import { NewCodeSheet } from "#/features/quests/qr/naming/NewCodeSheet";
import type { ButtonProps } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import {
  CardColumn,
  MAIN_ACTION_CLEARANCE,
  Screen,
} from "#/ui/components/Screen";
import { spacing } from "#/ui/tokens";

import { CodeRow } from "../components/CodeRow";
import { TapedCode } from "../components/TapedCode";

export function CodesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codes = useAtomValue(savedCodesAtom);
  const claimRoom = useSetAtom(claimCodeRoomAtom);
  const [naming, setNaming] = useState(false);
  const openCode = useCallback(
    (codeId: string) => {
      setNaming(false);
      navigation.navigate("Code", { codeId });
    },
    [navigation],
  );
  const add: ButtonProps = {
    icon: "plus",
    label: t("qr.new"),
    onPress: () => setNaming(claimRoom()),
  };
  const isEmpty = codes.length === 0;

  return (
    <Screen title={t("codes.title")} mainAction={isEmpty ? undefined : add}>
      {isEmpty ? (
        <CardColumn contentContainerStyle={styles.empty}>
          <EmptyState
            picture={<TapedCode />}
            title={t("codes.empty.title")}
            detail={t("codes.empty.detail")}
            action={add}
          />
        </CardColumn>
      ) : (
        <FlatList
          data={codes}
          renderItem={({ item }) => <CodeRow code={item} onOpen={openCode} />}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      )}
      {naming && (
        <NewCodeSheet onCreated={openCode} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingBottom: MAIN_ACTION_CLEARANCE,
  },
});
