/**
 * One run of the app. It records the app's calls to the device, and once it is
 * killed no call reaches the phone and no timer or event reaches the app.
 */
export class AppProcess {
  alive = true;
  calls = [];
  /** Runs before each call, with a name such as "scheduler.cancel". */
  beforeCall = () => {};
  private subscriptions = new Set();
  private overdueTimers = null;

  constructor(parts) {
    this.device = Object.fromEntries(
      Object.entries(parts).map(([name, part]) => [
        name,
        this.watched(name, part),
      ]),
    );
  }

  kill() {
    this.alive = false;
    this.subscriptions.forEach((cancel) => cancel());
  }

  /** As Android does to an app out of sight. Returns the way to resume them. */
  pauseTimers() {
    const overdue = (this.overdueTimers = new Set());
    return () => {
      this.overdueTimers = null;
      overdue.forEach((callback) => this.alive && callback());
    };
  }

  private startTimer(clock, delayMs, callback) {
    let cancelled = false;
    const run = () => cancelled || callback();
    const cancel = clock.after(delayMs, () =>
      this.overdueTimers ? this.overdueTimers.add(run) : run(),
    );
    return () => {
      cancelled = true;
      cancel();
    };
  }

  private watched(partName, part) {
    const methods = new Map();
    return new Proxy(part, {
      get: (_, method) => {
        // A capital marks a component, whose identity must not change.
        if (
          !methods.has(method) &&
          typeof part[method] === "function" &&
          /^[a-z]/.test(String(method))
        ) {
          const name = `${partName}.${method}`;
          methods.set(method, (...args) => this.call(name, part, method, args));
        }
        return methods.get(method) ?? part[method];
      },
    });
  }

  private call(name, part, method, args) {
    if (this.alive) this.beforeCall(name);
    if (
      !this.alive &&
      !/^clock\.(?!after|onChange)|ringStatus|mirror|preferred|waiting|granted/.test(
        name,
      )
    ) {
      // Serves both as a promise that never settles and as a way to cancel.
      return Object.assign(() => {}, { then: () => new Promise(() => {}) });
    }
    if (!name.startsWith("clock.")) this.calls.push({ name, args });
    const result =
      name === "clock.after"
        ? this.startTimer(part, ...args)
        : part[method](...args);
    if (typeof result === "function") this.subscriptions.add(result);
    return result;
  }
}
