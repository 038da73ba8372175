import { DAY, HOUR, MINUTE, SECOND } from "../model/calendar";
import { ZONES } from "./choices";

export function kill(life) {
  if (!life.appRuns) return;
  life.tally("kills at rest");
  life.kill();
}

/** Kills the app before one of the next few calls that it makes to the phone. */
export function planKill(life) {
  let callsLeft = life.dice.between(1, life.appRuns ? 6 : 20);
  life.interference = (name) => {
    if (--callsLeft !== 0) return;
    life.tally("kills between two effects", `before ${name}`);
    life.storageLags = true;
    life.kill();
  };
}

/** A span that ends around the next alarm, or around its last chance to ring. */
function aroundNextAlarm({ dice, model, now }) {
  const untilDue = (model.upcoming[0]?.at ?? now) - now;
  const lateBy = [-5 * MINUTE, 0, 20 * MINUTE, HOUR - 1, HOUR];
  return Math.max(SECOND, Math.min(untilDue, DAY) + dice.oneOf(lateBy));
}

export async function reboot(life) {
  const { dice, model, handset } = life;
  const offFor = dice.weighted([
    [6, 40 * SECOND],
    [3, aroundNextAlarm(life)],
    [1, dice.between(HOUR, 3 * DAY)],
  ]);
  life.tally("reboots", `off for ${offFor} ms`);
  life.kill();
  model.timeJumped(life.now + offFor);
  handset.display.setLocked(true);
  life.phone.reboot(offFor);
  await life.run();
  if (dice.chance(0.8)) return;
  life.check();
  life.tally("reboots left locked for hours or days");
  await life.wait(dice.between(6 * HOUR, 2 * DAY));
}

// A change that never reached the phone is stored as one instant, and nothing
// runs to move it. So during a doubt, the wall clock only goes forward.

export async function setClock(life) {
  const { dice, model } = life;
  const error =
    life.clockError !== 0
      ? 0
      : dice.weighted([
          [4, dice.between(-2 * HOUR, 2 * HOUR)],
          [3, aroundNextAlarm(life)],
          [2, dice.between(-2 * DAY, 2 * DAY)],
          [1, 400 * DAY],
        ]);
  const moveBy = error - life.clockError;
  if (model.inDoubt && moveBy < 0) return;
  life.tally("clock changes", `by ${moveBy} ms`);
  life.clockError = error;
  model.timeJumped(life.now + moveBy);
  life.handset.setTime(life.now + moveBy);
  await life.run();
}

export async function travel(life) {
  if (life.model.inDoubt) return;
  const zone = life.dice.oneOf(ZONES);
  life.tally("zone changes", zone);
  life.model.timeJumped(life.now, zone);
  life.handset.changeClock({ zone });
  await life.run();
}

export async function changePermission(life) {
  const { grants } = life.handset.memory;
  const permission = life.dice.oneOf(Object.keys(grants));
  life.tally("permission changes", { [permission]: !grants[permission] });
  life.handset.setPermission(permission, !grants[permission]);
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
  life.storageLags = true;
  // The app reads when it starts.
  if (readFailure > 0) kill(life);
}

export function mendStorage(life) {
  life.note("storage works again");
  Object.assign(life.disk, { readFailure: 0, writeFailure: 0 });
}

export function corrupt(life) {
  const { dice, disk, model } = life;
  const stored = disk.alarms();
  // A change that is on neither the disk nor the phone is owed nothing.
  if (model.inDoubt || !stored) return;
  kill(life);
  life.storageLags = true;

  const key = dice.oneOf(["alarms", "ringSession", "settings", "qrCodes"]);
  const victim = key === "alarms" && dice.chance(0.5) && dice.oneOf(stored);
  const spoil = (alarm) => (alarm === victim ? { ...alarm, hour: 25 } : alarm);
  const text = victim
    ? JSON.stringify(stored.map(spoil))
    : dice.oneOf(['[{"id":"a","ho', "{}", '[{"id":"a"}]', "7", ""]);
  life.tally("corrupt values", `${key}, ${victim ? victim.id : "all of it"}`);
  disk.damage(key, text);
  if (key !== "alarms") return;
  for (const alarm of model.alarms.values()) {
    alarm.damaged ||= !victim || victim.id === alarm.id;
  }
}
