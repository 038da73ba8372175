// Writes what the stand-in phone does as lines for Replay.kt.
import { toMirrorMessage, toRingStatus } from "../phone/logic/messages";
import { soundOf } from "../phone/logic/sound";
import { requestsOf } from "../phone/logic/state";

/** With the names that Kotlin's `Fields` reads. */
export function flatCalendar({ cycle, omitted, ...others }) {
  const named = Object.entries(cycle ?? {}).map(([name, value]) => [
    `cycle.${name}`,
    value,
  ]);
  return { ...Object.fromEntries(named), omitted: omitted.flat(), ...others };
}

export function recordTrace({ alarms, memory, changed }, seed, write) {
  let first = true;
  let wiped = false;
  let { boot } = memory;
  changed.listen(() => (wiped ||= memory.forceStopped));

  alarms.stepped.listen(({ order: [order, ...values], volumeStep }) => {
    const { state } = alarms;
    const alarm = values.find((value) => value?.definition);
    const fields = {
      ...{ ...values.map((value) => (value === alarm ? null : value)) },
      ...(alarm && flatCalendar(alarm)),
      ...state.seen,
      order,
      seed,
      first,
      wiped: wiped || boot !== memory.boot,
      unlocked: !memory.locked,
      volumeStep,
      volumeSteps: memory.volumeSteps,
      muted: !memory.grants.doNotDisturb,
      call: memory.call,
    };
    [first, wiped, boot] = [false, false, memory.boot];
    const form = Object.entries(fields).filter(([, value]) => value !== null);
    write(`${new URLSearchParams(form)}\t${outcome(state, memory)}\n`);
  });
}

function outcome(state, { volumeStep, missedNotices }) {
  const sound = soundOf(state);
  const gain = sound?.volume.level ? Math.fround(sound.gain) : 0;
  return [
    Object.fromEntries(requestsOf(state).map((it) => [it.id, it.atMillis])),
    toMirrorMessage(state),
    toRingStatus(state),
    [volumeStep, sound && [sound.file, Math.round(gain * 1000), sound.vibrate]],
    Object.fromEntries(missedNotices.map((it) => [it.alarmId, it.id])),
  ]
    .map(canonical)
    .join(" | ");
}

/** A definition is only handed back, so its length stands for it. */
function canonical(value) {
  if (Array.isArray(value)) return `[${value.map(canonical).join(" ")}]`;
  if (typeof value !== "object" || !value) return String(value);
  const fields = Object.keys(value)
    .filter((name) => (value[name] ?? null) !== null)
    .sort()
    .map((name) => {
      const field = name === "definition" ? value[name].length : value[name];
      return `${name}:${canonical(field)}`;
    });
  return `{${fields.join(" ")}}`;
}
