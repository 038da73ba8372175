import {
  DIAL_SIZE,
  handFor,
  valueAt,
} from "#/features/alarms/services/dialGeometry";

const CENTRE = DIAL_SIZE / 2;

test.each([
  ["hours12", 12, 3],
  ["hours24", 24, 3],
  ["minutes", 60, 15],
])("a finger on the %s hand picks its value", (face, count, atTheRight) => {
  expect(valueAt(face, DIAL_SIZE, CENTRE)).toBe(atTheRight);
  for (let value = 0; value < count; value += 1) {
    const { angle, reach } = handFor(face, value);
    const x = CENTRE + reach * Math.sin(angle);
    const y = CENTRE - reach * Math.cos(angle);
    expect(valueAt(face, x, y)).toBe(value);
  }
});
