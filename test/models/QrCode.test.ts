import { isRoustCode, isSameCode } from "#/models/QrCode";

const as = (format, payload) => ({ format, payload });

// One for each place at which UPC-E can leave out its zeros.
test.each([
  ["01234505", "012000003455"],
  ["04252614", "042100005264"],
  ["01234523", "012200003453"],
  ["01234531", "012300000451"],
  ["01234543", "012340000053"],
  ["01234565", "012345000065"],
  ["11234593", "112345000093"],
])("UPC-E %s, UPC-A %s and its EAN-13 are one code", (short, long) => {
  const spellings = [
    as("upc-e", short),
    as("upc-a", long),
    as("ean-13", `0${long}`),
    as("upc-e", `0${long}`),
  ];
  for (const one of spellings) {
    expect(spellings.filter((other) => isSameCode(one, other))).toHaveLength(4);
  }
});

test.each([
  [as("upc-a", "012345000065"), as("ean-13", "1012345000065")],
  [as("upc-a", "012345000065"), as("ean-13", "0012345000066")],
  [as("upc-a", "012345000065"), as("ean-8", "01234565")],
  [as("upc-a", "012345000065"), as("code-128", "0012345000065")],
  [as("qr-code", "012345000065"), as("qr-code", "0012345000065")],
  [as("qr-code", "Caf\u00E9"), as("qr-code", "Cafe\u0301")],
  [as("code-39", "ABC"), as("code-39", "abc")],
])("%j is not %j", (one, other) => {
  expect(isSameCode(one, other)).toBe(false);
});

test("only a whole wq: payload is Roust's own", () => {
  const payload = `wq:${"0f".repeat(16)}`;
  const near = [`${payload}0`, `${payload}\n`, ` ${payload}`, "wq:hello"];
  expect(
    [payload, ...near].filter((each) => isRoustCode({ payload: each })),
  ).toEqual([payload]);
});
