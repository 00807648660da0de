import {
  createTimeControlDraft,
  parseTimeControlDraft,
} from "../../../src/core/presets/timeControlDraft";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../../test/builders";

const TEN_HOURS_MS = 36_000_000;

test.each([
  ["Japanese minimums", buildJapanese(0, 1, 5000)],
  ["Japanese maximums", buildJapanese(TEN_HOURS_MS, 30, 600_000)],
  ["Canadian minimums", buildCanadian(0, 1, 5000)],
  ["Canadian maximums", buildCanadian(TEN_HOURS_MS, 50, 600_000)],
  ["Fischer minimums", buildFischer(1000, 0, 1000)],
  ["Fischer maximums", buildFischer(TEN_HOURS_MS, 300_000)],
  ["the Absolute minimum", buildAbsolute(1000)],
  ["the Absolute maximum", buildAbsolute(TEN_HOURS_MS)],
])("accepts %s", (_title, timeControl) => {
  expect(parseTimeControlDraft(createTimeControlDraft(timeControl))).toEqual({
    timeControl,
    errors: [],
  });
});

test.each([
  [
    "main time above 10 h",
    "mainMs",
    buildJapanese(TEN_HOURS_MS + 1000, 3, 30_000),
  ],
  ["Absolute without main time", "mainMs", buildAbsolute(0)],
  ["Fischer without main time", "mainMs", buildFischer(0, 10_000)],
  ["a Japanese period of 4 s", "periodMs", buildJapanese(0, 3, 4000)],
  ["a Japanese period of 10 min 1 s", "periodMs", buildJapanese(0, 3, 601_000)],
  ["a Canadian period of 4 s", "periodMs", buildCanadian(0, 3, 4000)],
  ["a Canadian period of 10 min 1 s", "periodMs", buildCanadian(0, 3, 601_000)],
  ["0 periods", "periods", buildJapanese(0, 0, 30_000)],
  ["31 periods", "periods", buildJapanese(0, 31, 30_000)],
  ["0 stones", "stonesPerPeriod", buildCanadian(0, 0, 30_000)],
  ["51 stones", "stonesPerPeriod", buildCanadian(0, 51, 30_000)],
  ["an increment of 5 min 1 s", "incrementMs", buildFischer(60_000, 301_000)],
  [
    "a cap 1 s below the main time",
    "maxMs",
    buildFischer(600_000, 10_000, 599_000),
  ],
])("rejects %s", (_title, field, timeControl) => {
  const parsed = parseTimeControlDraft(createTimeControlDraft(timeControl));

  expect(parsed).toMatchObject({ timeControl: null, errors: [{ field }] });
});

test("ignores the fields of the other systems, and stores 0 for them", () => {
  const draft = {
    ...createTimeControlDraft(buildAbsolute(60_000)),
    periods: "x",
    hasMaximum: true,
  };

  expect(parseTimeControlDraft(draft).timeControl).toEqual(
    buildAbsolute(60_000),
  );
});

test("reports every error, in the order of the form", () => {
  const draft = {
    ...createTimeControlDraft(buildFischer(600_000, 0, 300_000)),
    increment: { hours: "0", minutes: "1.5", seconds: "" },
  };

  expect(parseTimeControlDraft(draft).errors).toEqual([
    { field: "incrementMs", error: { type: "notWholeNumber" } },
    { field: "maxMs", error: { type: "belowMainTime", mainMs: 600_000 } },
  ]);
});

test("does not compare the cap with a main time that is not a number", () => {
  const draft = {
    ...createTimeControlDraft(buildFischer(600_000, 0, 600_000)),
    mainTime: { hours: "-3", minutes: "", seconds: "" },
  };

  expect(parseTimeControlDraft(draft).errors).toEqual([
    { field: "mainMs", error: { type: "notWholeNumber" } },
  ]);
});
