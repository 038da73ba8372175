import type { CodeFormat } from "#/core/device/Camera";
import type { QrCode } from "#/models/QrCode";

import type { Subject } from "./Lens";

export function drawn(label: string): Subject {
  return { kind: "object", labels: [{ label, confidence: 0.9 }] };
}

export function printed({ payload, format }: QrCode): Subject {
  return { kind: "code", payload, format: format as CodeFormat | undefined };
}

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
