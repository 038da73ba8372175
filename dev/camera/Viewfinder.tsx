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

import type { Lens, Subject } from "./Lens";
import { LivePicture } from "./LivePicture";
import { type Pen, SCENE_SIDE } from "./scene/pen";

interface Props<Reading> extends CameraViewProps {
  lens: Lens;
  periodMs: number;
  /** Draws one frame of the subject, and says what is in it. */
  read(pen: Pen, subject: Subject): Promise<Reading>;
  onRead(reading: Reading): void;
  onError(error: unknown): void;
}

export function Viewfinder<Reading>(props: Props<Reading>): ReactNode {
  const { lens, periodMs, torch } = props;
  const { condition, subject } = useSyncExternalStore(
    lens.changed.listen,
    lens.state,
  );
  const canvas = useRef<HTMLCanvasElement>(null);
  const read = useEffectEvent(props.read);
  const onRead = useEffectEvent(props.onRead);
  const onError = useEffectEvent(props.onError);
  const onOpen = useEffectEvent(props.onOpen);
  const onFailure = useEffectEvent(props.onFailure);

  useEffect(() => {
    if (condition === "working") onOpen();
    if (condition === "broken") onFailure("cameraFailed");
  }, [condition]);

  useEffect(() => {
    const pen = canvas.current?.getContext("2d", { willReadFrequently: true });
    if (!pen || condition !== "working") return;
    let watching = true;
    const take = (seen: Subject): Promise<void> =>
      read(pen, seen).then(
        (reading) => void (watching && onRead(reading)),
        (error) => void (watching && onError(error)),
      );
    // The view before this one looks away after this one has rendered.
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
  }, [lens, periodMs, condition, subject]);

  // Or the next quest would pass by itself.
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
