import { findText, iconOf } from "#/features/quests/object/objectLook";
import { OBJECT_CLASSES } from "#/models/ObjectClass";

test("every object in the catalogue has an icon of its own", () => {
  const icons = [...OBJECT_CLASSES, { key: "unknown" }].map(iconOf);
  expect([...new Set(icons)]).toEqual(icons);
});

test("the prompt takes the right article", () => {
  expect(findText({ name: "Cup" })).toBe("Find a cup");
  expect(findText({ name: "Oven" })).toBe("Find an oven");
});

test("the catalogue has the six household objects", () => {
  expect(OBJECT_CLASSES.map(({ key }) => key)).toEqual(
    expect.arrayContaining([
      "cup",
      "bottle",
      "toothbrush",
      "sink",
      "toilet",
      "plant",
    ]),
  );
});
