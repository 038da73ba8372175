import { useLayoutEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";

import type { KeyStroke } from "#/core/device/Display";

import { useDevice } from "./useDevice";

type KeyListener = (stroke: KeyStroke) => void;

/** Takes these keys from the views. While it has any, it hears every key. */
export function useKeys(taken: string[], listener: KeyListener): void {
  const { display } = useDevice();
  const onKey = useLatestCallback(listener);
  // As text, so that an equal list is no change.
  const names = taken.join();
  useLayoutEffect(() => {
    if (names === "") return undefined;
    return display.onKey(names.split(","), onKey);
  }, [display, names, onKey]);
}

/** Gives a view these keys while it has the focus. Returns that view's props. */
export function useFocusKeys(
  keys: string[],
  listener: KeyListener,
  { startsFocused = false }: { startsFocused?: boolean } = {},
): { onFocus(): void; onBlur(): void } {
  const [isFocused, setIsFocused] = useState(startsFocused);
  useKeys(isFocused ? keys : [], (stroke) => {
    if (keys.includes(stroke.key)) listener(stroke);
  });
  return {
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
