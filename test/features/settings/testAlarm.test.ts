import { listedAlarmsAtom, nextRingAtom } from "#/atoms/alarms";
import { toastAtom } from "#/atoms/toast";
import {
  cancelTestAtom,
  startTestAtom,
  testDueAtAtom,
} from "#/features/settings/services/testAlarm";
import { MAX_ALARMS } from "#/models/Alarm";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, hold } from "../../fakes/records";

const now = "2027-01-11T23:59:20Z";
const DUE = "2027-01-12T00:00:20.000Z";

async function testing(stored) {
  const phone = await FakePhone.started({ now, ...stored });
  await phone.act(startTestAtom);
  return phone;
}

test("it rings a minute later with the defaults, unlisted, and leaves nothing", async () => {
  const defaultQuests = [hold(5), hold(7)];
  const phone = await testing({
    settings: { defaultQuests, defaultSoundId: "siren", onboardingDone: true },
  });
  expect(phone.armed()).toEqual([DUE]);
  expect(phone.store.get(testDueAtAtom)).toBe(Date.parse(DUE));
  expect(phone.store.get(listedAlarmsAtom)).toEqual([]);
  expect(phone.store.get(nextRingAtom)).toBeNull();

  await phone.advanceTo(DUE);
  expect(phone.sound).toMatchObject({ kind: "main", file: "siren" });
  expect(phone.session.alarm.quests).toEqual(defaultQuests);
  expect(phone.store.get(testDueAtAtom)).toBeNull();
  await phone.finishChain();
  expect([phone.stored("alarms"), phone.armed()]).toEqual([[], []]);
});

test("it keeps its instant through a zone change and a reboot", async () => {
  const phone = await testing();
  phone.handset.changeClock({ zone: "Asia/Tokyo" });
  phone.reboot(30_000);
  await phone.startApp();
  expect(phone.armed()).toEqual([DUE]);

  phone.kill();
  await phone.advanceTo(DUE);
  await phone.startApp();
  await phone.finishChain();
  expect(phone.stored("alarms")).toEqual([]);
});

test("a second test replaces the first, and Cancel leaves the other alarms", async () => {
  const phone = await testing({ alarms: [anAlarm()] });
  await phone.advance(10_000);
  await phone.act(startTestAtom);
  expect(phone.armed()).toEqual([
    "2027-01-12T00:00:30.000Z",
    "2027-01-12T07:00Z",
  ]);
  await phone.act(cancelTestAtom);
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
});

test("it takes no place in a full list", async () => {
  const alarms = Array.from({ length: MAX_ALARMS }, () =>
    anAlarm({ enabled: false }),
  );
  expect((await testing({ alarms })).armed()).toEqual([DUE]);
});

test("a Cancel that lands as it fires leaves a quest that stops the sound", async () => {
  const phone = await testing();
  await phone.advanceTo(DUE);
  await phone.act(cancelTestAtom);
  expect(phone.sound).not.toBeNull();
  await phone.finishChain();
  expect([phone.sound, phone.alarms]).toEqual([null, []]);
});

test("unanswered, it times out and is gone", async () => {
  const phone = await testing();
  await phone.advance(61 * 60_000);
  expect([phone.sound, phone.alarms]).toEqual([null, []]);
});

test.each([
  ["written", ({ handset }) => handset.failWrites(true), /Couldn’t save/],
  [
    "scheduled",
    ({ handset }) =>
      jest
        .spyOn(handset.scheduler, "scheduleExact")
        .mockRejectedValue(new Error()),
    /wouldn’t schedule/,
  ],
])(
  "one that cannot be %s says so and shows no countdown",
  async (_, fault, text) => {
    const phone = await FakePhone.started({ now });
    fault(phone);
    await phone.act(startTestAtom);
    expect(phone.store.get(toastAtom).text).toMatch(text);
    expect([phone.alarms, phone.armed()]).toEqual([[], []]);
  },
);
