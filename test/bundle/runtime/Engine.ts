import { readFileSync } from "node:fs";
import { relative } from "node:path";
import vm from "node:vm";

import type { Clock } from "#/core/device/Clock";
import type { Cancel } from "#/core/device/Device";

/** Hermes has only these parts of `Intl`. */
const HERMES_INTL = [
  "Collator",
  "DateTimeFormat",
  "NumberFormat",
  "getCanonicalLocales",
];
const WARNING_LEVEL = 2;

export const FRAME_MS = 16;

/** Metro's release bundle, parsed once however often it is run. */
export interface Bundle {
  script: vm.Script;
  /** The path of each module, in the order that the bundle defines them. */
  paths: string[];
}

/** `edit` changes the source first. */
export function readBundle(
  filename: string = "build/android/bundle/index.js",
  edit: (source: string) => string = (source) => source,
): Bundle {
  const { sources } = JSON.parse(readFileSync(`${filename}.map`, "utf8"));
  const paths: string[] = sources.map((path: string) => relative(".", path));
  // Polyfills come before the entry, and are not modules.
  const entry = paths.findIndex((path) => !/node_modules|__prelude/.test(path));
  return {
    script: new vm.Script(edit(readFileSync(filename, "utf8")), { filename }),
    paths: paths.slice(entry),
  };
}

/** A global object with no more in it than Hermes has. */
export function hermesLikeGlobal(): vm.Context {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const part of Object.getOwnPropertyNames(global.Intl)) {
    if (!HERMES_INTL.includes(part)) delete global.Intl[part];
  }
  delete global.Intl.DateTimeFormat.prototype.formatRange;
  delete global.Intl.DateTimeFormat.prototype.formatRangeToParts;
  delete global.WebAssembly;
  delete global.console;
  const HermesInternal = { hasPromise: () => true };
  return Object.assign(global, { HermesInternal, TextEncoder, atob, btoa });
}

/** The app's JavaScript thread, for one life of its process, on the phone's clock. */
export class Engine {
  readonly global = hermesLikeGlobal();
  /** Each error, warning and network request. */
  readonly problems: string[] = [];
  /** The path of each module that has run. */
  readonly loaded: string[] = [];
  /** Android holds every timer back while no activity is in front. */
  hasScreen = false;
  private readonly timers = new Map<number, Cancel>();
  private readonly subscriptions: Cancel[] = [];
  private lastTimerId = 0;

  constructor(private readonly clock: Clock) {
    const clear = (id: number): void => this.timers.get(id)?.();
    Object.assign(this.global, {
      setTimeout: (
        run: (...values: unknown[]) => void,
        ms = 0,
        ...values: unknown[]
      ) => this.timer(ms, () => run(...values)),
      setInterval: (run: () => void, ms = 0) => this.every(ms, run),
      requestAnimationFrame: (run: (atMs: number) => void) =>
        this.timer(FRAME_MS, () => run(clock.monotonic())),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      nativePerformanceNow: () => clock.monotonic(),
      nativeLoggingHook: (message: string, level: number) => {
        if (level >= WARNING_LEVEL) this.problems.push(message);
      },
    });
    this.global.Date.now = () => clock.now();
  }

  run({ script, paths }: Bundle): void {
    type Factory = (...values: unknown[]) => void;
    let define: (factory: Factory, id: number, imports: number[]) => void;
    let defined = 0;
    const defineCounted: typeof define = (factory, id, imports) => {
      const path = paths[defined++]!;
      define(
        (...values) => {
          this.loaded.push(path);
          factory(...values);
        },
        id,
        imports,
      );
    };
    Object.defineProperty(this.global, "__d", {
      get: () => defineCounted,
      set: (metros) => (define = metros),
    });
    this.guard(() => script.runInContext(this.global));
  }

  stop(): void {
    [...this.timers.values(), ...this.subscriptions].forEach((end) => end());
  }

  /** Runs a task as native code would, where nobody can catch what it throws. */
  guard(task: () => void): void {
    try {
      task();
    } catch (error) {
      this.problems.push((error as Error).stack ?? String(error));
    }
  }

  after(
    delayMs: number,
    task: () => void,
    id: number = ++this.lastTimerId,
  ): number {
    const cancel = this.clock.after(delayMs, () => {
      this.timers.delete(id);
      this.guard(task);
    });
    this.timers.set(id, cancel);
    return id;
  }

  /** A TurboModule's event emitter, over one of the phone's own signals. */
  emitter<Value>(listen: (listener: (value: Value) => void) => Cancel) {
    return (listener: (value: Value) => void): { remove: Cancel } => {
      const remove = listen((value) => {
        const copy = this.copyIn(value);
        // An event never arrives inside the call that caused it.
        this.after(0, () => listener(copy));
      });
      this.subscriptions.push(remove);
      return { remove };
    };
  }

  /** Plain data, or a promise of it, remade from the app's own built-ins. */
  copyIn<Value>(value: Value): Value {
    if (value instanceof Promise) {
      return this.global.Promise.resolve(value.then((it) => this.copyIn(it)));
    }
    if (typeof value !== "object") return value;
    return this.global.JSON.parse(JSON.stringify(value));
  }

  private timer(delayMs: number, task: () => void, id?: number): number {
    const kept: number = this.after(
      delayMs,
      () => (this.hasScreen ? task() : this.timer(FRAME_MS, task, kept)),
      id,
    );
    return kept;
  }

  private every(periodMs: number, task: () => void, id?: number): number {
    const kept: number = this.timer(
      Math.max(periodMs, FRAME_MS),
      () => {
        this.every(periodMs, task, kept);
        task();
      },
      id,
    );
    return kept;
  }
}

/** The same object, on which every other method exists and does nothing. */
export function lenient<Known extends object>(known: Known): Known {
  const nothing = (): void => {};
  return new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name === "symbol" || name === "then"
        ? Reflect.get(target, name)
        : nothing,
  });
}
