import { atom } from "jotai";

import type { QrCode } from "#/models/QrCode";
import { FIRST_SETTINGS, type Settings } from "#/models/Settings";

import { injected } from "./injected";

/** Writes the edit, then shows it. A failed write rejects and changes nothing. */
export type Change<Value> = (edit: (current: Value) => Value) => Promise<void>;

export const savedSettingsAtom = atom<Settings>(FIRST_SETTINGS);
export const changeSettingsAtom = injected<Change<Settings>>("The settings");

export const savedCodesAtom = atom<QrCode[]>([]);
export const changeCodesAtom = injected<Change<QrCode[]>>("The codes");

/** Something in storage could not be read at start. */
export const storageDamagedAtom = atom(false);
