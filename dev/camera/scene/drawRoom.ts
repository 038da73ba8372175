import { type Pen, SCENE_SIDE, shaded } from "./pen";

const WORKTOP_Y = 470;
const TILE = { width: 144, height: 72 };

/** A kitchen before dawn: tiles, and a lamp somewhere to the left. */
export function drawWall(pen: Pen): void {
  pen.fillStyle = shaded(pen.createRadialGradient(150, 300, 0, 150, 300, 720), [
    "#6d6068",
    "#454458",
    "#292b40",
  ]);
  pen.fillRect(0, 0, SCENE_SIDE, SCENE_SIDE);

  const grout = new Path2D();
  for (let row = -7; row < 4; row++) {
    const firstX = row % 2 ? -TILE.width / 2 : 0;
    for (let x = firstX; x < SCENE_SIDE; x += TILE.width)
      grout.rect(x, WORKTOP_Y + row * TILE.height, TILE.width, TILE.height);
  }
  pen.strokeStyle = "#14162830";
  pen.lineWidth = 3;
  pen.stroke(grout);
}

export function drawRoom(pen: Pen): void {
  drawWall(pen);
  pen.fillStyle = shaded(pen.createRadialGradient(200, 470, 0, 200, 470, 560), [
    "#644b3a",
    "#43332b",
    "#282022",
  ]);
  pen.fillRect(0, WORKTOP_Y, SCENE_SIDE, SCENE_SIDE);
  pen.fillStyle = "#0d0f1c50";
  pen.fillRect(0, WORKTOP_Y - 2, SCENE_SIDE, 6);
}

export function drawDarkness(pen: Pen): void {
  drawRoom(pen);
  pen.fillStyle = "#000000c0";
  pen.fillRect(0, 0, SCENE_SIDE, SCENE_SIDE);
}
