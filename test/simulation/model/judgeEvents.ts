// Each thing that the phone says it did must have been right to do.
import { HOUR, MINUTE } from "./calendar";
import { ExpectedRing } from "./ExpectedRing";
import {
  KEEPS_SOUNDING,
  NOTHING_ELSE,
  raiseObjection,
  RINGS,
} from "./promises";

/** One step of the phone: an order, its events, and what then rings and is posted. */
export function judgeStep(
  model,
  { order: [name, id], events, ringing, notified },
) {
  const isStillThere = ({ key }) => ringing.includes(key);
  const isOrderedOut = (member) =>
    member.id === id &&
    ["stopRinging", "withdrawRing", "finishEarly"].includes(name);
  const members = model.ring?.members ?? [];
  const hasEnded = !members.some((it) => isStillThere(it) || isOrderedOut(it));
  const unreported = hasEnded ? model.endRing().filter((it) => !it.undone) : [];

  for (const event of events.filter(({ occurrence }) => occurrence)) {
    const { id: occurrenceId, alarmId } = event.occurrence;
    const isMiss = ["missed", "timedOut"].includes(event.type);
    if (isMiss && !notified.includes(alarmId)) {
      raiseObjection(RINGS, `${alarmId} was missed without a notification`);
    }
    const index = unreported.findIndex(
      (it) => it.occurrenceId === occurrenceId,
    );
    if (isMiss && index >= 0) {
      unreported.splice(index, 1);
      model.alarm(alarmId).wentUnanswered();
      model.count(event.type === "missed" ? "rings cut off" : "timeouts");
    } else {
      if (event.type === "undone" && index >= 0) {
        unreported.splice(index, 1);
        model.alarm(alarmId).timedOutEarly(occurrenceOf(event));
      }
      JUDGES[event.type]?.(model, event);
    }
  }
  if (unreported.length > 0) {
    raiseObjection(RINGS, `${unreported[0].id} went unanswered and unreported`);
  }
  if (model.ring?.members.some((it) => isOrderedOut(it) && !isStillThere(it))) {
    judgeStop(model, name, id);
  }
}

function occurrenceOf({ occurrence: { local, atMillis } }) {
  return { wall: Date.parse(`${local}Z`), at: atMillis };
}

function join(model, { occurrence, sequence }, fields) {
  if (model.ring) model.count("rings that overlapped another");
  model.ring ??= new ExpectedRing(model.time, model.count);
  const { id: occurrenceId, alarmId: id } = occurrence;
  const records = [...fields.records, ...(model.alarms.get(id)?.records ?? [])];
  const chains = records.map(({ quests }) => JSON.stringify(quests));
  const key = `${occurrenceId}#${sequence}`;
  model.ring.join({ id, occurrenceId, key, chains, ...fields });
}

function planCheck(model, { id, occurrenceId, records, round }) {
  const minutes = new Set(records.map(({ checkMinutes = 0 }) => checkMinutes));
  if (round >= 3 || ![...minutes].some(Boolean)) return;
  // With its alarm in doubt, so is the check.
  const delayMs = minutes.size > 1 ? NaN : [...minutes][0] * MINUTE;
  const at = model.time.trueNow + delayMs;
  const known = [...records, ...(model.checks.get(id)?.records ?? [])];
  model.checks.set(id, {
    occurrenceId,
    records: known,
    round: round + 1,
    delayMs,
    at,
  });
}

const JUDGES = {
  fired(model, event) {
    const records = model
      .alarm(event.occurrence.alarmId)
      .passed(occurrenceOf(event));
    model.mornings += 1;
    model.count("rings");
    join(model, event, { records });
  },

  missed(model, event) {
    const { alarmId, atMillis } = event.occurrence;
    const { cause, time } = model;
    // A force stop can hide a restart.
    const isTrueReason =
      [undefined, cause].includes(event.reason) || cause === "stopped";
    // A save that the phone refused is reported once it gets through.
    const hasCause =
      cause || !model.alarm(alarmId).isCertain || model.pauses.length > 1;
    if (!hasCause || time.now - atMillis < HOUR || !isTrueReason) {
      raiseObjection(
        RINGS,
        `${alarmId} was missed (${event.reason}) without that cause`,
      );
    }
    model.alarm(alarmId).passed(occurrenceOf(event), { missed: true });
    model.mornings += 1;
    model.count("passed over and reported missed");
  },

  timedOut(_model, { occurrence }) {
    raiseObjection(
      KEEPS_SOUNDING,
      `${occurrence.alarmId} timed out on its own`,
    );
  },

  early(model, event) {
    const { id: occurrenceId, alarmId: id } = event.occurrence;
    if (model.finishingEarly !== id) {
      raiseObjection(RINGS, `${id} was counted as done without its chain`);
    }
    const records = model
      .alarm(id)
      .passed(occurrenceOf(event), { early: true });
    model.mornings += 1;
    model.count("finished early");
    planCheck(model, { id, occurrenceId, records, round: 0 });
  },

  checked(model, event) {
    const { alarmId } = event.occurrence;
    const check = model.checks.get(alarmId);
    if (!check) raiseObjection(NOTHING_ELSE, `${alarmId} had a check too many`);
    const leastMs = { passed: 0, failed: 2 * MINUTE, lapsed: HOUR }[
      event.result
    ];
    if (model.time.trueNow - check.at < leastMs) {
      raiseObjection(RINGS, `the check of ${alarmId} ${event.result} too soon`);
    }
    model.checks.delete(alarmId);
    if (event.result === "lapsed") model.lapsedChecks.set(alarmId, check);
    model.count(`checks ${event.result}`);
    const { records, round } = check;
    if (event.result === "failed") join(model, event, { records, round });
  },

  undone(model, { occurrence: { id, alarmId } }) {
    model.count("rings and misses undone");
    for (const member of model.ring?.members ?? []) {
      member.undone ||= member.occurrenceId === id;
    }
    if (model.checks.get(alarmId)?.occurrenceId === id)
      model.checks.delete(alarmId);
  },
};

function judgeStop(model, order, id) {
  const left = model.ring.leave(id);
  if (model.ring.members.length === 0) model.ring = null;
  if (order === "withdrawRing") {
    model.count("cancelled alarms silenced");
    if (model.alarm(id).versions.every(({ record }) => record?.enabled)) {
      raiseObjection(KEEPS_SOUNDING, `${id} was silenced, though it is on`);
    }
    return;
  }
  if (!left.some(({ finished }) => finished)) {
    raiseObjection(KEEPS_SOUNDING, `${id} was stopped without its chain`);
  }
  left.filter(({ undone }) => !undone).forEach((it) => planCheck(model, it));
  model.postponeChecks(model.time.trueNow);
}
