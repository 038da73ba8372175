import { screen } from "@testing-library/react-native";

import { find } from "../../../fakes/codes";
import { questing } from "../../../fakes/shownApp";

test.each([
  ["two frames at exactly 0.7", [{ Cup: 0.7 }, { Cup: 0.7 }], true],
  ["aliases in any case", [{ MUG: 0.9 }, { "coffee cup": 0.8 }], true],
  [
    "the best alias among other things",
    Array(2).fill({ sink: 1, cup: 0.1, mug: 0.8 }),
    true,
  ],
  ["one sure frame", [{ cup: 1 }], false],
  ["two aliases in one frame", [{ cup: 1, mug: 1 }], false],
  ["frames just short", Array(3).fill({ cup: 0.699 }), false],
  ["an empty frame in between", [{ cup: 1 }, {}, { cup: 1 }], false],
  ["other things", Array(2).fill({ cupboard: 1, bottle: 1 }), false],
])("%s", async (_, frames, matches) => {
  const { phone, camera } = await questing([find("cup")]);
  await camera.showFrames(...frames);
  expect(phone.session.state).toBe(matches ? "dismissed" : "questing");
});

test("the bar shows the latest frame, and 70% only for a match", async () => {
  const { camera } = await questing([find("cup")]);
  for (const [cup, now] of [
    [0.58, 58],
    [0.699, 69],
    [0.7, 70],
    [0, 0],
  ]) {
    await camera.showFrames({ cup });
    expect(
      screen.getByRole("progressbar", { name: "Cup match" }),
    ).toHaveAccessibilityValue({ now });
  }
});

test("the next step starts its own count", async () => {
  const { phone, camera } = await questing([find("cup"), find("cup")]);
  await camera.showFrames(...Array(4).fill({ cup: 1 }));
  await camera.showFrames({ cup: 1 });
  expect(phone.session).toMatchObject({ state: "questing", currentStep: 1 });
});

test.each([
  [0.7, "questing"],
  [0.6, "ringing"],
])(
  "a frame at %d late in an idle minute leaves the session %s",
  async (cup, state) => {
    const { phone, camera, wait } = await questing([find("cup")]);
    await camera.open();
    await wait(50_000);
    await camera.showFrames({ cup });
    await wait(20_000);
    expect(phone.session.state).toBe(state);
  },
);
