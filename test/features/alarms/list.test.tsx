import { act, screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "#/core/time/units";
import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, DAILY } from "../../fakes/records";
import {
  button,
  press,
  renderApp,
  shownApp,
  tabsAtRest,
} from "../../fakes/shownApp";

const listOf = (fields, stored) =>
  shownApp({ alarms: [anAlarm({ label: "Gym", ...fields })], ...stored });
const daily = { repeatDays: DAILY };
const paused = (from, through) => ({
  settings: {
    ...FIRST_SETTINGS,
    onboardingDone: true,
    pause: { from, through },
  },
});

test.each([
  ["Vibration only", { volume: 0 }, {}],
  ["Skips Thu 14 Jan", { ...daily, skips: ["2027-01-10", "2027-01-14"] }, {}],
  [
    "Skips Thu 14 Jan and 1 more day",
    { ...daily, skips: ["2027-03-01", "2027-01-14"] },
    {},
  ],
  [
    "Moved to 09:30 on Tue 12 Jan",
    { ...daily, moves: { "2027-01-12": "09:30" } },
    {},
  ],
  [
    "Starts Mon 1 Feb",
    { rotation: { start: "2027-02-01", length: 8, on: [0] } },
    {},
  ],
  ["Also rings Tue 12 Jan", { repeatDays: [6], dates: ["2027-01-12"] }, {}],
  ["Paused through Sun 17 Jan", daily, paused("2027-01-09", "2027-01-17")],
  ["Paused on Wed 13 Jan", daily, paused("2027-01-13", "2027-01-13")],
])("a row says %s", async (note, fields, stored) => {
  await listOf(fields, stored);
  expect(button(/Gym/)).toHaveTextContent(new RegExp(`${note}$`));
});

test("a row says nothing of a skip or a pause that costs it no ring", async () => {
  await listOf(
    { repeatDays: [6], skips: ["2027-01-14"] },
    paused("2027-01-11", "2027-01-15"),
  );
  expect(button(/Gym/)).toHaveTextContent(/Sat$/);
});

test("the strip gives each day's first ring, with PM and how many more", async () => {
  await shownApp({
    uses24Hours: false,
    alarms: [
      anAlarm({ hour: 17, repeatDays: [2, 3], skips: ["2027-01-13"] }),
      anAlarm({ hour: 21, repeatDays: [2] }),
      anAlarm({ ...daily, enabled: false }),
    ],
  });
  expect(button("Today, no alarm")).toHaveTextContent("Today–");
  expect(button(/^Tuesday 12 January, 5:00\sPM and 1 more/)).toHaveTextContent(
    "Tue5:00PM +1",
  );
  expect(button("Wednesday 13 January, skipped")).toBeOnTheScreen();
});

test("a one-off skipped in the day sheet can be restored there", async () => {
  const { phone } = await listOf({});
  await press("Today, 07:00");
  await press("Skip Gym");
  expect(phone.alarms).toMatchObject([{ enabled: false }]);
  await press("Restore Gym");
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  expect(button("Skip Gym")).toBeOnTheScreen();
});

test("a miss keeps the alarm's own time in another zone, until a change", async () => {
  const { phone, wait } = await listOf(daily);
  await wait(2 * HOUR_MS);
  await act(async () => phone.handset.changeClock({ zone: "Asia/Tokyo" }));
  await wait(0);
  expect(screen.getByText(/Missed.*Today, 07:00/)).toBeOnTheScreen();
  await press("Gym", "switch");
  expect(screen.queryByText(/Missed/)).toBeNull();
});

test("the camera warning shows only while an alarm that is on needs it", async () => {
  const quests = [{ id: "cup", type: "object", objectClass: "cup" }];
  const { phone, wait } = await listOf({ quests });
  const warning = () => screen.queryByText("A quest needs the camera");
  expect(warning()).toBeNull();
  await act(async () => phone.handset.setPermission("camera", false));
  await wait(0);
  expect(warning()).toBeOnTheScreen();
  await press("Gym", "switch");
  expect(warning()).toBeNull();
  await press("Gym", "switch");
  await press(/^Fix/);
  expect(phone.callsTo("permissions.prompt")).toEqual([["camera"]]);
});

const exam = { dates: ["2027-06-01"] };

test.each([
  ["a lone exam in June", true, [exam], {}],
  ["an exam in June, after a one-off", true, [{}, exam], {}],
  [
    "two dates half a year apart",
    true,
    [{ dates: ["2027-02-01", "2027-08-01"] }],
    {},
  ],
  ["a summer's pause", true, [daily], paused("2027-06-01", "2027-09-01")],
  [
    "a rotation from May",
    true,
    [{ rotation: { start: "2027-05-01", length: 8, on: [0] } }],
    {},
  ],
  [
    "two dates 61 days apart",
    true,
    [{ dates: ["2027-01-14", "2027-03-16"] }],
    {},
  ],
  [
    "a skip that doubles a long rotation",
    true,
    [
      {
        rotation: { start: "2027-01-12", length: 42, on: [0] },
        skips: ["2027-04-06"],
      },
    ],
    {},
  ],
  [
    "two dates 59 days apart",
    false,
    [{ dates: ["2027-01-14", "2027-03-14"] }],
    {},
  ],
  ["an exam in June, among daily rings", false, [daily, exam], {}],
  ["an exam that is switched off", false, [{ ...exam, enabled: false }], {}],
  ["an exam in three weeks", false, [{ dates: ["2027-02-01"] }], {}],
  ["a fortnight's pause", false, [daily], paused("2027-06-01", "2027-06-14")],
])(
  "where Android stops unused apps, %s warns: %s",
  async (_name, warns, alarms, stored) => {
    const { phone, wait } = await shownApp({
      alarms: alarms.map(anAlarm),
      ...stored,
    });
    const warnings = () =>
      screen.queryAllByText("A distant alarm may not ring");
    expect(warnings()).toHaveLength(0);
    await act(async () => phone.handset.setPermission("whileUnused", false));
    await wait(0);
    expect(warnings()).toHaveLength(Number(warns));
  },
);

test("the card offers I’m up in place of Skip once a guarded ring is near", async () => {
  const { phone, wait } = await listOf({ guarded: true });
  expect(button("Skip")).toBeOnTheScreen();
  await wait(30 * MINUTE_MS);
  expect(screen.queryByRole("button", { name: "Skip" })).toBeNull();
  await press("I’m up");
  expect(phone.session).toMatchObject({ mode: "early" });
  expect(phone.sound).toBeNull();
});

test("the card says when the wake-up check is, though its alarm is gone", async () => {
  const { phone, wait } = await listOf({ checkMinutes: 10, disposable: true });
  await wait(HOUR_MS);
  await act(() => phone.finishChain());
  await press("Done");
  expect(phone.alarms).toEqual([]);
  expect(screen.getByText("Wake-up check at 07:10")).toBeOnTheScreen();
});

test("the damage notice says what was lost, and stays until it is closed", async () => {
  const alarms = [anAlarm(), { id: "timeless" }, anAlarm({ volume: "loud" })];
  const { phone, wait } = await shownApp({ alarms });
  await wait(MINUTE_MS);
  expect(
    screen.getByText("1 alarm was lost. 1 alarm was repaired, so check it."),
  ).toBeOnTheScreen();
  await press("OK");
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(phone.stored("damage")).toEqual([]);
});

test("unread alarms are listed from the phone's copy, until they are read", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ label: "Gym" }), anAlarm({ enabled: false })],
  });
  const reads = jest.spyOn(phone.disk, "get").mockImplementation((key) => {
    if (key === "alarms") throw new Error("The disk is busy");
    return Map.prototype.get.call(phone.disk, key);
  });
  await phone.startApp();
  renderApp(phone);
  await tabsAtRest();
  expect(screen.getByText(/^Alarms that were on still ring/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Gym" })).toBeChecked();

  reads.mockRestore();
  await act(() => phone.advance(SECOND_MS));
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(screen.getAllByRole("switch")).toHaveLength(2);
});
