import { type Frame, FRAME_SIDE } from "#/core/vision/frames";

export type Picture = ImageBitmap | HTMLVideoElement | HTMLCanvasElement;
export type Fit = "contain" | "cover";

/** Centres the image on a square canvas. */
export function drawPicture(
  pen: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  image: Picture,
  fit: Fit,
): void {
  const side = pen.canvas.width;
  const fitted = fit === "cover" ? Math.min : Math.max;
  const scale = side / fitted(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  pen.imageSmoothingQuality = "medium";
  pen.drawImage(image, (side - width) / 2, (side - height) / 2, width, height);
}

/** The image on white paper, since many a barcode file has a clear background. */
export function squarePixels(
  image: Picture,
  side: number,
  fit: Fit,
): ImageData {
  const pen = new OffscreenCanvas(side, side).getContext("2d", {
    willReadFrequently: true,
  })!;
  pen.fillStyle = "white";
  pen.fillRect(0, 0, side, side);
  drawPicture(pen, image, fit);
  return pen.getImageData(0, 0, side, side);
}

/** The middle square of a picture, as the phone takes it from its preview. */
export function frameOf(image: Picture, quarterTurns = 0): Frame {
  const { data } = squarePixels(image, FRAME_SIDE, "cover");
  return { rgba: new Uint8Array(data.buffer), quarterTurns };
}
