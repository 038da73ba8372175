import { expect, test as base } from "@playwright/test";

import { FIRST_SETTINGS } from "#/models/Settings";

export { expect };

/** A Monday, an hour before the tests' usual 07:00 alarm. */
const MONDAY_6AM = "2027-01-11T06:00:00Z";

/** Drives the app as its user does, and the phone through `window.phone`. */
class Phone {
  constructor(readonly page) {}

  /** `stored` fills storage before the first start. Strings go in as they are. */
  async start({ now = MONDAY_6AM, zone = "UTC", hours = 24, ...stored } = {}) {
    const settings = { ...FIRST_SETTINGS, onboardingDone: true };
    await this.page.addInitScript(
      (values) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(values)) {
          if (value === undefined) continue;
          localStorage.setItem(
            key,
            typeof value === "string" ? value : JSON.stringify(value),
          );
        }
      },
      { settings, ...stored },
    );
    await this.page.goto(`/?${new URLSearchParams({ now, zone, hours })}`);
    await this.ready();
  }

  async ready() {
    await this.page.locator("#app > *").waitFor({ state: "attached" });
    // Arming waits for an idle moment, which a test on a busy machine outruns.
    await this.call("advance", 0);
  }

  call(method, ...values) {
    return this.page.evaluate(
      ([name, args]) => window.phone[name](...args),
      [method, values],
    );
  }

  state() {
    return this.call("state");
  }

  /** The armed requests, as ISO times. */
  async armed(kind = "main") {
    const { requests } = await this.state();
    return requests
      .filter((request) => request.kind === kind)
      .map(({ atMillis }) =>
        new Date(atMillis).toISOString().replace(":00.000", ""),
      );
  }

  stored(key) {
    return this.page.evaluate(
      (name) => JSON.parse(localStorage.getItem(name)),
      key,
    );
  }

  advanceTo(iso) {
    return this.page.evaluate(
      (at) => window.phone.advance(at - window.phone.state().now),
      Date.parse(iso),
    );
  }

  /** Lets time pass until the next alarm rings. */
  async ring() {
    await expect.poll(() => this.armed()).not.toEqual([]);
    await this.advanceTo((await this.armed())[0]);
  }

  async startQuest() {
    await this.ring();
    await this.tap("Start quest");
  }

  async kill() {
    await this.page.reload();
    await this.ready();
  }

  async reboot() {
    await Promise.all([this.page.waitForEvent("load"), this.call("reboot")]);
    await this.ready();
  }

  button(name) {
    return this.page
      .getByRole("main")
      .getByRole("button", { name, exact: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  /** From now on, only `advance` moves the phone's clocks. Frames still come. */
  stopTime() {
    return this.page.evaluate(() => {
      const frozen = performance.now();
      performance.now = () => frozen;
    });
  }

  /** Time runs again, from just past any double tap. */
  startTime() {
    return this.page.evaluate(() => {
      delete performance.now;
      window.phone.advance(500);
    });
  }

  /** Two taps, a little apart in place and time, however slow the machine is. */
  async doubleTapAt({ x, y }) {
    const { page } = this;
    await this.stopTime();
    await page.touchscreen.tap(x, y);
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      window.phone.advance(250);
      await new Promise(requestAnimationFrame);
    });
    await page.touchscreen.tap(x + 4, y - 3);
    await this.startTime();
  }

  async doubleTap(locator) {
    await locator.tap({ trial: true });
    await this.doubleTapAt(await this.centreOf(locator));
  }

  /** Taps a button that opens the chooser, and picks a file with this content. */
  async chooseFile(button, content, name = "file") {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tap(button),
    ]);
    const mimeType = "application/octet-stream";
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  field(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  text(text) {
    return this.page
      .getByRole("main")
      .getByText(text)
      .filter({ visible: true });
  }

  async centreOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Holds the ring until its step is over. */
  async hold() {
    const ring = await this.button("Hold to dismiss").elementHandle();
    await ring.hover();
    await this.page.mouse.down();
    await ring.waitForElementState("hidden");
    await this.page.mouse.up();
  }

  async swipeAway(text) {
    // Also waits until the row has been laid out.
    await this.text(text).first().scrollIntoViewIfNeeded();
    const { y } = await this.centreOf(this.text(text).first());
    await this.page.mouse.move(250, y);
    await this.page.mouse.down();
    await this.page.mouse.move(40, y, { steps: 8 });
    await this.page.mouse.up();
  }
}

/** Every test also fails on a console error, or a request to another origin. */
export const test = base.extend({
  phone: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") faults.push(message.text());
    });
    page.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL)
        faults.push(request.url());
    });
    await run(new Phone(page));
    expect(faults).toEqual([]);
  },
});
