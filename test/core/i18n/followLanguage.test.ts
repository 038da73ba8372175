import { followLanguage } from "#/app/followLanguage";
import { i18n, t } from "#/core/i18n";
import { bestLanguage } from "#/core/i18n/translations";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

const saying = (save) => ({ default: { common: { save } } });

function following(translations) {
  const { handset } = new FakePhone();
  const log = { error: jest.fn() };
  followLanguage({ ...handset, log }, translations);
  async function setTo(...tags) {
    handset.setLocale({ languages: tags });
    await settled();
    return t("common.save");
  }
  return { handset, log, setTo };
}

afterEach(() => i18n.changeLanguage("en"));

test.each([
  ["de-CH", "de"],
  ["pt-PT", "pt"],
  ["es-419", "es"],
  ["it-IT sv-SE pl-PL de-DE", "pl"],
  ["en-GB fr-FR", "en"],
  ["zh-Hant-TW ja", "ja"],
  ["ar-EG", "en"],
  ["frr-DE", "en"],
])("a phone set to %s gets %s", (tags, language) => {
  expect(bestLanguage(tags.split(" "))).toBe(language);
});

test("only the language in use is loaded, and only once", async () => {
  const translations = {
    de: jest.fn(async () => saying("Speichern")),
    fr: jest.fn(),
  };
  const { setTo } = following(translations);
  expect(await setTo("de-AT", "fr-FR")).toBe("Speichern");
  expect(await setTo("de-DE")).toBe("Speichern");
  expect(await setTo("ar-EG")).toBe("Save");
  expect(translations.de).toHaveBeenCalledTimes(1);
  expect(translations.fr).not.toHaveBeenCalled();
});

test("a slow translation does not overtake a later choice", async () => {
  let arrive;
  const { setTo } = following({
    de: () => new Promise((resolve) => (arrive = resolve)),
    pl: async () => saying("Zapisz"),
  });
  expect(await setTo("de")).toBe("Save");
  await setTo("pl");
  arrive(saying("Speichern"));
  await settled();
  expect(t("common.save")).toBe("Zapisz");
});

test("a failed load is logged, and tried again on the next return", async () => {
  const de = jest.fn(async () => saying("Speichern"));
  de.mockRejectedValueOnce(new Error("Out of memory"));
  const { handset, log, setTo } = following({ de });
  expect(await setTo("de")).toBe("Save");
  expect(log.error).toHaveBeenCalledTimes(1);
  handset.display.resumeApp();
  await settled();
  expect(t("common.save")).toBe("Speichern");
});

test("an alarm rings on a phone that will not name its languages", async () => {
  const phone = new FakePhone({ alarms: [anAlarm()] });
  phone.beforeCall = (name) => {
    if (name === "languages.preferred") throw new Error("No locale service");
  };
  await phone.startApp();
  await phone.advanceTo("2027-01-11T07:00Z");
  expect(phone.session.state).toBe("ringing");
  expect(phone.logged[0].what).toBe("languages.preferred failed");
});
