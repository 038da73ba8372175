import type { Camera, FrameLabel } from "../../src/core/device/Camera";
import { SECOND_MS } from "../../src/core/time/units";
import type { Lens, Subject } from "./Lens";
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

async function readLabels(pen: Pen, subject: Subject): Promise<FrameLabel[]> {
  await drawSubject(pen, subject, "cover");
  return subject.kind === "object" ? subject.labels : [];
}

export function browserCamera(lens: Lens): Camera {
  return {
    CodeScanner: ({ onCodes, ...props }) => (
      <Viewfinder
        {...props}
        lens={lens}
        periodMs={SCAN_PERIOD_MS}
        read={readCodes}
        onRead={(payloads) => payloads.length > 0 && onCodes(payloads)}
      />
    ),
    ObjectLabeller: ({ onLabels, ...props }) => (
      <Viewfinder
        {...props}
        lens={lens}
        periodMs={SECOND_MS}
        read={readLabels}
        onRead={onLabels}
      />
    ),
  };
}
