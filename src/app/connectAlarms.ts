import {
  changeAlarmsAtom,
  refusedAlarmIdsAtom,
  savedAlarmsAtom,
} from "../atoms/alarms";
import { ringFlowShowsAtom, ringSessionAtom } from "../atoms/ring";
import { savedSettingsAtom } from "../atoms/saved";
import type { Device } from "../core/device/Device";
import { createAlarmKeeper } from "../core/scheduling/alarmKeeper";
import type { Slots } from "../core/storage/slots";
import { lastInputAtAtom, sendRingEventAtom } from "../features/ringing/atoms";
import { createRingController } from "../features/ringing/services/ringController";
import type { Store } from "./Store";

/** Starts scheduling and ringing. Returns the way to bring both up to date. */
export function connectAlarms(
  store: Store,
  device: Device,
  slots: Slots,
): () => void {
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

  // Once storage works again, an old ring must not be replayed over newer edits.
  const refresh = (): void => void keeper.refresh().then(ring.save);
  store.set(changeAlarmsAtom, (edit) => keeper.change(edit).then(ring.save));
  store.set(savedAlarmsAtom, slots.alarms.value);
  store.set(sendRingEventAtom, ring.send);

  ring.start();
  coverLockScreen();
  store.sub(ringFlowShowsAtom, coverLockScreen);
  refresh();
  return refresh;
}
