import { savedCodesAtom, savedSettingsAtom } from "#/atoms/saved";

import { FakePhone } from "../../fakes/FakePhone";
// People have this on their phones. Add a file for a new shape; never edit it.
import stored from "../../fixtures/stored-1.0.0.json";
import format2 from "../../fixtures/stored-1.1.0.json";

const MOVED = /rungOccurrences|missedAt|testAt/;
const unmoved = JSON.parse(
  JSON.stringify(stored, (name, value) =>
    MOVED.test(name) ? undefined : value,
  ),
);
// A session is named after the phone's ring.
delete unmoved.ringSession.id;

const opened = (data) =>
  FakePhone.started({
    now: "2027-01-11T05:40Z",
    zone: "Europe/Berlin",
    ...data,
  });

describe("what 1.0.0 stored", () => {
  test("opens whole, and stays whole on the disk", async () => {
    const phone = await opened(stored);
    expect(phone.trouble.notices).toEqual([]);
    expect({
      alarms: phone.alarms,
      qrCodes: phone.store.get(savedCodesAtom),
      settings: phone.store.get(savedSettingsAtom),
      ringSession: phone.session,
    }).toMatchObject(unmoved);
    for (const [key, value] of Object.entries(unmoved)) {
      expect(phone.stored(key)).toMatchObject(value);
    }
  });

  test("has its history moved to the journal, once", async () => {
    const phone = await opened(stored);
    await phone.startApp();
    expect(phone.stored("journal")).toMatchObject([
      { local: "2027-01-08T06:30" },
      { local: "2027-01-09T14:00", outcome: "missed", label: "昼寝" },
      { local: "2027-01-11T06:30" },
      { local: "2027-01-11T06:35" },
    ]);
    expect(phone.alarms[3].purpose).toBe("test");
    expect(phone.disk.get("alarms")).not.toMatch(MOVED);
  });

  test("is armed, and its ring can be finished", async () => {
    const phone = await opened(stored);
    expect(phone.armed()).toEqual(["2027-01-11T05:41Z", "2027-01-12T05:30Z"]);
    expect(phone.armed("pre")).toEqual(["2027-01-12T05:10Z"]);
    expect(phone.sound.volume).toBe(100);
    await phone.finishChain();
    expect(phone.session.alarmId).toBe(stored.alarms[1].id);
    await phone.finishChain();
    expect([phone.sound, phone.alarms[1].enabled]).toEqual([null, false]);
  });

  test("opens without any of its optional fields", async () => {
    const optional =
      /^(rungOccurrences|missedAt|testAt|completedAt|alarm|waiting|wentIdle|swap|ringMs|stepMs)$/;
    const bare = JSON.stringify(stored, (name, value) =>
      optional.test(name) ? undefined : value,
    );
    const phone = await opened(JSON.parse(bare));
    expect(phone.trouble.notices).toEqual([]);
    expect(phone.alarms).toHaveLength(4);
    expect(phone.session).toMatchObject({
      currentStep: 2,
      alarm: { quests: stored.alarms[0].quests },
    });
  });
});

test("what 1.1.0 stored opens whole, and rings on", async () => {
  const phone = await opened(format2);
  const { ringSession, ...saved } = format2;
  expect(phone.trouble.notices).toEqual([]);
  for (const [key, value] of Object.entries(saved)) {
    expect(phone.stored(key)).toEqual(value);
  }
  expect(phone.armed()).toEqual([
    "2027-01-11T06:20Z",
    "2027-01-12T05:30Z",
    "2027-01-16T09:15Z",
    "2027-01-31T06:15Z",
  ]);
  expect(phone.session).toMatchObject({
    currentStep: 1,
    alarm: ringSession.alarm,
  });
  await phone.finishChain();
  expect(phone.sound).toBeNull();
});
