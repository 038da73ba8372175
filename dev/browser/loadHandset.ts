import { Handset } from "../../test/phone/Handset";
import { freshMemory, type PhoneMemory } from "../../test/phone/memory";
import type { TimeSource } from "../../test/phone/PhoneClock";
import { localeIn } from "./language";

const MEMORY_KEY = "devPhone";

interface Saved {
  memory: Partial<PhoneMemory>;
  /** The query that last set the clock. A reload must not set it again. */
  query: string;
}

let wakeUp: number | undefined;

const timeSource: TimeSource = {
  read: () => performance.timeOrigin + performance.now(),
  wakeAfter(delayMs, callback) {
    window.clearTimeout(wakeUp);
    // As on Android, what waits for no time at all comes after the screen.
    if (delayMs <= 0) requestIdleCallback(callback, { timeout: 250 });
    else wakeUp = window.setTimeout(callback, Math.ceil(delayMs));
  },
};

/** The phone as the last page load left it, or a new one. */
export function loadHandset(): Handset {
  const saved: Saved | null = JSON.parse(
    localStorage.getItem(MEMORY_KEY) ?? "null",
  );
  const query = location.search || (saved?.query ?? "");
  const memory = freshMemory({
    ...browserSettings(),
    ...saved?.memory,
    ...(query === saved?.query ? {} : settingsIn(new URLSearchParams(query))),
  });

  const handset = new Handset(memory, timeSource);
  let isSaved = true;
  function save(): void {
    if (isSaved) return;
    isSaved = true;
    localStorage.setItem(MEMORY_KEY, JSON.stringify({ memory, query }));
  }
  // Android writes its mirror on another thread, so no frame waits for this.
  handset.changed.listen(() => {
    if (isSaved) requestIdleCallback(save, { timeout: 250 });
    isSaved = false;
  });
  addEventListener("pagehide", save);
  handset.openApp();
  return handset;
}

function browserSettings(): Partial<PhoneMemory> {
  const format = new Intl.DateTimeFormat(undefined, { hour: "numeric" });
  const { timeZone, hour12 } = format.resolvedOptions();
  return {
    zone: timeZone,
    uses24Hours: !hour12,
    languages: [...navigator.languages],
    monotonicOffset: -timeSource.read(),
  };
}

function settingsIn(query: URLSearchParams): Partial<PhoneMemory> {
  const { now, zone, hours, locale } = Object.fromEntries(query);
  // An unescaped "+01:00" arrives with a space for its plus.
  const atMillis = now && Date.parse(now.replace(/(T.+) /, "$1+"));
  if (Number.isNaN(atMillis)) throw new Error(`?now=${now} is not an ISO time`);
  return {
    ...(atMillis && { wallOffset: atMillis - timeSource.read() }),
    ...(zone && { zone: checkedZone(zone) }),
    ...(hours && { uses24Hours: hours === "24" }),
    ...(locale && localeIn(locale)),
  };
}

/** Throws a RangeError that names the zone, if there is no such zone. */
export function checkedZone(timeZone: string): string {
  return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
}
