import { test } from "node:test";

import { BundlePhone } from "./BundlePhone";
import { readBundle } from "./runtime/Engine";

const bundle = readBundle();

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
    phone.putDown();
  });
}
