import { act } from "@testing-library/react-native";
import { useEffect, useState } from "react";

import { useFrames } from "../phone/useFrames";
import { settled } from "./FakePhone";

function viewOf(camera) {
  return function CameraView(props) {
    const [isStreaming, setIsStreaming] = useState(false);
    useFrames(isStreaming, props.onFrame);
    useEffect(() => {
      Object.assign(camera, { view: props, wasUsed: true, setIsStreaming });
      return () => void (camera.view = null);
    }, [props]);
    return null;
  };
}

/** A camera that sees what a test shows it. Hand it in as `extraParts.camera`. */
export class FakeCamera {
  /** The props of the view that holds the camera, or null while it is free. */
  view = null;
  wasUsed = false;
  private setIsStreaming = null;
  CodeScanner = viewOf(this);
  ObjectLabeller = viewOf(this);
  ThingReader = viewOf(this);

  /** Frames come from now on. */
  open() {
    return this.report(() => this.setIsStreaming(true));
  }

  /** Frames stop, and no error is reported. */
  stall() {
    return this.report(() => this.setIsStreaming(false));
  }

  fail(failure) {
    return this.report((view) => view.onFailure(failure));
  }

  /** One frame with all of these in it: `{ payload, format }`, or a QR code's payload. */
  async showCodes(...shown) {
    const codes = shown.map((code) =>
      typeof code === "string" ? { payload: code, format: "qr-code" } : code,
    );
    await this.open();
    await this.report((view) => view.onScan(codes));
  }

  /** Frames such as `{ mug: 0.8 }`, with no render between them. */
  async showFrames(...frames) {
    await this.open();
    await this.report((view) => {
      for (const frame of frames) {
        view.onLabels(
          Object.entries(frame).map(([label, confidence]) => ({
            label,
            confidence,
          })),
        );
      }
    });
  }

  /** Frames as the embedder sees them, with no render between them. */
  async showLooks(...looks) {
    await this.open();
    await this.report((view) => looks.forEach((look) => view.onLook(look)));
  }

  private report(send) {
    return act(async () => {
      send(this.view);
      await settled();
    });
  }
}
