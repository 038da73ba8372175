import { readFileSync } from "node:fs";

import {
  backUpAtom,
  chooseBackupAtom,
  restoreAtom,
} from "#/features/backup/services/backupActions";

import { FakeFiles } from "../../fakes/FakeFiles";
import { FakePhone } from "../../fakes/FakePhone";

/** Saved in Berlin on Monday 11 January 2027. Never edit it: every release must open it. */
export const FROZEN = readFileSync(
  "test/fixtures/backup-version-1.json",
  "utf8",
);

/** The frozen backup, after an edit. */
export function edited(edit) {
  const file = JSON.parse(FROZEN);
  edit(file);
  return JSON.stringify(file);
}

export class BackupPhone extends FakePhone {
  files = new FakeFiles();
  extraParts = { files: this.files };

  static async started(options) {
    const phone = new BackupPhone(options);
    await phone.startApp();
    return phone;
  }

  async backUp() {
    await this.act(backUpAtom);
    return this.files.saved?.text;
  }

  open(text, bytes) {
    this.files.offer(text, bytes);
    return this.store.set(chooseBackupAtom);
  }

  /** Gives the refusal, if there is one. */
  async restore(text) {
    const backup = await this.open(text);
    if (typeof backup === "string") return backup;
    await this.act(restoreAtom, backup);
  }
}
