import { type Detector, INPUT_SHAPE } from "#/core/vision/Detector";

/** The real model, in a worker that starts at the first run. One run at a time. */
export function browserDetector(): Detector {
  let worker: Worker | undefined;
  return {
    run: (rgb) =>
      new Promise((resolve, reject) => {
        worker ??= new Worker("/model/detectorWorker.js");
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = (event) => {
          event.preventDefault();
          reject(new Error(`The model does not run: ${event.message}`));
        };
        worker.postMessage({ rgb, shape: INPUT_SHAPE }, [rgb.buffer]);
      }),
    release: () => worker?.terminate(),
  };
}
