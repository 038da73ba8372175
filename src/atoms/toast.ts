import { atom } from "jotai";

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<ToastMessage | null>(null);
