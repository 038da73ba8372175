import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useCallback, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { savedCodesAtom } from "../../../atoms/saved";
import { t } from "../../../core/i18n";
import type { ButtonProps } from "../../../ui/components/Button";
import { EmptyState } from "../../../ui/components/EmptyState";
import {
  CardColumn,
  MAIN_ACTION_CLEARANCE,
  Screen,
} from "../../../ui/components/Screen";
import { spacing } from "../../../ui/tokens";
import { claimCodeRoomAtom } from "../../quests/qr/naming/createCode";
import { NewCodeSheet } from "../../quests/qr/naming/NewCodeSheet";
import { CodeRow } from "../components/CodeRow";
import { TapedCode } from "../components/TapedCode";

export function CodesScreen(): ReactNode {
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
