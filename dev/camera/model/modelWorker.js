// A classic worker, because the runtime loads its parts with importScripts.
/* global importScripts, self, tf, tflite */
importScripts("tf-core.min.js", "tf-backend-cpu.min.js", "tf-tflite.min.js");

// The runtime has no uint8 tensors, and warns at each conversion to one.
console.warn = console.debug;

// A worker is named after its model's file.
const loading = tflite.loadTFLiteModel(self.name, { numThreads: 1 });

async function predict({ rgb, shape }) {
  const model = await loading;
  tf.tidy(() => {
    const dataType = rgb instanceof Float32Array ? "float32" : "int32";
    const result = model.predict(tf.tensor(rgb, shape, dataType));
    const outputs =
      result instanceof tf.Tensor ? [result] : Object.values(result);
    // Copies, or each view would take the runtime's whole memory along.
    self.postMessage(outputs.map((output) => output.dataSync().slice()));
  });
}

self.onmessage = ({ data }) =>
  predict(data).catch((error) => self.reportError(error));
