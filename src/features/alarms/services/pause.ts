import { atom } from "jotai";

import { savedSettingsAtom } from "#/atoms/saved";
import { saveSettingsAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { dayName } from "#/core/text/alarmText";
import { addDays, type LocalDate } from "#/core/time/wallClock";
import type { Pause } from "#/models/Settings";

import { todayAtom } from "./week";

/** The pause, unless it is over. */
export const pauseAtom = atom((get) => {
  const { pause } = get(savedSettingsAtom);
  return pause && pause.through >= get(todayAtom) ? pause : null;
});

/** A pause that starts inside the present one, or right after it, continues it. */
export function continued(present: Pause | null, next: Pause): Pause {
  const continues =
    present &&
    present.from < next.from &&
    next.from <= addDays(present.through, 1);
  return continues ? { ...next, from: present.from } : next;
}

export function pauseText({ from, through }: Pause, today: LocalDate): string {
  const days = { from: dayName(from), through: dayName(through) };
  if (from <= today) return t("week.pause.through", days);
  return t(from === through ? "week.pause.oneDay" : "week.pause.between", days);
}

/** Null resumes. Either way, a toast offers Undo. */
export const setPauseAtom = atom(
  null,
  async (get, set, pause: Pause | null) => {
    const before = get(pauseAtom);
    if (!(await set(saveSettingsAtom, { pause }))) return;
    set(toastAtom, {
      text: t(pause ? "week.pause.setToast" : "week.pause.resumedToast"),
      action: {
        label: t("common.undo"),
        onPress: () => set(saveSettingsAtom, { pause: before }),
      },
    });
  },
);
