import fc from "fast-check";

import {
  advanceClock,
  completeMove,
  createPlayerClock,
} from "../../../src/core/clock/playerClock";
import {
  elapsedMsArbitrary,
  PROPERTY_OPTIONS,
  timeControlArbitrary,
} from "../../../test/arbitraries";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../../test/builders";

function getClockAfter(timeControl, elapsedMs) {
  return advanceClock(
    createPlayerClock("black", timeControl),
    timeControl,
    elapsedMs,
  );
}

function getClockAfterMoves(timeControl, moveDurationsMs) {
  return moveDurationsMs.reduce(
    (clock, elapsedMs) =>
      completeMove(advanceClock(clock, timeControl, elapsedMs), timeControl),
    createPlayerClock("black", timeControl),
  );
}

describe("createPlayerClock", () => {
  test.each([
    [
      "main time",
      buildJapanese(60_000, 3, 30_000),
      { phase: "main", remainingMs: 60_000, periodsLeft: 3 },
    ],
    [
      "byo-yomi without main time",
      buildJapanese(0, 3, 30_000),
      { phase: "byoyomi", remainingMs: 30_000, periodsLeft: 3 },
    ],
    [
      "a Canadian period without main time",
      buildCanadian(0, 5, 60_000),
      { phase: "canadian", remainingMs: 60_000, stonesLeft: 5 },
    ],
  ])("starts in %s", (_title, timeControl, expected) => {
    expect(createPlayerClock("black", timeControl)).toMatchObject(expected);
  });
});

describe("advanceClock", () => {
  test.each([
    [
      "0 + 3×30 s",
      31_000,
      buildJapanese(0, 3, 30_000),
      { remainingMs: 29_000, periodsLeft: 2 },
    ],
    [
      "0 + 3×10 s",
      29_999,
      buildJapanese(0, 3, 10_000),
      { remainingMs: 1, periodsLeft: 1 },
    ],
    [
      "0 + 3×10 s",
      30_000,
      buildJapanese(0, 3, 10_000),
      { phase: "done", remainingMs: 0, periodsLeft: 0 },
    ],
    [
      "90 s + 1×20 s",
      90_000,
      buildJapanese(90_000, 1, 20_000),
      { phase: "byoyomi", remainingMs: 20_000 },
    ],
    [
      "90 s + 1×20 s",
      110_000,
      buildJapanese(90_000, 1, 20_000),
      { phase: "done" },
    ],
    [
      "5 s + 5×30 s",
      40_000,
      buildJapanese(5000, 5, 30_000),
      { remainingMs: 25_000, periodsLeft: 4 },
    ],
    [
      "10 s + 5 stones/60 s",
      70_000,
      buildCanadian(10_000, 5, 60_000),
      { phase: "done" },
    ],
    [
      "60 s + 10 s Fischer",
      60_000,
      buildFischer(60_000, 10_000),
      { phase: "done" },
    ],
    [
      "10 s Absolute",
      9999.5,
      buildAbsolute(10_000),
      { phase: "main", remainingMs: 0.5 },
    ],
    [
      "10 s Absolute",
      10_000,
      buildAbsolute(10_000),
      { phase: "done", remainingMs: 0 },
    ],
  ])("%s after %d ms", (_title, elapsedMs, timeControl, expected) => {
    expect(getClockAfter(timeControl, elapsedMs)).toMatchObject(expected);
  });

  test("a new period clears lastAnnounced", () => {
    const timeControl = buildJapanese(0, 2, 5000);
    const clock = { ...getClockAfter(timeControl, 4000), lastAnnounced: 1 };

    expect(advanceClock(clock, timeControl, 5000).lastAnnounced).toBeNull();
  });

  test("elapsed time gives the same clock in any number of steps", () => {
    fc.assert(
      fc.property(
        timeControlArbitrary,
        fc.array(elapsedMsArbitrary, { maxLength: 40 }),
        (timeControl, steps) => {
          const totalMs = steps.reduce((sum, elapsedMs) => sum + elapsedMs, 0);

          const steppedClock = steps.reduce(
            (clock, elapsedMs) => advanceClock(clock, timeControl, elapsedMs),
            createPlayerClock("black", timeControl),
          );

          expect(steppedClock).toEqual(getClockAfter(timeControl, totalMs));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("completeMove", () => {
  test.each([
    [
      "main time before overtime is unchanged",
      buildJapanese(60_000, 3, 30_000),
      [4000],
      { remainingMs: 56_000, moves: 1 },
    ],
    [
      "100 moves of 29 s keep one 30 s period",
      buildJapanese(0, 1, 30_000),
      Array(100).fill(29_000),
      { remainingMs: 30_000, moves: 100 },
    ],
    [
      "a fast move gains no time in byo-yomi",
      buildJapanese(0, 1, 30_000),
      [200],
      { remainingMs: 30_000 },
    ],
    [
      "a used period stays used",
      buildJapanese(0, 3, 30_000),
      [31_000],
      { remainingMs: 30_000, periodsLeft: 2 },
    ],
    [
      "Canadian main time counts no stone",
      buildCanadian(10_000, 5, 60_000),
      [4000],
      { stonesLeft: 5 },
    ],
    [
      "the move that ends main time is the first stone",
      buildCanadian(10_000, 5, 60_000),
      [14_000],
      { remainingMs: 56_000, stonesLeft: 4 },
    ],
    [
      "the last stone resets the period",
      buildCanadian(0, 2, 60_000),
      [9000, 9000],
      { remainingMs: 60_000, stonesLeft: 2 },
    ],
    [
      "Fischer adds the increment",
      buildFischer(60_000, 10_000),
      [4000],
      { remainingMs: 66_000 },
    ],
    [
      "the cap limits the increment",
      buildFischer(60_000, 10_000, 60_000),
      [3000],
      { remainingMs: 60_000 },
    ],
    [
      "a clock below the cap gains only the increment",
      buildFischer(60_000, 10_000, 60_000),
      [15_000],
      { remainingMs: 55_000 },
    ],
    [
      "Absolute adds nothing",
      buildAbsolute(60_000),
      [4000],
      { remainingMs: 56_000 },
    ],
    [
      "an expired clock counts no move",
      buildFischer(1000, 10_000),
      [1000],
      { remainingMs: 0, moves: 0 },
    ],
  ])("%s", (_title, timeControl, moveDurationsMs, expected) => {
    expect(getClockAfterMoves(timeControl, moveDurationsMs)).toMatchObject(
      expected,
    );
  });

  test.each([
    ["a Canadian period", buildCanadian(0, 5, 60_000)],
    ["Fischer", buildFischer(60_000, 10_000)],
  ])("counts each move in %s", (_title, timeControl) => {
    expect(getClockAfterMoves(timeControl, [1000, 1000]).moves).toBe(2);
  });

  test.each([
    ["clears lastAnnounced when it adds time", buildFischer(4000, 3000), null],
    [
      "clears lastAnnounced when it resets a Japanese period",
      buildJapanese(0, 3, 5000),
      null,
    ],
    [
      "clears lastAnnounced when it resets a Canadian period",
      buildCanadian(0, 1, 5000),
      null,
    ],
    ["keeps lastAnnounced when it adds none", buildFischer(4000, 0), 4],
  ])("%s", (_title, timeControl, expected) => {
    const clock = { ...getClockAfter(timeControl, 200), lastAnnounced: 4 };

    expect(completeMove(clock, timeControl).lastAnnounced).toBe(expected);
  });
});
