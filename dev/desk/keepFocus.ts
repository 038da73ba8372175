const REMEMBERED = 50;
const ACTING_KEYS = ["Enter", " ", "Escape"];

/**
 * A browser drops the focus when its holder is covered or goes away. This gives
 * a keyboard its place back: the last control that can still take the focus, or
 * else the top of the screen.
 */
export function keepFocus(screen: HTMLElement): void {
  let holders: WeakRef<HTMLElement>[] = [];
  addEventListener("focusin", ({ target }) => {
    const holder = target as HTMLElement;
    holders = screen.contains(holder)
      ? [new WeakRef(holder), ...holders].slice(0, REMEMBERED)
      : [];
  });

  const isDropped = (): boolean => document.activeElement === document.body;

  function restore(): void {
    for (const holder of holders) {
      if (isDropped()) holder.deref()?.focus();
    }
  }

  function resumeTabbing(): void {
    restore();
    if (!isDropped()) return;
    screen.tabIndex = -1;
    screen.focus();
    screen.removeAttribute("tabindex");
  }

  addEventListener(
    "keyup",
    ({ key }) => ACTING_KEYS.includes(key) && requestAnimationFrame(restore),
    true,
  );
  addEventListener(
    "keydown",
    ({ key, shiftKey }) => key === "Tab" && !shiftKey && resumeTabbing(),
    true,
  );
}
