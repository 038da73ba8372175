import { atom, useAtom, useAtomValue, useSetAtom, useStore } from "jotai";
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";

import { useDelay } from "#/hooks/useDelay";

/** Android allows 300 ms between the taps. A sleepy hand is slower. */
export const DOUBLE_TAP_MS = 400;
/** How far the second tap may stray: less than from one control to the next. */
const REACH = 32;

interface Place {
  pageX: number;
  pageY: number;
}

/** A key or a screen reader presses at no place, or at 0, 0. */
export interface Press {
  nativeEvent?: Partial<Place>;
}

interface Patch {
  /** Its centre, from the app's own corner. */
  left: number;
  top: number;
  wasTapped: boolean;
}

const patchAtom = atom<Patch | null>(null);
const exemptionsAtom = atom(0);
/** Lays the patch on a first tap. Gives false for a second. */
const AdmitContext = createContext<(place: Place) => boolean>(() => true);

/**
 * After each tap, an unseen patch lies where the finger was, and takes the
 * second tap of a double tap. It is a real view, drawn together with whatever
 * the tap revealed, so it also protects native sliders, fields and gestures,
 * and never stands in the way of keys, screen readers or a tap elsewhere.
 */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const app = useRef<View>(null);
  const corner = useRef<{ x: number; y: number }>(undefined);
  const store = useStore();

  // As the finger lands, since by the time it lifts this would force a layout.
  function findCorner(): false {
    corner.current = app.current?.getBoundingClientRect();
    return false;
  }

  const admit = useCallback(
    ({ pageX, pageY }: Place) => {
      const { x = 0, y = 0 } = corner.current ?? {};
      const [left, top] = [pageX - x, pageY - y];
      const patch = store.get(patchAtom);
      // On a busy phone, the second tap can land before the patch is drawn.
      if (patch && Math.hypot(left - patch.left, top - patch.top) < REACH)
        return false;
      store.set(patchAtom, { left, top, wasTapped: false });
      return true;
    },
    [store],
  );

  return (
    <AdmitContext value={admit}>
      <View
        ref={app}
        collapsable={false}
        onStartShouldSetResponderCapture={findCorner}
        style={styles.fill}
      >
        {children}
      </View>
      <PatchLayer />
    </AdmitContext>
  );
}

function PatchLayer(): ReactNode {
  const [patch, setPatch] = useAtom(patchAtom);
  return patch && <TimedPatch patch={patch} onChange={setPatch} />;
}

function TimedPatch({
  patch,
  onChange,
}: {
  patch: Patch;
  onChange(patch: Patch | null): void;
}): ReactNode {
  const isExempt = useAtomValue(exemptionsAtom) > 0;
  useDelay(DOUBLE_TAP_MS, () => onChange(null), patch);

  // It outlasts the tap that it takes, but drumming cannot keep it for ever.
  function takeTap(): boolean {
    if (!patch.wasTapped) onChange({ ...patch, wasTapped: true });
    return true;
  }

  if (isExempt) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={takeTap}
      style={[styles.patch, { left: patch.left, top: patch.top }]}
    />
  );
}

/**
 * Guards a press against a double tap. `Touchable` and all that is built on it
 * use this, and so must any other `Pressable` or tap gesture.
 */
export function useGuardedPress(onPress: () => void): (press?: Press) => void {
  const admit = use(AdmitContext);
  return (press) => {
    const { pageX, pageY } = press?.nativeEvent ?? {};
    if (!pageX || !pageY || admit({ pageX, pageY })) onPress();
  };
}

/** While its caller is mounted, no press is taken for a second tap. */
export function useEveryPress(): void {
  const setExemptions = useSetAtom(exemptionsAtom);
  useLayoutEffect(() => {
    setExemptions((count) => count + 1);
    return () => setExemptions((count) => count - 1);
  }, [setExemptions]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  patch: {
    position: "absolute",
    width: 2 * REACH,
    height: 2 * REACH,
    margin: -REACH,
    // On Android, gesture handler looks through a view with no background.
    backgroundColor: "#00000001",
  },
});
