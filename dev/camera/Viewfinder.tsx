import "./viewfinder.css";

import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useSyncExternalStore,
} from "react";

import type { CameraViewProps } from "#/core/device/Camera";
import { repeatPaced } from "#/core/vision/repeatPaced";

import { useFrames } from "../../test/phone/useFrames";
import type { Lens, Subject } from "./Lens";
import type { Fit, Picture } from "./scene/drawPicture";
import { drawSubject } from "./scene/drawSubject";
import { SCENE_SIDE } from "./scene/pen";

interface Props<Reading> extends CameraViewProps {
  lens: Lens;
  periodMs: number;
  fit: Fit;
  /** Says what is in one frame of the subject. */
  read(subject: Subject, drawing: Promise<Picture>): Promise<Reading>;
  onRead(reading: Reading): void;
}

export function Viewfinder<Reading>(props: Props<Reading>): ReactNode {
  const { lens, periodMs, fit, torch } = props;
  const { condition, subject } = useSyncExternalStore(
    lens.changed.listen,
    lens.state,
  );
  const canvas = useRef<HTMLCanvasElement>(null);
  const read = useEffectEvent(props.read);
  const onRead = useEffectEvent(props.onRead);
  const onFailure = useEffectEvent(props.onFailure);

  // Asks the lens, which can stall in the very task in which time is skipped.
  useFrames(condition === "working", () => {
    if (lens.state().condition === "working") props.onFrame();
  });
  useEffect(() => {
    if (condition === "broken") onFailure("cameraFailed");
  }, [condition]);

  useEffect(() => {
    const pen = canvas.current?.getContext("2d");
    if (!pen || condition !== "working") return;
    let watching = true;
    const take = (seen: Subject): Promise<void> => {
      const drawing = drawSubject(pen, seen, fit).then(() => pen.canvas);
      return read(seen, drawing).then(
        (reading) => void (watching && onRead(reading)),
        (cause) => void (watching && onFailure("modelFailed", cause)),
      );
    };
    // Not `subject`, which is stale if the previous view cleared it on unmounting.
    const stopFilming = repeatPaced(periodMs, () => take(lens.state().subject));
    const stopListening = lens.glimpsed.listen((seen) => {
      // No frame of the room may come between two scripted ones.
      stopFilming();
      void take(seen);
    });
    return () => {
      watching = false;
      stopFilming();
      stopListening();
    };
  }, [lens, periodMs, fit, condition, subject]);

  // A subject left in view would pass the next quest by itself.
  useEffect(() => () => lens.lookAway(), [lens]);

  return (
    <div aria-hidden className="viewfinder" data-torch={torch}>
      <canvas
        ref={canvas}
        hidden={condition !== "working"}
        width={SCENE_SIDE}
        height={SCENE_SIDE}
      />
      {condition === "working" && subject.kind === "webcam" && (
        <LivePicture stream={subject.stream} />
      )}
    </div>
  );
}

/** The webcam at its own pace, over the few frames that are read. */
function LivePicture({ stream }: { stream: MediaStream }): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return <video ref={video} autoPlay muted playsInline />;
}
