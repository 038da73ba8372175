import pLimit from "p-limit";
import { type ReactNode, useEffect, useState } from "react";

import type {
  Camera,
  FrameLabel,
  Look,
  ObjectLabellerProps,
  ThingReaderProps,
} from "#/core/device/Camera";
import {
  DETECTOR,
  EMBEDDER,
  type Model,
  type ModelFile,
} from "#/core/vision/models";

import { BrowserScanner } from "./BrowserScanner";
import type { Lens, Subject } from "./Lens";
import { browserModel } from "./model/browserModel";
import { outlineEmbedder } from "./model/outlineEmbedder";
import { frameOf, type Picture } from "./scene/drawPicture";
import { Viewfinder } from "./Viewfinder";

/** Lends the model to one task at a time, for as long as the view is open. */
function useModel(
  file: ModelFile,
): <Reading>(task: (model: Model) => Promise<Reading>) => Promise<Reading> {
  const [{ model, inTurn }] = useState(() => ({
    model: browserModel(file),
    inTurn: pLimit(1),
  }));
  useEffect(() => model.release, [model]);
  return (task) => inTurn(task, model);
}

function ObjectLabeller(
  props: ObjectLabellerProps & { lens: Lens },
): ReactNode {
  const withDetector = useModel(DETECTOR);

  async function read(subject: Subject): Promise<FrameLabel[]> {
    if (subject.kind === "object") return subject.labels;
    if (!("image" in subject) || !import.meta.env.HAS_DETECTOR) return [];
    const { labelFrame } = await import("#/core/vision/labelFrame");
    const frame = frameOf(subject.image, props.quarterTurns);
    return withDetector((model) => labelFrame(model, frame));
  }

  return (
    <Viewfinder {...props} fit="cover" read={read} onRead={props.onLabels} />
  );
}

function ThingReader(props: ThingReaderProps & { lens: Lens }): ReactNode {
  const withEmbedder = useModel(EMBEDDER);

  async function read(
    subject: Subject,
    drawing: Promise<Picture>,
  ): Promise<Look> {
    const isPhoto = "image" in subject;
    const frame = isPhoto
      ? frameOf(subject.image, props.quarterTurns)
      : frameOf(await drawing);
    const { embedFrame } = await import("#/core/vision/embedFrame");
    return isPhoto && import.meta.env.HAS_EMBEDDER
      ? withEmbedder((model) => embedFrame(model, frame))
      : embedFrame(outlineEmbedder, frame);
  }

  return (
    <Viewfinder {...props} fit="cover" read={read} onRead={props.onLook} />
  );
}

export function browserCamera(lens: Lens): Camera {
  return {
    CodeScanner: (props) => <BrowserScanner {...props} lens={lens} />,
    ObjectLabeller: (props) => <ObjectLabeller {...props} lens={lens} />,
    ThingReader: (props) => <ThingReader {...props} lens={lens} />,
  };
}
