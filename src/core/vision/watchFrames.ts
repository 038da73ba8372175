import type { CameraFailure, CameraViewProps } from "#/core/device/Camera";
import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";

import type { Frame } from "./frames";
import type { Model } from "./models";
import { repeatPaced } from "./repeatPaced";

/** A preview has no picture for a moment as it starts and stops. */
const MISSING_LIMIT_MS = 5 * SECOND_MS;
/** Many times what a slow phone needs to load a model and run it. */
const READING_LIMIT_MS = 15 * SECOND_MS;

export interface Watch<Reading> extends Pick<CameraViewProps, "onFailure"> {
  periodMs: number;
  loadModel(): Promise<Model>;
  takeFrame(): Promise<Frame>;
  read(model: Model, frame: Frame): Promise<Reading>;
  onRead(reading: Reading): void;
}

/** Reads a frame each period until it is cancelled or fails, then frees the model. */
export function watchFrames<Reading>(watch: Watch<Reading>): Cancel {
  const loading = watch.loadModel();
  let watching = true;
  let missingMs = 0;
  let overdue: ReturnType<typeof setTimeout>;

  function miss(cause: unknown): void {
    missingMs += watch.periodMs;
    if (missingMs >= MISSING_LIMIT_MS) fail("cameraStalled", cause);
  }

  async function readFrame(): Promise<void> {
    const model = await loading;
    const frame = watching && (await watch.takeFrame().catch(miss));
    if (!frame || !watching) return;
    missingMs = 0;
    const reading = await watch.read(model, frame);
    if (watching) watch.onRead(reading);
  }

  function fail(failure: CameraFailure, cause: unknown): void {
    if (watching) watch.onFailure(failure, cause);
    stop();
  }

  function stop(): void {
    if (!watching) return;
    watching = false;
    clearTimeout(overdue);
    stopReading();
    // A failed load is reported by the reading that waited for it.
    loading.then((model) => model.release()).catch(() => undefined);
  }

  const stopReading = repeatPaced(watch.periodMs, async () => {
    overdue = setTimeout(
      () => fail("modelFailed", new Error("The model never answered")),
      READING_LIMIT_MS,
    );
    await readFrame().catch((cause) => fail("modelFailed", cause));
    clearTimeout(overdue);
  });
  return stop;
}
