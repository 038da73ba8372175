// What a sleeper does to get through each quest.
import { SECOND_MS } from "#/core/time/units";

import { answerTo } from "../fakes/steps";
import { aBox } from "../fakes/vision";
import type { BundlePhone } from "./BundlePhone";

const BETWEEN_SHAKES_MS = 300;

/** As with TalkBack: one tap to start, and one to confirm. */
export async function holdFor(
  phone: BundlePhone,
  seconds: number,
): Promise<void> {
  await phone.tap(/^Hold to/);
  await phone.wait(seconds * SECOND_MS);
  await phone.tap(/^Hold to/);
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
