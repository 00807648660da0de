import {
  formatClockTime,
  roundUpForDisplay,
} from "../../../src/core/time/clockTime";

describe.each([
  [0, "0.0"],
  [1, "0.1"],
  [9900, "9.9"],
  [9999, "10.0"],
  [10_000, "10.0"],
  [10_001, "0:11"],
  [59_999, "1:00"],
  [3_599_000, "59:59"],
  [3_599_999, "1:00:00"],
  [36_000_000, "10:00:00"],
])("%d ms", (remainingMs, expectedText) => {
  test(`shows as ${expectedText}`, () => {
    expect(formatClockTime(remainingMs)).toBe(expectedText);
  });

  test("shows the same after rounding", () => {
    expect(formatClockTime(roundUpForDisplay(remainingMs))).toBe(expectedText);
  });
});
