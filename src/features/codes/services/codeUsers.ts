import { atom } from "jotai";

import { listedAlarmsAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import { savedSettingsAtom } from "#/atoms/saved";
import { t } from "#/core/i18n";
import { alarmName } from "#/core/text/alarmText";
import type { QuestStep } from "#/models/QuestStep";

/** Names whatever needs a code: alarms, on or off, and the default chain. */
export const usersOfCodeAtom = atom((get) => {
  const alarms = get(listedAlarmsAtom);
  const { defaultQuests } = get(savedSettingsAtom);
  const uses24Hours = get(uses24HoursAtom);

  return (codeId: string): string[] => {
    const scansIt = (step: QuestStep): boolean =>
      step.type === "qr" && step.qrCodeId === codeId;
    const names = alarms
      .filter(({ quests }) => quests.some(scansIt))
      .map((alarm) => alarmName(alarm, uses24Hours));
    return defaultQuests.some(scansIt)
      ? [...names, t("codes.defaultChain")]
      : names;
  };
});

/** "A, B and C". With more than `limit` names, "A, B and 2 more". */
export function usersText(users: string[], limit = Infinity): string {
  const others = users.slice(0, Math.min(users.length, limit) - 1);
  const rest = users.slice(others.length);
  const last =
    rest.length > 1
      ? t("codes.moreUsers", { number: rest.length })
      : rest.join();
  return others.length > 0
    ? t("codes.lastOfList", { others: others.join(", "), last })
    : last;
}
