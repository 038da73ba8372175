import { act, fireEvent, screen } from "@testing-library/react-native";

import { guardedAlarmIdAtom } from "#/atoms/alarms";

import { anAlarm } from "../../fakes/records";
import { press, questing, shownApp } from "../../fakes/shownApp";
import {
  A_WALL,
  aThing,
  findThing,
  lookAt,
  looksRound,
} from "../../fakes/things";

const kettle = aThing("Kettle");
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const stored = ({ phone }) => JSON.parse(phone.disk.get("things") ?? "[]");
const percent = () => screen.getByRole("progressbar").props["aria-valuenow"];

async function atOwnThing(saved = {}) {
  const app = await shownApp({ alarms: [anAlarm()], ...saved });
  await press("Add alarm");
  await press("Add quest");
  await press(/Object/);
  await press(/Your own thing/, "radio");
  return app;
}

async function name(text, action) {
  fireEvent.changeText(screen.getByLabelText("Name"), text);
  await press(action);
}

async function sweep({ camera }, action, looks) {
  await press(action);
  await camera.showLooks(...looks);
}

async function atTheBed(saved = {}) {
  const app = await atOwnThing(saved);
  await sweep(app, "Start", looksRound("Kettle"));
  await name(" Kettle ", "Next");
  return app;
}

describe("teaching", () => {
  test("keeps only an embedding, once the bed has not passed, and puts it in the step", async () => {
    const app = await atTheBed();
    expect(stored(app)).toEqual([]);
    await sweep(app, "Check my bed", looksRound("bed"));
    expect(app.camera.view).toBeNull();
    await press("Done");
    shows("Find Kettle");
    await press("Save");

    const [thing] = stored(app);
    expect(Object.keys(thing).sort().join()).toBe(
      "createdAt,embedding,id,model,name",
    );
    expect(app.phone.alarms.flatMap(({ quests }) => quests)).toContainEqual(
      expect.objectContaining({ objectClass: "own", thingId: thing.id }),
    );
  });

  test("counts nothing before Start, nothing dark or plain, and a still view by half", async () => {
    const app = await atOwnThing();
    await app.camera.showLooks(...looksRound("floor"));
    await sweep(
      app,
      "Start",
      Array(30).fill(lookAt("Kettle", 0, { isDark: true })),
    );
    shows("Too dark");
    shows("Turn on a light or the torch");
    await app.camera.showLooks(...Array(30).fill(A_WALL));
    shows("Too plain");
    expect(percent()).toBe(0);

    await app.camera.showLooks(...Array(11).fill(lookAt("Kettle")));
    expect(percent()).toBe(50);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("asks for another thing if the bed passes, even at the last moment", async () => {
    const app = await atTheBed();
    await sweep(app, "Check my bed", [
      ...looksRound("bed", 11),
      ...looksRound("Kettle", 2),
    ]);
    shows("Your bed passes too");
    expect(stored(app)).toEqual([]);
    await press("Try another thing");
    shows("Pick one thing");
  });

  test("takes a plain bed, but not one that it cannot see", async () => {
    const app = await atTheBed();
    await sweep(
      app,
      "Check my bed",
      Array(30).fill({ ...A_WALL, isDark: true }),
    );
    expect(percent()).toBe(0);
    await app.camera.showLooks(...Array(12).fill(A_WALL));
    expect(stored(app)).toHaveLength(1);
  });

  test("loses nothing to a stalled camera, a slip on Close or a failed write", async () => {
    const app = await atTheBed();
    await app.camera.open();
    await app.camera.stall();
    await app.wait(5000);
    await press("Try again");
    await press("Close");
    await press("Keep editing");

    app.phone.handset.failWrites(true);
    await sweep(app, "Check my bed", looksRound("bed"));
    shows("Couldn’t save");
    app.phone.handset.failWrites(false);
    await press("Try again");
    expect(stored(app)).toMatchObject([{ name: "Kettle" }]);
  });

  test("gives the camera up to a real alarm, with no question", async () => {
    const { phone, camera } = await atTheBed();
    await camera.open();
    await act(() => phone.advanceTo("2027-01-11T07:00Z"));
    expect(camera.view).toBeNull();
    expect(screen.queryByText("Discard changes?", { hidden: true })).toBeNull();
  });

  test("is refused past 20 things", async () => {
    const things = Array.from({ length: 20 }, (_, at) => aThing(`Thing ${at}`));
    await atOwnThing({ things });
    expect(screen.getByRole("alert")).toHaveTextContent(/can know 20 things/);
    expect(screen.queryByText("Teach a new thing")).toBeNull();
  });
});

describe("a known thing", () => {
  const usedBy = (fields) => ({
    things: [kettle],
    alarms: [
      anAlarm({ label: "Work", quests: [findThing(kettle)], ...fields }),
    ],
  });

  test("is renamed by the rules for codes", async () => {
    const app = await atOwnThing({ things: [kettle, aThing("Café")] });
    await press("Options for Kettle");
    await press("Rename");
    await name("cafe\u0301", "Save");
    shows("Another thing has this name.");
    await name("Teapot", "Save");
    expect(stored(app)[0]).toEqual({ ...kettle, name: "Teapot" });
  });

  test("cannot be deleted while an alarm needs it, even one that is off", async () => {
    await atOwnThing(usedBy({ enabled: false }));
    await press("Options for Kettle");
    await press("Delete");
    shows(/It is used by .*Work/);
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });

  test("that is deleted under an open draft keeps the draft from being saved", async () => {
    const app = await atOwnThing({ things: [kettle] });
    await press(/^Kettle/, "radio");
    await press(/Your own thing/, "radio");
    await press("Options for Kettle");
    await press("Delete");
    await press("Delete");
    expect(stored(app)).toEqual([]);
    await press("Save");
    expect(app.phone.alarms).toHaveLength(1);
  });

  test("from another model is taught again, and keeps its name and its alarms", async () => {
    const app = await atOwnThing({ things: [{ ...kettle, model: "other" }] });
    await press(/^Kettle/, "radio");
    await sweep(app, "Start", looksRound("Kettle"));
    await sweep(app, "Check my bed", looksRound("bed"));
    expect(stored(app)).toEqual([{ ...kettle, embedding: expect.any(String) }]);
  });

  test("cannot be taught again to back out of a guarded alarm", async () => {
    const { phone, camera } = await atOwnThing(usedBy({ guarded: true }));
    await act(() => phone.advanceTo("2027-01-11T06:45Z"));
    await press("Options for Kettle");
    await press(/Teach it again/);
    expect(camera.view).toBeNull();
    expect(phone.store.get(guardedAlarmIdAtom)).toBe(phone.alarms[0].id);
  });
});

describe("in the morning", () => {
  test("only the thing itself passes, on two frames in a row", async () => {
    const { phone, camera } = await questing([findThing(kettle)], {
      things: [kettle],
    });
    shows("Find Kettle");
    await camera.showLooks(...looksRound("bed"), lookAt("Kettle"), {
      ...A_WALL,
      isDark: true,
    });
    shows("It’s dark. Try the torch");
    await camera.showLooks(lookAt("Kettle"));
    expect(phone.session.state).toBe("questing");
    await camera.showLooks(lookAt("Kettle"));
    expect(phone.session.state).toBe("dismissed");
  });

  test.each([
    ["is gone", []],
    ["was taught to another model", [{ ...kettle, model: "other" }]],
    ["is damaged", [{ ...kettle, embedding: "not numbers" }]],
  ])("a thing that %s becomes hard math", async (_, things) => {
    const { phone, camera } = await questing([findThing(kettle)], {
      things,
    });
    expect(phone.session.swap).toBe("targetGone");
    shows("0 of 5 correct");
    expect(camera.wasUsed).toBe(false);
  });
});
