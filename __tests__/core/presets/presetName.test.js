import { BUILT_IN_PRESETS } from "../../../src/core/presets/builtInPresets";
import {
  createUnusedName,
  validateName,
} from "../../../src/core/presets/presetName";
import { buildPreset } from "../../../test/builders";

const PRESETS = [
  ...BUILT_IN_PRESETS,
  ...["Teach", "Teach copy", "ガイド", "Été"].map((name) =>
    buildPreset({ name }),
  ),
];

describe("validateName", () => {
  test.each([
    ["one character", "A"],
    ["40 characters", "a".repeat(40)],
    ["40 characters between spaces", `  ${"a".repeat(40)}  `],
    ["40 emoji", "🀄".repeat(40)],
    ["40 CJK characters", "碁".repeat(40)],
    ["the name of a built-in", "Korea 40s"],
  ])("accepts %s", (_title, name) => {
    expect(validateName(name, PRESETS)).toBeNull();
  });

  test.each([
    ["an empty name", "", "nameRequired"],
    ["only spaces", " \u3000 ", "nameRequired"],
    ["only a zero-width space", "\u200B", "nameRequired"],
    ["41 characters", "a".repeat(41), "nameTooLong"],
    ["41 emoji", "🀄".repeat(41), "nameTooLong"],
    ["another case", "tEACH", "nameTaken"],
    ["surrounding spaces", " Teach ", "nameTaken"],
    ["full-width letters", "Ｔｅａｃｈ", "nameTaken"],
    ["half-width katakana", "ｶﾞｲﾄﾞ", "nameTaken"],
    ["combining accents", "E\u0301te\u0301", "nameTaken"],
  ])("rejects %s", (_title, name, expectedError) => {
    expect(validateName(name, PRESETS)).toBe(expectedError);
  });
});

describe("createUnusedName", () => {
  test.each([
    ["appends the suffix", "Korea 40s", "Korea 40s copy"],
    ["numbers a name that is taken", "Teach", "Teach copy 2"],
    ["shortens to 40 code points", "🀄".repeat(40), `${"🀄".repeat(35)} copy`],
  ])("%s", (_title, name, expected) => {
    expect(createUnusedName(name, " copy", PRESETS)).toBe(expected);
  });
});
