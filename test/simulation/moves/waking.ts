import { HOUR, MINUTE, SECOND } from "../model/calendar";
import {
  CAN_FINISH,
  NOTHING_ELSE,
  raiseObjection,
  RINGS,
} from "../model/promises";

/** Until the next sunrise or alarm, or to some time short of it. */
export async function sleep(life) {
  const { dice, model, phone, now } = life;
  const sunrises = [...model.alarms.values()]
    .filter(
      ({ isCertain, records }) => isCertain && records[0]?.preAlarmMinutes,
    )
    .map((alarm) => [
      alarm,
      alarm.dueAt,
      alarm.records[0].preAlarmMinutes * MINUTE,
    ]);
  // The sunrise of an alarm in doubt may be in another's way, and then be withdrawn.
  const isAllCertain = [...model.alarms.values()].every((it) => it.isCertain);
  const stops = model.time.isRight
    ? [...model.upcoming, ...sunrises.map(([, at, leadMs]) => at - leadMs)]
    : life.handset.alarms.requests().map(({ atMillis }) => atMillis);
  const until = Math.min(now + 24 * HOUR, ...stops.filter((at) => at > now));
  const shortBy = dice.weighted([
    [6, 0],
    [1, dice.between(1, 25 * MINUTE)],
    [1, dice.between(1, 8 * HOUR)],
  ]);
  await life.wait(Math.max(1, until - now - shortBy));

  const begins = ([alarm, at, leadMs]) =>
    at - leadMs === life.now && alarm.dueAt === at;
  if (
    isAllCertain &&
    model.time.isRight &&
    sunrises.some(begins) &&
    !phone.sound
  ) {
    raiseObjection(RINGS, `${sunrises.find(begins)[0].id} had no sunrise`);
  }
}

export function doze(life) {
  const { dice } = life;
  return life.wait(
    dice.oneOf([MINUTE - 1, MINUTE, dice.between(1, 20 * MINUTE)]),
  );
}

export function sleepThrough(life) {
  return life.wait(life.dice.oneOf([59 * MINUTE, HOUR, HOUR + MINUTE]));
}

export async function tapSunrise(life) {
  if (life.phone.session?.state !== "pre") return;
  life.tally("sunrises tapped");
  await life.run(life.phone.send({ type: "sunriseTapped" }));
  if (life.appRuns && !life.lags && life.phone.sound) {
    raiseObjection(NOTHING_ELSE, "a tap did not silence the sunrise");
  }
}

export async function getUpEarly(life) {
  const { dice, model, phone } = life;
  if (phone.session?.state !== "pre") return;
  const { alarmId } = phone.session;
  life.note("I'm up", alarmId);
  await life.run(phone.send({ type: "upEarly", alarmId }));
  if (dice.chance(0.2)) return life.run(phone.send({ type: "closed" }));
  model.finishingEarly = alarmId;
  while (life.appRuns && phone.session?.state === "questing") {
    await life.run(phone.send({ type: "stepCompleted" }));
  }
  model.finishingEarly = null;
}

export async function passCheck(life) {
  const { phone } = life;
  if (phone.sound?.kind !== "check") return;
  life.note("pass the check");
  await life.run(phone.send({ type: "checkPassed" }));
  if (life.appRuns && phone.sound?.kind === "check") {
    raiseObjection(CAN_FINISH, "the hold did not pass the check");
  }
}

/** Presses Start, or touches the quest. Resolves to whether the app survived. */
export async function touch(life) {
  const { ring } = life.model;
  if (!ring?.current) return false;
  const type =
    life.phone.session.state === "questing" ? "input" : "questStarted";
  life.note(type);
  ring.mayBeTouched();
  await life.run(life.phone.send({ type }));
  if (life.appRuns) ring.touched();
  life.check();
  return life.appRuns;
}

export async function solveStep(life) {
  if (!(await touch(life))) return;
  await life.wait(life.dice.between(2 * SECOND, 50 * SECOND));
  await completeStep(life);
}

export async function finishChain(life) {
  await solveStep(life);
  while (await completeStep(life));
}

/** Resolves to whether there was a step to complete. */
async function completeStep(life) {
  const { model, phone } = life;
  const member = model.ring?.current;
  if (!life.appRuns || !member || phone.session.state !== "questing")
    return false;
  // The model has just checked this chain and this step.
  const { length } = phone.session.alarm.quests;
  const step = phone.session.currentStep + 1;
  member.steps = Math.max(member.steps, step);
  life.note("solve", `step ${step} of ${length}`);
  member.finished = step === length;
  await life.run(phone.send({ type: "stepCompleted" }));
  if (member.finished && life.appRuns && model.ring?.members.includes(member)) {
    raiseObjection(CAN_FINISH, "the last step did not stop the sound");
  }
  member.finished = false;
  life.check();
  return true;
}

/** What a double tap or a late callback would send. None of it may count. */
export async function sendStaleEvent(life) {
  if (!life.model.ring) return;
  const { currentStep, state, alarmId } = life.phone.session;
  const event = life.dice.oneOf([
    { type: "stepCompleted", step: currentStep - 1 },
    { type: "stepCompleted", sessionId: "an earlier ring" },
    { type: state === "ringing" ? "stepCompleted" : "closed" },
    { type: "sunriseTapped" },
    { type: "checkPassed" },
    { type: "upEarly", alarmId },
  ]);
  life.tally("stale taps", event);
  await life.run(life.phone.send(event));
}

export async function pressVolumeDown(life) {
  for (let left = life.dice.between(1, 8); left > 0; left -= 1) {
    life.tally("volume presses");
    life.model.ring?.volumePressed();
    life.handset.press("volumeDown");
    await life.run();
    life.check();
  }
}

export async function leaveApp(life) {
  const way = life.dice.oneOf(["back", "home", "lock"]);
  life.note("leave the app", way);
  if (way === "lock") life.handset.display.setLocked(true);
  else life.handset.press(way);
  await life.run();
}
