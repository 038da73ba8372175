import { loadTensorflowModel } from "react-native-fast-tflite";

import { inputShapeOf, type Model, type ModelFile } from "#/core/vision/models";

export async function loadModel(file: ModelFile, url: string): Promise<Model> {
  const model = await loadTensorflowModel({ url }, []);

  // The library would ignore an input of the wrong length, and say nothing.
  const [input] = model.inputs;
  if (
    input?.dataType !== file.dataType ||
    `${input.shape}` !== `${inputShapeOf(file)}`
  ) {
    model.dispose();
    throw new Error(`${url} does not take the input of ${file.name}`);
  }

  return {
    async run(rgb) {
      const outputs = await model.run([rgb.buffer]);
      return outputs.map((buffer) => new Float32Array(buffer));
    },
    release: () => model.dispose(),
  };
}
