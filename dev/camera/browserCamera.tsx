import { type ReactNode, useEffect, useState } from "react";

import type {
  Camera,
  FrameLabel,
  ObjectLabellerProps,
} from "#/core/device/Camera";
import { SECOND_MS } from "#/core/time/units";

import { BrowserScanner } from "./BrowserScanner";
import type { Lens, Subject } from "./Lens";
import { PictureLabeller } from "./model/PictureLabeller";
import { Viewfinder } from "./Viewfinder";

function ObjectLabeller(
  props: ObjectLabellerProps & { lens: Lens },
): ReactNode {
  const [labeller] = useState(() => new PictureLabeller());
  useEffect(() => labeller.release, [labeller]);

  async function readLabels(subject: Subject): Promise<FrameLabel[]> {
    if (subject.kind === "object") return subject.labels;
    return "image" in subject && import.meta.env.HAS_MODEL
      ? labeller.label(subject.image)
      : [];
  }

  return (
    <Viewfinder
      {...props}
      periodMs={SECOND_MS}
      fit="cover"
      read={readLabels}
      onRead={props.onLabels}
      onError={() => props.onFailure("modelFailed")}
    />
  );
}

export function browserCamera(lens: Lens): Camera {
  return {
    CodeScanner: (props) => <BrowserScanner {...props} lens={lens} />,
    ObjectLabeller: (props) => <ObjectLabeller {...props} lens={lens} />,
  };
}
