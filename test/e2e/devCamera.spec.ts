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
  expect(requested.filter((url) => /jsqr|tflite/i.test(url))).toEqual([]);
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
