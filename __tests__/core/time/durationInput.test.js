import {
  parseDuration,
  parseWholeNumber,
  toDurationInput,
} from "../../../src/core/time/durationInput";

test.each([
  ["30", 30],
  ["", 0],
  ["   ", 0],
  [" 30 ", 30],
  ["\u300030\u00a0", 30],
  ["３０", 30],
  ["3０", 30],
  ["007", 7],
])("%j is the number %d", (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each([
  "1.5",
  "1,5",
  "１．５",
  "-3",
  "+3",
  "3m",
  "1e3",
  "0x10",
  "1 0",
  "1:30",
  "3²",
  "三",
])("%j is not a whole number", (text) => {
  expect(parseWholeNumber(text)).toBeNaN();
});

test("90 minutes is 1 h 30 min", () => {
  const durationMs = parseDuration({ hours: "", minutes: "90", seconds: "" });

  expect(toDurationInput(durationMs)).toEqual({
    hours: "1",
    minutes: "30",
    seconds: "0",
  });
});

test("one invalid field invalidates the duration", () => {
  expect(parseDuration({ hours: "1", minutes: "-3", seconds: "0" })).toBeNaN();
});
