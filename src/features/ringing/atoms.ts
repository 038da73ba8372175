import { atom } from "jotai";

import { injected } from "#/atoms/injected";

import type { SleeperEvent } from "./services/ringTypes";

export const sendRingEventAtom = injected<(event: SleeperEvent) => void>(
  "The ring controller",
);

/** On the monotonic clock. */
export const lastInputAtAtom = atom(0);
