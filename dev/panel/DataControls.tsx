import type { ReactNode } from "react";

import type { Store } from "#/atoms/device";
import { changeAlarmsAtom, changeCodesAtom } from "#/atoms/saved";

import type { Handset } from "../../test/phone/Handset";
import { removeOwnSounds } from "../browser/sounds";
import { useHandset } from "../desk/useHandset";
import { SAMPLE_ALARMS, SAMPLE_CODES } from "../sampleData";
import { Control, Group, Toggle } from "./controls";

interface Props {
  handset: Handset;
  store: Store;
}

function adding<Item extends { id: string }>(samples: Item[]) {
  return (items: Item[]): Item[] => [
    ...items,
    ...samples.filter((sample) => !items.some(({ id }) => id === sample.id)),
  ];
}

export function DataControls({ handset, store }: Props): ReactNode {
  useHandset(handset);
  const { writesFail } = handset.memory;

  async function addSamples(): Promise<void> {
    await store.get(changeCodesAtom)(adding(SAMPLE_CODES));
    await store.get(changeAlarmsAtom)(adding(SAMPLE_ALARMS));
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
