import equal from "fast-deep-equal";

import type {
  AlarmRequest,
  AlarmScheduler,
} from "#/core/device/AlarmScheduler";

/**
 * Makes the phone's requests, and `armed` with them, match the wanted ones.
 * Resolves to the ids of the alarms for which the phone refused a change.
 */
export async function sendDifference(
  scheduler: AlarmScheduler,
  wanted: AlarmRequest[],
  armed: Map<string, AlarmRequest>,
): Promise<string[]> {
  const refused: string[] = [];
  const wantedIds = new Set(wanted.map(({ id }) => id));

  const cancelling = [...armed.values()]
    .filter(({ id }) => !wantedIds.has(id))
    .map(({ id, alarm }) =>
      scheduler.cancel(id).then(
        () => armed.delete(id),
        () => refused.push(alarm.id),
      ),
    );
  const arming = wanted
    .filter((request) => !isArmed(request, armed.get(request.id)))
    .map((request) => {
      const { id, atMillis, kind, alarm } = request;
      return scheduler.scheduleExact(id, atMillis, kind, alarm).then(
        () => armed.set(id, request),
        () => refused.push(alarm.id),
      );
    });

  await Promise.all([...cancelling, ...arming]);
  return refused;
}

function isArmed(wanted: AlarmRequest, armed?: AlarmRequest): boolean {
  // The phone keeps its own list of what has rung.
  const { rungOccurrences } = wanted.alarm;
  return (
    wanted.atMillis === armed?.atMillis &&
    equal(wanted.alarm, { ...armed.alarm, rungOccurrences })
  );
}
