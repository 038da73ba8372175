/** A scheduler whose requests fail, before or after they work, and whose news is late. */
export class FaultyScheduler {
  failure = 0;
  /** What has yet to reach the app, or null while news is on time. */
  private held = null;

  constructor(
    private real,
    private dice,
    private count,
  ) {}

  get isLate() {
    return this.held !== null;
  }

  get healthy() {
    return this.failure === 0 && !this.isLate;
  }

  holdNews() {
    this.held ??= [];
  }

  deliverNews() {
    const held = this.held ?? [];
    this.held = null;
    for (const deliver of held) {
      this.count("events that arrived late");
      deliver();
    }
  }

  asPart() {
    const { real } = this;
    const risky =
      (method) =>
      async (...values) => {
        this.risk("calls refused");
        await real[method](...values);
        this.risk("calls that worked and then rejected");
      };
    return Object.assign(Object.create(real), {
      scheduleExact: risky("scheduleExact"),
      cancel: risky("cancel"),
      rearm: risky("rearm"),
      onChange: (listener) =>
        real.onChange((status) =>
          this.held ? this.held.push(() => listener(status)) : listener(status),
        ),
    });
  }

  private risk(what) {
    if (this.failure === 0 || !this.dice.chance(this.failure)) return;
    this.count(what);
    throw new Error("Refused");
  }
}
