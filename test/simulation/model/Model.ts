import { HOUR, MINUTE } from "./calendar";
import { ExpectedAlarm, TEST_WALL } from "./ExpectedAlarm";
import { ExpectedRing } from "./ExpectedRing";
import {
  KEEPS_SOUNDING,
  NOTHING_ELSE,
  NOTHING_LOST,
  raiseObjection,
  RINGS,
} from "./promises";
import { checkRow, checkStored } from "./savedRecords";

const FIRST_CHAIN = [{ type: "simple", holdSeconds: 3 }];

/**
 * What a sleeper is entitled to expect. It is told what they did and what the
 * phone did, and throws an Objection when a promise is broken. Nothing in this
 * folder imports the app or its stand-ins.
 */
export class Model {
  alarms = new Map();
  /** The ring that is heard, then those that wait. */
  rings = [];
  defaultChains = [FIRST_CHAIN];
  /** Occurrences that have rung or been reported missed. */
  mornings = 0;
  private questWasCutShort = false;

  constructor(
    now,
    zone,
    private count,
  ) {
    this.time = { now, zone, uptime: 0 };
  }

  get heard() {
    return this.rings[0];
  }

  get inDoubt() {
    return [...this.alarms.values()].some((alarm) => alarm.inDoubt);
  }

  /** Each armed occurrence, with the start of its sunrise. */
  get upcoming() {
    const upcoming = [];
    for (const { id, versions, inDoubt } of this.alarms.values()) {
      for (const { record, next } of versions) {
        if (!next) continue;
        const sunriseAt = next.at - record.preAlarmMinutes * MINUTE;
        upcoming.push({ id, at: next.at, sunriseAt, inDoubt });
      }
    }
    return upcoming.sort((a, b) => a.at - b.at);
  }

  alarm(id) {
    if (!this.alarms.has(id)) {
      this.alarms.set(id, new ExpectedAlarm(id, this.time));
    }
    return this.alarms.get(id);
  }

  timePassed(now) {
    if (now === this.time.now) return;
    this.time.uptime += now - this.time.now;
    this.time.now = now;
    this.alarms.forEach((alarm) => alarm.collectDue(false));
    if (this.heard?.noticeIdle()) this.count("idle returns");
  }

  /** The clock was set, the zone changed, or the phone was off. */
  timeJumped(now, zone = this.time.zone) {
    Object.assign(this.time, { now, zone });
    for (const alarm of this.alarms.values()) {
      alarm.followClock();
      alarm.collectDue(true);
    }
  }

  appDied() {
    if (!this.heard?.questing) return;
    this.heard.questCutShort();
    this.questWasCutShort = true;
  }

  /** Coming back from a quest is an entry into ringing, and restarts the hour. */
  appStarted() {
    if (this.questWasCutShort || this.heard?.shaken) {
      this.heard?.mayLastUntil(this.time.uptime + HOUR);
    }
    this.questWasCutShort = false;
  }

  /** `notified`: the ids of the alarms that have a "Missed alarm" posted. */
  phoneReported({ type, alarm, alarmId = alarm.id }, notified) {
    if (type === "fired") this.fired(this.alarm(alarmId), wallOf(alarm));
    if (type === "missed") {
      this.alarm(alarmId).answer(wallOf(alarm), false);
      this.mornings += 1;
      this.count("passed over and reported missed");
    }
    if (type === "stopped" || type === "timedOut") this.ended(alarmId, type);
    if (type === "sunriseStarted") this.count("sunrises");
    if (["missed", "timedOut"].includes(type) && !notified.includes(alarmId)) {
      raiseObjection(RINGS, `no notification says that ${alarmId} was missed`);
    }
  }

  checkSound(sound, appRuns) {
    this.alarms.forEach((alarm) => alarm.checkNothingIsOwed());
    if (this.heard) return this.heard.checkSound(sound, appRuns);
    if (sound?.kind === "main") raiseObjection(NOTHING_ELSE, "no alarm is due");
    const { now } = this.time;
    if (sound && !this.upcoming.some(({ sunriseAt }) => sunriseAt <= now)) {
      raiseObjection(NOTHING_ELSE, "a sunrise plays outside any lead time");
    }
  }

  checkScreen(session, sound) {
    if (this.heard) return this.heard.checkScreen(session, this.defaultChains);
    if (["ringing", "questing"].includes(session?.state)) {
      raiseObjection(
        NOTHING_ELSE,
        `the screen shows ${session.alarmId} ringing`,
      );
    }
    if ((session?.state === "pre") !== (sound !== null)) {
      raiseObjection(NOTHING_ELSE, "the sunrise and its screen disagree");
    }
  }

  checkDisk(records) {
    for (const alarm of this.alarms.values()) {
      const found = records.find(({ id }) => id === alarm.id);
      checkStored(alarm, found);
    }
  }

  checkList(rows) {
    const stranger = rows.find(({ id }) => !this.alarms.has(id));
    if (stranger)
      raiseObjection(NOTHING_LOST, `${stranger.id} came back from deletion`);
    for (const alarm of this.alarms.values()) {
      const row = rows.find(({ id }) => id === alarm.id);
      const sounding = this.rings.some((ring) => ring.alarm === alarm);
      // An app that has read its alarms has scheduled them too.
      if (alarm.inDoubt) alarm.decide(true);
      checkRow(alarm, row, sounding);
      const isGone = !row && !sounding && !alarm.versions[0].next;
      alarm.checkNothingIsOwed();
      if (isGone) this.alarms.delete(alarm.id);
    }
  }

  private fired(alarm, wall) {
    const own = this.rings.find((ring) => ring.alarm === alarm);
    // A save that lands as it fires asks for it again. It is heard as one ring.
    if (own?.wall !== wall) {
      const { oddity } = alarm.answer(wall, true);
      this.mornings += 1;
      this.count("rings");
      if (oddity) this.count(`rings at a time that daylight saving ${oddity}`);
      if (this.heard) this.count("rings that overlapped another");
    }
    // A ring that stands for two occurrences may be as loud as either.
    if (own) own.records.push(...alarm.records);
    else this.rings.push(new ExpectedRing(alarm, wall, this.time));
    if (this.heard.alarm === alarm) this.heard.grantHour();
  }

  private ended(alarmId, how) {
    const ring = this.rings.shift();
    if (ring?.alarm.id !== alarmId) {
      raiseObjection(KEEPS_SOUNDING, `${alarmId} ended without being heard`);
    }
    if (how === "timedOut") {
      ring.checkTimeout();
      ring.alarm.missed = true;
    } else if (!ring.finishing) {
      raiseObjection(
        KEEPS_SOUNDING,
        `${alarmId} stopped with its chain unfinished`,
      );
    }
    this.count(how === "timedOut" ? "timeouts" : "chains finished");
    this.heard?.grantHour();
  }
}

function wallOf({ pinned, occurrence }) {
  return pinned ? TEST_WALL : Date.parse(`${occurrence}Z`);
}
