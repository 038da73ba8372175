import { changeAlarmsAtom, changeSettingsAtom } from "#/atoms/saved";
import { GuardedRing } from "#/core/scheduling/guard";
import { amended, freshlySaved } from "#/core/scheduling/saving";

import { anAlarm } from "../../fakes/records";
import { isOnce, MINUTE, SECOND } from "../model/calendar";
import { NOTHING_LOST, raiseObjection, RINGS } from "../model/promises";
import { someChain, someChoices, someDate, SOUNDS } from "./choices";

const MOST_ALARMS = 4;

/** Resolves to whether the app reported the change as saved. */
async function attempt(life, changeAtom, makeNew) {
  const hasRingNear = life.phone.alarms.some(
    ({ guarded, nextTriggerAt, staysLocked }) =>
      guarded &&
      (staysLocked || Date.parse(nextTriggerAt) - life.now <= 31 * MINUTE),
  );
  let outcome;
  life.phone.store
    .get(changeAtom)(makeNew)
    .then(
      () => (outcome = "saved"),
      (error) => (outcome = error),
    );
  await life.run();
  if (outcome instanceof GuardedRing) {
    life.tally("changes refused by No backing out");
    if (!life.lags && !hasRingNear) {
      raiseObjection(NOTHING_LOST, "a change was refused with no ring near");
    }
  } else if (outcome !== "saved") {
    life.tally("changes left in doubt");
    if (!life.lags) raiseObjection(NOTHING_LOST, `a change failed: ${outcome}`);
  }
  return outcome === "saved" && life.appRuns;
}

/** Leaves the alarm as `record`, by a save or, with `fields`, by amending it. */
async function change(life, id, record, fields) {
  const { model } = life;
  const alarm = model.alarm(id);
  const version = alarm.propose(record, { amends: !!fields });
  for (const member of model.ring?.members ?? []) {
    if (member.id === id) member.chains.push(JSON.stringify(record?.quests));
  }
  const made = (old) => {
    if (fields) return old ? amended(old, fields) : [];
    return record?.purpose ? record : record ? freshlySaved(record) : [];
  };
  const saved = await attempt(life, changeAlarmsAtom, (alarms) =>
    alarms
      .filter((each) => each.id !== id)
      .concat(made(alarms.find((each) => each.id === id))),
  );
  if (saved) alarm.saved(version);
  life.changedAt = life.now;
  life.check();
  return saved;
}

function someRow({ dice, phone }, isWanted = () => true) {
  return dice.oneOf(
    phone.alarms.filter((row) => !row.purpose && isWanted(row)),
  );
}

function save(life, what, fields) {
  const { id, hour, minute, repeatDays, rotation, dates, guarded } = fields;
  life.tally(what, { id, hour, minute, repeatDays, rotation, dates, guarded });
  return change(life, id, anAlarm(fields));
}

export async function add(life) {
  if (life.model.alarms.size >= MOST_ALARMS) return;
  const id = `alarm-${life.serial()}`;
  await save(life, "alarms added", { id, ...someChoices(life) });
}

export async function edit(life, row = someRow(life)) {
  if (!row) return;
  const { id, hour, minute } = row;
  const kept = life.dice.chance(0.3) ? { hour, minute } : {};
  await save(life, "edits", { id, ...someChoices(life), ...kept });
}

export async function toggle(
  life,
  row = someRow(life, ({ enabled }) => !enabled) ?? someRow(life),
) {
  if (!row) return;
  const enabled = !row.enabled;
  life.tally("toggles", { id: row.id, enabled });
  const isLockedIn =
    row.guarded &&
    !life.lags &&
    life.model.time.isRight &&
    life.model.alarm(row.id).dueAt - life.now <= 30 * MINUTE &&
    life.now - life.changedAt > 5 * MINUTE;
  if ((await change(life, row.id, { ...row, enabled })) && isLockedIn) {
    raiseObjection(RINGS, `${row.id} was backed out of`);
  }
}

export async function remove(life, row = someRow(life)) {
  if (!row) return;
  const expected = life.model.alarm(row.id);
  life.tally("deletes", row.id);
  if (!(await change(life, row.id, null)) || life.dice.chance(0.5)) return;
  await life.wait(life.dice.between(1, 5 * SECOND));
  // The ringing screen covers the toast.
  if (!life.appRuns || life.model.ring) return;
  life.tally("undos", row.id);
  life.model.alarms.set(row.id, expected);
  await change(life, row.id, row);
}

function amend(life, what, row, fields) {
  life.tally(what, { id: row.id, ...fields });
  return change(life, row.id, { ...row, ...fields, enabled: true }, fields);
}

export async function skip(life) {
  const row = someRow(life, (each) => each.nextLocal && !isOnce(each));
  if (!row) return;
  const { skips = [] } = row;
  const skipped = [...skips, row.nextLocal.slice(0, 10)];
  const saved = await amend(life, "skips", row, { skips: skipped });
  if (saved && life.dice.chance(0.3)) {
    await amend(life, "skips undone", row, { skips });
  }
}

export async function move(life) {
  const row = someRow(life, ({ nextLocal }) => nextLocal);
  if (!row) return;
  const time = life.dice.oneOf(["23:59", "23:58"]);
  const moves = { [row.nextLocal.slice(0, 10)]: time };
  await amend(life, "moves", row, { moves });
}

export async function nap(life) {
  const { dice, model, now } = life;
  if (model.versions.some(({ record }) => record?.purpose)) {
    const old = life.phone.alarms.find(({ purpose }) => purpose);
    return old && change(life, old.id, null);
  }
  const [purpose, minutes] = dice.oneOf([
    ["test", 1],
    ["nap", 10],
    ["nap", 90],
  ]);
  const id = `${purpose}-${life.serial()}`;
  life.tally(purpose === "nap" ? "naps" : "test alarms", { id, minutes });
  const nextTriggerAt = new Date(now + minutes * MINUTE).toISOString();
  const quests = someChain(dice);
  await change(life, id, anAlarm({ id, purpose, nextTriggerAt, quests }));
}

export async function pause(life) {
  const { model, phone } = life;
  const range = phone.settings.pause
    ? null
    : { from: someDate(life, 0, 1), through: someDate(life, 1, 4) };
  life.tally(range ? "pauses" : "pauses ended", range);
  model.pauses.push(range);
  model.versions.forEach((version) => version.replan());
  await attempt(life, changeSettingsAtom, (old) => ({ ...old, pause: range }));
  life.changedAt = life.now;
}

export async function changeDefaults(life) {
  const defaults = {
    defaultQuests: someChain(life.dice),
    defaultSoundId: life.dice.oneOf(SOUNDS),
  };
  life.tally("changes of the defaults");
  await attempt(life, changeSettingsAtom, (old) => ({ ...old, ...defaults }));
}

/** A change to the next alarm, which falls due between two of its effects. */
export async function changeAsItFires(life) {
  const { dice, model } = life;
  const [at] = model.upcoming;
  if (!at || life.lags || !model.time.isRight) return;
  await life.wait(at - life.now - 1);
  const row = someRow(life, (each) => Date.parse(each.nextTriggerAt) === at);
  if (!row || !life.appRuns) return;

  let callsLeft = dice.between(1, 2);
  const other = life.interference;
  life.interference = (name) => {
    if (/setItem|scheduleExact|cancel/.test(name) && --callsLeft === 0) {
      life.tally("changes that landed as the alarm fired", `before ${name}`);
      life.pass(dice.between(1, 50));
    }
    other?.(name);
  };
  await dice.oneOf([edit, edit, toggle, remove])(life, row);
}
