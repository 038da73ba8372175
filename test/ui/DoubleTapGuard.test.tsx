import "../fakes/shownApp";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "jotai";

import { DOUBLE_TAP_MS, DoubleTapGuard } from "#/ui/components/DoubleTapGuard";
import { Touchable } from "#/ui/components/Touchable";

import { FakePhone } from "../fakes/FakePhone";

const finger = (pageX) => ({ nativeEvent: { pageX, pageY: 300 } });
const SCREEN_READER = { nativeEvent: {} };

/** Nothing is hit-tested here, as on a phone too busy to draw between the taps. */
async function pressesFrom(steps, props) {
  const phone = await FakePhone.started();
  const onPress = jest.fn();
  render(
    <Provider store={phone.store}>
      <DoubleTapGuard>
        <Touchable onPress={onPress} {...props} />
      </DoubleTapGuard>
    </Provider>,
  );
  for (const step of steps) {
    if (typeof step === "number") await act(() => phone.advance(step));
    else fireEvent.press(screen.getByRole("button"), step);
  }
  return onPress.mock.calls.length;
}

test.each([
  ["a double tap", 1, [finger(100), DOUBLE_TAP_MS - 1, finger(120)]],
  ["a later tap", 2, [finger(100), DOUBLE_TAP_MS, finger(100)]],
  ["a quick tap elsewhere", 2, [finger(100), finger(140)]],
  [
    "a tap, then a screen reader twice",
    3,
    [finger(100), SCREEN_READER, SCREEN_READER],
  ],
])("%s makes %i in all", async (_, count, steps) => {
  expect(await pressesFrom(steps)).toBe(count);
});

test("a repeatable control takes every tap", async () => {
  expect(
    await pressesFrom([finger(100), finger(100)], { repeatable: true }),
  ).toBe(2);
});
