import {
  DAY,
  HOUR,
  isOnce,
  midnightOf,
  MINUTE,
  occurrenceAfter,
  repeats,
  ringOn,
  whenWallShows,
} from "./calendar";

const CHOICES = [
  ...["hour", "minute", "repeatDays", "rotation", "dates", "skips", "moves"],
  ...["label", "soundId", "soundIds", "volume", "volumeLock", "quests"],
  ...[
    "preAlarmMinutes",
    "gentleStart",
    "quietQuests",
    "guarded",
    "checkMinutes",
  ],
];

/** One thing that an alarm may be. A null record is no alarm at all. */
export class Version {
  /** A later change was reported as saved. */
  superseded = false;
  /** Its last ring is behind it: "no", "maybe" or "yes". */
  spent = "no";
  /** The wall time of the ring that it is owed next. */
  awaited = null;

  constructor(
    private alarm,
    readonly record,
    readonly save,
  ) {
    const { trueNow, now } = this.time;
    if (record?.purpose) {
      this.timerAt = Date.parse(record.nextTriggerAt) - now + trueNow;
    }
    this.replan();
    if (record?.dates && !repeats(record) && this.awaited === null)
      this.spent = "maybe";
    this.meant = this.time.isRight ? this.awaited : null;
  }

  private get time() {
    return this.alarm.model.time;
  }

  /** When its next ring is owed, on the phone's clock. */
  get dueAt() {
    if (!this.record?.enabled || this.spent !== "no") return Infinity;
    const { now, trueNow, zone } = this.time;
    if (this.timerAt) return this.timerAt - trueNow + now;
    return this.awaited === null
      ? Infinity
      : whenWallShows(this.awaited, zone).at;
  }

  replan(after = this.time.now) {
    const { record, alarm } = this;
    if (!record?.enabled || record.purpose) return;
    const isNew = (occurrence) => !this.hasRung(occurrence, (it) => !it.undone);
    const { pauses } = alarm.model;
    const next = occurrenceAfter(after, this.time.zone, record, pauses, isNew);
    this.awaited = next?.wall ?? null;
  }

  private hasRung({ wall, at }, counts) {
    return this.alarm.rung.some(
      (rung) =>
        rung.wall === wall &&
        Math.abs(rung.at - at) <= 3 * HOUR &&
        (rung.early || rung.saves.includes(this.save)) &&
        counts(rung),
    );
  }

  /** Whether this is one of its rings, and not one that it has had. */
  allows(occurrence) {
    const { record, time } = this;
    if (!record?.enabled || this.spent === "yes") return false;
    if (this.timerAt)
      return this.spent === "maybe" || time.trueNow >= this.timerAt;
    const { wall } = occurrence;
    return (
      !this.hasRung(occurrence, (it) => it.isCertain) &&
      this.alarm.model.pauses.some(
        (pause) => ringOn(midnightOf(wall), record, [pause]) === wall,
      )
    );
  }

  /** This occurrence rang, was finished early or was missed. */
  passed({ wall, at }, { missed, isCertain }) {
    const { record, time } = this;
    if (!record?.enabled) return;
    const isOwn =
      record.purpose || ringOn(midnightOf(wall), record, []) === wall;
    // A save that never got through is answered by a later ring of the old one.
    if (!isOwn && (missed || this.dueAt > at)) return;
    this.replan(Math.max(at, time.now - HOUR));
    if (repeats(record) || (!isOnce(record) && this.awaited !== null)) return;
    const wasOwed = this.spent === "no";
    this.spent = isCertain && !missed ? "yes" : "maybe";
    this.last = wasOwed
      ? { wall, at, missed, byWrongClock: !time.isRight }
      : null;
  }

  /** It has rung in a zone nearby, or is a one-off too late for an earlier date. */
  isExcused() {
    if (
      this.hasRung({ wall: this.awaited, at: this.dueAt }, (it) => !it.undone)
    )
      return true;
    return this.awaitsEarlierDate && this.dueAt <= this.time.now - HOUR;
  }

  /** It is a one-off that a flight lets ring before its date. */
  get awaitsEarlierDate() {
    return (
      isOnce(this.record) &&
      !this.timerAt &&
      (this.meant === null || midnightOf(this.awaited) < midnightOf(this.meant))
    );
  }

  /** Its last ring is owed again, if that is now this far ahead. */
  reviveIf(isUndone, aheadMs) {
    const { last, time } = this;
    if (!last || !isUndone(last) || this.meant === null || this.timerAt) return;
    const untilMs =
      whenWallShows(Math.max(last.wall, this.meant), time.zone).at - time.now;
    if (untilMs <= aheadMs || untilMs > 2 * DAY) return;
    Object.assign(this, { spent: "no", last: null });
    this.replan();
  }

  zoneChanged() {
    this.reviveIf((last) => last.missed && !last.byWrongClock, 0);
  }

  clockCorrected(wasAhead) {
    const cameTooSoon = ({ wall, at }) =>
      wasAhead
        ? at > this.time.now + 10 * MINUTE
        : midnightOf(wall) < midnightOf(this.meant);
    this.reviveIf(
      (last) => last.byWrongClock && cameTooSoon(last),
      10 * MINUTE,
    );
  }

  isListedAs(row) {
    const { record, spent } = this;
    if (!row) return !record || (!!record.purpose && spent !== "no");
    const isOn = row.enabled || !!row.spent;
    return (
      isOn === record?.enabled &&
      CHOICES.every(
        (name) => JSON.stringify(row[name]) === JSON.stringify(record[name]),
      )
    );
  }
}
