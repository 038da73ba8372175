import { createSounds } from "#/core/device/android/sounds";

const errorCodes = {
  OPERATION_CANCELED: "OPERATION_CANCELED",
  IN_PROGRESS: "ASYNC_OP_IN_PROGRESS",
};

const failWith = (code) => () =>
  Promise.reject(Object.assign(new Error(code), { code }));
const picking = (pick) =>
  createSounds({}, async () => ({ pick, errorCodes })).pickFile();
const keeping = (keep) => createSounds({ keep }).keep("content://song", 100);

test("a provider need not tell a file's name or size", async () => {
  const uri = "content://song";
  expect(await picking(async () => [{ uri, name: null, size: null }])).toEqual({
    uri,
    name: "",
    bytes: null,
  });
});

test("backing out of a chooser is no error, and a missing chooser is one", async () => {
  expect(await picking(failWith(errorCodes.OPERATION_CANCELED))).toBeNull();
  expect(
    await createSounds({ pickTone: async () => null }).pickTone(),
  ).toBeNull();
  await expect(picking(failWith("UNABLE_TO_OPEN_FILE_TYPE"))).rejects.toThrow();
});

test("a refused sound is an answer, and a full disk is an error", async () => {
  expect(await keeping(failWith("notAudio"))).toBe("notAudio");
  await expect(keeping(failWith("EUNSPECIFIED"))).rejects.toThrow();
});
