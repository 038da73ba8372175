import { readdirSync, readFileSync } from "node:fs";

import {
  CAN_FINISH,
  KEEPS_SOUNDING,
  NOTHING_ELSE,
  NOTHING_LOST,
  RINGS,
} from "./model/promises";
import { simulate } from "./simulate";

test("every promise holds through a year of mornings", async () => {
  const counts = await simulate({ mornings: 365, seed: 1 });
  expect(counts.rings).toBeGreaterThan(200);
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining([
      "changes left in doubt",
      "checks failed",
      "clock corrections",
      "finished early",
      "force stops",
      "naps",
      "pauses",
      "skips",
      "changes that landed as the alarm fired",
      "corrupt values",
      "failed reads",
      "idle returns",
      "passed over and reported missed",
      "rings that overlapped another",
      "timeouts",
    ]),
  );
});

test("the model imports nothing from the app or its stand-ins", () => {
  const folder = `${__dirname}/model`;
  for (const file of readdirSync(folder)) {
    expect(readFileSync(`${folder}/${file}`, "utf8")).not.toMatch('"../');
  }
});

/** The replacement gets the real method, then the arguments. */
function tamper(target, method, replacement) {
  const real = target[method].bind(target);
  target[method] = (...args) => replacement(real, ...args);
}

function forgetRequestsAtBoot({ handset }) {
  tamper(handset, "powerOn", (powerOn, ...values) => {
    handset.alarms.state.mirror = [];
    powerOn(...values);
  });
}

test.each([
  ["forgets its requests at boot", RINGS, forgetRequestsAtBoot],
  [
    "cancels nothing",
    NOTHING_ELSE,
    ({ handset }) => tamper(handset.scheduler, "cancel", async () => {}),
  ],
  [
    "gives in to the volume key",
    KEEPS_SOUNDING,
    ({ handset: { alarms } }) =>
      tamper(alarms, "pressVolumeDown", () => (alarms.state.ring = null)),
  ],
  [
    "rings at half volume",
    RINGS,
    ({ handset }) =>
      tamper(
        handset.alarms,
        "sound",
        (sound) => sound() && { ...sound(), volume: sound().volume / 2 },
      ),
  ],
  [
    "keeps what a wrong clock did",
    RINGS,
    ({ handset }) =>
      tamper(handset, "setTime", (setTime, at) => {
        handset.alarms.state.doubts = [];
        setTime(at);
        handset.alarms.state.records.forEach((it) => (it.leftAhead = false));
      }),
  ],
  [
    "will not stop ringing",
    CAN_FINISH,
    ({ handset }) => tamper(handset.scheduler, "stopRinging", () => {}),
  ],
  [
    "stores only two alarms",
    NOTHING_LOST,
    ({ disk }) =>
      tamper(disk, "set", (set, key, json) => {
        const firstTwo = () => JSON.stringify(JSON.parse(json).slice(0, 2));
        set(key, json.includes("Save") && key === "alarms" ? firstTwo() : json);
      }),
  ],
])(
  "the model objects to a phone that %s",
  async (_fault, promise, sabotage) => {
    await expect(
      simulate({ mornings: 3650, seed: 1, sabotage }),
    ).rejects.toThrow(promise);
  },
);

test("a failure gives its last steps and a command that replays it", async () => {
  const failureOf = (options) =>
    simulate({ ...options, sabotage: forgetRequestsAtBoot }).catch(
      ({ message }) => message,
    );
  const failure = await failureOf({ mornings: 3650, seed: 7 });
  expect(failure).toMatch("reboots: off for");
  const [, mornings, seed] = failure
    .match(/Replay: npm run simulate -- (\d+) (\d+)$/)
    .map(Number);
  expect(await failureOf({ mornings, seed })).toBe(failure);
});
