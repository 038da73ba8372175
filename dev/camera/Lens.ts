import type { CodeFormat, FrameLabel } from "#/core/device/Camera";

import { Signal } from "../../test/phone/Signal";

export type Subject =
  | { kind: "room" }
  | { kind: "darkness" }
  | { kind: "code"; payload: string; format?: CodeFormat }
  | { kind: "object"; labels: FrameLabel[] }
  | { kind: "picture"; image: ImageBitmap }
  | { kind: "webcam"; image: HTMLVideoElement; stream: MediaStream };

/** A broken camera fails to open. A stalled one reports no error, and gives no frames. */
type Condition = "working" | "broken" | "stalled";

interface LensState {
  condition: Condition;
  subject: Subject;
}

const ROOM: Subject = { kind: "room" };

/** The dev phone's camera, and what it is pointed at. */
export class Lens {
  readonly changed = new Signal();
  /** Something was in view for exactly one frame. */
  readonly glimpsed = new Signal<Subject>();
  private current: LensState = { condition: "working", subject: ROOM };

  state = (): LensState => this.current;

  setCondition(condition: Condition): void {
    this.change({ condition });
  }

  pointAt = (subject: Subject): void => {
    const last = this.current.subject;
    if (last.kind === "webcam")
      last.stream.getTracks().forEach((track) => track.stop());
    this.change({ subject });
  };

  lookAway(): void {
    this.pointAt(ROOM);
  }

  private change(fields: Partial<LensState>): void {
    this.current = { ...this.current, ...fields };
    this.changed.emit();
  }
}
