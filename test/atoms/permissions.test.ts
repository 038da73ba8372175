import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";

import { FakePhone } from "../fakes/FakePhone";

/** The phone's user gives this answer to a prompt, and changes no setting. */
async function fix(permission, answer) {
  const phone = new FakePhone();
  const { memory, permissions } = phone.handset;
  const seen = [];
  memory.grants[permission] = false;
  phone.extraParts.permissions = {
    ...permissions,
    async prompt() {
      seen.push("prompt");
      memory.grants[permission] = answer === "granted";
      return answer;
    },
    openSettings: (page) => seen.push(page),
  };
  await phone.startApp();
  await phone.act(fixPermissionAtom, permission);
  return { seen, granted: phone.store.get(grantsAtom)[permission] };
}

test.each(["notifications", "camera"])(
  "Fix prompts for %s, and opens the settings only once Android stops asking",
  async (permission) => {
    expect(await fix(permission, "granted")).toEqual({
      seen: ["prompt"],
      granted: true,
    });
    expect(await fix(permission, "denied")).toEqual({
      seen: ["prompt"],
      granted: false,
    });
    expect(await fix(permission, "blocked")).toEqual({
      seen: ["prompt", permission],
      granted: false,
    });
  },
);

test.each([
  "exactAlarms",
  "fullScreen",
  "returnAfterHome",
  "battery",
  "background",
  "doNotDisturb",
])("Fix opens the settings for %s, and assumes nothing", async (permission) => {
  expect(await fix(permission)).toEqual({ seen: [permission], granted: false });
});
