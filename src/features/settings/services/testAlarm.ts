import { atom } from "jotai";

import { refusedAlarmIdsAtom, timedAlarm } from "#/atoms/alarms";
import { changeAlarmsAtom, savedAlarmsAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { MINUTE_MS } from "#/core/time/units";
import { type Alarm } from "#/models/Alarm";

export const TEST_DELAY_MS = MINUTE_MS;

const isTest = ({ purpose }: Alarm): boolean => purpose === "test";

/** When the test alarm is due, or null unless one is waiting to ring. */
export const testDueAtAtom = atom((get) => {
  const due = get(savedAlarmsAtom).find(isTest)?.nextTriggerAt;
  return due ? Date.parse(due) : null;
});

/** There is at most one. A toast says so if the change cannot be written. */
const replaceTestAtom = atom(null, (get, set, test: Alarm | null) =>
  get(changeAlarmsAtom)((alarms) =>
    alarms.filter((alarm) => !isTest(alarm)).concat(test ?? []),
  ).catch((error: unknown) => set(sayNotSavedAtom, error)),
);

export const cancelTestAtom = atom(null, (_get, set) =>
  set(replaceTestAtom, null),
);

export const startTestAtom = atom(null, async (get, set) => {
  const label = t("settings.test.label");
  const test = timedAlarm(get, { purpose: "test", label }, TEST_DELAY_MS);
  await set(replaceTestAtom, test);

  // Left in storage, a refused test would be retried and ring unasked.
  if (get(refusedAlarmIdsAtom).includes(test.id)) {
    await set(cancelTestAtom);
    set(toastAtom, { text: t("settings.test.refused") });
  }
});
