import { readdirSync, readFileSync } from "node:fs";

import font from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";

import { GLYPHS } from "#/ui/glyphs";

test("each icon has the code that the installed font gives it", () => {
  expect(font).toMatchObject(GLYPHS);
});

test("each icon is in use", () => {
  const source = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((path) => /(?<!glyphs)\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, "utf8"))
    .join();
  const names = Object.keys(GLYPHS);
  expect(names.filter((name) => !source.includes(`"${name}"`))).toEqual([]);
});
