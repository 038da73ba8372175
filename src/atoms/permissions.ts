import equal from "fast-deep-equal";
import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import type { Grants, Permission } from "#/core/device/Permissions";
import { ringsAfterLongSilence } from "#/core/scheduling/longSilence";

import { scheduleContextAtom } from "./alarms";
import { deviceAtom, injected } from "./device";
import { savedAlarmsAtom } from "./saved";

const lastReadGrantsAtom = injected<Grants>("The permissions");

/** Android's stopping of unused apps counts only while it could cost a ring. */
const neededGrantsAtom = atom((get): Grants => {
  const grants = get(lastReadGrantsAtom);
  const whileUnused =
    grants.whileUnused ||
    !ringsAfterLongSilence(get(savedAlarmsAtom), get(scheduleContextAtom));
  return { ...grants, whileUnused };
});

export const grantsAtom = selectAtom(
  neededGrantsAtom,
  (grants) => grants,
  equal,
);

export const readGrantsAtom = atom(null, (get, set) => {
  const { permissions, scheduler } = get(deviceAtom);
  set(lastReadGrantsAtom, {
    ...permissions.granted(),
    exactAlarms: scheduler.canScheduleExact(),
  });
});

/** Asks in place where Android has a prompt, or else opens its settings. */
export const fixPermissionAtom = atom(
  null,
  async (get, set, permission: Permission) => {
    const { permissions } = get(deviceAtom);
    const hasPrompt = permission === "notifications" || permission === "camera";
    if (!hasPrompt || (await permissions.prompt(permission)) === "blocked") {
      permissions.openSettings(permission);
    }
    set(readGrantsAtom);
  },
);
