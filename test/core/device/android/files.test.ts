import { createFiles } from "#/core/device/android/files";

const errorCodes = {
  OPERATION_CANCELED: "OPERATION_CANCELED",
  IN_PROGRESS: "ASYNC_OP_IN_PROGRESS",
};

const native = {
  readText: async (uri, maxBytes) => `${maxBytes} bytes of ${uri}`,
  stageText: async (text) => `file:///cache/${text}`,
};

function filesWith(open) {
  const picker = { errorCodes, pick: open, saveDocuments: open };
  return createFiles(native, async () => picker);
}

test("a chosen file tells its size, and is read only up to a limit", async () => {
  const file = await filesWith(async () => [
    { uri: "content://a", size: 7 },
  ]).choose();
  expect(file.bytes).toBe(7);
  expect(await file.readText(10)).toBe("10 bytes of content://a");
});

test("the picker saves a copy of the staged text", async () => {
  const save = jest.fn(async () => [{ error: null }]);
  expect(await filesWith(save).saveJson("a.json", "{}")).toBe(true);
  expect(save).toHaveBeenCalledWith({
    sourceUris: ["file:///cache/{}"],
    fileName: "a.json",
    mimeType: "application/json",
  });
});

test.each(Object.values(errorCodes))("%s is no failure", async (code) => {
  const files = filesWith(() => Promise.reject({ code }));
  expect(await files.choose()).toBeNull();
  expect(await files.saveJson("a.json", "{}")).toBe(false);
});

test("a save fails whether the picker rejects or resolves with an error", async () => {
  for (const save of [
    () => Promise.reject(new Error("No data")),
    async () => [{ error: "No data" }],
  ]) {
    await expect(filesWith(save).saveJson("a.json", "{}")).rejects.toThrow(
      "No data",
    );
  }
});
