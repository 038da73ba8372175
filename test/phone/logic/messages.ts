import type {
  MirroredAlarm,
  MirrorEntry,
  RingStatus,
  ShownAlarm,
} from "#/core/device/AlarmScheduler";
import type { Due } from "#/core/scheduling/calendar";

import { softenings } from "./sound";
import { type AlarmState, askedCheck, nextCheckAt, sunriseOf } from "./state";

export function toMirrorMessage({ mirror, uptime }: AlarmState): MirrorEntry[] {
  return mirror.map(
    ({ alarm: { id, definition, context }, next, sunriseAt, lockedUntil }) => ({
      id,
      definition,
      context,
      next,
      hasSunrise: sunriseAt !== null,
      staysLocked: uptime < lockedUntil,
    }),
  );
}

export function toRingStatus(state: AlarmState): RingStatus {
  const { ring, uptime } = state;
  const sunrise = sunriseOf(state);
  const check = askedCheck(state);
  return {
    ring: ring && {
      queue: ring.queue.map(({ key, alarm, occurrence, round }) => ({
        ...shown(key, alarm, occurrence),
        round,
      })),
      level: ring.volume.level,
      loweredTo: ring.loweredTo,
      locked: ring.volume.locked,
      attempts: ring.attempts,
      dozes: ring.dozes,
      questing: ring.idleAt !== null,
      softened: [...softenings(state).keys()][0] ?? null,
      ringMs: uptime - ring.startedAt,
    },
    sunrise:
      sunrise &&
      shown(
        `${sunrise.alarm.id}@${sunrise.next.atMillis}#sunrise`,
        sunrise.alarm,
        sunrise.next,
      ),
    check: check
      ? {
          ...shown(
            `${check.occurrence.id}#check${check.round}`,
            check.alarm,
            check.occurrence,
          ),
          leftMs: (check.askedUntil ?? 0) - uptime,
        }
      : null,
    nextCheckAt: nextCheckAt(state),
    events: [...state.events],
  };
}

function shown(
  key: string,
  { id: alarmId, definition }: MirroredAlarm,
  { local, atMillis }: Due,
): ShownAlarm {
  return { local, atMillis, key, alarmId, definition };
}
