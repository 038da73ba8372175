import { atom } from "jotai";

import { listedAlarmsAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import { savedSettingsAtom } from "#/atoms/saved";
import { t } from "#/core/i18n";
import { alarmName } from "#/core/text/alarmText";
import { isolated } from "#/core/text/userText";
import type { Alarm } from "#/models/Alarm";
import { type QuestStep, targetIdOf } from "#/models/QuestStep";

import { NAMED_IN_A_ROW, namesText } from "./names";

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

/** The line under a name in a list. */
export function usageText(users: string[]): string {
  return users.length > 0
    ? t("belongings.usedBy", { users: namesText(users, NAMED_IN_A_ROW) })
    : t("belongings.unused");
}
