import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import { CodeSheet } from "#/features/codes/components/CodeSheet";
import { CodeTrial } from "#/features/codes/components/CodeTrial";
import { NewCode } from "#/features/codes/components/NewCode";
import { Printout } from "#/features/codes/components/Printout";
import { checkCodeRoomAtom } from "#/features/codes/services/codeActions";
import { codeOf, isRoustCode } from "#/models/QrCode";
import type { StepOf } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { OverlayPage } from "#/ui/components/OverlayPage";
import { spacing } from "#/ui/tokens";

import type { OptionsProps } from "../QuestKind";

type Page = "list" | "new" | "printout" | "trial";

/** Everything opens over the builder, so its draft stays as it is. */
export function ScanOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"qr">>): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
  const code = codeOf(step, codes);
  const checkRoom = useSetAtom(checkCodeRoomAtom);
  const [open, setOpen] = useState<Page | null>(null);
  const close = (): void => setOpen(null);
  const startNew = (): void => setOpen(checkRoom() ? "new" : null);

  function choose(qrCodeId: string, next: Page | null): void {
    onChange({ ...step, qrCodeId });
    setOpen(next);
  }

  return (
    <View style={styles.options}>
      {codes.length === 0 ? (
        <Button
          icon="plus"
          label={t("codes.new")}
          onPress={startNew}
          style={styles.action}
        />
      ) : (
        <Button
          tone="tonal"
          label={t(code ? "qr.change" : "codes.choose")}
          onPress={() => setOpen("list")}
          style={styles.action}
        />
      )}
      {code && (
        <Button
          tone="tonal"
          label={t(isRoustCode(code) ? "qr.show" : "qr.test")}
          onPress={() => setOpen(isRoustCode(code) ? "printout" : "trial")}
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
        <NewCode
          onDone={({ id }, way) =>
            choose(id, way === "print" ? "printout" : null)
          }
          onClose={close}
        />
      )}
      {open === "printout" && code && (
        <OverlayPage title={code.name} onClose={close}>
          <Printout code={code} />
        </OverlayPage>
      )}
      {open === "trial" && code && <CodeTrial code={code} onClose={close} />}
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
