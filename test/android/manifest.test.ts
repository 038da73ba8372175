import { readFileSync } from "node:fs";

import { scripts } from "../../package.json";

const read = (path) =>
  readFileSync(`android/app/${path}`, "utf8").replace(/<!--.*?-->/gs, "");

const manifestOf = (build) => read(`src/${build}/AndroidManifest.xml`);

/** Each whole element of this kind. */
const elements = (kind, xml = manifestOf("main")) =>
  xml.match(new RegExp(`<${kind}\\b[^>]*?(/>|>.*?</${kind}>)`, "gs")) ?? [];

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
  "QUICKBOOT_POWERON",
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
  "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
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

test("only the guarded entry takes a voice assistant's request", () => {
  const takers = ["activity", "activity-alias", "receiver", "service"]
    .flatMap((kind) => elements(kind))
    .filter((component) => component.includes("action.SET_ALARM"));
  expect(takers).toEqual([expect.stringContaining(tagOf("SetAlarmActivity"))]);
  expect(tagOf("SetAlarmActivity")).toContain('exported="true"');
  expect(tagOf("SetAlarmActivity")).toContain(
    'android:permission="com.android.alarm.permission.SET_ALARM"',
  );
});

test("no other app can dismiss or snooze an alarm, or reach a ring", () => {
  expect(manifestOf("main")).not.toMatch(/DISMISS|SNOOZE/);
  expect(manifestOf("main").match(/<[^<]*exported="true"[^>]*>/g)).toEqual(
    ["MainActivity", "SetAlarmActivity"].map((name) => tagOf(name)),
  );
});

test("a change of language restarts no screen, and reaches the channels", () => {
  const [, handled] = tagOf("MainActivity").match(/configChanges="(.*?)"/);
  expect(handled.split("|")).toEqual(
    expect.arrayContaining(["locale", "layoutDirection"]),
  );
  expect(manifestOf("main")).toContain('localeConfig="@xml/locales"');
  expect(elements("receiver")[0]).toContain("action.LOCALE_CHANGED");
});

test("a transfer carries the stored data and own sounds, and the cloud nothing", () => {
  const rules = read("src/main/res/xml/data_extraction_rules.xml");
  const [cloud, transfer] = ["cloud-backup", "device-transfer"].map(
    (kind) => elements(kind, rules)[0],
  );
  expect(elements("include", transfer)).toEqual([
    '<include domain="database" path="." />',
    '<include domain="device_file" path="sounds/" />',
  ]);
  expect(elements("include", cloud)).toEqual([]);
  expect(manifestOf("main")).toContain('allowBackup="false"');
});

test("`npm run android` installs a release with the debug key, and no other release has it", () => {
  const [, mode] = scripts.android.match(/--mode (\w+)/);
  const [, types, sources] = read("build.gradle").split(
    /buildTypes \{|sourceSets \{/,
  );
  const block = (name, text) => text.match(`${name} \\{([^}]*)`)[1];

  expect(block(mode, types)).toContain("initWith buildTypes.release");
  expect(block(mode, types)).toContain("signingConfigs.debug");
  expect(block(mode, sources)).toContain("src/release/AndroidManifest.xml");
  expect(block("release", types)).not.toContain("debug");
});

test("an Arabic phone lays Roust's English out from left to right", () => {
  expect(tagOf("MainApplication")).toContain('supportsRtl="false"');
});
