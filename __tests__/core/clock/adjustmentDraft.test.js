import { parseAdjustmentDraft } from "../../../src/core/clock/adjustmentDraft";

const RANGES = {
  remainingMs: { min: 1000, max: 30_000 },
  periodsLeft: { min: 1, max: 3 },
};

const typeSeconds = (seconds) => ({
  remainingMs: { hours: "0", minutes: "", seconds },
});

test.each([
  ["nothing edited", {}, {}],
  ["a time", typeSeconds(" ３０ "), { remainingMs: 30_000 }],
  ["a count", { periodsLeft: "1" }, { periodsLeft: 1 }],
])("%s gives only the edited values", (_title, draft, adjustment) => {
  expect(parseAdjustmentDraft(draft, RANGES)).toEqual({
    adjustment,
    errors: {},
  });
});

test.each([
  [
    "a decimal",
    typeSeconds("1.5"),
    { remainingMs: { type: "notWholeNumber" } },
  ],
  [
    "too much time",
    typeSeconds("31"),
    { remainingMs: { type: "durationOutOfRange", range: RANGES.remainingMs } },
  ],
  [
    "an empty count",
    { periodsLeft: "" },
    { periodsLeft: { type: "countOutOfRange", range: RANGES.periodsLeft } },
  ],
])("%s is an error", (_title, draft, errors) => {
  expect(parseAdjustmentDraft(draft, RANGES)).toEqual({
    adjustment: {},
    errors,
  });
});

test("a Canadian period accepts a count of stones", () => {
  const ranges = {
    remainingMs: RANGES.remainingMs,
    stonesLeft: { min: 1, max: 5 },
  };

  expect(parseAdjustmentDraft({ stonesLeft: "4" }, ranges).adjustment).toEqual({
    stonesLeft: 4,
  });
});
