import { DAY, HOUR, MINUTE } from "./calendar";
import { ExpectedAlarm } from "./ExpectedAlarm";
import { NOTHING_ELSE, NOTHING_LOST, raiseObjection, RINGS } from "./promises";

/** What a sleeper is owed. It knows the true time, which the phone may not. */
export class Model {
  mornings = 0;
  alarms = new Map();
  /** Several while a change to it is in doubt. */
  pauses = [null];
  ring = null;
  /** Wake-up checks by alarm id. Each is due at a true time. */
  checks = new Map();
  /** Those that lapsed at a boot. A setting of the clock may look like its correction. */
  lapsedChecks = new Map();
  /** Why time has just jumped: "phoneOff", "stopped", "clock" or "zone". */
  cause = null;
  /** How long that jump kept the phone silent, as its own clock has it. */
  silentMs = 0;
  /** Set while Roust is force-stopped. */
  stoppedAt = null;

  constructor(
    now,
    zone,
    readonly count,
  ) {
    this.time = { now, trueNow: now, uptime: 0, zone, isRight: true };
  }

  alarm(id) {
    if (!this.alarms.has(id)) this.alarms.set(id, new ExpectedAlarm(id, this));
    return this.alarms.get(id);
  }

  get versions() {
    return [...this.alarms.values()].flatMap(({ versions }) => versions);
  }

  /** The instants ahead at which something is owed, soonest first. */
  get upcoming() {
    const { now, trueNow } = this.time;
    const checks = [...this.checks.values()].map(
      ({ at }) => at - trueNow + now,
    );
    return [...this.versions.map(({ dueAt }) => dueAt), ...checks]
      .filter((at) => at > now && at < Infinity)
      .sort((a, b) => a - b);
  }

  timePassed(now) {
    const passedMs = now - this.time.now;
    this.time.now = now;
    this.time.trueNow += passedMs;
    this.time.uptime += passedMs;
  }

  rebooted(offForMs, clockAt) {
    const { time } = this;
    this.ring?.questClosed();
    this.silentMs = (clockAt ?? time.now + offForMs) - time.now;
    time.trueNow += offForMs;
    time.now += offForMs;
    if (clockAt !== undefined) {
      this.clockSet(clockAt);
      // The phone cannot know how long it was off.
      for (const version of this.versions) {
        if (version.timerAt) version.spent = "maybe";
      }
      for (const check of this.checks.values()) check.at = NaN;
    }
    this.cause = "phoneOff";
  }

  clockSet(now) {
    const { time } = this;
    const wasRight = time.isRight;
    const backByMs = time.now - now;
    Object.assign(time, { now, isRight: now === time.trueNow });
    this.cause = "clock";
    if (wasRight) this.wrongSince = time.uptime;
    else if (!time.isRight) this.wrongSince = -Infinity;

    for (const [id, check] of this.lapsedChecks) {
      if (!this.checks.has(id))
        this.checks.set(id, { ...check, at: NaN, delayMs: NaN });
    }
    this.lapsedChecks.clear();

    // What is put ahead again may ring again, but a clock at 1970 revives nothing.
    const rung = [...this.alarms.values()].flatMap((alarm) => alarm.rung);
    for (const each of rung) {
      each.isCertain = false;
      // Going forward again looks like the correction of having gone back.
      if (each.wasLeftAhead && backByMs < 0) each.undone = false;
    }
    for (const version of this.versions) {
      const mayRevive = backByMs > 0 && backByMs < 365 * DAY;
      if (version.spent === "yes" && mayRevive) version.spent = "maybe";
    }
    // A timer that never reached the phone cannot follow its clock.
    for (const { isCertain, versions } of this.alarms.values()) {
      for (const version of versions) {
        if (version.timerAt && !isCertain) version.spent = "maybe";
      }
    }
    if (!time.isRight || this.stoppedAt !== null) return;
    const isCorrection = time.uptime - this.wrongSince < DAY;
    for (const each of rung.filter(({ byWrongClock }) => byWrongClock)) {
      each.undone = Math.min(each.at, each.seenAt) > now + 10 * MINUTE;
      each.wasLeftAhead = !isCorrection;
      each.byWrongClock = false;
    }
    for (const version of this.versions) {
      if (isCorrection) version.clockCorrected(backByMs > 0);
      if (version.last?.byWrongClock) version.last = null;
      // What lies an hour behind was the wrong clock's to ring.
      if (version.dueAt <= now - HOUR && !version.timerAt) version.replan();
      // It may have jumped far past this one, which then waits for its own date.
      if (version.dueAt <= now && backByMs > 0 && version.awaitsEarlierDate)
        version.replan();
    }
  }

  zoneChanged(zone) {
    this.time.zone = zone;
    this.cause = "zone";
    if (this.time.isRight && this.stoppedAt === null) {
      this.versions.forEach((version) => version.zoneChanged());
    }
  }

  forceStopped() {
    this.stoppedAt ??= this.time.trueNow;
    this.ring?.questClosed();
  }

  opened() {
    if (this.stoppedAt === null) return;
    this.silentMs = this.time.trueNow - this.stoppedAt;
    Object.assign(this, { cause: "stopped", stoppedAt: null });
  }

  checkPhone(sound, surroundings) {
    if (this.stoppedAt !== null) return;
    const { trueNow, uptime, isRight } = this.time;
    if (isRight) this.alarms.forEach((alarm) => alarm.checkOwed());

    const isRinging = sound?.kind === "main";
    if (isRinging && !this.ring)
      raiseObjection(NOTHING_ELSE, "an alarm sounds");
    if (!isRinging) this.endRing();
    this.ring?.checkNotOverdue();
    if (!surroundings.muted) this.ring?.checkVolume(sound.volume, surroundings);

    for (const [id, check] of this.ring ? [] : this.checks) {
      if (!(check.at <= trueNow)) continue;
      check.askedAt ??= uptime;
      if (sound?.kind !== "check" || uptime >= check.askedAt + 2 * MINUTE) {
        raiseObjection(RINGS, `the wake-up check of ${id} is silent`);
      }
    }
    Object.assign(this, { cause: null, silentMs: 0 });
  }

  /** Returns the alarms that were in it. */
  endRing() {
    const { ring } = this;
    ring?.checkEnd(this.silentMs);
    this.ring = null;
    if (ring) this.postponeChecks(this.silentMs > 0 ? NaN : this.time.trueNow);
    return ring?.members ?? [];
  }

  postponeChecks(from) {
    for (const check of this.checks.values()) {
      Object.assign(check, { at: from + check.delayMs, askedAt: undefined });
    }
  }

  checkList(rows, pause = null) {
    const known = this.pauses.map((each) => JSON.stringify(each));
    if (!known.includes(JSON.stringify(pause))) {
      raiseObjection(NOTHING_LOST, `the pause is ${JSON.stringify(pause)}`);
    }
    this.pauses = [pause];
    rows.forEach(({ id }) => this.alarm(id));
    for (const alarm of this.alarms.values()) {
      const row = rows.find(({ id }) => id === alarm.id);
      alarm.checkRow(row);
      if (!this.time.isRight) continue;
      alarm.checkOwed();
      alarm.checkTrigger(row);
    }
  }
}
