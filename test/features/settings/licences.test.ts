import licences from "#/features/settings/licences.json";

import { dependencies } from "../../../package.json";

const credits = Object.assign({}, ...licences.map((group) => group.credits));

test("every dependency is credited (if not, run `npm run licences`)", () => {
  expect(Object.keys(dependencies).filter((name) => !credits[name])).toEqual(
    [],
  );
});

test("build tools are left out, and the file stays small", () => {
  expect(credits).not.toHaveProperty("metro");
  expect(credits).not.toHaveProperty("@babel/core");
  expect(JSON.stringify(licences).length).toBeLessThan(40_000);
});
