import equal from "fast-deep-equal";
import type { PrimitiveAtom } from "jotai";

import { guardedAlarmIdAtom, refusedAlarmIdsAtom } from "#/atoms/alarms";
import type { Store } from "#/atoms/device";
import {
  checkEndsAtAtom,
  lastInputAtAtom,
  nextCheckAtAtom,
  ringFlowShowsAtom,
  ringSessionAtom,
  type RingSound,
  ringSoundAtom,
  sendRingEventAtom,
} from "#/atoms/ring";
import {
  changeSavedAtom,
  closeDamageNoticeAtom,
  savedAtom,
  storageTroubleAtom,
} from "#/atoms/saved";
import type { Ring } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import { createCoordinator } from "#/core/scheduling/coordinator";
import { GuardedRing } from "#/core/scheduling/guard";
import type { Storage } from "#/core/storage/storage";
import { createRingController } from "#/features/ringing/services/ringController";

/** Starts scheduling and ringing. Returns the way to bring both up to date. */
export function connectAlarms(
  store: Store,
  device: Device,
  storage: Storage,
): () => void {
  const { scheduler, clock, display } = device;

  function update<Value>(shown: PrimitiveAtom<Value>, value: Value): void {
    if (!equal(store.get(shown), value)) store.set(shown, value);
  }

  store.set(savedAtom, storage.saved());
  update(storageTroubleAtom, storage.trouble(store.get(savedAtom)));

  const ring = createRingController({
    device,
    stored: storage.slots.ringSession.value,
    saved: () => ({
      ...store.get(savedAtom),
      // Unread, they are only copies from the mirror, which the ring reads itself.
      ...(store.get(storageTroubleAtom).unread.includes("alarms") && {
        alarms: [],
      }),
      cancelledIds: storage.cancelledIds(),
    }),
    show({ session, lastInputAt }, status) {
      const { check, nextCheckAt = null } = status ?? {};
      store.set(lastInputAtAtom, lastInputAt);
      store.set(
        checkEndsAtAtom,
        check ? clock.monotonic() + check.leftMs : null,
      );
      store.set(nextCheckAtAtom, nextCheckAt);
      update(ringSoundAtom, status?.ring ? soundOf(status.ring) : null);
      store.set(ringSessionAtom, session);
    },
    onUnsaved: () => coordinator.sync(),
  });

  const coordinator = createCoordinator({
    device,
    storage,
    followRing: ring.follow,
    show(saved, refusedIds) {
      store.set(savedAtom, saved);
      update(refusedAlarmIdsAtom, refusedIds);
      update(storageTroubleAtom, storage.trouble(saved));
      if (store.get(ringSessionAtom)?.borrowsChain) ring.follow();
    },
  });

  store.set(sendRingEventAtom, ring.send);
  store.set(changeSavedAtom, (keys, edit) =>
    coordinator.change(keys, edit).catch((error: unknown) => {
      if (error instanceof GuardedRing) {
        store.set(guardedAlarmIdAtom, error.alarmId);
      }
      throw error;
    }),
  );
  store.set(closeDamageNoticeAtom, () =>
    storage.slots.damage.write([]).then(coordinator.sync),
  );

  function coverLockScreen(): void {
    display.showOverLockScreen(store.get(ringFlowShowsAtom));
  }

  coordinator.start();
  scheduler.onChange(ring.notify);
  ring.follow();
  coverLockScreen();
  store.sub(ringFlowShowsAtom, coverLockScreen);
  return () => {
    ring.follow();
    coordinator.refresh();
  };
}

function soundOf(ring: Ring): RingSound {
  const { level, loweredTo, locked, attempts, softened } = ring;
  return { level, loweredTo, locked, attempts, softened };
}
