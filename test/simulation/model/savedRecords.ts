import { isSameChain } from "./ExpectedRing";
import { NOTHING_LOST, raiseObjection, RINGS } from "./promises";

const CHOICES = [
  "hour",
  "minute",
  "label",
  "soundId",
  "volume",
  "vibrate",
  "preAlarmMinutes",
  "volumeLock",
];

export function holds(found, record, damaged) {
  if (!found || !record) return !found && !record;
  return (
    CHOICES.every((field) => found[field] === record[field]) &&
    found.repeatDays.join() === record.repeatDays.join() &&
    // The phone keeps no chain, so an alarm rebuilt from it has the default.
    (damaged || isSameChain(found.quests, record.quests))
  );
}

const isUsedTest = ({ record, next }) => record?.testAt && !next;

function isListedAs(row, version, { damaged }, sounding) {
  const { record, next } = version;
  if (isUsedTest(version)) return sounding || !row;
  if (!holds(row, record, damaged)) return false;
  // A one-off turns off no later than the end of its ring.
  const isOn = !!next || (sounding && row?.enabled && record.enabled);
  return !row || row.enabled === isOn;
}

/** Whether or not the app runs, the disk holds each alarm as it was saved. */
export function checkStored(alarm, found) {
  const [rebuilt] = alarm.versions;
  if (alarm.damaged && !alarm.inDoubt && found && rebuilt.record) {
    rebuilt.record = { ...rebuilt.record, quests: found.quests };
    alarm.damaged = false;
  }
  const isWhole = alarm.versions.some(
    (version) => isUsedTest(version) || holds(found, version.record),
  );
  if (!alarm.damaged && !isWhole) {
    raiseObjection(
      NOTHING_LOST,
      `${alarm.id} is stored as ${JSON.stringify(found)}`,
    );
  }
}

export function checkRow(alarm, row, sounding) {
  if (alarm.damaged && !row) return;
  if (!isListedAs(row, alarm.versions[0], alarm, sounding)) {
    raiseObjection(
      NOTHING_LOST,
      `${alarm.id} is listed as ${JSON.stringify(row)}`,
    );
  }
  if (alarm.missed && row && !row.missedAt && !alarm.damaged) {
    raiseObjection(
      RINGS,
      `the row of ${alarm.id} does not say that it was missed`,
    );
  }
}
