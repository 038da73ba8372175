import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "#/core/time/units";
import {
  deleteAlarmAtom,
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { sunriseLight } from "#/features/ringing/services/sunriseLight";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";
import { button, press, renderApp } from "../../fakes/shownApp";

const withSunrise = (fields) => anAlarm({ preAlarmMinutes: 10, ...fields });
const light = (phone) => sunriseLight(phone.session, phone.handset.clock.now());

async function halfWayThrough(fields) {
  const phone = await FakePhone.started({ alarms: [withSunrise(fields)] });
  await phone.advanceTo("2027-01-11T06:55Z");
  return phone;
}

test.each([10, 20, 30])(
  "over %i minutes, light and sound rise together from near nothing",
  async (preAlarmMinutes) => {
    const phone = await FakePhone.started({
      alarms: [anAlarm({ preAlarmMinutes })],
    });
    await phone.advance((60 - preAlarmMinutes) * MINUTE_MS - 1);
    expect(phone.session).toBeNull();
    await phone.advance(1);
    expect(light(phone)).toMatchObject({ risen: 0, brightness: 0.01 });
    expect(phone.sound).toEqual({ kind: "pre", file: "sunrise", volume: 1 });

    for (let minute = 1; minute < preAlarmMinutes; minute += 1) {
      const before = { ...light(phone), ...phone.sound };
      await phone.advance(MINUTE_MS);
      expect(light(phone).risen).toBeCloseTo(minute / preAlarmMinutes);
      expect(light(phone).brightness).toBeGreaterThan(before.brightness);
      expect(phone.sound.volume).toBeGreaterThanOrEqual(before.volume);
    }
    expect(phone.sound.volume).toBeGreaterThan(30);
  },
);

test("the light stays in range when the clock is outside the lead time", async () => {
  const { session } = await halfWayThrough();
  const at = (iso) => sunriseLight(session, Date.parse(iso));
  expect(at("2027-01-11T06:40Z")).toMatchObject({ risen: 0, brightness: 0.01 });
  expect(at("2027-01-11T07:20Z")).toMatchObject({ risen: 1, brightness: 1 });
});

test("it hands over across midnight without leaving the lock screen", async () => {
  const phone = await FakePhone.started({
    alarms: [withSunrise({ hour: 0, minute: 5 })],
  });
  phone.handset.display.setLocked(true);
  await phone.advanceTo("2027-01-12T00:00Z");
  expect(light(phone).risen).toBe(0.5);

  const visibility = jest.fn();
  phone.handset.display.onVisibilityChange(visibility);
  await phone.advanceTo("2027-01-12T00:05Z");
  expect(phone.session.state).toBe("ringing");
  expect(phone.sound).toMatchObject({ kind: "main", volume: 80 });
  expect(phone.handset.display.foreground()).toBe("app");
  expect(visibility).not.toHaveBeenCalled();
});

test("after a reboot it resumes part-way", async () => {
  const phone = await halfWayThrough();
  phone.reboot(2 * MINUTE_MS);
  await phone.startApp();
  expect(light(phone).risen).toBeCloseTo(0.7);
  expect(phone.sound.kind).toBe("pre");
});

test("once silenced it stays so through a reboot, and the alarm still rings", async () => {
  const phone = await halfWayThrough();
  await phone.send({ type: "sunriseTapped" });
  phone.reboot();
  await phone.startApp();
  expect([phone.session, phone.sound]).toEqual([null, null]);
  await phone.advanceTo("2027-01-11T07:00Z");
  expect(phone.session.state).toBe("ringing");
});

test("it is silent for a vibration-only alarm", async () => {
  const phone = await halfWayThrough({ volume: 0 });
  expect(phone.session.state).toBe("pre");
  expect(phone.sound.volume).toBe(0);
});

test.each([
  ["disabling", switchAlarmAtom],
  ["deleting", deleteAlarmAtom],
])("%s the alarm ends it", async (_, action) => {
  const phone = await halfWayThrough();
  await phone.act(action, phone.session.alarmId, false);
  expect([phone.session, phone.sound]).toEqual([null, null]);
});

test("it is skipped for an alarm saved inside its lead time", async () => {
  const phone = await FakePhone.started({ now: "2027-01-11T06:55Z" });
  await phone.act(saveAlarmAtom, withSunrise());
  await phone.advance(MINUTE_MS);
  expect([phone.session, phone.sound]).toEqual([null, null]);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("it is skipped while another alarm rings", async () => {
  const earlier = anAlarm({ hour: 6, minute: 45 });
  const phone = await FakePhone.started({ alarms: [earlier, withSunrise()] });
  await phone.advanceTo("2027-01-11T06:55Z");
  expect(phone.session).toMatchObject({
    alarmId: earlier.id,
    state: "ringing",
  });
  await phone.finishChain();
  expect(phone.sound).toBeNull();
});

describe("the screen", () => {
  test("moves on once a second, and gives the brightness back at the ring", async () => {
    const phone = await halfWayThrough({ label: "Gym" });
    const { display } = phone.handset;
    renderApp(phone);
    expect(screen.getByText("Gym rings in 5 min")).toBeOnTheScreen();
    expect(display.brightness).toBe(light(phone).brightness);

    const setBrightness = jest.spyOn(display, "setBrightness");
    for (let step = 0; step < 12; step += 1)
      await act(() => phone.advance(250));
    expect(setBrightness).toHaveBeenCalledTimes(3);
    expect(display.brightness).toBe(light(phone).brightness);

    await act(() => phone.advanceTo("2027-01-11T07:00Z"));
    expect(button("Start quest")).toBeOnTheScreen();
    expect(display.brightness).toBeNull();
  });

  test("a tap gives the brightness back", async () => {
    const phone = await halfWayThrough();
    renderApp(phone);
    await press(/Tap to silence/);
    expect(phone.handset.display.brightness).toBeNull();
    expect(phone.sound).toBeNull();
  });
});
