import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import type { ButtonProps } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import {
  CardColumn,
  MAIN_ACTION_CLEARANCE,
  Screen,
} from "#/ui/components/Screen";
import { spacing } from "#/ui/tokens";

import { CodeRow } from "../components/CodeRow";
import { NewCode } from "../components/NewCode";
import { TapedCode } from "../components/pictures";
import { checkCodeRoomAtom } from "../services/codeActions";

export function CodesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codes = useAtomValue(savedCodesAtom);
  const checkRoom = useSetAtom(checkCodeRoomAtom);
  const [adding, setAdding] = useState(false);
  const openCode = useCallback(
    (codeId: string) => {
      setAdding(false);
      navigation.navigate("Code", { codeId });
    },
    [navigation],
  );
  const add: ButtonProps = {
    icon: "plus",
    label: t("codes.new"),
    onPress: () => setAdding(checkRoom()),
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
      {adding && (
        <NewCode
          onDone={({ id }) => openCode(id)}
          onClose={() => setAdding(false)}
        />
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
