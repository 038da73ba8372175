import { HOUR, occurrenceAfter, wallText, whenWallShows } from "./calendar";
import { NOTHING_ELSE, raiseObjection, RINGS } from "./promises";

/** One alarm as its owner understands it, and the rings that it owes. */
export class ExpectedAlarm {
  /**
   * Each is a record (null once deleted) with its next occurrence. There are
   * two while a change is in doubt: it is written before it is scheduled, so
   * until the app confirms it, the phone may rightly follow either.
   */
  versions = [{ record: null, next: null }];
  /** Its record was damaged. It must still ring, but need not be listed. */
  damaged = false;
  /** Its row must say that it was missed. */
  missed = false;
  private rung = new Set();
  private due = [];

  constructor(
    readonly id,
    private time,
  ) {}

  get inDoubt() {
    return this.versions.length > 1;
  }

  get records() {
    return this.versions.flatMap(({ record }) => record ?? []);
  }

  propose(record) {
    const next = record?.enabled ? this.after(this.time.now, record) : null;
    this.versions.push({ record, next });
    this.missed = false;
  }

  /** What fell due for the version that won is owed after all. */
  decide(changed) {
    const version = this.versions[changed ? 1 : 0];
    this.versions = [version];
    this.due = this.due.filter((due) => due.version === version && !due.told);
    this.due.forEach((due) => (due.certain = true));
  }

  /** After a clock or zone change. What was jumped over stays due. */
  followClock() {
    const { now, zone } = this.time;
    for (const version of this.versions) {
      if (!version.next || version.record.testAt) continue;
      const moved = whenWallShows(version.next.wall, zone);
      version.next = moved.at <= now ? moved : this.after(now, version.record);
    }
  }

  /** `jumped`: the phone could not have noticed before now. */
  collectDue(jumped) {
    const { now } = this.time;
    for (const version of this.versions) {
      while (version.next && version.next.at <= now) {
        const { record, next } = version;
        const noticedAt = jumped ? now : next.at;
        const shared = this.due.find(({ wall }) => wall === next.wall);
        if (shared) shared.certain = true;
        else {
          const certain = !this.inDoubt;
          this.due.push({ ...next, noticedAt, version, certain });
        }
        // One report stands for a whole run of mornings that were passed over.
        const from = Math.max(next.at, noticedAt - HOUR);
        const repeats = record.repeatDays.length > 0;
        version.next = repeats ? this.after(from, record) : null;
      }
    }
  }

  /** The phone rang an occurrence, or reported it missed. Returns what was due. */
  answer(wall, rang) {
    const { now } = this.time;
    const name = `${this.id} of ${wallText(wall)}`;
    const due = this.due.find((each) => each.wall === wall);
    if (!due) raiseObjection(NOTHING_ELSE, `${name} was not due`);
    if (rang !== now - due.at < HOUR) {
      const verb = rang ? "rang" : "was given up";
      raiseObjection(
        RINGS,
        `${name} ${verb} ${now - due.at} ms after its time`,
      );
    }
    if (due.certain && now !== due.noticedAt) {
      raiseObjection(RINGS, `${name} came ${now - due.noticedAt} ms late`);
    }
    this.due = this.due.filter((other) => other !== due);
    // In doubt, a ring by either version answers for the other's.
    this.due.forEach((other) => (other.told = !other.certain));
    if (rang) this.rung.add(wall);
    this.missed = !rang;
    return due;
  }

  checkNothingIsOwed() {
    const owed = this.due.find(({ certain }) => certain);
    if (owed)
      raiseObjection(RINGS, `${this.id} of ${wallText(owed.wall)} did neither`);
  }

  private after(instant, record) {
    const { zone } = this.time;
    if (!record.testAt)
      return occurrenceAfter(instant, zone, record, this.rung);
    const at = Date.parse(record.testAt);
    return { at, wall: TEST_WALL };
  }
}

/** A test alarm has an instant, and no place on the wall clock. */
export const TEST_WALL = 0;
