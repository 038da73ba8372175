import { savedAtom } from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import { DAY_MS } from "#/core/time/units";
import { readBackup } from "#/features/backup/services/backupFile";
import { restoration } from "#/features/backup/services/restoration";
import { definitionOf } from "#/models/Alarm";

import { aCode } from "../../fakes/codes";
import { anAlarm, DAILY } from "../../fakes/records";
import { BackupPhone, edited, FROZEN } from "./BackupPhone";

/** Six weeks after the frozen backup: Sunday evening in New York. */
const LATER = { now: "2027-02-22T01:00:00Z", zone: "America/New_York" };
const [KITCHEN] = JSON.parse(FROZEN).qrCodes;

const many = (length, make) => Array.from({ length }, (_, n) => make(n));
const alarmOf = (phone, id) => phone.alarms.find((alarm) => alarm.id === id);

function outcomeOn({ store, handset: { clock } }, text = FROZEN) {
  return restoration(
    readBackup(text),
    store.get(savedAtom),
    clock.now(),
    clock,
  );
}

describe("Back up", () => {
  test("holds a one-off's date, but no other scheduling state and no nap", async () => {
    const nap = anAlarm({
      purpose: "nap",
      nextTriggerAt: "2027-01-11T06:20:00.000Z",
    });
    const phone = await BackupPhone.started({ alarms: [anAlarm(), nap] });
    const text = await phone.backUp();

    expect(phone.files.saved.name).toBe("roust-backup-2027-01-11.json");
    expect(JSON.parse(text).alarms).toMatchObject([{ onceOn: "2027-01-11" }]);
    expect(text).not.toMatch(/nextTriggerAt|nextLocal|nativeRequestIds|saveId/);
    expect(phone.stored("settings").backedUpAt).toBe(
      "2027-01-11T06:00:00.000Z",
    );
  });

  test.each([
    ["backs out", async () => false, null],
    [
      "has no space",
      () => Promise.reject(new Error("ENOSPC")),
      expect.objectContaining({ isError: true }),
    ],
  ])("is not noted as made if the user %s", async (_, saveJson, toast) => {
    const phone = await BackupPhone.started();
    phone.files.saveJson = saveJson;
    await phone.backUp();
    expect(phone.store.get(toastAtom)).toEqual(toast);
    expect(phone.stored("settings").backedUpAt).toBeUndefined();
  });

  test("is refused while the alarms cannot be read", async () => {
    const phone = new BackupPhone({ alarms: [anAlarm()] });
    phone.disk.get = () => {
      throw new Error("EIO");
    };
    await phone.startApp();
    expect(await phone.backUp()).toBeUndefined();
    expect(phone.store.get(toastAtom).text).toMatch(/no backup was made/);
  });
});

describe("Restore", () => {
  test("weeks later and in another zone, arms the right next rings and nothing else", async () => {
    const phone = await BackupPhone.started(LATER);
    await phone.restore(FROZEN);

    expect(phone.armed().sort()).toEqual([
      "2027-02-22T10:00Z", // The rotation's second day.
      "2027-02-23T13:00Z", // Work skips Monday, and Tuesday is moved to 08:00.
      "2027-03-01T12:15Z", // The exam that is still to come.
    ]);
    expect(phone.armed("pre")).toEqual(["2027-02-23T12:50Z"]);
    expect(alarmOf(phone, "flight").enabled).toBe(false);
    expect(phone.session).toBeNull();
    expect(phone.journal).toEqual(JSON.parse(FROZEN).mornings);
    expect(phone.stored("settings")).toMatchObject(JSON.parse(FROZEN).settings);
  });

  test.each([
    ["2027-01-12T04:14:00Z", ["2027-01-12T04:15Z"]],
    ["2027-01-12T04:16:00Z", []],
  ])("at %s, a one-off for 04:15 arms %j", async (now, armed) => {
    for (const onceOn of ["2027-01-12", undefined]) {
      const phone = await BackupPhone.started({ now });
      await phone.restore(
        edited((file) => (file.alarms = [{ ...file.alarms[2], onceOn }])),
      );
      expect(phone.armed()).toEqual(armed);
      expect(phone.session).toBeNull();
    }
  });

  test("takes no scheduling state from a file, and no morning counts as rung", async () => {
    const phone = await BackupPhone.started({ now: "2027-01-11T06:25:00Z" });
    await phone.restore(
      edited((file) => {
        const saveId = "old";
        file.alarms = [
          { ...file.alarms[0], saveId, nextTriggerAt: "2027-01-08T06:30:00Z" },
        ];
        Object.assign(file.mornings[2], {
          saveId,
          outcome: "early",
          seenAt: "2027-01-11T05:20:00Z",
        });
      }),
    );
    expect(phone.armed()).toEqual(["2027-01-11T06:30Z"]);
    expect(phone.journal).toHaveLength(3);
  });

  test("a file without the newer fields takes their defaults", async () => {
    const alarm = definitionOf(anAlarm({ repeatDays: DAILY }));
    const text = JSON.stringify({ app: "roust", version: 1, alarms: [alarm] });
    const phone = await BackupPhone.started();
    await phone.restore(text);

    expect(readBackup(text)).toMatchObject({ lost: 0, mended: 0, things: [] });
    expect(JSON.parse(await phone.backUp()).alarms).toEqual([alarm]);
    expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  });

  test("keeps what is here, settings included, and renames a clashing code", async () => {
    const mine = aCode("KITCHEN");
    const phone = await BackupPhone.started({
      ...LATER,
      alarms: [anAlarm({ id: "work", label: "Mine" })],
      qrCodes: [mine],
    });
    const [before, settings] = [phone.alarms[0], phone.stored("settings")];
    expect(outcomeOn(phone)).toMatchObject({
      tallies: { alarms: { alreadyHere: 1 } },
      renamed: [{ from: "Kitchen", to: "Kitchen 2" }],
      soundsToAdd: ["Brass band"],
    });
    await phone.restore(FROZEN);

    expect(phone.alarms[0]).toEqual(before);
    expect(phone.stored("settings")).toEqual(settings);
    expect(phone.stored("qrCodes").slice(0, 2)).toEqual([
      mine,
      { ...KITCHEN, name: "Kitchen 2" },
    ]);

    const disk = new Map(phone.disk);
    await phone.restore(FROZEN);
    expect(phone.disk).toEqual(disk);
  });

  test("a printout that was scanned again here stays one code", async () => {
    const again = { ...aCode("Fridge"), payload: KITCHEN.payload };
    const phone = await BackupPhone.started({ qrCodes: [again] });
    await phone.restore(FROZEN);
    expect(phone.stored("qrCodes").map(({ name }) => name)).toEqual([
      "Fridge",
      "Shampoo",
    ]);
    expect(alarmOf(phone, "work").quests[0].qrCodeId).toBe(again.id);
    expect(phone.stored("settings").defaultQuests[1].qrCodeId).toBe(again.id);
  });

  test("old mornings take their place before this phone's own", async () => {
    const phone = await BackupPhone.started({
      ...LATER,
      alarms: [anAlarm({ label: "Here" })],
    });
    await phone.advance(DAY_MS);
    await phone.restore(FROZEN);
    expect(phone.journal.map(({ label }) => label)).toEqual([
      "Work",
      "Work",
      "Work",
      "Here",
    ]);
  });

  test("counts what is past a limit, and keeps the newest mornings", async () => {
    const phone = await BackupPhone.started({
      alarms: many(199, () => anAlarm({ enabled: false })),
      qrCodes: many(100, (n) => aCode(`Code ${n}`)),
    });
    const text = edited((file) => {
      file.mornings = many(1002, (n) => ({ ...file.mornings[0], id: `m${n}` }));
    });
    const { tallies, saved, orphanedSteps } = outcomeOn(phone, text);

    expect(tallies).toMatchObject({
      alarms: { pastLimit: 4 },
      codes: { pastLimit: 2 },
      mornings: { pastLimit: 2 },
    });
    expect(orphanedSteps).toBe(1);
    expect(saved.alarms).toHaveLength(200);
    expect(saved.journal.at(-1).id).toBe("m1001");
  });

  test("a bad record costs only itself, and a bad field only that field", async () => {
    const text = edited(({ alarms }) => {
      alarms[0].volume = "loud";
      alarms[1].hour = 25;
      alarms[2].soundId = "x".repeat(100_000);
      alarms[3].label = "e\u0301".repeat(50);
    });
    const phone = await BackupPhone.started();
    await phone.restore(text);
    expect(readBackup(text)).toMatchObject({
      lost: 2,
      lostNames: ["Frühschicht ☀️", "Flight"],
      mended: 1,
    });
    expect(phone.alarms).toMatchObject([
      { id: "work", volume: 80 },
      { label: "é".repeat(40) },
      { id: "run" },
    ]);
  });

  test.each(["qrCodes", "things", "settings", "journal", "alarms"])(
    "a failed write of %s leaves no alarm without its code, and a second try completes it",
    async (failing) => {
      const phone = await BackupPhone.started(LATER);
      phone.disk.set = (key, value) => {
        if (key === failing) throw new Error("ENOSPC");
        Map.prototype.set.call(phone.disk, key, value);
      };
      await expect(phone.restore(FROZEN)).rejects.toThrow("ENOSPC");
      expect(phone.armed()).toEqual([]);
      expect(phone.disk.has("alarms")).toBe(false);

      delete phone.disk.set;
      await phone.restore(FROZEN);
      const untroubled = await BackupPhone.started(LATER);
      await untroubled.restore(FROZEN);
      expect(await phone.backUp()).toBe(await untroubled.backUp());
      expect(phone.armed()).toEqual(untroubled.armed());
    },
  );
});

describe("A chosen file", () => {
  test.each([
    ["a byte-order mark", `\uFEFF${FROZEN}`],
    ["CRLF", FROZEN.replaceAll("\n", "\r\n")],
    ["no spaces", edited(() => {})],
    [
      "fields from a later release",
      edited((file) => (file.alarms[0].colour = "red")),
    ],
  ])("reads the same with %s", (_, text) => {
    expect(readBackup(text)).toEqual(readBackup(FROZEN));
    expect(readBackup(text)).toMatchObject({ lost: 0, mended: 0 });
  });

  test.each([
    ["empty", " \n"],
    ["damaged", FROZEN.slice(0, 900)],
    ["damaged", `// Mine\n${FROZEN}`],
    ["damaged", edited((file) => (file.version = "one"))],
    ["tooMany", edited((file) => (file.alarms = Array(1e6).fill({})))],
    ["notBackup", '{"version":1,"alarms":[]}'],
    ["notBackup", "\x89PNG\r\n"],
    ["notBackup", "[".repeat(200_000)],
    ["newer", edited((file) => (file.version = 2))],
  ])("is refused as %s", (refusal, text) => {
    expect(readBackup(text)).toBe(refusal);
  });

  test("past the limit is refused unread, or as it is read if its size is unknown", async () => {
    const phone = await BackupPhone.started();
    const atLimit = edited((file) => (file.alarms = [])).padEnd(
      10 * 1024 * 1024,
    );
    expect(await phone.open(`${atLimit} `)).toBe("tooLarge");
    expect(phone.files.reads).toBe(0);
    expect(await phone.open(`${atLimit} `, null)).toBe("tooLarge");
    expect(await phone.open(atLimit)).toMatchObject({ alarms: [] });
  });
});
