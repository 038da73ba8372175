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
  const { upcoming } = model;
  const stops = upcoming.flatMap(({ at, sunriseAt }) => [at, sunriseAt]);
  const until = Math.min(now + 24 * HOUR, ...stops.filter((at) => at > now));
  const shortBy = dice.weighted([
    [6, 0],
    [1, dice.between(1, 5 * MINUTE)],
    [1, dice.between(1, 8 * HOUR)],
  ]);
  await life.wait(Math.max(1, until - now - shortBy));

  const begins = ({ at, sunriseAt, inDoubt }) =>
    sunriseAt === life.now && at > sunriseAt && !inDoubt;
  if (upcoming.some(begins) && !phone.sound) {
    raiseObjection(RINGS, "a sunrise did not begin");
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
  await life.wait(1);
  if (!life.appRuns || life.phone.session?.state !== "pre") return;
  life.tally("sunrises tapped");
  await life.run(life.phone.send({ type: "sunriseTapped" }));
  if (life.appRuns && life.phone.sound) {
    raiseObjection(NOTHING_ELSE, "a tap did not silence the sunrise");
  }
}

/** Presses Start, or touches the quest. Resolves to whether the app survived. */
export async function touch(life) {
  const ring = life.model.heard;
  const type = ring.questing ? "input" : "questStarted";
  life.note(type);
  ring.mayLastUntil(life.model.time.uptime + MINUTE + HOUR);
  await life.run(life.phone.send({ type }));
  if (life.appRuns) ring.touched();
  life.check();
  return life.appRuns;
}

export async function solveStep(life) {
  if (!(await touch(life))) return;
  await life.wait(life.dice.between(2 * SECOND, 50 * SECOND));
  if (life.appRuns) await completeStep(life);
}

export async function finishChain(life) {
  const ring = life.model.heard;
  await solveStep(life);
  while (life.appRuns && life.model.heard === ring) await completeStep(life);
}

async function completeStep(life) {
  const { model, phone } = life;
  const ring = model.heard;
  // The model has just checked this chain and this step.
  const { alarm, currentStep } = phone.session;
  life.note("solve", `step ${currentStep + 1} of ${alarm.quests.length}`);
  ring.finishing = currentStep + 1 === alarm.quests.length;
  ring.stepDone();
  await life.run(phone.send({ type: "stepCompleted" }));
  if (ring.finishing && life.appRuns && model.heard === ring) {
    raiseObjection(CAN_FINISH, "the last step did not stop the sound");
  }
  ring.finishing = false;
  life.check();
}

/** What a double tap or a late callback would send. None of it may count. */
export async function sendStaleEvent(life) {
  const { currentStep, state } = life.phone.session;
  const event = life.dice.oneOf([
    { type: "stepCompleted", step: currentStep - 1 },
    { type: "stepCompleted", sessionId: "an earlier ring" },
    { type: state === "ringing" ? "stepCompleted" : "closed" },
    { type: "sunriseTapped" },
  ]);
  life.tally("stale taps", event);
  await life.run(life.phone.send(event));
}

export async function pressVolumeDown(life) {
  for (let left = life.dice.between(1, 4); left > 0; left -= 1) {
    life.tally("volume presses");
    life.model.heard?.volumePressed();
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
