import pLimit from "p-limit";

import type { FrameLabel } from "#/core/device/Camera";
import { FRAME_SIDE } from "#/core/vision/Frame";

import { drawPicture } from "../scene/drawPicture";
import { browserDetector } from "./browserDetector";

/** The app's labeller, on the middle square of a picture, as on the phone. */
export class PictureLabeller {
  private readonly detector = browserDetector();
  private readonly inTurn = pLimit(1);
  readonly release = this.detector.release;

  async label(image: ImageBitmap | HTMLVideoElement): Promise<FrameLabel[]> {
    const { labelFrame } = await import("#/core/vision/labelFrame");
    const pen = new OffscreenCanvas(FRAME_SIDE, FRAME_SIDE).getContext("2d", {
      willReadFrequently: true,
    })!;
    drawPicture(pen, image, "cover");
    const { data } = pen.getImageData(0, 0, FRAME_SIDE, FRAME_SIDE);
    return this.inTurn(labelFrame, this.detector, new Uint8Array(data.buffer));
  }
}
