import equal from "fast-deep-equal";

import { HOUR, MINUTE } from "./calendar";
import { CAN_FINISH, KEEPS_SOUNDING, raiseObjection } from "./promises";

/** One sounding alarm. Its times are on `time.uptime`, which nobody can set. */
export class ExpectedRing {
  /** A fault came between the app and its storage, so progress may be lost. */
  shaken = false;
  /** The sleeper is completing the last step at this moment. */
  finishing = false;
  /** Saved since it fired. A ring whose session is lost takes up the newest. */
  laterChains = [];
  private step = 0;
  private furthestStep = 0;
  private presses = 0;
  private wentIdle = false;
  private lastInput = null;
  private earliestTimeout = 0;
  private latestTimeout = 0;

  constructor(
    readonly alarm,
    readonly wall,
    private time,
  ) {
    // As it was when it fired: both versions, if a change was in doubt.
    this.records = alarm.records;
    this.shaken = alarm.damaged;
    this.chains = this.records.map(({ quests }) => quests);
  }

  get questing() {
    return this.lastInput !== null;
  }

  grantHour() {
    const end = this.time.uptime + HOUR;
    this.earliestTimeout = Math.max(this.earliestTimeout, end);
    this.mayLastUntil(end);
  }

  mayLastUntil(uptime) {
    this.latestTimeout = Math.max(this.latestTimeout, uptime);
  }

  touched() {
    this.lastInput = this.time.uptime;
    this.earliestTimeout = this.latestTimeout = this.lastInput + MINUTE + HOUR;
  }

  stepDone() {
    this.step += 1;
    this.furthestStep = Math.max(this.furthestStep, this.step);
  }

  volumePressed() {
    this.presses += 1;
  }

  /** Returns whether the idle minute has just run out. */
  noticeIdle() {
    if (!this.questing || this.time.uptime < this.lastInput + MINUTE) {
      return false;
    }
    this.lastInput = null;
    return (this.wentIdle = true);
  }

  /** With the app dead, ringing is entered at some point of the idle minute. */
  questCutShort() {
    this.earliestTimeout = this.lastInput + HOUR;
    this.lastInput = null;
  }

  checkTimeout() {
    const early = this.earliestTimeout - this.time.uptime;
    if (early > 0)
      raiseObjection(KEEPS_SOUNDING, `it timed out ${early} ms early`);
    const late = this.time.uptime - this.latestTimeout;
    if (late > 0) raiseObjection(CAN_FINISH, `it timed out ${late} ms late`);
  }

  checkSound(sound, appRuns) {
    if (sound?.kind !== "main") {
      raiseObjection(KEEPS_SOUNDING, `${this.alarm.id} is silent`);
    }
    if (this.time.uptime >= this.latestTimeout) {
      raiseObjection(CAN_FINISH, `${this.alarm.id} has outlasted its timeout`);
    }
    const least = Math.min(
      ...this.records.map((record) => this.leastVolume(record, appRuns)),
    );
    if (sound.volume < least) {
      raiseObjection(
        KEEPS_SOUNDING,
        `the volume is ${sound.volume}, not ${least}`,
      );
    }
  }

  /** `fallbacks`: the chains that may stand in for one that cannot be read. */
  checkScreen(session, fallbacks) {
    const state = this.questing ? "questing" : "ringing";
    if (session?.alarmId !== this.alarm.id || session.state !== state) {
      const shown = session ? `${session.alarmId} ${session.state}` : "nothing";
      raiseObjection(
        CAN_FINISH,
        `${this.alarm.id} is ${state}, and ${shown} shows`,
      );
    }
    const { currentStep, alarm } = session;
    const chains = this.shaken
      ? [...this.chains, ...this.laterChains, ...fallbacks]
      : this.chains;
    if (!chains.some((chain) => isSameChain(chain, alarm.quests))) {
      raiseObjection(KEEPS_SOUNDING, `${this.alarm.id} asks for another chain`);
    }
    if (!alarm.quests[currentStep]) raiseObjection(CAN_FINISH, "no step shows");
    // A step that was never stored is done again. None may be skipped.
    if (this.shaken && currentStep <= this.furthestStep)
      this.step = currentStep;
    if (currentStep !== this.step) {
      const promise = currentStep > this.step ? KEEPS_SOUNDING : CAN_FINISH;
      raiseObjection(
        promise,
        `${currentStep} steps count as done, not ${this.step}`,
      );
    }
  }

  private leastVolume({ volume, volumeLock }, appRuns) {
    if (!volumeLock && this.presses > 0) return 0;
    // Raising it is the app's rule, and is remembered in the app's storage.
    const raised = this.wentIdle || this.presses >= 3;
    return raised && appRuns && !this.shaken ? 100 : volume;
  }
}

const withoutIds = (chain) => chain.map((step) => ({ ...step, id: "" }));

export function isSameChain(one, other) {
  return equal(one, other) || equal(withoutIds(one), withoutIds(other));
}
