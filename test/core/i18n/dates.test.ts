import { switchLanguage } from "#/core/i18n/switchLanguage";
import { repeatText } from "#/core/text/alarmText";
import {
  countdownText,
  fullDateText,
  monthAndYearText,
  timeText,
} from "#/core/time/timeText";
import { MINUTE_MS } from "#/core/time/units";
import { fieldsOf } from "#/core/time/wallClock";

const evening = fieldsOf("2027-03-04T18:30");

test.each`
  language | date                    | month              | time          | countdown          | days
  ${"de"}  | ${"4. März 2027"}       | ${"März 2027"}     | ${"6:30 PM"}  | ${"7 Std. 5 Min."} | ${"Mo, Mi"}
  ${"ja"}  | ${"2027年3月4日"}       | ${"2027年3月"}     | ${"午後6:30"} | ${"7時間5分"}      | ${"月、水"}
  ${"pl"}  | ${"4 marca 2027"}       | ${"Marzec 2027"}   | ${"6:30 PM"}  | ${"7 godz. 5 min"} | ${"pon., śr."}
  ${"pt"}  | ${"4 de março de 2027"} | ${"Março de 2027"} | ${"6:30 PM"}  | ${"7 h 5 min"}     | ${"seg., qua."}
`("dates, times and lists in $language", async ({ language, ...expected }) => {
  await switchLanguage(
    language,
    require(`#/core/i18n/locales/${language}/translation.json`),
  );
  expect({
    date: fullDateText(evening),
    month: monthAndYearText(evening),
    time: timeText(evening, false),
    countdown: countdownText(425 * MINUTE_MS).replaceAll("\u00a0", " "),
    days: repeatText([1, 3], 1),
  }).toEqual(expected);
});
