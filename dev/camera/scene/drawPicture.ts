export type Fit = "contain" | "cover";

/** Centres the image on a square canvas. */
export function drawPicture(
  pen: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  image: ImageBitmap | HTMLVideoElement,
  fit: Fit,
): void {
  const side = pen.canvas.width;
  const fitted = fit === "cover" ? Math.min : Math.max;
  const scale = side / fitted(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  pen.imageSmoothingQuality = "medium";
  pen.drawImage(image, (side - width) / 2, (side - height) / 2, width, height);
}
