import { readFileSync } from "node:fs";

import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

import { aCode, find, scan } from "../fakes/codes";
import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

test.use({ viewport: { width: 1200, height: 900 } });

test("the panel points the camera at codes and objects", async ({
  phone,
  page,
}) => {
  const [kitchen, hall] = [aCode("Kitchen"), aCode("Hall")];
  const requested = [];
  page.on("request", (request) => requested.push(request.url()));
  await phone.start({
    qrCodes: [kitchen, hall],
    alarms: [anAlarm({ quests: [scan(kitchen), scan(hall), find("cup")] })],
  });
  await phone.ring();
  await expect(phone.button("Start quest")).toBeVisible();
  expect(requested.filter((url) => /zxing|tflite/i.test(url))).toEqual([]);
  await phone.tap("Start quest");

  await page.getByRole("button", { name: "Wrong QR" }).click();
  await expect(phone.text("Wrong code")).toBeVisible();
  await page.getByRole("button", { name: "Right QR" }).click();
  await expect(phone.text("Scan Hall")).toBeVisible();
  await expect(phone.text("Wrong code")).toBeHidden();

  await page.getByLabel("Point at").selectOption("Code: Hall");
  await expect(phone.text("Find a cup")).toBeVisible();
  await page.getByLabel("Point at").selectOption("Cup (scripted)");
  await expect(phone.button("Done")).toBeVisible();
});

test("a picture's barcode is read as the phone would read it", async ({
  phone,
  page,
}) => {
  const wasmBinary = readFileSync(
    require.resolve("zxing-wasm/writer/zxing_writer.wasm"),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const qrCodes = [
    { ...aCode("EAN13"), format: "ean-13", payload: "4006381333931" },
    { ...aCode("UPCA"), format: "upc-a", payload: "036000291452" },
    { ...aCode("UPCE"), format: "upc-e", payload: "01234565" },
    aCode("QRCode"),
  ];
  await phone.start({
    qrCodes,
    alarms: [anAlarm({ quests: qrCodes.map(scan) })],
  });
  await phone.startQuest();

  for (const { name, payload } of qrCodes) {
    await expect(phone.text(`Scan ${name}`)).toBeVisible();
    const { image } = await writeBarcode(payload, { format: name, scale: 3 });
    await page.getByLabel("Picture file").setInputFiles({
      name: "code.png",
      mimeType: "image/png",
      buffer: Buffer.from(await image.arrayBuffer()),
    });
  }
  await expect(phone.button("Done")).toBeVisible();
});

test("a drawn kettle is taught, and only it stops the alarm", async ({
  phone,
  page,
}) => {
  test.slow();
  const pointAt = (subject) =>
    page.getByLabel("Point at").selectOption(subject);
  await phone.start({
    alarms: [anAlarm({ label: "Work", quests: [find("cup")] })],
  });
  await phone.text("Work").last().click();
  await page.getByRole("radio", { name: "Your own thing" }).click();

  await phone.tap("Start");
  await expect(phone.text("Too plain")).toBeVisible();
  await pointAt("A dark room");
  await expect(phone.text("Too dark")).toBeVisible();
  await pointAt("Kettle (to teach)");
  await phone.field("Name").fill("Kettle");
  await phone.tap("Next");
  await pointAt("Bed");
  await phone.tap("Check my bed");
  await phone.tap("Done");
  await phone.tap("Save");
  await expect(phone.button("Add alarm")).toBeVisible();

  await phone.kill();
  await phone.startQuest();
  await expect(phone.text("Find Kettle")).toBeVisible();
  await pointAt("Cup (scripted)");
  await page.waitForTimeout(2200);
  expect((await phone.state()).sound).not.toBeNull();
  await pointAt("Kettle (to teach)");
  await expect(phone.text("Good morning")).toBeVisible();
});

test("the panel names a file that is not a picture", async ({
  phone,
  page,
}) => {
  await phone.start();
  await page.getByLabel("Picture file").setInputFiles({
    name: "notes.png",
    mimeType: "image/png",
    buffer: Buffer.from("Buy milk"),
  });
  await expect(page.getByText("notes.png is not a picture")).toBeVisible();
});
