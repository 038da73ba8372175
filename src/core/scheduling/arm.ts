import { type MirrorEntry, requestId } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import { PATIENCE_MS } from "#/core/storage/slot";
import { withDeadline } from "#/core/time/deadline";
import { DAY_MS } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";

import { definitionText, isDisposable, toMirror } from "./mirror";
import { isMirrored, type PlanContext, storedNext, sunriseAt } from "./plan";

const isArmed = ({ nextTriggerAt }: Alarm): boolean => nextTriggerAt !== null;

export function armedIds(alarms: Alarm[]): string[] {
  return alarms.filter(isArmed).map(({ id }) => id);
}

/**
 * The ids that the phone holds and should not. A spent alarm stays there, so
 * that a corrected clock can revive it without JavaScript.
 */
function strayIds(
  alarms: Alarm[],
  { mirror, journal, now }: PlanContext,
): string[] {
  const wanted = alarms.filter(
    (alarm) =>
      alarm.nextTriggerAt ||
      (alarm.spent &&
        mirror.get(alarm.id)?.definition === definitionText(alarm)),
  );
  const ids = new Set(wanted.map(({ id }) => id));
  const wasJustDisposedOf = (entry: MirrorEntry): boolean =>
    !entry.next &&
    isDisposable(entry) &&
    journal.some(
      ({ alarmId, upAt = "" }) =>
        alarmId === entry.id && now - Date.parse(upAt) < DAY_MS,
    );
  return [...mirror.values()]
    .filter((entry) => !ids.has(entry.id) && !wasJustDisposedOf(entry))
    .map(({ id }) => id);
}

/**
 * Sends the phone the planned alarms that it lacks, and cancels the strays.
 * `unsentIds` are the alarms whose last call failed: that call may have done half
 * its work, so it is made again. Resolves to the ones whose call failed now.
 */
export async function arm(
  { scheduler, clock, log }: Pick<Device, "scheduler" | "clock" | "log">,
  alarms: Alarm[],
  context: PlanContext,
  unsentIds: string[],
): Promise<string[]> {
  async function send(alarm: Alarm): Promise<void> {
    const next = storedNext(alarm, context);
    if (!next) return;
    const { atMillis, local } = next;
    const copy = toMirror(alarm, context);
    const [main, pre] = alarm.nativeRequestIds;
    if (main)
      await scheduler.scheduleExact(main, atMillis, "main", copy, local);
    if (pre) {
      const startAt = sunriseAt(alarm, atMillis);
      await scheduler.scheduleExact(pre, startAt, "pre", copy, local);
    }
  }

  const cancel = async (id: string): Promise<void> =>
    scheduler.cancel(requestId(id, "main"));

  const failed: string[] = [];
  // Twice at once, since Android runs no timer for a retry once the screen is off.
  const attempt = (id: string, call: () => Promise<void>): Promise<void> =>
    withDeadline(call().catch(call), PATIENCE_MS, clock).catch(
      (error: unknown) => {
        log.error("The phone refused a request", error);
        failed.push(id);
      },
    );

  const armed = alarms.filter(isArmed);
  const halfCancelled = unsentIds.filter(
    (id) => !context.mirror.has(id) && !armed.some((alarm) => alarm.id === id),
  );
  await Promise.all([
    ...[...strayIds(alarms, context), ...halfCancelled].map((id) =>
      attempt(id, () => cancel(id)),
    ),
    ...armed
      .filter(
        (alarm) => unsentIds.includes(alarm.id) || !isMirrored(alarm, context),
      )
      .map((alarm) => attempt(alarm.id, () => send(alarm))),
  ]);
  return failed;
}
