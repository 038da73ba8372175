import { FakePhone, settled } from "../fakes/FakePhone";
import { Dice } from "./Dice";
import { FaultyDisk } from "./FaultyDisk";
import { FaultyScheduler } from "./FaultyScheduler";
import { wallAt, wallText } from "./model/calendar";
import { judgeStep } from "./model/judgeEvents";
import { Model } from "./model/Model";
import { ZONES } from "./moves/choices";

const STEPS_SHOWN = 40;

/** One phone with the real app on it, and the model that watches both. */
export class Life {
  /** Called before each effect of the app, during one move. */
  interference = null;
  /** Since a fault, the app has had no clear run at its storage and the phone. */
  lags = false;
  private lastSerial = 0;
  private steps = [];
  private thrown = [];

  constructor(
    seed,
    readonly count,
  ) {
    const dice = (this.dice = new Dice(seed));
    const now = dice.between(Date.UTC(2027, 0), Date.UTC(2037, 0));
    const zone = dice.oneOf(ZONES);
    this.phone = new FakePhone({ now: new Date(now).toISOString(), zone });
    this.handset = this.phone.handset;
    const volumeSteps = dice.oneOf([7, 15, 100]);
    Object.assign(this.handset.memory, { volumeSteps, volumeStep: 3 });
    this.disk = new FaultyDisk(this.phone.disk, dice, count);
    this.scheduler = new FaultyScheduler(this.handset.scheduler, dice, count);
    this.phone.extraParts = {
      storage: this.disk,
      scheduler: this.scheduler.asPart(),
      log: { error: (_what, cause) => this.logged(cause) },
    };
    this.phone.beforeCall = (name) => {
      if (!name.startsWith("clock.")) this.interference?.(name);
    };
    this.model = new Model(now, zone, count);
    this.judgeEachStep();
  }

  get now() {
    return this.handset.clock.now();
  }

  get appRuns() {
    return this.phone.process?.alive ?? false;
  }

  get isHealthy() {
    return this.disk.healthy && this.scheduler.healthy;
  }

  serial() {
    return ++this.lastSerial;
  }

  note(what, detail = "") {
    this.steps.push({
      now: this.now,
      zone: this.model.time.zone,
      what,
      detail,
    });
  }

  tally(what, detail) {
    this.count(what);
    this.note(what, detail);
  }

  lastSteps() {
    return this.steps.slice(-STEPS_SHOWN).map(({ now, zone, what, detail }) => {
      const text = typeof detail === "string" ? detail : JSON.stringify(detail);
      return `${wallText(wallAt(now, zone))}  ${what}${text && `: ${text}`}`;
    });
  }

  /** Waits for all but the promise itself, which a kill leaves unsettled. */
  async run(promise) {
    promise?.catch((error) => this.thrown.push(error));
    await settled();
    if (this.thrown.length > 0) throw this.thrown[0];
  }

  pass(ms) {
    this.handset.clock.advance(ms);
    this.model.timePassed(this.now);
  }

  /** Stops to listen at each instant at which a ring is owed. */
  async wait(ms) {
    this.note("wait", `${ms} ms`);
    const end = this.now + ms;
    do {
      const resumeTimers = this.phone.process?.pauseTimers();
      this.pass(Math.min(end, ...this.model.upcoming) - this.now);
      resumeTimers?.();
      await this.run();
      this.check();
    } while (this.now < end);
  }

  kill() {
    this.phone.kill();
    this.model.ring?.questClosed();
  }

  /** Starts the app, or returns to it. Resolves to whether it is still running. */
  async openApp() {
    const { display } = this.handset;
    if (this.appRuns) {
      this.note("return to the app");
      display.setAppOpen(false);
      display.setLocked(false);
    } else {
      this.tally("app starts");
      display.setLocked(false);
      this.model.opened();
      this.handset.alarms.run("rearm");
      await this.run(this.phone.startApp());
      await this.run();
    }
    await this.run();
    this.check();
    if (this.appRuns && this.isHealthy) this.lags = false;
    this.check();
    return this.appRuns;
  }

  check() {
    const { model, phone, handset, appRuns, lags } = this;
    const { call, volumeSteps, grants } = handset.memory;
    if (model.ring) model.ring.shaken ||= lags;
    model.checkPhone(phone.sound, {
      call,
      volumeSteps,
      muted: !grants.doNotDisturb,
    });
    this.disk.checkBackups();
    if (!appRuns || this.scheduler.isLate) return;
    if (model.ring?.current) model.ring.checkScreen(phone.session);
    if (!lags) model.checkList(phone.alarms, phone.settings.pause);
  }

  /** The app logs the faults that the simulation causes, and should meet no other. */
  private logged(cause) {
    const isCaused = /I\/O error|Refused|No answer|has not been read/.test(
      cause.message,
    );
    if (!isCaused) this.thrown.push(cause);
  }

  private judgeEachStep() {
    const { alarms, memory } = this.handset;
    let seen = 0;
    alarms.stepped.listen(({ order }) => {
      const { ring, lastSequence } = alarms.state;
      const events = alarms.state.events.filter((it) => it.sequence > seen);
      seen = lastSequence;
      for (const { type, occurrence: due } of events) {
        if (due) this.note(`  phone: ${type}`, `${due.alarmId} ${due.local}`);
      }
      // Kept for later, since the app would catch what is thrown in its call.
      try {
        this.model.timePassed(this.now);
        judgeStep(this.model, {
          order,
          events,
          ringing: ring?.queue.map(({ key }) => key) ?? [],
          notified: memory.missedNotices.map(({ alarmId }) => alarmId),
        });
      } catch (error) {
        this.thrown.push(error);
      }
    });
  }
}
