import type { ReactNode } from "react";

import type { Store } from "#/atoms/device";
import { changeSavedAtom } from "#/atoms/saved";
import { dateOf, localAt } from "#/core/time/wallClock";

import type { Handset } from "../../test/phone/Handset";
import { removeOwnSounds } from "../browser/sounds";
import { useHandset } from "../desk/useHandset";
import { sampleData } from "../sampleData";
import { Control, Group, Toggle } from "./controls";

interface Props {
  handset: Handset;
  store: Store;
}

function withNew<Item extends { id: string }>(
  items: Item[],
  more: Item[],
): Item[] {
  const isNew = (item: Item): boolean =>
    !items.some(({ id }) => id === item.id);
  return [...items, ...more.filter(isNew)];
}

export function DataControls({ handset, store }: Props): ReactNode {
  useHandset(handset);
  const { writesFail } = handset.memory;

  async function addSamples(): Promise<void> {
    const { clock } = handset;
    const samples = sampleData(dateOf(localAt(clock.now(), clock)), clock);
    await store.get(changeSavedAtom)(
      ["qrCodes", "journal", "alarms"],
      (saved) => ({
        qrCodes: withNew(saved.qrCodes, samples.qrCodes),
        journal: withNew(samples.journal, saved.journal),
        alarms: withNew(saved.alarms, samples.alarms),
      }),
    );
  }

  async function wipe(): Promise<void> {
    await removeOwnSounds();
    // Last, since the phone saves itself as the page goes.
    addEventListener("pagehide", () => localStorage.clear());
    location.reload();
  }

  return (
    <Group title="Storage">
      <Control
        icon="playlist-plus"
        label="Sample data"
        disabled={writesFail}
        onClick={addSamples}
      />
      <Toggle
        label="Disk full"
        on={writesFail}
        onChange={window.phone.failWrites}
      />
      <Control
        icon="delete-sweep-outline"
        label="Fresh install"
        onClick={wipe}
      />
    </Group>
  );
}
