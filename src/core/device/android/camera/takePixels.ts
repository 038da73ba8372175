import type { Image } from "react-native-nitro-image";
import type { CameraRef } from "react-native-vision-camera";

import { FRAME_SIDE } from "#/core/vision/frames";

/** The middle square of the preview, as RGBA. It exists only in memory. */
export async function takePixels(
  preview: Pick<CameraRef, "takeSnapshot">,
): Promise<Uint8Array> {
  // A step that changes nothing shares its bitmap, so none is freed early.
  const images: Image[] = [];
  function held(image: Image): Image {
    images.push(image);
    return image;
  }

  try {
    const snapshot = held(await preview.takeSnapshot());
    const side = Math.min(snapshot.width, snapshot.height);
    const left = Math.floor((snapshot.width - side) / 2);
    const top = Math.floor((snapshot.height - side) / 2);
    const square = held(
      await snapshot.cropAsync(left, top, left + side, top + side),
    );
    const scaled = held(await square.resizeAsync(FRAME_SIDE, FRAME_SIDE));
    const { buffer, pixelFormat } = await scaled.toRawPixelDataAsync();
    if (pixelFormat !== "RGBA")
      throw new Error(`The preview's pixels are ${pixelFormat}, not RGBA`);
    return new Uint8Array(buffer);
  } finally {
    images.forEach((image) => image.dispose());
  }
}
