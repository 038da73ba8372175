import type { Clock } from "#/core/device/Clock";
import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";

const CONFIRM_WITHIN_MS = 3 * SECOND_MS;
/** A timer this late means that a lift may still be queued behind it. */
const STALL_MS = 50;

type HoldPhase =
  | "ready"
  | "holding"
  | "broken"
  /** Switch access: activated, and waiting out the seconds. */
  | "waiting"
  | "confirming"
  | "finished";

export interface HoldStatus {
  phase: HoldPhase;
  secondsLeft: number;
}

/** A finger's id, or the Space key. */
type Contact = number | "key";

export interface Hold {
  press(contact: Contact): void;
  lift(contact: Contact): void;
  /** A press that has no length, from switch access or a screen reader. */
  activate(): void;
  interrupt(): void;
}

/** Times one unbroken contact on the monotonic clock. Animation has no say. */
export function createHold(
  seconds: number,
  clock: Pick<Clock, "monotonic" | "after">,
  report: (status: HoldStatus) => void,
): Hold {
  let phase: HoldPhase = "ready";
  let holder: Contact | null = null;
  let endsAt = 0;
  let cancelTimer: Cancel = () => {};

  function enter(next: HoldPhase, secondsLeft: number): void {
    cancelTimer();
    phase = next;
    report({ phase, secondsLeft });
  }

  function begin(as: "holding" | "waiting"): void {
    phase = as;
    endsAt = clock.monotonic() + seconds * SECOND_MS;
    countDown();
  }

  function countDown(): void {
    const leftMs = endsAt - clock.monotonic();
    if (leftMs > 0) {
      enter(phase, Math.min(seconds, Math.ceil(leftMs / SECOND_MS)));
      cancelTimer = clock.after(leftMs % SECOND_MS || SECOND_MS, countDown);
    } else if (phase === "waiting") {
      enter("confirming", 0);
      cancelTimer = clock.after(CONFIRM_WITHIN_MS, interrupt);
    } else if (-leftMs > STALL_MS) {
      cancelTimer = clock.after(STALL_MS, () => enter("finished", 0));
    } else {
      enter("finished", 0);
    }
  }

  function interrupt(): void {
    if (phase !== "ready" && phase !== "finished") enter("broken", seconds);
  }

  return {
    press(contact) {
      if (phase === "holding" || phase === "finished") return;
      holder = contact;
      begin("holding");
    },
    lift(contact) {
      if (phase === "holding" && contact === holder) interrupt();
    },
    activate() {
      if (phase === "confirming") enter("finished", 0);
      else if (phase === "waiting") interrupt();
      else if (phase === "ready" || phase === "broken") begin("waiting");
    },
    interrupt,
  };
}
