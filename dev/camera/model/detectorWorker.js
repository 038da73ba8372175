// A classic worker, because the runtime loads its parts with importScripts.
/* global importScripts, self, tf, tflite */
importScripts("tf-core.min.js", "tf-backend-cpu.min.js", "tf-tflite.min.js");

// The runtime has no uint8 tensors, and warns at each conversion to one.
console.warn = console.debug;

const loading = tflite.loadTFLiteModel("detector.tflite", {
  numThreads: 1,
});

async function detect({ rgb, shape }) {
  const model = await loading;
  tf.tidy(() => {
    const outputs = model.predict(tf.tensor(rgb, shape, "int32"));
    // Copies, or each view would take the runtime's whole memory along.
    self.postMessage(
      Object.values(outputs).map((output) => output.dataSync().slice()),
    );
  });
}

self.onmessage = ({ data }) =>
  detect(data).catch((error) => self.reportError(error));
