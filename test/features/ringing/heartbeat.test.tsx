import { act } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "#/core/time/units";
import { FIRST_SETTINGS } from "#/models/Settings";

import { press, ringing } from "../../fakes/shownApp";

test("the phone hears a heartbeat for as long as the ringing flow shows", async () => {
  const { phone, wait } = await ringing(FIRST_SETTINGS.defaultQuests);
  async function beatsIn(ms) {
    const before = phone.callsTo("display.heartbeat").length;
    await wait(ms);
    return phone.callsTo("display.heartbeat").length - before;
  }

  expect(phone.callsTo("display.heartbeat")).toHaveLength(1);
  expect(await beatsIn(20 * SECOND_MS)).toBe(5);
  await press("Start quest");
  expect(await beatsIn(20 * SECOND_MS)).toBe(5);

  await act(() => phone.finishChain());
  await press("Done");
  expect(await beatsIn(MINUTE_MS)).toBe(0);
});
