import assert from "node:assert/strict";
import { setImmediate as microtasksDone } from "node:timers/promises";

import { name as appName } from "../../../app.json";
import type { BundlePhone } from "../BundlePhone";
import { lostToFlattening } from "../flattening";
import { Engine } from "./Engine";
import { Fabric } from "./Fabric";
import { libraryModules } from "./libraryModules";
import { Nitro } from "./Nitro";
import { reactNativeModules } from "./reactNativeModules";
import { roustModules } from "./roustModules";
import { UiThread } from "./UiThread";

const ROOT_TAG = 1;

/** One process of the app: an engine, with all that native code would put in it. */
export class RunningApp {
  readonly engine: Engine;
  readonly fabric: Fabric;
  readonly nitro: Nitro;
  /** What Android would have flattened away, on any screen so far. */
  readonly flattened = new Set<string>();
  private readonly uiThread: UiThread;
  private readonly callableModules = new Map<string, () => object>();

  constructor(
    private readonly phone: BundlePhone,
    { runsWorklets = true } = {},
  ) {
    const engine = (this.engine = new Engine(phone.handset.clock));
    this.fabric = new Fabric(engine);
    this.nitro = new Nitro(engine);
    this.uiThread = new UiThread(engine, runsWorklets);
    Object.assign(engine.global, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, provide: () => object) =>
        this.callableModules.set(name, provide),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeModuleProxy: {
        ...reactNativeModules(engine, phone.handset),
        ...libraryModules(engine, phone),
        ...this.uiThread.modules,
        ...roustModules(engine, phone),
      },
    });
  }

  showScreen(): void {
    const { engine } = this;
    engine.hasScreen = true;
    const surface = engine.copyIn({
      rootTag: ROOT_TAG,
      initialProps: {},
      fabric: true,
    });
    engine.guard(() =>
      engine.global.RN$AppRegistry.runApplication(appName, surface),
    );
  }

  /** Sends one of React Native's own device events. */
  emit(event: string, ...values: unknown[]): void {
    const emitter = this.callableModules.get("RCTDeviceEventEmitter")();
    this.engine.guard(() => emitter.emit(event, ...this.engine.copyIn(values)));
  }

  /** Runs all that is due, and then does what native code does once a frame. */
  async drawFrame(): Promise<void> {
    await microtasksDone();
    this.fabric.mountNewViews().forEach((view) => this.nitro.mount(view));
    this.nitro.expose();
    this.phone.handset.clock.advance(0);
    this.uiThread.drawFrame();
    await microtasksDone();
  }

  inspect(): void {
    const { problems } = this.engine;
    assert.ok(problems.length === 0, problems.join("\n"));
    lostToFlattening(this.fabric.roots).forEach((loss) =>
      this.flattened.add(loss),
    );
  }
}
