import { atom } from "jotai";

import { deviceAtom } from "#/atoms/device";
import {
  changeSavedAtom,
  changeSettingsAtom,
  savedAtom,
  storageTroubleAtom,
} from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { toIso } from "#/core/time/units";
import { dateOf, localAt } from "#/core/time/wallClock";

import {
  type Backup,
  type FormatFault,
  MAX_BACKUP_MEGABYTES,
  readBackup,
  writeBackup,
} from "./backupFile";
import { restoration, RESTORED_KEYS } from "./restoration";

const MAX_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type Refusal = FormatFault | "tooLarge" | "unreadable";

export const backUpAtom = atom(null, async (get, set) => {
  const { files, clock, log } = get(deviceAtom);
  // A file that silently lacked the alarms would be worse than none.
  if (get(storageTroubleAtom).unread.length > 0) {
    return set(toastAtom, { text: t("backup.notRead"), isError: true });
  }

  const now = clock.now();
  try {
    const name = `roust-backup-${dateOf(localAt(now, clock))}.json`;
    if (!(await files.saveJson(name, writeBackup(get(savedAtom), now)))) return;
  } catch (error) {
    log.error("Could not save a backup", error);
    return set(toastAtom, { text: t("backup.notSaved"), isError: true });
  }

  set(toastAtom, { text: t("backup.saved") });
  await get(changeSettingsAtom)((settings) => ({
    ...settings,
    backedUpAt: toIso(now),
  })).catch((error: unknown) => log.error("Could not note a backup", error));
});

/** Changes nothing. Gives null if the user backs out of the chooser. */
export const chooseBackupAtom = atom(
  null,
  async (get): Promise<Backup | Refusal | null> => {
    const { files, log } = get(deviceAtom);
    try {
      const file = await files.choose();
      if (!file) return null;
      if (file.bytes !== null && file.bytes > MAX_BYTES) return "tooLarge";
      const text = await file.readText(MAX_BYTES);
      return text === null ? "tooLarge" : readBackup(text);
    } catch (error) {
      log.error("Could not open a backup", error);
      return "unreadable";
    }
  },
);

/** Rejects if a write fails. Alarms are written last, so trying again completes it. */
export const restoreAtom = atom(null, async (get, set, backup: Backup) => {
  const { clock } = get(deviceAtom);
  await get(changeSavedAtom)(
    [...RESTORED_KEYS],
    (saved) => restoration(backup, saved, clock.now(), clock).saved,
  );
  set(toastAtom, { text: t("backup.restored") });
});
