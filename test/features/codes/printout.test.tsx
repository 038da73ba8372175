import { act, render, renderHook, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { createStore, Provider } from "jotai";

import { deviceAtom } from "#/atoms/device";
import { CodePicture } from "#/features/codes/components/CodePicture";
import { useSending } from "#/features/codes/hooks/useSending";
import { fileNameOf, PAPER } from "#/features/codes/services/paper";

import { aCode } from "../../fakes/codes";

test.each([
  ["Kitchen", "Roust-Kitchen"],
  ["../Mum's room: 100%", "Roust-Mum-s-room-100"],
  ["Küche 台所", "Roust-Küche-台所"],
  ["???", "Roust"],
])("%s is shared as %s", (name, fileName) => {
  expect(fileNameOf(name)).toBe(fileName);
});

test("any name makes a file name that Android accepts", () => {
  const fits = (name) => {
    const fileName = `${fileNameOf(name)}.png`;
    expect(fileName).not.toMatch(/[/\\:*?"<>|%#]/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  };
  fits("👨‍👩‍👧‍👦".repeat(30));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "grapheme" })), fits),
    { seed: 1 },
  );
});

test("Android is asked to shape the name as a whole line", () => {
  render(<CodePicture code={aCode("مطبخ")} />);
  const line = screen.root.find(({ props }) => props.content === "مطبخ");
  expect(line.props).toMatchObject({ x: [0], inlineSize: PAPER.width });
});

test("a phone that cannot print says so, and can still share", async () => {
  const sharing = {
    share: jest.fn(async () => {}),
    print: () => Promise.reject(new Error("No print service")),
  };
  const store = createStore();
  store.set(deviceAtom, { sharing, log: { error: jest.fn() } });
  const drawing = { toDataURL: (done, size) => done(`${size.width} wide`) };
  const { result } = renderHook(() => useSending(drawing, "Kitchen"), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });

  await act(() => result.current.send("print"));
  expect(result.current.error).toMatch("Couldn’t start printing");

  const doubleTap = () =>
    Promise.all([result.current.send("share"), result.current.send("share")]);
  await act(doubleTap);
  expect(result.current.error).toBeUndefined();
  expect(sharing.share.mock.calls).toEqual([
    [{ name: "Roust-Kitchen", pngBase64: "1170 wide" }],
  ]);
});
