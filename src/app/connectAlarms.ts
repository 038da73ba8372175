import {
  changeAlarmsAtom,
  refusedAlarmIdsAtom,
  savedAlarmsAtom,
} from "#/atoms/alarms";
import { ringFlowShowsAtom, ringSessionAtom } from "#/atoms/ring";
import { savedSettingsAtom } from "#/atoms/saved";
import type { Device } from "#/core/device/Device";
import { createAlarmKeeper } from "#/core/scheduling/alarmKeeper";
import { untilNextTry } from "#/core/storage/slot";
import type { Slots } from "#/core/storage/slots";
import { lastInputAtAtom, sendRingEventAtom } from "#/features/ringing/atoms";
import { createRingController } from "#/features/ringing/services/ringController";

import type { Store } from "./Store";

/** Starts scheduling and ringing. Returns the way to bring both up to date. */
export function connectAlarms(
  store: Store,
  device: Device,
  slots: Slots,
): () => void {
  store.set(savedAlarmsAtom, slots.alarms.value);

  const keeper = createAlarmKeeper({
    device,
    slot: slots.alarms,
    settings: () => store.get(savedSettingsAtom),
    soundingIds: () => ring.soundingIds(),
    show(alarms, refusedIds) {
      store.set(savedAlarmsAtom, alarms);
      store.set(refusedAlarmIdsAtom, refusedIds);
    },
  });

  const ring = createRingController({
    device,
    slot: slots.ringSession,
    keeper,
    saved: () => ({
      alarms: store.get(savedAlarmsAtom),
      settings: store.get(savedSettingsAtom),
    }),
    show({ session, lastInputAt }) {
      store.set(lastInputAtAtom, lastInputAt);
      store.set(ringSessionAtom, session);
    },
  });

  function coverLockScreen(): void {
    device.display.showOverLockScreen(store.get(ringFlowShowsAtom));
  }

  // The ring is saved first, or a later start could replay it over the edit.
  store.set(changeAlarmsAtom, (edit) =>
    ring.save().then(() => keeper.change(edit)),
  );
  store.set(sendRingEventAtom, ring.send);

  ring.start();
  coverLockScreen();
  store.sub(ringFlowShowsAtom, coverLockScreen);
  return () => void keeper.refresh().then(ring.save).catch(untilNextTry);
}
