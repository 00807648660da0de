import {
  formatPhase,
  formatSpokenClock,
} from "../../../src/core/clock/clockText";
import { createPlayerClock } from "../../../src/core/clock/playerClock";
import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../../test/builders";

const { t } = createI18n("en");

describe.each([
  ["Main", "White, 1 hour 1 second, main time", buildAbsolute(3_601_000)],
  ["+5s", "White, 1 minute, main time", buildFischer(60_000, 5000)],
  [
    "Byo-yomi 5/5",
    "White, 30 seconds, byo-yomi 5 of 5",
    buildJapanese(0, 5, 30_000),
  ],
  [
    "Canadian 7 stones left",
    "White, 5 minutes, Canadian 7 stones left",
    buildCanadian(0, 7, 300_000),
  ],
])("%s", (expectedPhase, expectedLabel, timeControl) => {
  const clock = createPlayerClock("white", timeControl);

  test("is the visible phase", () => {
    expect(formatPhase(clock, timeControl, t)).toBe(expectedPhase);
  });

  test("has a spoken form", () => {
    expect(formatSpokenClock(clock, timeControl, t)).toBe(expectedLabel);
  });
});

test("the spoken form changes only on whole seconds", () => {
  const timeControl = buildAbsolute(60_000);
  const clock = createPlayerClock("white", timeControl);

  const labels = [4100, 4500, 5000].map((remainingMs) =>
    formatSpokenClock({ ...clock, remainingMs }, timeControl, t),
  );

  expect(new Set(labels)).toEqual(new Set(["White, 5 seconds, main time"]));
});
