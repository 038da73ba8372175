import type { SleeperEvent } from "#/atoms/ring";
import type { RingStatus } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import { createRetry } from "#/core/time/retry";
import { SECOND_MS } from "#/core/time/units";
import type { RingSession, StoredRingSession } from "#/models/RingSession";

import { reduceRing } from "./reduceRing";
import { GOOD_MORNING_MS } from "./ringRules";
import type {
  RingContext,
  RingEffect,
  RingEvent,
  RingState,
} from "./ringTypes";
import { reviveSession } from "./sessions";

const LONGEST_RETRY_MS = 4 * SECOND_MS;

/** Runs the reducer outside React. It waits for nothing, storage included. */
interface RingController {
  send(event: SleeperEvent): void;
  /** Asks the phone. If that fails, the status is the last that is known. */
  follow(): { status: RingStatus | null; session: RingSession | null };
  /** The phone says that something changed. Its word is used only if asking fails. */
  notify(told: RingStatus): void;
}

interface Dependencies {
  device: Pick<Device, "scheduler" | "clock" | "log">;
  stored: StoredRingSession | null;
  saved(): Pick<RingContext, "alarms" | "settings" | "cancelledIds">;
  show(state: RingState, status: RingStatus | null): void;
  /** There is a new session, or a new event from the phone, to store. */
  onUnsaved(): void;
}

export function createRingController({
  device: { scheduler, clock, log },
  stored,
  saved,
  show,
  onUnsaved,
}: Dependencies): RingController {
  const retry = createRetry(clock, follow, LONGEST_RETRY_MS);
  let isRunning = false;
  let status: RingStatus | null = null;
  let told: RingStatus | null = null;
  let state: RingState = {
    session: stored && reviveSession(stored, context(), clock),
    isStarting: true,
    dozes: 0,
    countedAt: clock.monotonic(),
    lastInputAt: -Infinity,
    reportedInputAt: -Infinity,
  };

  function context(): RingContext {
    return { now: clock.now(), monotonic: clock.monotonic(), ...saved() };
  }

  /** Returns whether the phone was given any order. */
  function dispatch(event: RingEvent): boolean {
    const next = reduceRing(state, event, context());
    state = next.state;
    for (const effect of next.effects) if (!perform(effect)) perform(effect);
    return next.effects.length > 0;
  }

  /** Returns whether the call worked. */
  function perform([order, ...values]: RingEffect): boolean {
    try {
      Reflect.apply(scheduler[order], scheduler, values);
      return true;
    } catch (error) {
      log.error(`scheduler.${order} failed`, error);
      return false;
    }
  }

  /** Returns whether the phone has to be asked again. */
  function hearPhone(): boolean {
    try {
      status = scheduler.ringStatus();
      told = null;
    } catch (error) {
      log.error("scheduler.ringStatus failed", error);
      if (!told) return true;
      status = told;
    }
    return dispatch({ type: "phoneChanged", status });
  }

  /** An order that did not take is given again: at once, and then until it does. */
  function run(step: () => boolean): void {
    // The phone may answer an order before the call returns.
    if (isRunning) return;
    const before = { session: state.session, event: lastSequence(status) };
    isRunning = true;
    try {
      if (step() && hearPhone() && hearPhone()) retry.later();
    } finally {
      isRunning = false;
    }

    const { session } = state;
    show(state, status);
    if (isGoodMorning(session) && !isGoodMorning(before.session)) {
      const closing = { type: "closed", sessionId: session.id } as const;
      clock.after(GOOD_MORNING_MS, () => send(closing));
    }
    if (session !== before.session || lastSequence(status) > before.event) {
      onUnsaved();
    }
  }

  function send(event: SleeperEvent): void {
    run(() => dispatch(event) || state.session === null);
  }

  function follow(): ReturnType<RingController["follow"]> {
    run(hearPhone);
    return { status, session: state.session };
  }

  function notify(latest: RingStatus): void {
    told = latest;
    follow();
  }

  return { send, follow, notify };
}

function lastSequence(status: RingStatus | null): number {
  return status?.events.at(-1)?.sequence ?? 0;
}

function isGoodMorning(session: RingSession | null): session is RingSession & {
  state: "dismissed";
} {
  return session?.state === "dismissed" && session.finished.length === 0;
}
