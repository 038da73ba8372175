import { test } from "node:test";

import { BundlePhone } from "../BundlePhone";
import { readBundle } from "../runtime/Engine";

const bundle = readBundle();

/** The app's components that no scenario has loaded yet. */
export const unvisited = new Set(
  bundle.paths.filter((path) => /^src\/.*\.tsx$/.test(path)),
);

/** A test that starts with the app open. `given` is `BundlePhone`'s options. */
export function scenario(
  title: string,
  given: object,
  steps: (phone: BundlePhone) => Promise<void>,
): void {
  test(title, async () => {
    const phone = new BundlePhone(bundle, given);
    await phone.open();
    await steps(phone);
    phone.app.engine.loaded.forEach((path) => unvisited.delete(path));
    phone.putDown();
  });
}
