import { createElement } from "react";

import type { Camera } from "#/core/device/Camera";

import type { ModelSource } from "./ModelCamera";
import { onDemand } from "./onDemand";

const CodeScanner = onDemand(
  async () => (await import("./CodeScanner")).CodeScanner,
);
const ObjectLabeller = onDemand(
  async () => (await import("./ModelCamera")).ObjectLabeller,
);
const ThingReader = onDemand(
  async () => (await import("./ModelCamera")).ThingReader,
);

export function createAndroidCamera(modelUrl: ModelSource["modelUrl"]): Camera {
  return {
    CodeScanner,
    ObjectLabeller: (props) =>
      createElement(ObjectLabeller, { ...props, modelUrl }),
    ThingReader: (props) => createElement(ThingReader, { ...props, modelUrl }),
  };
}
