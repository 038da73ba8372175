import type { Handset } from "../../phone/Handset";
import { type Engine, FRAME_MS, lenient } from "./Engine";
import { WINDOW } from "./Fabric";

const API_LEVEL = 36;
const IDLE_AFTER_MS = 3 * FRAME_MS;

const RUNTIME_PERMISSIONS = {
  "android.permission.CAMERA": "camera",
  "android.permission.POST_NOTIFICATIONS": "notifications",
} as const;

export const withConstants = (constants: object): object =>
  lenient({ getConstants: () => constants });

/** The TurboModules that React Native's own JavaScript asks for. */
export function reactNativeModules(engine: Engine, handset: Handset): object {
  const goOnline = (url: string): number =>
    engine.problems.push(`A network request to ${url}`);

  return {
    AccessibilityInfo: lenient({
      isReduceMotionEnabled: (answer: (on: boolean) => void) => answer(false),
      isTouchExplorationEnabled: (answer: (on: boolean) => void) =>
        answer(false),
    }),
    Appearance: lenient({ getColorScheme: () => "dark" }),
    AppState: withConstants({ initialAppState: "active" }),
    DeviceEventManager: lenient({}),
    DeviceInfo: withConstants({
      Dimensions: { window: WINDOW, screen: WINDOW },
    }),
    ExceptionsManager: lenient({
      reportException: ({ message }: Error) => engine.problems.push(message),
    }),
    I18nManager: withConstants({ isRTL: false }),
    ImageLoader: lenient({ getSize: goOnline, prefetchImage: goOnline }),
    IntentAndroid: lenient({ getInitialURL: async () => null }),
    NativeAnimatedModule: lenient({}),
    NativeDOMCxx: lenient({ getChildNodes: () => [] }),
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task: (deadline: object) => void) =>
        engine.after(IDLE_AFTER_MS, () =>
          task({ didTimeout: false, timeRemaining: () => FRAME_MS }),
        ),
      cancelIdleCallback: engine.global.clearTimeout,
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) =>
        queueMicrotask(() => engine.guard(task)),
    },
    // No flag is set, so each has its default.
    NativeReactNativeFeatureFlagsCxx: lenient({}),
    Networking: lenient({
      sendRequest: (_method: string, url: string) => goOnline(url),
    }),
    PermissionsAndroid: {
      // Only the share library asks, and for storage, which Roust never has.
      checkPermission: async () => false,
      requestPermission: (name: keyof typeof RUNTIME_PERMISSIONS) =>
        handset.permissions.prompt(RUNTIME_PERMISSIONS[name]),
    },
    PlatformConstants: withConstants({
      Version: API_LEVEL,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SoundManager: lenient({}),
    SourceCode: withConstants({ scriptURL: "assets://index.android.bundle" }),
    StatusBarManager: withConstants({
      HEIGHT: 24,
      DEFAULT_BACKGROUND_COLOR: 0,
    }),
    WebSocketModule: lenient({ connect: goOnline }),
  };
}
