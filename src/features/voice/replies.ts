import { atom } from "jotai";

import type { Details } from "./readRequest";

export type Reply =
  | { type: "set"; alarmId: string }
  | { type: "noTime"; details: Details }
  | {
      type: "refused";
      reason: "hour" | "minutes" | "days" | "tooLate" | "tooMany";
    };

/** What the user has yet to be shown, by the id of its request. */
export const repliesAtom = atom<ReadonlyMap<string, Reply>>(new Map());
