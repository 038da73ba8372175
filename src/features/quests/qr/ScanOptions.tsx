import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import type { StepOf } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { OverlayPage } from "#/ui/components/OverlayPage";
import { spacing } from "#/ui/tokens";

import type { OptionsProps } from "../QuestKind";
import { codeOf } from "./codeOf";
import { CodeSheet } from "./CodeSheet";
import { claimCodeRoomAtom } from "./naming/createCode";
import { NewCodeSheet } from "./naming/NewCodeSheet";
import { Printout } from "./printout/Printout";

/** Everything opens over the builder, so its draft stays as it is. */
export function ScanOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"qr">>): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
  const code = codeOf(step, codes);
  const claimRoom = useSetAtom(claimCodeRoomAtom);
  const [open, setOpen] = useState<"list" | "new" | "printout" | null>(null);
  const close = (): void => setOpen(null);
  const startNew = (): void => setOpen(claimRoom() ? "new" : null);

  function choose(qrCodeId: string, next: typeof open): void {
    onChange({ ...step, qrCodeId });
    setOpen(next);
  }

  return (
    <View style={styles.options}>
      {codes.length === 0 ? (
        <Button
          icon="plus"
          label={t("qr.new")}
          onPress={startNew}
          style={styles.action}
        />
      ) : (
        <Button
          tone="tonal"
          label={t(code ? "qr.change" : "qr.choose")}
          onPress={() => setOpen("list")}
          style={styles.action}
        />
      )}
      {code && (
        <Button
          tone="tonal"
          label={t("qr.show")}
          onPress={() => setOpen("printout")}
          style={styles.action}
        />
      )}
      {open === "list" && (
        <CodeSheet
          chosenId={step.qrCodeId}
          onChoose={(id) => choose(id, null)}
          onNew={startNew}
          onClose={close}
        />
      )}
      {open === "new" && (
        <NewCodeSheet
          onCreated={(id) => choose(id, "printout")}
          onClose={close}
        />
      )}
      {open === "printout" && code && (
        <OverlayPage title={code.name} onClose={close}>
          <Printout code={code} />
        </OverlayPage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
