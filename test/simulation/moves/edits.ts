import { changeSettingsAtom } from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import {
  deleteAlarmAtom,
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { startTestAtom } from "#/features/settings/services/testAlarm";

import { anAlarm } from "../../fakes/records";
import { MINUTE, SECOND } from "../model/calendar";
import { NOTHING_LOST, raiseObjection } from "../model/promises";
import { holds } from "../model/savedRecords";
import { someChain, someChoices, SOUNDS } from "./choices";

const MOST_ALARMS = 4;

/**
 * Runs an action that should leave the alarm as `record`, and resolves to
 * whether it did. If the app dies after writing it, it stays in doubt.
 */
async function change(life, id, record, action) {
  const { model, phone, disk } = life;
  const alarm = model.alarm(id);
  if (alarm.inDoubt) return false;
  alarm.propose(record);
  const ring = model.rings.find((each) => each.alarm === alarm);
  if (record) ring?.laterChains.push(record.quests);

  const { alarmWrites } = disk;
  let saved = false;
  action(phone.store).then(
    (result) => (saved = result !== false),
    () => {},
  );
  await life.run();

  if (life.appRuns) {
    if (!saved && disk.healthy)
      raiseObjection(NOTHING_LOST, `${id} was not saved`);
    if (!saved) life.tally("changes refused for a storage fault");
    alarm.decide(saved);
  } else {
    const stored = disk.alarms()?.find((each) => each.id === id);
    const written =
      disk.alarmWrites > alarmWrites &&
      holds(stored, record) &&
      stored?.enabled === record?.enabled;
    if (written) life.tally("changes left in doubt by a kill");
    else alarm.decide(false);
  }
  if (saved) alarm.damaged = false;
  life.check();
  return life.appRuns && saved;
}

function someRow({ dice, phone }) {
  return dice.oneOf(phone.alarms.filter(({ testAt }) => !testAt));
}

function save(life, what, alarm) {
  const { id, hour, minute, repeatDays, preAlarmMinutes } = alarm;
  life.tally(what, { id, hour, minute, repeatDays, preAlarmMinutes });
  return change(life, id, { ...alarm, enabled: true }, (store) =>
    store.set(saveAlarmAtom, alarm),
  );
}

export async function add(life) {
  if (life.model.alarms.size >= MOST_ALARMS) return;
  const id = `alarm-${life.serial()}`;
  await save(life, "alarms added", anAlarm({ id, ...someChoices(life) }));
}

export async function edit(life, row = someRow(life)) {
  if (!row) return;
  const { hour, minute } = row;
  const kept = life.dice.chance(0.3) ? { hour, minute } : {};
  await save(life, "edits", { ...row, ...someChoices(life), ...kept });
}

function rowToToggle(life) {
  return life.phone.alarms.find(({ enabled }) => !enabled) ?? someRow(life);
}

export async function toggle(life, row = rowToToggle(life)) {
  if (!row) return;
  const enabled = !row.enabled;
  life.tally("toggles", { id: row.id, enabled });
  await change(life, row.id, { ...row, enabled }, (store) =>
    store.set(switchAlarmAtom, row.id, enabled),
  );
}

export async function remove(life, row = someRow(life)) {
  if (!row) return;
  const expected = life.model.alarm(row.id);
  life.tally("deletes", row.id);
  const deleted = await change(life, row.id, null, (store) =>
    store.set(deleteAlarmAtom, row.id),
  );
  if (!deleted || life.dice.chance(0.5)) return;

  await life.wait(life.dice.between(1, 5 * SECOND));
  // The ringing screen covers the toast.
  if (!life.appRuns || life.model.heard) return;
  life.tally("undos", row.id);
  life.model.alarms.set(row.id, expected);
  await change(life, row.id, row, async (store) =>
    store.get(toastAtom).action.onPress(),
  );
}

export async function setTestAlarm(life) {
  const { disk, model, phone } = life;
  const records = [...model.alarms.values()].flatMap((each) => each.records);
  if (records.some(({ testAt }) => testAt)) return;
  life.tally("test alarms");
  await life.run(phone.store.set(startTestAtom));

  // Only the disk knows which id it was given.
  const testAt = new Date(life.now + MINUTE).toISOString();
  const test = disk.alarms()?.find((alarm) => alarm.testAt === testAt);
  if (test) {
    model.alarm(test.id).propose(test);
    if (life.appRuns) model.alarm(test.id).decide(true);
  } else if (life.appRuns && disk.healthy) {
    raiseObjection(NOTHING_LOST, "the test alarm was not saved");
  }
}

export async function changeDefaults(life) {
  const defaults = {
    defaultQuests: someChain(life.dice),
    defaultSoundId: life.dice.oneOf(SOUNDS),
  };
  life.tally("changes of the defaults");
  life.model.defaultChains.push(defaults.defaultQuests);
  const changeSettings = life.phone.store.get(changeSettingsAtom);
  const saving = changeSettings((settings) => ({ ...settings, ...defaults }));
  await life.run(life.disk.healthy ? saving : Promise.allSettled([saving]));
}

/** A change to the next alarm, which falls due between two of its effects. */
export async function changeAsItFires(life) {
  const { dice, model, phone } = life;
  const [next] = model.upcoming;
  if (!next || life.storageLags) return;
  await life.wait(next.at - life.now - 1);
  const row = phone.alarms.find(({ id, testAt }) => id === next.id && !testAt);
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
