import { act } from "@testing-library/react-native";
import { useEffect } from "react";

import { settled } from "./FakePhone";

function viewOf(camera) {
  return function CameraView(props) {
    useEffect(() => {
      camera.view = props;
      camera.wasUsed = true;
      return () => void (camera.view = null);
    });
    return null;
  };
}

/** A camera that sees what a test shows it. Hand it in as `extraParts.camera`. */
export class FakeCamera {
  /** The props of the view that holds the camera, or null while it is free. */
  view = null;
  wasUsed = false;
  CodeScanner = viewOf(this);
  ObjectLabeller = viewOf(this);

  open() {
    return this.report((view) => view.onOpen());
  }

  fail(failure) {
    return this.report((view) => view.onFailure(failure));
  }

  /** One frame with all of these codes in it. */
  async showCodes(...payloads) {
    await this.open();
    await this.report((view) => view.onCodes(payloads));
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

  private report(send) {
    return act(async () => {
      send(this.view);
      await settled();
    });
  }
}
