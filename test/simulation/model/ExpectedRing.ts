import { HOUR, MINUTE } from "./calendar";
import {
  CAN_FINISH,
  KEEPS_SOUNDING,
  NOTHING_ELSE,
  raiseObjection,
  RINGS,
} from "./promises";

/** The sound, and the alarms that share it. Its times are on the model's uptime. */
export class ExpectedRing {
  /** Each has its alarm's `id`, the `records` that it may be, and its `steps` done. */
  members = [];
  level = 0;
  attempts = 0;
  /** A fault may have cost finished steps, or word of an input. */
  shaken = false;
  private loweredAt = -Infinity;

  constructor(
    private time,
    private count,
  ) {
    this.startedAt = time.uptime;
  }

  has(id) {
    return this.members.some((member) => member.id === id);
  }

  get current() {
    return this.members.find(({ finished }) => !finished);
  }

  join(member) {
    const { records } = member;
    const same = this.members.find(
      (it) => it.occurrenceId === member.occurrenceId && !it.undone,
    );
    if (!same) this.members.push({ steps: 0, round: 0, ...member });
    this.level = Math.max(
      this.level,
      Math.min(...records.map((it) => it.volume)),
    );
    this.locked ||= records.every(({ volumeLock }) => volumeLock);
    this.loweredAt = -Infinity;
    this.entered();
  }

  /** The timeout counts from here. */
  entered() {
    this.earliestEnd = this.time.uptime + HOUR;
    this.mayHaveEntered();
  }

  mayHaveEntered() {
    this.latestEnd = this.time.uptime + MINUTE + HOUR;
  }

  mayBeTouched() {
    this.catchUp();
    this.mayHaveEntered();
    // A decrease stays for as long as there is input.
    if (this.time.uptime < this.loweredAt + MINUTE)
      this.loweredAt = this.time.uptime;
    this.mayBeQuietUntil = this.time.uptime + MINUTE;
  }

  touched() {
    this.firstQuestAt ??= this.time.uptime;
    this.idleAt = this.time.uptime + MINUTE;
    this.entered();
  }

  /** An idle minute takes it to full volume. */
  private catchUp() {
    if (this.idleAt <= this.time.uptime) {
      this.count("idle returns");
      Object.assign(this, {
        level: 100,
        idleAt: undefined,
        firstQuestAt: -Infinity,
      });
    }
  }

  questClosed() {
    this.catchUp();
    this.idleAt = undefined;
  }

  volumePressed() {
    const { uptime } = this.time;
    if (this.locked && ++this.attempts === 3) this.level = 100;
    if (!this.locked) this.loweredAt = uptime;
  }

  leave(id) {
    const left = this.members.filter((member) => member.id === id);
    if (left.includes(this.members[0])) {
      this.questClosed();
      this.entered();
    }
    this.members = this.members.filter((member) => member.id !== id);
    return left;
  }

  /** The share of its level that the rules allow it to drop to now. */
  private allowedGain(call) {
    const { uptime } = this.time;
    const all = (name) =>
      this.members.every(({ records }) => records.some((it) => it[name]));
    if (call === "internet") this.callAt ??= uptime;
    const isCallQuiet =
      call === "phone" ||
      (call === "internet" && uptime < this.callAt + 2 * MINUTE);
    const isQuestQuiet =
      all("quietQuests") &&
      uptime < this.mayBeQuietUntil &&
      !(uptime >= this.firstQuestAt + 3 * MINUTE);
    return Math.min(
      isCallQuiet ? 0.14 : 1,
      isQuestQuiet ? 0.2 : 1,
      all("gentleStart") ? (uptime - this.startedAt) / MINUTE : 1,
      uptime < this.loweredAt + MINUTE ? 0 : 1,
    );
  }

  checkVolume(heard, { call, volumeSteps }) {
    this.catchUp();
    // A phone has only so many steps, and takes the nearest.
    const owed = (this.level - 50 / volumeSteps) * this.allowedGain(call) - 0.5;
    if (heard < owed) {
      raiseObjection(
        RINGS,
        `it is heard at ${heard}, and set to ${this.level}`,
      );
    }
  }

  checkNotOverdue() {
    if (this.time.uptime > this.latestEnd) {
      raiseObjection(NOTHING_ELSE, "a ring outlasted its timeout");
    }
  }

  checkEnd(silentMs) {
    if (this.time.uptime < this.earliestEnd && silentMs < HOUR) {
      raiseObjection(KEEPS_SOUNDING, `${this.members[0].id} fell silent`);
    }
  }

  checkScreen(session) {
    const { id, steps, chains } = this.current;
    const isOpen = ["ringing", "questing"].includes(session?.state);
    if (!isOpen || session.alarmId !== id || session.mode !== "ring") {
      raiseObjection(CAN_FINISH, `${id} sounds without its screen`);
    }
    if (!chains.includes(JSON.stringify(session.alarm.quests))) {
      raiseObjection(KEEPS_SOUNDING, `${id} has another alarm's chain`);
    }
    if (session.currentStep > steps) {
      raiseObjection(KEEPS_SOUNDING, `${id} has skipped a step`);
    }
    if (session.currentStep < steps && !this.shaken) {
      raiseObjection(CAN_FINISH, `${id} has lost a finished step`);
    }
  }
}
