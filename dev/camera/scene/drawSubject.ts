import type { Subject } from "../Lens";
import { drawObject } from "./drawObject";
import { drawPicture, type Fit } from "./drawPicture";
import { drawPrintout } from "./drawPrintout";
import { drawDarkness, drawRoom, drawWall } from "./drawRoom";
import type { Pen } from "./pen";

export async function drawSubject(
  pen: Pen,
  subject: Subject,
  fit: Fit,
): Promise<void> {
  switch (subject.kind) {
    case "room":
      return drawRoom(pen);
    case "darkness":
      return drawDarkness(pen);
    case "object":
      drawRoom(pen);
      return drawObject(pen, subject.labels);
    case "code": {
      const { payload, format = "qr-code" } = subject;
      const { symbolOf } = await import("../barcodes");
      const symbol = await symbolOf({ payload, format });
      drawWall(pen);
      if (symbol) drawPrintout(pen, symbol);
      return;
    }
    case "picture":
    case "webcam":
      drawWall(pen);
      return drawPicture(pen, subject.image, fit);
  }
}
