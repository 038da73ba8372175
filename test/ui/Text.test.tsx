import { render, screen } from "@testing-library/react-native";

import { Text } from "#/ui/components/Text";

// React Native's Jest preset is a phone with its text at 200%.
test("capped text stops growing in its lines as well as its letters", () => {
  render(
    <>
      <Text maxFontSizeMultiplier={1.5}>Capped</Text>
      <Text>Free</Text>
    </>,
  );

  const [capped, free] = screen.getAllByText(/Capped|Free/);
  expect(capped).toHaveProp("allowFontScaling", false);
  expect(capped).toHaveStyle({ fontSize: 24, lineHeight: 33 });
  expect(free).toHaveProp("allowFontScaling", true);
  expect(free).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});

test("live text is a live region for TalkBack", () => {
  render(<Text aria-live="assertive">Wrong code</Text>);

  expect(screen.getByText("Wrong code")).toHaveProp(
    "accessibilityLiveRegion",
    "assertive",
  );
});
