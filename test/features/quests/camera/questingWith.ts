import { act } from "@testing-library/react-native";

import { anAlarm } from "../../../fakes/records";
import { press, shownApp } from "../../../fakes/shownApp";

/** The app at a chain's first step, with these codes and things stored. */
export async function questingWith(quests, stored) {
  const app = await shownApp({ alarms: [anAlarm({ quests })], ...stored });
  await act(() => app.phone.advanceTo("2027-01-11T07:00Z"));
  await press("Start quest");
  return app;
}
