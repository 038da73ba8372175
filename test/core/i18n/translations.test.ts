import { readdirSync, readFileSync } from "node:fs";

import { ENGLISH, TRANSLATIONS } from "#/core/i18n/translations";

const LOCALES = "src/core/i18n/locales";
const ANDROID = "android/app/src/main";
const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}|%\d\$\w/g;
const LANGUAGES = [ENGLISH, ...Object.keys(TRANSLATIONS)].sort();

const read = (path) => readFileSync(path, "utf8");

const sourceOf = (folder, files) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => files.test(path))
    .map((path) => read(`${folder}/${path}`))
    .join("\n");

const captured = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, capture]) => capture);

const flatten = (tree, path = []) =>
  typeof tree === "string"
    ? [[path.join("."), tree]]
    : Object.entries(tree).flatMap(([name, branch]) =>
        flatten(branch, [...path, name]),
      );

const textOf = (language) =>
  new Map(flatten(JSON.parse(read(`${LOCALES}/${language}/translation.json`))));

function stringsOf(language) {
  const folder = language === ENGLISH ? "values" : `values-${language}`;
  const xml = read(`${ANDROID}/res/${folder}/strings.xml`);
  const strings = xml.matchAll(/<string name="(\w+)">(.*)<\/string>/g);
  return new Map([...strings].map(([, name, text]) => [name, text]));
}

/** How a language's text departs from English, in words. */
function faultsOf(language, texts, english) {
  const rules = new Intl.PluralRules(language);
  const { pluralCategories } = rules.resolvedOptions();
  const wanted = new Map(
    [...english].flatMap(([key, text]) =>
      PLURAL.test(key)
        ? pluralCategories.map((form) => [
            key.replace(PLURAL, `_${form}`),
            english.get(key.replace(PLURAL, "_other")) ?? text,
          ])
        : [[key, text]],
    ),
  );
  // "Dozed off once" needs no number.
  const placeholders = (key, text) =>
    (text.match(PLACEHOLDER) ?? [])
      .filter((name) => !(key.endsWith("_one") && name === "{{count}}"))
      .sort()
      .join();

  return [...new Set([...wanted.keys(), ...texts.keys()])].flatMap((key) => {
    const [text, original] = [texts.get(key), wanted.get(key)];
    if (original === undefined) return `${key} is unused`;
    if (text === undefined || (!text && original.trim()))
      return `${key} is missing`;
    return placeholders(key, text) === placeholders(key, original)
      ? []
      : `${key} has other placeholders`;
  });
}

test.each(LANGUAGES)("%s has every key, plural and placeholder", (language) => {
  expect(faultsOf(language, textOf(language), textOf(ENGLISH))).toEqual([]);
});

test.each(LANGUAGES)("%s has every Android string", (language) => {
  const strings = stringsOf(language);
  expect(faultsOf(language, strings, stringsOf(ENGLISH))).toEqual([]);
  const needsEscaping = (text) => /(?<!\\)['"]|&(?!\w+;)|^[@?]/.test(text);
  expect([...strings.values()].filter(needsEscaping)).toEqual([]);
});

test("each kind of fault is found", () => {
  const polish = textOf("pl");
  polish.delete("common.save");
  polish.delete("schedule.days_few");
  polish.set("common.snooze", "Drzemka");
  polish.set("alarms.ringsIn", "Zadzwoni za {{czas}}");
  expect(faultsOf("pl", polish, textOf(ENGLISH))).toEqual([
    "alarms.ringsIn has other placeholders",
    "common.save is missing",
    "schedule.days_few is missing",
    "common.snooze is unused",
  ]);
});

test("the app uses every key", () => {
  const source = sourceOf("src", /\.tsx?$|objectClasses\.json$/);
  const quoted = new Set(captured(source, /"([\w.]+)"/g));
  const fields = new Set(captured(source, /(\w+)\??:/g));
  const groups = captured(source, /"([\w.]+)", \{ returnObjects/g);
  const templates = captured(source, /`(\w+\.[\w.]*\$\{[^`]*)`/g).map(
    (template) => new RegExp(`^${template.replace(/\$\{.*?\}/gs, "(\\w+)")}$`),
  );
  // A key that is put together counts if the source has each of its parts.
  const isBuilt = (key) =>
    templates.some((template) =>
      key
        .match(template)
        ?.slice(1)
        .every(
          (part) => quoted.has(part) || fields.has(part) || /^\d+$/.test(part),
        ),
    );

  const unused = [...textOf(ENGLISH).keys()]
    .map((key) => key.replace(PLURAL, ""))
    .filter((key) => !quoted.has(key) && !isBuilt(key))
    .filter((key) => !groups.some((group) => key.startsWith(`${group}.`)));
  expect(unused).toEqual([]);
});

test("the native half uses every Android string", () => {
  const used = captured(
    sourceOf(ANDROID, /\.(kt|xml)$/),
    /(?:\bR\.string\.|@string\/)(\w+)/g,
  );
  expect(new Set(used)).toEqual(
    new Set(["app_name", ...stringsOf(ENGLISH).keys()]),
  );
});

test("the app, its folders and Android's setting have the same languages", () => {
  const offered = read(`${ANDROID}/res/xml/locales.xml`);
  expect(captured(offered, /name="(.+?)"/g).sort()).toEqual(LANGUAGES);
  expect(readdirSync(LOCALES)).toEqual(LANGUAGES);
});
