import type { ReactNode } from "react";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "#/core/time/units";

import type { Handset } from "../../test/phone/Handset";
import { useHandset } from "../desk/useHandset";
import { Control, Group, Toggle } from "./controls";

const ZONES = [
  "America/Los_Angeles",
  "America/New_York",
  "UTC",
  "Europe/London",
  "Europe/Berlin",
  "Asia/Tokyo",
  "Australia/Lord_Howe",
];

const JUMPS = {
  "+45 s": 45 * SECOND_MS,
  "+5 min": 5 * MINUTE_MS,
  "+1 h": HOUR_MS,
};

export function TimeControls({ handset }: { handset: Handset }): ReactNode {
  useHandset(handset);
  const { phone } = window;
  const { zone, uses24Hours } = handset.memory;
  const [next] = phone.state().requests;
  return (
    <Group title="Time">
      <Control
        icon="skip-next"
        label="Jump to the next alarm"
        disabled={!next}
        onClick={() =>
          next && phone.advance(next.atMillis - phone.state().now + 1)
        }
      />
      {Object.entries(JUMPS).map(([label, ms]) => (
        <Control key={label} label={label} onClick={() => phone.advance(ms)} />
      ))}
      <select
        aria-label="Time zone"
        value={zone}
        onChange={(event) => phone.setTimeZone(event.target.value)}
      >
        {[...new Set([...ZONES, zone])].map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <Toggle
        label="24 h clock"
        on={uses24Hours}
        onChange={(on) => handset.changeClock({ uses24Hours: on })}
      />
    </Group>
  );
}
