import { type ReactNode, useSyncExternalStore } from "react";

import { clockFace, dateText } from "../../src/core/time/timeText";
import { localTime } from "../../src/core/time/wallClock";
import type { Handset } from "../phone/Handset";
import { Glyph } from "./Glyph";
import { useHandset } from "./useHandset";
import { useIsFramed } from "./useIsFramed";

interface Props {
  handset: Handset;
}

/** What Android draws over an app: its bars, the lock screen and the launcher. */
export function SystemLayer({ handset }: Props): ReactNode {
  const foreground = useSyncExternalStore(handset.changed.listen, () =>
    handset.display.foreground(),
  );
  return (
    <>
      {foreground !== "app" && <Cover handset={handset} />}
      {useIsFramed() && <SystemBars handset={handset} />}
    </>
  );
}

function SystemBars({ handset }: Props): ReactNode {
  useHandset(handset);
  const { clock, scheduler } = handset;
  const { digits } = clockFace(
    localTime(clock.now(), clock),
    clock.uses24Hours(),
  );
  return (
    <div aria-hidden className="system-bars">
      <div className="status-bar" data-time={digits}>
        {scheduler.mirror.requests().length > 0 && <Glyph name="alarm" />}
        <Glyph name="airplane" />
        <Glyph name="battery-80" />
      </div>
    </div>
  );
}

function Cover({ handset }: Props): ReactNode {
  useHandset(handset);
  const { clock, display, memory } = handset;
  const time = localTime(clock.now(), clock);
  const openApp = (): void => display.setAppOpen(true);
  return (
    <section
      className="cover"
      aria-label={memory.locked ? "Lock screen" : "Home screen"}
    >
      <p className="cover-time">
        {clockFace(time, clock.uses24Hours()).digits}
      </p>
      <p>{dateText(time)}</p>
      <div className="cover-notifications">
        {handset.notifications().map((text, index) => (
          <button key={index} onClick={openApp}>
            <Glyph name="weather-sunset-up" />
            {text}
          </button>
        ))}
      </div>
      <button className="cover-action" onClick={() => display.setLocked(false)}>
        <Glyph
          name={memory.locked ? "lock-open-outline" : "weather-sunset-up"}
        />
        {memory.locked ? "Unlock" : "Open Roust"}
      </button>
    </section>
  );
}
