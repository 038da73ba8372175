import "../camera/cameraControls.css";

import { useAtomValue } from "jotai";
import { type ReactNode, useState, useSyncExternalStore } from "react";

import type { Store } from "#/atoms/device";
import { ringSessionAtom } from "#/atoms/ring";
import { savedCodesAtom } from "#/atoms/saved";

import type { Lens, Subject } from "../camera/Lens";
import { pictureIn, printed, webcam } from "../camera/subjects";
import { Control, Group, Toggle } from "./controls";
import { PictureInput } from "./PictureInput";
import { SubjectMenu } from "./SubjectMenu";

const WRONG_PAYLOAD = `wq:${"0".repeat(32)}`;

interface Props {
  lens: Lens;
  store: Store;
}

export function CameraControls({ lens, store }: Props): ReactNode {
  const { condition, subject } = useSyncExternalStore(
    lens.changed.listen,
    lens.state,
  );
  const codes = useAtomValue(savedCodesAtom, { store });
  const ring = useAtomValue(ringSessionAtom, { store });
  const [problem, setProblem] = useState<string | null>(null);

  const step = ring?.alarm.quests[ring.currentStep];
  const rightCode =
    step?.type === "qr"
      ? codes.find(({ id }) => id === step.qrCodeId)
      : codes.at(-1);

  function pointAt(opening: Promise<Subject>, ifItFails: string): void {
    setProblem(null);
    opening.then(lens.pointAt, () => setProblem(ifItFails));
  }

  return (
    <Group title="Camera">
      <Control
        icon="qrcode"
        label="Right QR"
        disabled={!rightCode}
        onClick={() => rightCode && lens.pointAt(printed(rightCode))}
      />
      <Control
        icon="qrcode-remove"
        label="Wrong QR"
        onClick={() => lens.pointAt({ kind: "code", payload: WRONG_PAYLOAD })}
      />
      <SubjectMenu codes={codes} onChoose={lens.pointAt} />
      <PictureInput
        onChoose={(file) =>
          pointAt(
            pictureIn(file),
            `${file.name} is not a picture that this browser can read.`,
          )
        }
      />
      <Toggle
        label="Webcam"
        on={subject.kind === "webcam"}
        onChange={(on) =>
          on
            ? pointAt(
                webcam(),
                "There is no webcam, or the browser may not use it.",
              )
            : lens.lookAway()
        }
      />
      <Toggle
        label="Broken"
        on={condition === "broken"}
        onChange={(on) => lens.setCondition(on ? "broken" : "working")}
      />
      <Toggle
        label="No frames"
        on={condition === "stalled"}
        onChange={(on) => lens.setCondition(on ? "stalled" : "working")}
      />
      {problem && (
        <p role="alert" className="camera-note">
          {problem}
        </p>
      )}
      {!(import.meta.env.HAS_DETECTOR && import.meta.env.HAS_EMBEDDER) && (
        <p className="camera-note">
          “Point at” shows the camera a drawn code or object. A picture or the
          webcam is read for codes, for objects with ROUST_MODEL, and for your
          own things with ROUST_EMBEDDER (docs/objects.md).
        </p>
      )}
    </Group>
  );
}
