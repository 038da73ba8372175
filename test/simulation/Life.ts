import { FakePhone, settled } from "../fakes/FakePhone";
import { Dice } from "./Dice";
import { FaultyDisk } from "./FaultyDisk";
import { MINUTE, wallAt, wallText } from "./model/calendar";
import { Model } from "./model/Model";
import { ZONES } from "./moves/choices";

const STEPS_SHOWN = 30;

/** One phone with the real app on it, and the model that watches both. */
export class Life {
  /** How far the phone's clock has been set from the true time. */
  clockError = 0;
  /** Called before each effect of the app, during one move. */
  interference = null;
  /** Since a fault, the app has had no clear run at its storage. */
  storageLags = false;
  /** The app may not have managed to read its alarms yet. */
  private listMayBeEmpty = false;
  private lastSerial = 0;
  private steps = [];
  private thrown = [];

  constructor(
    seed,
    readonly count,
  ) {
    this.dice = new Dice(seed);
    const now = this.dice.between(Date.UTC(2027, 0), Date.UTC(2037, 0));
    const zone = this.dice.oneOf(ZONES);
    this.phone = new FakePhone({ now: new Date(now).toISOString(), zone });
    this.handset = this.phone.handset;
    rememberOffsets(this.handset);
    this.disk = new FaultyDisk(this.phone.disk, this.dice, count);
    this.phone.extraParts.storage = this.disk;
    this.phone.beforeCall = (name) => {
      if (!name.startsWith("clock.")) this.interference?.(name);
    };
    this.model = new Model(now, zone, count);
    this.reportEvents();
  }

  get now() {
    return this.handset.clock.now();
  }

  get appRuns() {
    return this.phone.process?.alive ?? false;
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

  async wait(ms) {
    this.note("wait", `${ms} ms`);
    const resumeTimers = this.phone.process?.pauseTimers();
    this.pass(ms);
    resumeTimers?.();
    await this.run();
    this.check();
  }

  kill() {
    this.phone.kill();
    this.model.appDied();
  }

  /** Starts the app, or returns to it. Resolves to whether it is still running. */
  async openApp() {
    const { display } = this.handset;
    if (this.appRuns) {
      this.note("return to the app");
      display.setAppOpen(false);
      display.setLocked(false);
      await this.run();
    } else {
      this.tally("app starts");
      display.setLocked(false);
      this.listMayBeEmpty = this.disk.readFailure > 0;
      this.model.appStarted();
      await this.run(this.phone.startApp());
    }
    const caughtUp = this.appRuns && this.disk.healthy;
    if (caughtUp) this.listMayBeEmpty = false;
    this.check();
    if (caughtUp) this.storageLags = false;
    return this.appRuns;
  }

  check() {
    const { model, phone, disk, appRuns } = this;
    for (const ring of model.rings) {
      ring.shaken ||= this.storageLags || ring.alarm.damaged;
    }
    model.checkSound(phone.sound, appRuns);
    disk.checkBackups();
    const stored = disk.alarms();
    if (stored) model.checkDisk(stored);
    if (!appRuns) return;
    model.checkScreen(phone.session, phone.sound);
    if (!this.listMayBeEmpty) model.checkList(phone.alarms);
  }

  private reportEvents() {
    const { scheduler, memory } = this.handset;
    let seen = 0;
    scheduler.onEvents((events) => {
      for (const event of events.filter(({ sequence }) => sequence > seen)) {
        seen = event.sequence;
        this.note(`  phone: ${event.type}`, event.alarmId ?? event.alarm.id);
        // Kept for later, since the app would catch what is thrown in its call.
        try {
          const notified = memory.missed.map(({ alarm }) => alarm.id);
          this.model.timePassed(this.now);
          this.model.phoneReported(event, notified);
        } catch (error) {
          this.thrown.push(error);
        }
      }
      // Swiped away, so that each miss needs a notification of its own.
      memory.missed = [];
    });
  }
}

/** Looking one up is slow, and zones change theirs only on the quarter hour. */
function rememberOffsets({ clock, memory }) {
  const lookUp = clock.offsetAt.bind(clock);
  const known = {};
  clock.offsetAt = (at) =>
    ((known[memory.zone] ??= {})[Math.floor(at / (15 * MINUTE))] ??=
      lookUp(at));
}
