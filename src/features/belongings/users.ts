import { atom } from "jotai";

import { uses24HoursAtom } from "#/atoms/clock";
import { listedAlarmsAtom } from "#/atoms/alarms";
import { savedSettingsAtom } from "#/atoms/saved";
import { t } from "#/core/i18n";
import { alarmName } from "#/core/text/alarmText";
import { isolated } from "#/core/text/userText";
import type { Alarm } from "#/models/Alarm";
import { type QuestStep, targetIdOf } from "#/models/QuestStep";

const NAMED_IN_A_ROW = 3;

/** Names each alarm, on or off, that passes a test. */
export const alarmNamesAtom = atom((get) => {
  const alarms = get(listedAlarmsAtom);
  const uses24Hours = get(uses24HoursAtom);
  return (test: (alarm: Alarm) => boolean): string[] =>
    alarms.filter(test).map((alarm) => isolated(alarmName(alarm, uses24Hours)));
});

/** Names whatever needs a code or a thing: alarms, and the default chain. */
export const usersOfTargetAtom = atom((get) => {
  const alarmNames = get(alarmNamesAtom);
  const { defaultQuests } = get(savedSettingsAtom);

  return (id: string): string[] => {
    const needsIt = (chain: QuestStep[]): boolean =>
      chain.some((step) => targetIdOf(step) === id);
    const names = alarmNames(({ quests }) => needsIt(quests));
    return needsIt(defaultQuests)
      ? [...names, t("belongings.defaultChain")]
      : names;
  };
});

/** "A, B and C". With more than `limit` names, "A, B and 2 more". */
export function usersText(users: string[], limit = Infinity): string {
  if (users.length < 2) return users.join();
  const first = users.slice(0, Math.min(users.length, limit) - 1);
  const others = first.join(t("belongings.list.separator"));
  const count = users.length - first.length;
  return count > 1
    ? t("belongings.list.more", { others, count })
    : t("belongings.list.last", { others, last: users.at(-1) });
}

/** The line under a name in a list. */
export function usageText(users: string[]): string {
  return users.length > 0
    ? t("belongings.usedBy", { users: usersText(users, NAMED_IN_A_ROW) })
    : t("belongings.unused");
}
