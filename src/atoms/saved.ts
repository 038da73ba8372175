import { type Atom, atom } from "jotai";

import type { Coordinator } from "#/core/scheduling/coordinator";
import type { Saved, SavedKey, Trouble } from "#/core/storage/storage";

import { injected } from "./device";

/** Writes the edit, then shows it. A failed write rejects and changes nothing. */
export type Change<Value> = (edit: (current: Value) => Value) => Promise<void>;

export const savedAtom = injected<Saved>("The saved data");

/** For a change to several keys at once. */
export const changeSavedAtom =
  injected<Coordinator["change"]>("The coordinator");

function changeOf<Key extends SavedKey>(key: Key): Atom<Change<Saved[Key]>> {
  return atom(
    (get) => (edit) =>
      get(changeSavedAtom)(
        [key],
        (saved) => ({ [key]: edit(saved[key]) }) as Pick<Saved, Key>,
      ),
  );
}

/** Every stored alarm, with the nap and the hidden test alarm. */
export const savedAlarmsAtom = atom((get) => get(savedAtom).alarms);
export const changeAlarmsAtom = changeOf("alarms");

export const savedSettingsAtom = atom((get) => get(savedAtom).settings);
export const changeSettingsAtom = changeOf("settings");

export const savedCodesAtom = atom((get) => get(savedAtom).qrCodes);
export const changeCodesAtom = changeOf("qrCodes");

export const savedThingsAtom = atom((get) => get(savedAtom).things);
export const changeThingsAtom = changeOf("things");

export const savedSoundsAtom = atom((get) => get(savedAtom).sounds);
export const changeSoundsAtom = changeOf("sounds");

export const journalAtom = atom((get) => get(savedAtom).journal);
export const changeJournalAtom = changeOf("journal");

export const storageTroubleAtom = atom<Trouble>({ notices: [], unread: [] });

export const closeDamageNoticeAtom =
  injected<() => Promise<void>>("The damage notice");
