import { readFileSync } from "node:fs";

const manifestOf = (build) =>
  readFileSync(`android/app/src/${build}/AndroidManifest.xml`, "utf8").replace(
    /<!--.*?-->/gs,
    "",
  );

/** The opening tag of the element whose name ends like this. */
const tagOf = (name, build = "main") =>
  manifestOf(build).match(`<[^<]*android:name="[\\w.]*\\.${name}"[^>]*>`)?.[0];

test.each(["RearmReceiver", "RingService", "WakeActivity"])(
  "%s runs before the first unlock",
  (name) => expect(tagOf(name)).toContain('directBootAware="true"'),
);

test.each([
  "BOOT_COMPLETED",
  "LOCKED_BOOT_COMPLETED",
  "MY_PACKAGE_REPLACED",
  "TIME_SET",
  "TIMEZONE_CHANGED",
  "SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
])("alarms are armed again on %s", (action) => {
  const [receiver] = manifestOf("main").match(/RearmReceiver.*?<\/receiver>/s);
  expect(receiver).toContain(`.${action}"`);
});

test.each([
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "USE_EXACT_ALARM",
  "USE_FULL_SCREEN_INTENT",
  "VIBRATE",
  "WAKE_LOCK",
])("the app asks for %s", (permission) => {
  expect(tagOf(permission)).toMatch(/^<uses-permission (?!.*"remove")/s);
});

test("an alarm turns the screen on, over the lock screen", () => {
  expect(tagOf("WakeActivity")).toContain('showWhenLocked="true"');
  expect(tagOf("WakeActivity")).toContain('turnScreenOn="true"');
});

test("a release cannot go online, whatever its libraries ask for", () => {
  expect(tagOf("INTERNET", "release")).toContain('tools:node="remove"');
});
