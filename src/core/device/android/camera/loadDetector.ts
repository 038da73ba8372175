import { loadTensorflowModel } from "react-native-fast-tflite";

import { type Detector, INPUT_SHAPE } from "#/core/vision/Detector";

export async function loadDetector(url: string): Promise<Detector> {
  const model = await loadTensorflowModel({ url }, []);

  // The library would ignore an input of the wrong length, and say nothing.
  const [input] = model.inputs;
  if (input?.dataType !== "uint8" || `${input.shape}` !== `${INPUT_SHAPE}`) {
    model.dispose();
    throw new Error(`${url} is not the object detector`);
  }

  return {
    async run(rgb) {
      const outputs = await model.run([rgb.buffer]);
      return outputs.map((buffer) => new Float32Array(buffer));
    },
    release: () => model.dispose(),
  };
}
