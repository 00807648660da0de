import { createI18n } from "../../../src/core/i18n/createI18n";
import { formatDateTime } from "../../../src/core/i18n/formatDateTime";
import { selectLanguage } from "../../../src/core/i18n/languages";
import en from "../../../src/core/i18n/locales/en.json";
import ja from "../../../src/core/i18n/locales/ja.json";
import ko from "../../../src/core/i18n/locales/ko.json";
import zh from "../../../src/core/i18n/locales/zh.json";

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listVariables(message) {
  return [...message.matchAll(/{{(\w+)}}/g)].map(([, name]) => name).sort();
}

const ENGLISH_MESSAGES = new Map(flattenMessages(en));

describe.each(Object.entries({ ja, ko, zh }))("%s", (_language, messages) => {
  test("has every English key, without the singular forms", () => {
    const expectedKeys = [...ENGLISH_MESSAGES.keys()].filter(
      (key) => !key.endsWith("_one"),
    );

    expect(flattenMessages(messages).map(([key]) => key)).toEqual(expectedKeys);
  });

  test("uses only the variables that English has", () => {
    for (const [key, message] of flattenMessages(messages)) {
      expect(listVariables(ENGLISH_MESSAGES.get(key))).toEqual(
        expect.arrayContaining(listVariables(message)),
      );
    }
  });
});

test.each([
  ["en", "1 move"],
  ["ja", "着手1回"],
  ["ko", "착수 1회"],
  ["zh", "本方1手"],
])(
  "%s plurals work without Intl.PluralRules, as on Hermes",
  (language, expected) => {
    const { PluralRules } = Intl;
    delete Intl.PluralRules;
    let text;

    jest.isolateModules(() => {
      const isolatedModule = require("../../../src/core/i18n/createI18n");
      text = isolatedModule.createI18n(language).t("clock.moves", { count: 1 });
    });

    Intl.PluralRules = PluralRules;
    expect(text).toBe(expected);
  },
);

test.each(["{{count}}", "{{name}}", "<b>&amp;", "$t(app.name)", "$& $1 $$"])(
  "the name %s stays as typed",
  (name) => {
    expect(createI18n("en").t("home.added", { name })).toBe(`Added “${name}”`);
  },
);

test.each([
  ["en", /^Jan 10, 7:42\sPM$/],
  ["ja", /^1月10日 19:42$/],
])("dates follow the language %s", (language, expected) => {
  expect(
    formatDateTime(new Date(2027, 0, 10, 19, 42).getTime(), language),
  ).toMatch(expected);
});

test.each([
  [["ko", "en"], "ko"],
  [["fr", "ja"], "ja"],
  [["fr"], "en"],
])("the device languages %j select %s", (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
