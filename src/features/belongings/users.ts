import { type Atom, atom, type WritableAtom } from "jotai";

import { listedAlarmsAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import { type Change, savedSettingsAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { alarmName } from "#/core/text/alarmText";
import { NAMED_IN_A_ROW, namesText } from "#/core/text/listText";
import { isolated } from "#/core/text/userText";
import type { Alarm } from "#/models/Alarm";
import type { QrCode } from "#/models/QrCode";
import { type QuestStep, targetIdOf } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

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

/**
 * Makes the action that deletes a code or a thing, unless a chain needs it. The
 * action resolves to whether it is gone, and a toast says so either way.
 */
export function deleteIfUnused<Item extends QrCode | Thing>(
  changeAtom: Atom<Change<Item[]>>,
  refusal: "codes.inUse" | "things.inUse",
): WritableAtom<null, [Item], Promise<boolean>> {
  return atom(null, async (get, set, { id, name }: Item) => {
    if (get(usersOfTargetAtom)(id).length > 0) {
      set(toastAtom, { text: t(refusal), isError: true });
      return false;
    }
    try {
      await get(changeAtom)((items) => items.filter((item) => item.id !== id));
      const text = t("belongings.deleted", { name: isolated(name) });
      set(toastAtom, { text });
      return true;
    } catch (error) {
      set(sayNotSavedAtom, error);
      return false;
    }
  });
}

/** The line under a name in a list. */
export function usageText(users: string[]): string {
  return users.length > 0
    ? t("belongings.usedBy", { users: namesText(users, NAMED_IN_A_ROW) })
    : t("belongings.unused");
}
