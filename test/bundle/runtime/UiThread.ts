import vm from "node:vm";

import { type Engine, hermesLikeGlobal, lenient } from "./Engine";

type Runtime = vm.Context;
type Task = (...values: unknown[]) => unknown;
/** An opaque handle on a value that is on its way to another runtime. */
type Packed = object;

const UI_RUNTIME_KIND = 2;
const unpackers = new WeakMap<Packed, (runtime: Runtime) => unknown>();

function packed(unpacker: (runtime: Runtime) => unknown): Packed {
  const handle = { __serializableRef: true };
  unpackers.set(handle, unpacker);
  return handle;
}

/** Packed so that each runtime makes it once, and then keeps it. */
function retained(unpacker: (runtime: Runtime) => unknown): Packed {
  const made = new Map<Runtime, unknown>();
  return packed((runtime) => {
    if (!made.has(runtime)) made.set(runtime, unpacker(runtime));
    return made.get(runtime);
  });
}

function unpack<Value>(handle: Packed, runtime: Runtime): Value {
  const unpacker = unpackers.get(handle);
  return (unpacker ? unpacker(runtime) : handle) as Value;
}

function unpackItems(items: Packed[], runtime: Runtime): unknown[] {
  return runtime.Array.from(items, (item: Packed) => unpack(item, runtime));
}

function unpackFields(fields: object, runtime: Runtime): object {
  return runtime.Object.fromEntries(
    Object.entries(fields).map(([key, item]) => [key, unpack(item, runtime)]),
  );
}

const asIs = (value?: unknown): Packed => packed(() => value);

/** Each is `createSerializable…` on the module, and `_createSerializable…` on the UI runtime. */
const PACKERS = {
  String: asIs,
  Number: asIs,
  Boolean: asIs,
  Undefined: asIs,
  HostObject: asIs,
  Null: () => asIs(null),
  Synchronizable: (handle: Packed) => handle,
  RegExp: (pattern: string, flags: string) =>
    packed((runtime) => new runtime.RegExp(pattern, flags)),
  Array: (items: Packed[]) => packed((runtime) => unpackItems(items, runtime)),
  Set: (items: Packed[]) =>
    packed((runtime) => new runtime.Set(unpackItems(items, runtime))),
  Map: (keys: Packed[], items: Packed[]) =>
    packed(
      (runtime) =>
        new runtime.Map(
          keys.map((key, at) => unpackItems([key, items[at]!], runtime)),
        ),
    ),
  Object: (fields: object, retain: boolean) =>
    (retain ? retained : packed)((runtime) => unpackFields(fields, runtime)),
  LEGACY: (fields: object) =>
    packed((runtime) => unpackFields(fields, runtime)),
  Worklet: (fields: object, retain: boolean) =>
    (retain ? retained : packed)((runtime) =>
      runtime.__valueUnpacker(unpackFields(fields, runtime)),
    ),
};

function packersNamed(prefix: string): object {
  return Object.fromEntries(
    Object.entries(PACKERS).map(([kind, pack]) => [prefix + kind, pack]),
  );
}

/**
 * Reanimated's UI thread: a second runtime, in which a worklet has only its own
 * source and what it captured. One that calls an ordinary function fails here
 * as it does on a phone, though never in a browser.
 */
export class UiThread {
  /** The TurboModules that start it. */
  readonly modules: object;
  private runtime?: Runtime;
  private frameTasks: Task[] = [];

  /** With `runs` false, worklets are handed over and never run. */
  constructor(
    private readonly engine: Engine,
    runs: boolean,
  ) {
    const app = engine.global;
    const values = new WeakMap<Packed, { value: Packed }>();
    const call = (worklet: Packed, ...args: unknown[]): unknown =>
      this.runtime && unpack<Task>(worklet, this.runtime)(...args);

    const moduleFor = (own: Runtime): object => {
      const read = (handle: Packed): unknown =>
        unpack(values.get(handle)!.value, own);
      const write = (handle: Packed, value: Packed): Packed =>
        (values.get(handle)!.value = value);
      return lenient({
        ...packersNamed("createSerializable"),
        createSerializableNonWorkletFunction(task: Task, name: string) {
          const unpacker = (runtime: Runtime): Task => {
            if (runtime === app) return task;
            const guard = runtime.__remoteFunctionUnpacker(name);
            unpackers.set(guard, unpacker);
            return guard;
          };
          return packed(unpacker);
        },
        createShareable(
          _host: number,
          first: Packed,
          _now: boolean,
          decorate: Packed,
        ) {
          const handle: Packed = retained((runtime) =>
            runtime === app
              ? handle
              : runtime.__shareableHostUnpacker(
                  ...unpackItems([first, decorate], runtime),
                ),
          );
          return handle;
        },
        createSynchronizable(value: Packed, isFixed: boolean) {
          const shared = { value };
          const newHandle = (): Packed => {
            const handle = packed((runtime) =>
              runtime.__synchronizableUnpacker(newHandle(), isFixed),
            );
            values.set(handle, shared);
            return handle;
          };
          return newHandle();
        },
        synchronizableGetDirty: read,
        synchronizableGetBlocking: read,
        synchronizableSetDirty: write,
        synchronizableSetBlocking: write,
        loadUnpackersWithCode: (...parts: string[]) => {
          // Each source is followed by its location and its map.
          if (runs)
            this.start(
              parts.filter((_, at) => at % 3 === 0),
              moduleFor,
            );
        },
        runOnUISync: (worklet: Packed) => unpack(call(worklet) as Packed, app),
        scheduleOnUI: (worklets: Packed, args: Packed) =>
          engine.after(0, () => {
            const { runtime } = this;
            if (!runtime) return;
            const each = unpack<unknown[][]>(args, runtime);
            unpack<Task[]>(worklets, runtime).forEach((run, at) =>
              run(...each[at]!),
            );
          }),
        scheduleOnRN: (task: Packed, args: Packed = []) =>
          engine.after(0, () =>
            unpack<Task>(task, app)(...unpack<unknown[]>(args, app)),
          ),
      });
    };

    const installing = (globals: object): object =>
      lenient({
        installTurboModule: () => Boolean(Object.assign(app, globals)),
      });
    this.modules = {
      WorkletsModule: installing({ __workletsModuleProxy: moduleFor(app) }),
      ReanimatedModule: installing({
        __reanimatedModuleProxy: lenient({ getSettledUpdates: () => [] }),
      }),
    };
  }

  drawFrame(): void {
    const atMs = this.engine.global.nativePerformanceNow();
    for (const task of this.frameTasks.splice(0)) {
      this.engine.guard(() => task(atMs));
    }
  }

  private start(sources: string[], moduleFor: (own: Runtime) => object): void {
    const runtime = (this.runtime = hermesLikeGlobal());
    const now = this.engine.global.nativePerformanceNow;
    const nothing = (): void => {};
    Object.assign(runtime, packersNamed("_createSerializable"), {
      global: runtime,
      performance: { now },
      _WORKLET: true,
      __DEV__: false,
      __RUNTIME_KIND: UI_RUNTIME_KIND,
      __RUNTIME_NAME: "UI",
      __workletsModuleProxy: moduleFor(runtime),
      __nativeRequestAnimationFrame: (task: Task) => this.frameTasks.push(task),
      __drainMicrotasks: nothing,
      _getAnimationTimestamp: now,
      _updateProps: nothing,
      _maybeFlushUIUpdatesQueue: nothing,
    });
    sources.forEach((source) => vm.runInContext(`(${source})()`, runtime));
  }
}
