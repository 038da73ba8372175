import { expect, test } from "./phone";
import { AREAS, follow, open } from "./screens";

const TAKES_FAST_TAPS =
  /^(\d|Backspace|(Fewer|More) .*|(Previous|Next) month)$/;
/** These are held or dragged. They take every press, and a tap does nothing. */
const NOT_TAPPED = /^(Hold to dismiss|Reorder .*)$/;

/** Runs in the page. It finds the controls, and notes which one each tap lands on. */
function watchControls() {
  const CONTROL =
    "button, input, [role=button], [role=switch], [role=tab], [role=radio], [role=checkbox], [role=slider]";
  const nameOf = (element) =>
    element && (element.ariaLabel ?? element.textContent);
  const inReach = (selector) =>
    [...document.querySelectorAll(`#app :is(${selector})`)].filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest("[inert], [aria-hidden=true], [aria-disabled=true]"),
    );

  /** By keys that outlast a control's change of state. */
  function controls() {
    const found = new Map();
    for (const control of inReach(CONTROL)) {
      // A second tap on these only sets the same value, or selects the text.
      if (control.matches("input, [role=slider]")) continue;
      let key = (control.ariaLabel ?? control.innerText).match(/\w[^,\n]*/)[0];
      while (found.has(key)) key += "+";
      found.set(key, control);
    }
    return found;
  }

  const landings = [];
  addEventListener(
    "touchstart",
    ({ target }) =>
      landings.push(nameOf(target.closest(`#app :is(${CONTROL})`))),
    true,
  );

  window.controls = {
    keys: () => [...controls().keys()],
    title: () =>
      nameOf(inReach("[role=dialog], [role=heading]")[0])?.replace(/\d/g, ""),
    takeLandings: () => landings.splice(0),
    aimAtOneOf(keys, title) {
      if (this.title() !== title) return;
      for (const [key, control] of controls()) {
        if (!keys.includes(key)) continue;
        control.scrollIntoView({ block: "center" });
        const { left, top, width, height } = control.getBoundingClientRect();
        const [x, y] = [left + width / 2, top + height / 2];
        if (control.contains(document.elementFromPoint(x, y)))
          return { key, x, y };
      }
    },
  };
}

/** `tried` holds the controls that an earlier state of the screen has shown. */
async function doubleTapEach(phone, screen, tried) {
  const { page } = phone;
  await open(phone, screen);
  const title = await page.evaluate(() => window.controls.title());
  const keys = await page.evaluate(() => window.controls.keys());
  expect(keys).not.toEqual([]);
  const untried = () => keys.filter((key) => !tried.has(`${title}: ${key}`));
  const aim = () =>
    page.evaluate(
      (values) => window.controls.aimAtOneOf(...values),
      [untried(), title],
    );

  async function aimAfterOneStep() {
    const last = screen.route.at(-1);
    const opener = last && typeof last !== "function" && phone.button(last);
    if (opener && (await opener.count()) === 1)
      await opener.dispatchEvent("click");
    else await phone.call("press", "back");
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return aim();
  }

  async function aimAfterRestart() {
    await phone.kill();
    await follow(phone, screen.route, screen.words);
    await expect.poll(aim, `Out of reach: ${untried()}`).toBeDefined();
    return aim();
  }

  while (untried().length > 0) {
    const target =
      (await aim()) ?? (await aimAfterOneStep()) ?? (await aimAfterRestart());
    tried.add(`${title}: ${target.key}`);
    await phone.doubleTapAt(target);
    const [first, second] = await page.evaluate(() =>
      window.controls.takeLandings(),
    );
    expect(first, target.key).not.toBeNull();
    const isHarmless =
      NOT_TAPPED.test(second) ||
      (second === first && TAKES_FAST_TAPS.test(first));
    if (!isHarmless) expect.soft(second, `After ${first}`).toBeNull();
  }
}

for (const { area, screens } of AREAS) {
  test(`no double tap in ${area} has a second action`, async ({
    phone,
    page,
  }) => {
    test.slow();
    // With a listener, the browser's chooser stays shut.
    page.on("filechooser", () => {});
    await page.addInitScript(watchControls);
    const tried = new Set();
    for (const screen of screens) {
      await test.step(screen.words, () => doubleTapEach(phone, screen, tried));
    }
  });
}
