import type { CameraFailure, ObjectLabellerProps } from "#/core/device/Camera";
import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";

import type { Detector } from "./Detector";
import type { Frame } from "./Frame";
import { labelFrame } from "./labelFrame";
import { repeatPaced } from "./repeatPaced";

/** A preview has no picture for a moment as it starts and stops. */
const MAX_MISSES_IN_A_ROW = 5;

interface Watch extends Pick<ObjectLabellerProps, "onLabels" | "onFailure"> {
  loadDetector(): Promise<Detector>;
  takeFrame(): Promise<Frame>;
}

/** Labels a frame a second until it is cancelled or fails, then frees the model. */
export function watchObjects(watch: Watch): Cancel {
  const loading = watch.loadDetector();
  let watching = true;
  let misses = 0;

  async function look(): Promise<void> {
    const detector = await loading;
    const frame = watching && (await watch.takeFrame().catch(() => null));
    misses = frame ? 0 : misses + 1;
    if (misses === MAX_MISSES_IN_A_ROW) fail("cameraFailed");
    if (!frame || !watching) return;
    const labels = await labelFrame(detector, frame);
    if (watching) watch.onLabels(labels);
  }

  function fail(failure: CameraFailure): void {
    if (watching) watch.onFailure(failure);
    stop();
  }

  function stop(): void {
    if (!watching) return;
    watching = false;
    stopLooking();
    loading.then((detector) => detector.release()).catch(() => undefined);
  }

  const stopLooking = repeatPaced(SECOND_MS, () =>
    look().catch(() => fail("modelFailed")),
  );
  return stop;
}
