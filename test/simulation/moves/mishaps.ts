import { DAY, HOUR, MINUTE, SECOND } from "../model/calendar";
import { ZONES } from "./choices";

export function kill(life) {
  if (!life.appRuns) return;
  life.tally("kills at rest");
  life.kill();
}

/** Kills the app before one of the next few calls that it makes to the phone. */
export function planKill(life) {
  let callsLeft = life.dice.between(1, life.appRuns ? 9 : 28);
  life.interference = (name) => {
    if (--callsLeft !== 0) return;
    life.tally("kills between two effects", `before ${name}`);
    life.lags = true;
    life.kill();
  };
}

/** A span that ends around the next alarm, or around its last chance to ring. */
function aroundNextAlarm({ dice, model, now }) {
  const untilDue = (model.upcoming[0] ?? now) - now;
  const lateBy = [-5 * MINUTE, 0, 20 * MINUTE, HOUR - 1, HOUR];
  return Math.max(5 * SECOND, Math.min(untilDue, DAY) + dice.oneOf(lateBy));
}

export async function reboot(life) {
  const { dice, model, handset } = life;
  const offFor = dice.weighted([
    [6, 40 * SECOND],
    [3, aroundNextAlarm(life)],
    [1, dice.between(HOUR, 3 * DAY)],
  ]);
  const isWrong = model.time.isRight && dice.chance(0.15);
  const clockAt = isWrong
    ? dice.oneOf([3 * DAY, life.now + 900 * DAY])
    : undefined;
  life.tally("reboots", `off for ${offFor} ms`);
  if (isWrong) life.tally("boots with a wrong clock");
  life.kill();
  handset.display.setLocked(true);
  handset.powerOff();
  model.rebooted(offFor, clockAt);
  handset.powerOn(offFor, clockAt);
  await life.run();
  if (isWrong || dice.chance(0.8)) return;
  life.check();
  life.tally("reboots left locked for hours or days");
  await life.wait(dice.between(6 * HOUR, 2 * DAY));
}

export async function forceStop(life) {
  const { dice, model, handset } = life;
  const stoppedFor = dice.oneOf([MINUTE, aroundNextAlarm(life), 2 * DAY]);
  life.tally("force stops");
  life.kill();
  handset.forceStop();
  model.forceStopped();
  await life.wait(stoppedFor);
  if (dice.chance(0.2)) await travel(life);
  await life.openApp();
}

async function moveClockTo(life, now) {
  life.model.clockSet(now);
  life.handset.setTime(now);
  await life.run();
}

export async function setClock(life) {
  const { dice, model } = life;
  if (!model.time.isRight) {
    life.tally("clock corrections", `by ${model.time.trueNow - life.now} ms`);
    return moveClockTo(life, model.time.trueNow);
  }
  const error = dice.weighted([
    [4, dice.oneOf([-1, 1]) * dice.between(MINUTE, 2 * HOUR)],
    [3, aroundNextAlarm(life)],
    [2, dice.oneOf([-1, 1]) * dice.between(HOUR, 2 * DAY)],
    [1, dice.oneOf([-400, 400]) * DAY],
  ]);
  life.tally("clocks set wrong", `by ${error} ms`);
  await moveClockTo(life, life.now + error);
}

export async function travel(life) {
  const zone = life.dice.oneOf(ZONES);
  const { clock } = life.handset;
  const before = clock.offsetAt(life.now);
  life.tally("zone changes", zone);
  life.model.zoneChanged(zone);
  life.handset.changeClock({ zone });
  if (Math.abs(clock.offsetAt(life.now) - before) > 15 * HOUR) {
    life.count("flights across the date line");
  }
  await life.run();
}

export async function changePermission(life) {
  const { grants } = life.handset.memory;
  // Do Not Disturb hides the volume, so it does not stay on for long.
  const permission = grants.doNotDisturb
    ? life.dice.oneOf(Object.keys(grants))
    : "doNotDisturb";
  life.tally("permission changes", { [permission]: !grants[permission] });
  life.handset.setPermission(permission, !grants[permission]);
  await life.run();
}

export async function call(life) {
  const { dice, handset } = life;
  const kind = dice.oneOf(["phone", "internet"]);
  life.tally("calls", kind);
  handset.setCall(kind);
  await life.run();
  life.check();
  await life.wait(dice.oneOf([MINUTE, 2 * MINUTE, aroundNextAlarm(life)]));
  handset.setCall("none");
  await life.run();
}

export function breakStorage(life) {
  const [readFailure, writeFailure] = life.dice.oneOf([
    [0, 1],
    [0, 0.5],
    [1, 0],
    [0.5, 0],
    [0.5, 0.5],
  ]);
  life.note("storage breaks", { readFailure, writeFailure });
  Object.assign(life.disk, { readFailure, writeFailure });
  life.lags = true;
  if (readFailure === 0) return;
  // An alarm that is saved with the pause unread errs towards ringing.
  life.model.pauses.push(null);
  kill(life);
}

export function breakScheduler(life) {
  life.note("the scheduler breaks");
  life.lags = true;
  if (life.dice.chance(0.5)) life.scheduler.holdNews();
  else life.scheduler.failure = life.dice.oneOf([0.4, 1]);
}

export async function mend(life) {
  life.note("everything works again");
  Object.assign(life.disk, { readFailure: 0, writeFailure: 0 });
  life.scheduler.failure = 0;
  life.scheduler.deliverNews();
  await life.run();
}

export function corrupt(life) {
  const { dice, disk, model } = life;
  const stored = disk.alarms();
  if (!stored) return;
  kill(life);
  life.lags = true;

  const key = dice.oneOf([
    "alarms",
    "ringSession",
    "settings",
    "qrCodes",
    "journal",
  ]);
  const victim = key === "alarms" && dice.chance(0.5) && dice.oneOf(stored);
  const spoil = (alarm) => (alarm === victim ? { ...alarm, hour: 25 } : alarm);
  const text = victim
    ? JSON.stringify(stored.map(spoil))
    : dice.oneOf(['[{"id":"a","ho', "{}", '[{"id":"a"}]', "7", ""]);
  life.tally("corrupt values", `${key}, ${victim ? victim.id : "all of it"}`);
  disk.damage(key, text);
  if (key === "settings") model.pauses.push(null);
  if (key !== "alarms") return;
  for (const alarm of model.alarms.values()) {
    alarm.damaged ||= !victim || victim.id === alarm.id || !alarm.isCertain;
  }
}
