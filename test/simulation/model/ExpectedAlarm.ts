import { HOUR, isOnce, wallText } from "./calendar";
import { NOTHING_ELSE, NOTHING_LOST, raiseObjection, RINGS } from "./promises";
import { Version } from "./Version";

const REMEMBERED_RINGS = 8;

/** An alarm. While a fault leaves a change in doubt, it has several versions. */
export class ExpectedAlarm {
  rung = [];
  /** Its stored record was corrupted, so only the phone's copy is left. */
  damaged = false;
  private saves = 0;

  constructor(
    readonly id,
    readonly model,
  ) {
    this.versions = [new Version(this, null, 0)];
  }

  get isCertain() {
    return this.versions.length === 1;
  }

  get records() {
    return this.versions.flatMap(({ record }) => record ?? []);
  }

  /** By when it is owed a ring, whichever version it is. */
  get dueAt() {
    return Math.max(...this.versions.map(({ dueAt }) => dueAt));
  }

  /** A Skip or a Move amends a save. Anything else is a new one. */
  propose(record, { amends = false } = {}) {
    const earlier = this.versions.at(-1);
    const version = new Version(
      this,
      record,
      amends ? earlier.save : ++this.saves,
    );
    if (amends) {
      version.meant = this.isCertain ? earlier.meant : null;
      if (earlier.spent !== "no" || !this.isCertain) version.spent = "maybe";
    }
    this.versions.push(version);
    return version;
  }

  saved(version) {
    for (const each of this.versions) each.superseded = each !== version;
  }

  passed(occurrence, { missed = false, early = false } = {}) {
    const { now, isRight } = this.model.time;
    const allowing = this.versions.filter((it) => it.allows(occurrence));
    if (allowing.length === 0) {
      const what = missed ? "was missed" : "rang";
      raiseObjection(
        NOTHING_ELSE,
        `${this.id} ${what} for ${wallText(occurrence.wall)}`,
      );
    }
    const isForced =
      this.model.cause && allowing.some((it) => it.record.guarded);
    if (!missed && !isForced && now - occurrence.at >= HOUR) {
      raiseObjection(NOTHING_ELSE, `${this.id} rang an hour late`);
    }

    const isCertain = this.isCertain && isRight;
    if (!missed) {
      const saves = this.versions.map(({ save }) => save);
      const rung = { ...occurrence, seenAt: now, early, saves, isCertain };
      this.rung = [...this.rung, { ...rung, byWrongClock: !isRight }].slice(
        -REMEMBERED_RINGS,
      );
    }
    this.versions.forEach((it) => it.passed(occurrence, { missed, isCertain }));
    if (missed) this.gapReported();
    return allowing.map(({ record }) => record);
  }

  /** Only a one-off that rang before its date may go unanswered without a miss. */
  timedOutEarly({ wall }) {
    const isEarly = ({ record, meant }) =>
      record && isOnce(record) && (meant === null || wall < meant);
    if (
      this.isCertain &&
      !this.model.cause &&
      !this.versions.some(isEarly) &&
      this.rung.at(-1)?.saves.includes(this.saves)
    ) {
      raiseObjection(RINGS, `${this.id} went unanswered and unreported`);
    }
    this.wentUnanswered();
  }

  /** That is a miss, and may be undone like any other. */
  wentUnanswered() {
    this.rung.forEach((each) => (each.isCertain = false));
    this.gapReported();
    for (const version of this.versions) {
      if (version.spent === "yes") version.spent = "maybe";
    }
  }

  /** One gap gives one miss. */
  gapReported() {
    const tooLate = this.model.time.now - HOUR;
    for (const version of this.versions) {
      if (version.dueAt <= tooLate) version.replan(tooLate);
    }
  }

  /** With the clock right and the phone running, nothing may be left overdue. */
  checkOwed() {
    const { now } = this.model.time;
    for (const version of this.versions) {
      if (version.dueAt > now || version.isExcused()) version.replan();
    }
    if (this.dueAt <= now) {
      raiseObjection(
        RINGS,
        `${this.id} was due ${now - this.dueAt} ms ago, and is silent`,
      );
    }
  }

  /** The app has had a clear run, so its list settles any doubt. */
  checkRow(row) {
    const { damaged, isCertain, model } = this;
    const wasUnarmed = !isCertain || this.dueAt === Infinity;
    const listed = this.versions.filter(
      (it) => (damaged || !it.superseded) && it.isListedAs(row),
    );
    if (damaged && !row && wasUnarmed) listed.push(new Version(this, null, 0));
    if (listed.length === 0) {
      raiseObjection(
        NOTHING_LOST,
        `${this.id} is listed as ${JSON.stringify(row)}`,
      );
    }
    // A save that never reached the phone, made on a wrong clock, has no true date.
    for (const version of isCertain ? [] : listed) {
      if (version.meant === null) version.replan();
    }
    this.versions = listed;
    this.damaged = false;
    listed.forEach((version) => (version.superseded = false));
    if (!row && !model.ring?.has(this.id)) model.alarms.delete(this.id);
  }

  checkTrigger(row) {
    const shownAt = Date.parse(row?.nextTriggerAt ?? "");
    if (this.dueAt < Infinity && !(shownAt <= this.dueAt)) {
      const dueAt = new Date(this.dueAt).toISOString();
      raiseObjection(
        RINGS,
        `${this.id} is due at ${dueAt}, but shows ${row?.nextTriggerAt}`,
      );
    }
  }
}
