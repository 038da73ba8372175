import { aCode, find, scan } from "../fakes/codes";
import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";
import { solve } from "./sleeper";

const findingACup = { alarms: [anAlarm({ quests: [find("cup")] })] };

test("check 7: a mug passes for a cup, with no request to another origin", async ({
  phone,
  page,
}) => {
  await phone.start(findingACup);
  await phone.startQuest();
  await expect(phone.text("Find a cup")).toBeVisible();

  const showMug = (confidence) =>
    phone.call("showLabels", [{ label: "Mug", confidence }]);
  for (const percent of [90, 58, 70]) {
    await showMug(percent / 100);
    await expect(
      page.getByRole("progressbar", { name: "Cup match" }),
    ).toContainText(`${percent}%`);
    expect((await phone.state()).sound).not.toBeNull();
  }
  await showMug(0.7);
  await expect(phone.text("Good morning")).toBeVisible();
  expect((await phone.state()).sound).toBeNull();
});

test("check 10: with the camera denied, hard math dismisses the alarm", async ({
  phone,
}) => {
  await phone.start(findingACup);
  await phone.call("setPermission", "camera", false);
  await phone.startQuest();
  await expect(phone.text("Camera access is off")).toBeVisible();

  for (let solved = 0; solved < 5; solved += 1) {
    await expect(phone.text(`${solved} of 5 correct`)).toBeVisible();
    await solve(phone);
  }
  await expect(phone.text("Good morning")).toBeVisible();
  expect((await phone.state()).sound).toBeNull();
  expect((await phone.stored("alarms"))[0].quests).toEqual(
    findingACup.alarms[0].quests,
  );
});

test("a camera that gives no frames becomes hard math, with a note", async ({
  phone,
}) => {
  const kitchen = aCode("Kitchen");
  await phone.start({
    qrCodes: [kitchen],
    alarms: [anAlarm({ quests: [scan(kitchen)] })],
  });
  await phone.call("stallCamera");
  await phone.startQuest();
  await expect(phone.text("Opening the camera")).toBeVisible();
  await phone.call("advance", 5000);
  await expect(phone.text("The camera didn’t open")).toBeVisible();
  await expect(phone.text("0 of 5 correct")).toBeVisible();
});

test("a camera that stalls after opening becomes hard math, but not before", async ({
  phone,
}) => {
  await phone.start(findingACup);
  await phone.startQuest();
  await expect(phone.text("Find a cup")).toBeVisible();
  await expect(phone.text("Opening the camera")).toBeHidden();
  await phone.call("advance", 30_000);
  await phone.call("showLabels", [{ label: "Cup", confidence: 0.42 }]);
  await expect(phone.text("42%")).toBeVisible();

  await phone.call("stallCamera");
  await phone.call("advance", 5000);
  await expect(phone.text("The camera stopped")).toBeVisible();
  await expect(phone.text("0 of 5 correct")).toBeVisible();
});

test("a camera that breaks part-way becomes hard math too", async ({
  phone,
}) => {
  await phone.start(findingACup);
  await phone.startQuest();
  await expect(phone.text("Find a cup")).toBeVisible();
  await phone.call("breakCamera");
  await expect(phone.text("0 of 5 correct")).toBeVisible();
  expect((await phone.state()).sound).not.toBeNull();
});
