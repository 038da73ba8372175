import { type ReactNode, useEffect, useState } from "react";

import type {
  Camera,
  CodeScannerProps,
  FrameLabel,
  ObjectLabellerProps,
} from "#/core/device/Camera";
import { SECOND_MS } from "#/core/time/units";

import type { Lens, Subject } from "./Lens";
import { PictureLabeller } from "./model/PictureLabeller";
import { drawSubject } from "./scene/drawSubject";
import { type Pen, SCENE_SIDE } from "./scene/pen";
import { Viewfinder } from "./Viewfinder";

const SCAN_PERIOD_MS = 300;

async function readCodes(pen: Pen, subject: Subject): Promise<string[]> {
  await drawSubject(pen, subject, "contain");
  if (subject.kind === "room" || subject.kind === "object") return [];
  const { data } = pen.getImageData(0, 0, SCENE_SIDE, SCENE_SIDE);
  const { default: jsQR } = await import("jsqr");
  const code = jsQR(data, SCENE_SIDE, SCENE_SIDE, {
    inversionAttempts: "dontInvert",
  });
  return code ? [code.data] : [];
}

function CodeScanner(props: CodeScannerProps & { lens: Lens }): ReactNode {
  return (
    <Viewfinder
      {...props}
      periodMs={SCAN_PERIOD_MS}
      read={readCodes}
      onRead={(payloads) => payloads.length > 0 && props.onCodes(payloads)}
      onError={reportError}
    />
  );
}

function ObjectLabeller(
  props: ObjectLabellerProps & { lens: Lens },
): ReactNode {
  const [labeller] = useState(() => new PictureLabeller());
  useEffect(() => labeller.release, [labeller]);

  async function readLabels(pen: Pen, subject: Subject): Promise<FrameLabel[]> {
    await drawSubject(pen, subject, "cover");
    if (subject.kind === "object") return subject.labels;
    return "image" in subject && import.meta.env.HAS_MODEL
      ? labeller.label(subject.image)
      : [];
  }

  return (
    <Viewfinder
      {...props}
      periodMs={SECOND_MS}
      read={readLabels}
      onRead={props.onLabels}
      onError={() => props.onFailure("modelFailed")}
    />
  );
}

export function browserCamera(lens: Lens): Camera {
  return {
    CodeScanner: (props) => <CodeScanner {...props} lens={lens} />,
    ObjectLabeller: (props) => <ObjectLabeller {...props} lens={lens} />,
  };
}
