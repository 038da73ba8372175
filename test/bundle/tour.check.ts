import "./tour/evening";
import "./tour/languages";
import "./tour/morning";

import assert from "node:assert/strict";
import { test } from "node:test";

import { unvisited } from "./tour/scenario";

test("the tour leaves no component out", () => {
  assert.deepEqual([...unvisited], []);
});
