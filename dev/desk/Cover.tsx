import "./cover.css";

import type { ReactNode } from "react";

import { clockFace, dateText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";

import type { Handset } from "../../test/phone/Handset";
import appIcon from "../icon.svg";
import { Glyph } from "./Glyph";
import { useHandset } from "./useHandset";

/** The lock screen or the launcher, with the notifications in the shade. */
export function Cover({ handset }: { handset: Handset }): ReactNode {
  useHandset(handset);
  const { clock, display, memory } = handset;
  const time = localTime(clock.now(), clock);
  const openApp = (): void => display.setAppOpen(true);
  return (
    <section
      className={`cover ${memory.locked ? "locked" : "launcher"}`}
      aria-label={memory.locked ? "Lock screen" : "Home screen"}
    >
      <header>
        <p className="cover-time">
          {clockFace(time, clock.uses24Hours()).digits}
        </p>
        <p>{dateText(time)}</p>
      </header>
      <div className="cover-notifications">
        {handset.notifications().map((text, index) => (
          <button key={index} onClick={openApp}>
            <img src={appIcon} alt="" width={36} />
            {text}
          </button>
        ))}
      </div>
      {memory.locked ? (
        <button className="unlock" onClick={() => display.setLocked(false)}>
          <Glyph name="fingerprint" />
          Unlock
        </button>
      ) : (
        <button aria-label="Open Roust" onClick={openApp}>
          <img src={appIcon} alt="" width={64} />
          Roust
        </button>
      )}
    </section>
  );
}
