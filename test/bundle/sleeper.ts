// What a sleeper does besides tapping: gestures, shakes and pointing the camera.
import { SECOND_MS } from "#/core/time/units";

import { answerTo } from "../fakes/steps";
import { aBox } from "../fakes/vision";
import type { BundlePhone } from "./BundlePhone";
import { isControl, reachable } from "./views";

const BETWEEN_SHAKES_MS = 300;
const TOUCHES = { down: 1, up: 3 };
const GESTURE = { began: 2, active: 4, ended: 5 };

/** As with TalkBack: one tap to start, and one to confirm. */
export async function holdFor(
  phone: BundlePhone,
  seconds: number,
): Promise<void> {
  await phone.tap(/^Hold to/);
  await phone.wait(seconds * SECOND_MS);
  await phone.tap(/^Hold to/);
}

/** The way to send gesture handler's events to the gesture inside a control. */
async function gestureOn(phone: BundlePhone, name: Name) {
  const control = await phone.find(name, isControl);
  const detector = reachable([control]).find(({ props }) => props.handlerTags);
  const [handlerTag] = detector.props.handlerTags;
  return (type: string, event: object): void =>
    phone.app.fabric.fire(detector, `topGestureHandler${type}`, {
      handlerTag,
      ...event,
    });
}

/** The same hold, with a finger. */
export async function pressFor(
  phone: BundlePhone,
  seconds: number,
): Promise<void> {
  const send = await gestureOn(phone, /^Hold to/);
  const finger = [{ id: 0, x: 140, y: 140 }];
  const touches = { allTouches: finger, changedTouches: finger };
  send("TouchEvent", { eventType: TOUCHES.down, ...touches });
  await phone.wait(seconds * SECOND_MS);
  send("TouchEvent", { eventType: TOUCHES.up, ...touches });
  await phone.wait(SECOND_MS);
}

export async function swipe(
  phone: BundlePhone,
  name: Name,
  translationX: number,
): Promise<void> {
  const send = await gestureOn(phone, name);
  const { began, active, ended } = GESTURE;
  const handlerData = { translationX };
  send("StateChange", { oldState: began, state: active, handlerData });
  send("StateChange", { oldState: active, state: ended, handlerData });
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

/** One of the two sweeps that teach a thing, from the button that starts it. */
export async function sweepOver(
  phone: BundlePhone,
  thing: number,
  button: Name,
): Promise<void> {
  phone.pointCameraAt({ thing });
  await phone.tap(button);
  await phone.wait(5 * SECOND_MS);
}
