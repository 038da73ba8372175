// What a sleeper does to get through each quest.
import { SECOND_MS } from "#/core/time/units";

import { answerTo } from "../fakes/steps";
import { aBox } from "../fakes/vision";
import type { BundlePhone } from "./BundlePhone";
import { isControl, reachable } from "./views";

const BETWEEN_SHAKES_MS = 300;
const TOUCHES_DOWN = 1;
const TOUCHES_UP = 3;

/** As with TalkBack: one tap to start, and one to confirm. */
export async function holdFor(
  phone: BundlePhone,
  seconds: number,
): Promise<void> {
  await phone.tap(/^Hold to/);
  await phone.wait(seconds * SECOND_MS);
  await phone.tap(/^Hold to/);
}

/** With a finger, as gesture handler reports one. */
export async function pressFor(
  phone: BundlePhone,
  seconds: number,
): Promise<void> {
  const ring = await phone.find(/^Hold to/, isControl);
  const detector = reachable([ring]).find(({ props }) => props.handlerTags);
  const touches = [{ id: 0, x: 140, y: 140 }];
  const touch = (eventType: number): void =>
    phone.app.fabric.fire(detector, "topGestureHandlerTouchEvent", {
      handlerTag: detector.props.handlerTags[0],
      eventType,
      allTouches: touches,
      changedTouches: touches,
    });
  touch(TOUCHES_DOWN);
  await phone.wait(seconds * SECOND_MS);
  touch(TOUCHES_UP);
  await phone.wait(SECOND_MS);
}

export async function solve(phone: BundlePhone): Promise<void> {
  const answer = answerTo(await phone.see(/\d [+×−] \d/));
  await phone.tap(...String(answer), "Submit");
}

export async function shakeIt(
  phone: BundlePhone,
  times: number,
): Promise<void> {
  for (let done = 0; done < times; done += 1) {
    phone.handset.motion.accelerate(3);
    await phone.wait(BETWEEN_SHAKES_MS / 2);
    phone.handset.motion.accelerate(1);
    await phone.wait(BETWEEN_SHAKES_MS / 2);
  }
}

export async function showCode(
  phone: BundlePhone,
  rawValue: string,
  format = "qr-code",
): Promise<void> {
  phone.pointCameraAt({ codes: [{ rawValue, format }] });
  await phone.wait(SECOND_MS);
  phone.pointCameraAt({});
}

export async function showCup(phone: BundlePhone): Promise<void> {
  phone.pointCameraAt({ boxes: [aBox({ score: 0.9 })] });
  await phone.wait(5 * SECOND_MS);
  phone.pointCameraAt({});
}
