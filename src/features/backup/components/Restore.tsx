import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDevice } from "#/hooks/useDevice";
import { Button } from "#/ui/components/Button";
import { FieldError } from "#/ui/components/FieldError";
import { Notice } from "#/ui/components/Notice";
import { Sheet } from "#/ui/components/Sheet";
import { spacing } from "#/ui/tokens";

import {
  chooseBackupAtom,
  type Refusal,
  restoreAtom,
} from "../services/backupActions";
import { type Backup, MAX_BACKUP_MEGABYTES } from "../services/backupFile";
import { BackupContents } from "./BackupContents";

interface Props {
  /** Draws the control that opens the phone's chooser. */
  children(choose: () => void): ReactNode;
}

/** Shows what a chosen file holds, or why it is of no use, before anything changes. */
export function Restore({ children }: Props): ReactNode {
  const chooseBackup = useSetAtom(chooseBackupAtom);
  const [chosen, setChosen] = useState<Backup | Refusal | null>(null);
  const choose = (): void => void chooseBackup().then(setChosen);
  const close = (): void => setChosen(null);
  return (
    <>
      {children(choose)}
      {typeof chosen === "string" ? (
        <RefusalSheet refusal={chosen} onChoose={choose} onClose={close} />
      ) : (
        chosen && <ContentsSheet backup={chosen} onClose={close} />
      )}
    </>
  );
}

function RefusalSheet({
  refusal,
  onChoose,
  onClose,
}: {
  refusal: Refusal;
  onChoose(): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("backup.restore")}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t("backup.chooseAnother")}
          onPress={onChoose}
        />
      }
    >
      <View style={styles.refusal}>
        <Notice
          tone="danger"
          icon="file-alert-outline"
          title={t(`backup.refused.${refusal}.title`, {
            megabytes: MAX_BACKUP_MEGABYTES,
          })}
          detail={t(`backup.refused.${refusal}.detail`)}
        />
      </View>
    </Sheet>
  );
}

function ContentsSheet({
  backup,
  onClose,
}: {
  backup: Backup;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { log } = useDevice();
  const restore = useSetAtom(restoreAtom);
  const [phase, setPhase] = useState<"asking" | "writing" | "failed">("asking");

  function confirm(): void {
    setPhase("writing");
    restore(backup).then(onClose, (error: unknown) => {
      log.error("Could not restore a backup", error);
      setPhase("failed");
    });
  }

  return (
    <Sheet
      title={t("backup.restore")}
      onClose={onClose}
      footer={
        <>
          {phase === "failed" && (
            <FieldError message={t("backup.notRestored")} />
          )}
          <Button
            size="large"
            label={t("backup.restore")}
            disabled={phase === "writing"}
            onPress={confirm}
          />
        </>
      }
    >
      <BackupContents backup={backup} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  refusal: { paddingHorizontal: spacing.base, paddingTop: spacing.xs },
});
