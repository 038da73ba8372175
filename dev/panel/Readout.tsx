import type { ReactNode } from "react";

import { timeText, weekdayName } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";

import type { Handset } from "../../test/phone/Handset";
import { useHandset } from "../desk/useHandset";

export function Readout({ handset }: { handset: Handset }): ReactNode {
  useHandset(handset);
  const { clock, alarms } = handset;
  const sound = alarms.sound();
  const [next] = alarms.requests();

  function when(atMillis: number): string {
    const time = localTime(atMillis, clock);
    return `${weekdayName(time.weekday, "short")} ${timeText(time, clock.uses24Hours())}`;
  }

  const facts = {
    Clock: when(clock.now()),
    "Next alarm or sunrise": next ? when(next.atMillis) : "None",
    Speaker: sound ? `${sound.file} at ${sound.volume}` : "Silent",
    Notification: handset.notifications()[0] ?? "None",
  };
  return (
    <dl className="readout">
      {Object.entries(facts).map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd title={value}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
