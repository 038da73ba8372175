import { TRANSLATIONS } from "#/core/i18n/translations";

import { anAlarm } from "../../fakes/records";
import { scenario } from "./scenario";

for (const [language, load] of Object.entries(TRANSLATIONS)) {
  // Roust has no Swedish, so it takes the phone's second language.
  const given = { languages: ["sv-SE", language], alarms: [anAlarm()] };
  scenario(`the list and a ring in ${language}`, given, async (phone) => {
    const { default: text } = await load();
    await phone.see(text.alarms.add);
    await phone.waitUntil("07:00");
    await phone.tap(text.ringing.start);
    await phone.see(text.simple.control);
  });
}
