import { type ReactNode, useSyncExternalStore } from "react";

import { clockFace } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";

import type { Handset } from "../../test/phone/Handset";
import { Cover } from "./Cover";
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
  const { clock, display, memory, alarms } = handset;
  const { digits } = clockFace(
    localTime(clock.now(), clock),
    clock.uses24Hours(),
  );
  // An app sets the brightness of its own window alone.
  const brightness = display.foreground() === "app" ? display.brightness : null;
  return (
    <div aria-hidden className="system-bars">
      <div className="status-bar" data-time={digits}>
        {brightness !== null && (
          <span data-brightness={Math.round(brightness * 100)}>
            <Glyph name="brightness-6" />
          </span>
        )}
        {!memory.grants.doNotDisturb && <Glyph name="minus-circle-outline" />}
        {alarms.requests().length > 0 && <Glyph name="alarm" />}
        <Glyph name="airplane" />
        <Glyph name="battery-80" />
      </div>
    </div>
  );
}
