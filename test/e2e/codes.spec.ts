import { readFile } from "node:fs/promises";

import { FIRST_SETTINGS } from "#/models/Settings";

import { aCode, scan } from "../fakes/codes";
import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

const kitchen = aCode("Kitchen");

async function openCode(phone, name) {
  await phone.page.getByRole("tab", { name: "QR Codes" }).click();
  await phone.text(name).click();
}

async function downloaded(phone, button) {
  const [file] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.tap(button),
  ]);
  const buffer = await readFile(await file.path());
  return { name: file.suggestedFilename(), mimeType: "image/png", buffer };
}

/** Holds a picture file, or one of the panel's subjects, before the camera. */
async function pointAt(page, subject) {
  const controls = page.getByRole("button", { name: "Phone controls" });
  await controls.click();
  await (typeof subject === "string"
    ? page.getByLabel("Point at").selectOption({ label: subject })
    : page.getByLabel("Picture file").setInputFiles(subject));
  await controls.click();
}

/** The distinct colours in each [x, y, width, height] of a picture. */
function coloursIn(page, { buffer }, areas) {
  return page.evaluate(
    async ([base64, boxes]) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const pen = new OffscreenCanvas(image.width, image.height).getContext(
        "2d",
      );
      pen.drawImage(image, 0, 0);
      return boxes.map((box) =>
        [
          ...new Set(new Uint32Array(pen.getImageData(...box).data.buffer)),
        ].sort(),
      );
    },
    [buffer.toString("base64"), areas],
  );
}

test("check 5: a wrong code leaves it ringing, and the shared picture stops it", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.tap("Add alarm");
  await phone.field("Label").fill("Early shift");
  await phone.tap("Add quest");
  await phone.text("Walk to a code you printed").click();
  await phone.tap("New code");
  await phone.tap(/^Make one to print/);
  await phone.field("Name").fill("Kitchen");
  await phone.tap("Create");
  const printout = await downloaded(phone, "Share");
  await phone.call("press", "back");
  await expect(phone.field("Label")).toHaveValue("Early shift");
  await phone.tap("Remove Simple");
  await phone.tap("Save");

  await phone.startQuest();
  await expect(phone.text("Scan Kitchen")).toBeVisible();
  await phone.call("showCode", aCode("Hall").payload);
  await expect(phone.text("Wrong code")).toBeVisible();
  expect((await phone.state()).sound).toEqual({ kind: "main", volume: 80 });

  await pointAt(page, printout);
  await expect(phone.text("Good morning")).toBeVisible();
  expect((await phone.state()).sound).toBeNull();
});

test("check 6: a code in use cannot be deleted, and the message names its users", async ({
  phone,
  page,
}) => {
  const quests = [scan(kitchen)];
  await phone.start({
    qrCodes: [kitchen],
    alarms: [
      anAlarm({ label: "Early shift", quests }),
      anAlarm({ hour: 9, enabled: false, quests }),
      anAlarm({ label: "Nap" }),
    ],
    settings: {
      ...FIRST_SETTINGS,
      onboardingDone: true,
      defaultQuests: quests,
    },
  });
  await openCode(phone, "Used by Early shift, 09:00 and the default chain");
  await phone.tap("Delete");

  const refusal = page.getByRole("dialog", { name: "This code is in use" });
  await expect(refusal).toContainText(
    "Early shift, 09:00 and the default chain",
  );
  await expect(refusal.getByRole("button", { name: "Delete" })).toHaveCount(0);
  await phone.tap("OK");
  expect(await phone.stored("qrCodes")).toEqual([kitchen]);
});

test("a code is made, renamed and, after a question, deleted", async ({
  phone,
  page,
}) => {
  await phone.start();
  await openCode(phone, "New code");
  await phone.tap(/^Make one to print/);
  await phone.field("Name").fill("x".repeat(31));
  await phone.tap("Create");
  await expect(phone.text("Keep the name to 30 characters.")).toBeVisible();
  await phone.field("Name").fill(" Hall ");
  await page.keyboard.press("Enter");

  await phone.tap("Rename");
  const [made] = await phone.stored("qrCodes");
  expect(made).toMatchObject({
    name: "Hall",
    payload: expect.stringMatching(/^wq:[0-9a-f]{32}$/),
  });
  const name = "<b>{{name}}</b>";
  await phone.field("Name").fill(name);
  await phone.tap("Save");

  async function answerDelete(answer) {
    await phone.tap("Delete");
    await page
      .getByRole("dialog", { name: `Delete ${name}?` })
      .getByRole("button", { name: answer })
      .click();
  }
  await answerDelete("Cancel");
  await phone.call("failWrites", true);
  await answerDelete("Delete");
  await expect(phone.text("Couldn’t save")).toBeVisible();
  expect(await phone.stored("qrCodes")).toEqual([{ ...made, name }]);

  await phone.call("failWrites", false);
  await answerDelete("Delete");
  await expect(phone.text("No codes yet")).toBeVisible();
  expect(await phone.stored("qrCodes")).toEqual([]);
});

test("the printout is pure black on white, with a quiet zone and room for the widest name", async ({
  phone,
  page,
}) => {
  const widest = aCode("W".repeat(30));
  await phone.start({ qrCodes: [widest] });
  await openCode(phone, widest.name);
  const printout = await downloaded(phone, "Print");

  const [BLACK, WHITE] = [0xff000000, 0xffffffff];
  const [code, name, ...margins] = await coloursIn(page, printout, [
    [150, 150, 870, 870],
    [0, 1150, 1170, 80],
    [0, 0, 1170, 150],
    [0, 0, 150, 1140],
    [1020, 0, 150, 1140],
    [0, 1020, 1170, 120],
    [0, 1140, 40, 264],
    [1130, 1140, 40, 264],
  ]);
  expect(code).toEqual([BLACK, WHITE]);
  expect(name).toContain(BLACK);
  expect(margins).toEqual(Array(6).fill([WHITE]));
});

test("a barcode scanned from a QR step stops the alarm", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.tap("Add alarm");
  await phone.tap("Add quest");
  await phone.text("Walk to a code you printed").click();
  await phone.tap("New code");
  await phone.tap(/^Scan something you own/);
  await pointAt(page, "Shampoo barcode");
  const naming = page.getByRole("dialog", { name: "Code scanned" });
  await naming.getByRole("textbox").fill("Shampoo");
  await naming.getByRole("button", { name: "Save" }).click();
  await pointAt(page, "Nothing");
  await phone.tap("Remove Simple");
  await phone.tap("Save");
  expect(await phone.stored("qrCodes")).toMatchObject([
    { payload: "2001234567893", format: "ean-13" },
  ]);

  await phone.startQuest();
  await expect(phone.text("Scan Shampoo")).toBeVisible();
  await pointAt(page, "Shampoo barcode");
  await expect(phone.text("Good morning")).toBeVisible();
});

test("an old printout is scanned in, printed again and tested", async ({
  phone,
  page,
}) => {
  await phone.start();
  await openCode(phone, "New code");
  await phone.tap(/^Scan something you own/);
  await expect(phone.text("Aim at any barcode")).toBeVisible();
  for (let reads = 0; reads < 3; reads += 1) {
    await phone.call("showCode", kitchen.payload);
  }
  await phone.field("Name").fill("Kitchen");
  await phone.tap("Save");
  const printout = await downloaded(phone, "Print");

  await phone.tap("Test the printout");
  await expect(phone.text("Scan Kitchen")).toBeVisible();
  await phone.call("showCode", aCode("Hall").payload);
  await expect(phone.text("Wrong code")).toBeVisible();
  await pointAt(page, printout);
  await expect(phone.text("The printout works")).toBeVisible();
});
