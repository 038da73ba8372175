import { toneCurve } from "#/core/vision/frames";
import { renderSmoothView, renderView } from "#/core/vision/views";

import { aFrame } from "../../fakes/vision";

const RED = [250, 10, 20];
const BLUE = [30, 40, 240];
const WHITE = [255, 255, 255];
const GREY = [128, 128, 128];
const UNCHANGED = new Uint8ClampedArray(256).map((_, tone) => tone);

/** Red beside blue, over a white strip. */
const flagAt = (x, y) => (y > 0.9 ? WHITE : x < 0.5 ? RED : BLUE);
const flag = aFrame(flagAt);

function seenWith(fields, tones = UNCHANGED, frame = flag) {
  const rgb = renderView(frame, { side: 300, ...fields }, tones);
  expect(rgb.buffer.byteLength).toBe(300 * 300 * 3);
  return (x, y) => [...rgb.subarray((y * 300 + x) * 3).subarray(0, 3)];
}

describe("a view", () => {
  test("shows the whole frame as RGB, corner to corner", () => {
    const at = seenWith({});
    expect([at(0, 0), at(149, 0), at(150, 0), at(299, 299)]).toEqual([
      RED,
      RED,
      BLUE,
      WHITE,
    ]);
  });

  test("mirrors left and right only", () => {
    const at = seenWith({ mirrored: true });
    expect([at(0, 0), at(299, 0), at(0, 299)]).toEqual([BLUE, RED, WHITE]);
  });

  test("zooms about the centre, with grey beyond the frame", () => {
    expect(seenWith({ zoom: 2 })(0, 299)).toEqual(RED);
    const at = seenWith({ zoom: 0.5 });
    expect([74, 75, 224, 225].map((x) => at(x, 150))).toEqual([
      GREY,
      RED,
      BLUE,
      GREY,
    ]);
  });

  test("tilts both ways", () => {
    expect(seenWith({ tiltDegrees: 15 })(150, 30)).toEqual(BLUE);
    expect(seenWith({ tiltDegrees: -15 })(150, 30)).toEqual(RED);
  });

  test.each([
    ["on its right side", 1, (x, y) => flagAt(1 - y, x)],
    ["upside down", 2, (x, y) => flagAt(1 - x, 1 - y)],
    ["on its left side", 3, (x, y) => flagAt(y, 1 - x)],
  ])("is upright with the phone %s", (_, quarterTurns, paint) => {
    const frame = aFrame(paint, quarterTurns);
    const at = seenWith({}, UNCHANGED, frame);
    expect([at(0, 0), at(299, 0), at(0, 299)]).toEqual([RED, BLUE, WHITE]);
    expect(seenWith({ mirrored: true }, UNCHANGED, frame)(0, 0)).toEqual(BLUE);

    const smooth = renderSmoothView(frame, { side: 8, zoom: 2 }, UNCHANGED);
    expect([...smooth.subarray(0, 3)]).toEqual(
      RED.map((level) => expect.closeTo(level / 255)),
    );
  });

  test("that is smooth averages a fine grain away", () => {
    const grain = aFrame((x, y) =>
      Math.round(600 * (x + y)) % 2 ? WHITE : [0, 0, 0],
    );
    const smooth = renderSmoothView(
      grain,
      { side: 224, zoom: 1.35 },
      UNCHANGED,
    );
    expect(new Set(smooth)).toEqual(new Set([0.5]));
  });

  test("passes each channel through the tone curve", () => {
    const halved = UNCHANGED.map((tone) => tone / 2);
    expect(seenWith({}, halved)(0, 0)).toEqual([125, 5, 10]);
  });
});

describe("the tone curve", () => {
  const dimRoomWith = (litShare) =>
    toneCurve(aFrame((_, y) => (y < litShare ? WHITE : [20, 40, 85])));

  test("brightens a dim frame to full range, in spite of a lamp", () => {
    const curve = dimRoomWith(0.01);
    expect([0, 20, 85, 200].map((level) => curve[level])).toEqual([
      0, 60, 255, 255,
    ]);
  });

  test("leaves a torch-lit object alone", () => {
    expect(dimRoomWith(0.1)).toEqual(UNCHANGED);
  });

  test.each([0, 10])(
    "amplifies a frame at level %i only four times",
    (level) => {
      expect(toneCurve({ rgba: aFrame().rgba.fill(level) })[10]).toBe(40);
    },
  );
});
