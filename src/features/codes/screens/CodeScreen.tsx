import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { savedCodesAtom } from "#/atoms/saved";
import { DeleteQuestion } from "#/features/belongings/DeleteQuestion";
import { usersOfTargetAtom } from "#/features/belongings/users";
import { IconButton } from "#/ui/components/IconButton";
import { Screen } from "#/ui/components/Screen";

import { CodeNameSheet } from "../components/CodeNameSheet";
import { NothingToPrint } from "../components/NothingToPrint";
import { Printout } from "../components/Printout";
import { deleteCodeAtom, renameCodeAtom } from "../services/codeActions";
import { originOf } from "../services/codeLook";

type Props = StaticScreenProps<{ codeId: string }>;

export function CodeScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = useAtomValue(savedCodesAtom).find(
    ({ id }) => id === route.params.codeId,
  );
  const usersOf = useAtomValue(usersOfTargetAtom);
  const renameCode = useSetAtom(renameCodeAtom);
  const deleteCode = useSetAtom(deleteCodeAtom);
  const [open, setOpen] = useState<"rename" | "delete" | null>(null);
  const close = (): void => setOpen(null);
  if (!code) return null;
  const origin = originOf(code);

  return (
    <Screen
      title={code.name}
      exit={{ kind: "back", onPress: navigation.goBack }}
      headerActions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t("belongings.rename")}
            onPress={() => setOpen("rename")}
          />
          <IconButton
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={() => setOpen("delete")}
          />
        </>
      }
    >
      {origin === "printout" ? (
        <Printout code={code} />
      ) : (
        <NothingToPrint code={code} />
      )}
      {open === "rename" && (
        <CodeNameSheet
          content={code}
          title={t("codes.renameTitle")}
          action={t("common.save")}
          current={code.name}
          onSubmit={(name) => renameCode(code.id, name).then(close)}
          onClose={close}
        />
      )}
      {open === "delete" && (
        <DeleteQuestion
          name={code.name}
          users={usersOf(code.id)}
          words={{
            inUse: t("codes.inUse"),
            warning: t(`codes.${origin}.deleteWarning`),
          }}
          onDelete={async () => {
            close();
            if (await deleteCode(code)) navigation.goBack();
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}
