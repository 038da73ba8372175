import { act, screen, within } from "@testing-library/react-native";

import { t } from "#/core/i18n";

import { anAlarm, hold } from "../../fakes/records";
import { button, press, shownApp } from "../../fakes/shownApp";
import { math } from "../../fakes/steps";

test("the list runs by time of day, whatever is on or rings next", async () => {
  await shownApp({
    alarms: [
      anAlarm({ label: "Tea", hour: 14 }),
      anAlarm({ label: "Class", minute: 30 }),
      anAlarm({ label: "Gym", enabled: false }),
      anAlarm({ label: "Shift", hour: 5 }),
    ],
  });
  expect(
    screen
      .getAllByText(/^(Tea|Class|Gym|Shift)$/)
      .map(({ props }) => props.children),
  ).toEqual(["Shift", "Gym", "Class", "Tea"]);
});

test("the row and the editor follow the phone's clock and week", async () => {
  const { phone } = await shownApp({
    alarms: [
      anAlarm({
        label: "Gym",
        hour: 19,
        repeatDays: [0, 3],
        quests: [hold(), math()],
      }),
    ],
  });
  const row = within(button(/Gym/));
  expect(row.getByLabelText("Simple, Math")).toBeOnTheScreen();
  expect(button(/Gym/)).toHaveTextContent(/19:00.*Sun, Wed/);

  phone.handset.memory.firstWeekday = 1;
  await act(async () => phone.handset.changeClock({ uses24Hours: false }));
  expect(button(/Gym/)).toHaveTextContent(/7:00\sPM.*Wed, Sun/);

  await press("Add alarm");
  expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Monday");
  expect(screen.getByRole("radio", { name: "AM" })).toBeChecked();
});

test("a row says that the phone refused its request", async () => {
  const { phone } = await shownApp();
  jest
    .spyOn(phone.handset.scheduler, "scheduleExact")
    .mockRejectedValue(new Error());
  await press("Add alarm");
  await press("Save");
  expect(screen.getByText(t("alarms.refused"))).toBeOnTheScreen();
});

test.each([
  ["an alarm", (phone) => phone.advanceTo("2027-01-11T07:00Z")],
  ["leaving the app", async ({ handset }) => handset.press("home")],
])("%s ends a sound that is being listened to", async (_, interrupt) => {
  const { phone } = await shownApp({ alarms: [anAlarm()] });
  await press("Add alarm");
  await press(/Pulse/);
  await press(t("sounds.listen", { name: "Siren" }));
  expect(phone.auditioned).toEqual({ soundId: "siren", volume: 80 });

  await act(() => interrupt(phone));
  expect(phone.auditioned).toBeNull();
});
