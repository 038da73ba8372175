import type { Subject } from "./Lens";

export async function pictureIn(file: File): Promise<Subject> {
  return { kind: "picture", image: await createImageBitmap(file) };
}

export async function webcam(): Promise<Subject> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment" },
  });
  const image = document.createElement("video");
  image.srcObject = stream;
  image.muted = true;
  await image.play();
  image.width = image.videoWidth;
  image.height = image.videoHeight;
  return { kind: "webcam", image, stream };
}
