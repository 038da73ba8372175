import { inputShapeOf, type Model, type ModelFile } from "#/core/vision/models";

/** The real model, in a worker that starts at the first run. One run at a time. */
export function browserModel(file: ModelFile): Model {
  let worker: Worker | undefined;
  return {
    run: (rgb) =>
      new Promise((resolve, reject) => {
        worker ??= new Worker("/model/modelWorker.js", { name: file.name });
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = (event) => {
          event.preventDefault();
          reject(new Error(`The model does not run: ${event.message}`));
        };
        worker.postMessage({ rgb, shape: inputShapeOf(file) }, [rgb.buffer]);
      }),
    release: () => worker?.terminate(),
  };
}
