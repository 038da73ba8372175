import { t } from "#/core/i18n";

test.each([
  "<b>Gym</b> & co",
  "{{time}}",
  "{{x}}",
  "$t(common.save)",
  "$& $1 $$",
])("%s stays text inside a sentence", (day) => {
  expect(t("time.dayAndTime", { day, time: "07:00" })).toBe(`${day}, 07:00`);
});
