import { replaceClock } from "../../../src/core/clock/activeGame";
import { getClockDisplay } from "../../../src/core/clock/clockDisplay";
import { advanceGame, pauseGame } from "../../../src/core/clock/transitions";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../../test/builders";
import { getEventTime, playGame } from "../../../test/gameSteps";

describe("the warning", () => {
  test.each([
    ["Absolute above 10 s", false, buildAbsolute(20_000), 9999],
    ["Absolute at 10 s", true, buildAbsolute(20_000), 10_000],
    ["Fischer at 10 s", true, buildFischer(20_000, 5000), 10_000],
    [
      "main time before overtime",
      false,
      buildJapanese(20_000, 3, 30_000),
      19_000,
    ],
    ["an 11 s period at 10 s", true, buildJapanese(0, 3, 11_000), 1000],
    ["a 10 s period above 5 s", false, buildJapanese(0, 3, 10_000), 4999],
    ["a 10 s period at 5 s", true, buildCanadian(0, 3, 10_000), 5000],
  ])("in %s is %s", (_title, expected, black, elapsedMs) => {
    const activeGame = advanceGame(
      playGame({ black }),
      getEventTime(elapsedMs),
    );

    expect(getClockDisplay(activeGame, "black").isWarning).toBe(expected);
  });

  test("is off for the waiting player", () => {
    expect(
      getClockDisplay(playGame({ black: buildAbsolute(5000) }), "white")
        .isWarning,
    ).toBe(false);
  });

  test("is off while paused", () => {
    const paused = pauseGame(
      playGame({ black: buildAbsolute(5000) }),
      getEventTime(0),
    );

    expect(getClockDisplay(paused, "black").isWarning).toBe(false);
  });
});

test.each([
  [500, true],
  [600, false],
])("%d ms after a cue, isCueRecent is %s", (elapsedMs, expected) => {
  const activeGame = advanceGame(
    playGame({ black: buildAbsolute(5000) }),
    getEventTime(elapsedMs),
  );

  const announced = replaceClock(activeGame, {
    ...activeGame.clocks.black,
    lastAnnounced: 5,
  });

  expect(getClockDisplay(announced, "black").isCueRecent).toBe(expected);
});

test("before any cue, isCueRecent is false", () => {
  expect(getClockDisplay(playGame(), "black").isCueRecent).toBe(false);
});

test("while paused, isCueRecent is false", () => {
  const paused = pauseGame(
    playGame({ black: buildAbsolute(5000) }),
    getEventTime(0),
  );

  const announced = replaceClock(paused, {
    ...paused.clocks.black,
    lastAnnounced: 5,
  });

  expect(getClockDisplay(announced, "black").isCueRecent).toBe(false);
});
