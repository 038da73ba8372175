import { TRANSLATIONS } from "#/core/i18n/translations";

import { anAlarm } from "../../fakes/records";
import { math } from "../../fakes/steps";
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

const twoAndFive = anAlarm({ quests: [math("easy", 2), math("easy", 5)] });

scenario(
  "Polish plurals, which Hermes has no rules for",
  { languages: ["pl-PL"], alarms: [twoAndFive] },
  async (phone) => {
    await phone.tap(/^07:00 /);
    await phone.see(/2 działania$/);
    await phone.see(/5 działań$/);
  },
);
