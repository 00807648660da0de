import {
  adjustClocks,
  endGame,
  getAdjustmentRanges,
  undoTap,
} from "../../../src/core/clock/refereeTransitions";
import {
  advanceGame,
  pauseGame,
  tapClock,
} from "../../../src/core/clock/transitions";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildGame,
  buildJapanese,
} from "../../../test/builders";
import { getEventTime, playGame } from "../../../test/gameSteps";

const LATER = getEventTime(1_000_000);

function pauseAt(timestampMs, setup, tapTimestampsMs) {
  return pauseGame(playGame(setup, tapTimestampsMs), getEventTime(timestampMs));
}

describe("undoTap", () => {
  test.each([
    ["a Fischer increment", { black: buildFischer(60_000, 10_000) }],
    ["a Japanese period reset", { black: buildJapanese(0, 3, 5000) }],
    ["a Canadian period reset", { black: buildCanadian(0, 1, 60_000) }],
    [
      "the opponent's entry into overtime",
      { black: buildAbsolute(60_000), white: buildJapanese(1000, 3, 5000) },
    ],
  ])("restores both clocks and the turn across %s", (_title, setup) => {
    const beforeTap = advanceGame(playGame(setup), getEventTime(7000.25));
    const paused = pauseGame(
      tapClock(beforeTap, getEventTime(7000.25), "black"),
      getEventTime(14_000),
    );

    const { game, clocks } = undoTap(paused, LATER);

    expect(clocks).toEqual(beforeTap.clocks);
    expect(game).toMatchObject({ state: "paused", currentColor: "black" });
  });

  test("returns the turn to White after White's tap", () => {
    const paused = pauseAt(3000, {}, [1000, 2000]);

    expect(undoTap(paused, LATER).game.currentColor).toBe("white");
  });

  test("has one level", () => {
    const undone = undoTap(pauseAt(3000, {}, [1000, 2000]), LATER);

    expect(undoTap(undone, LATER)).toBe(undone);
  });

  test("does not undo the start tap", () => {
    const paused = pauseAt(1000);

    expect(undoTap(paused, LATER)).toBe(paused);
  });
});

describe("getAdjustmentRanges", () => {
  test.each([
    [
      "main time before overtime",
      buildJapanese(60_000, 3, 30_000),
      { remainingMs: { min: 0, max: 36_000_000 } },
    ],
    [
      "Absolute",
      buildAbsolute(60_000),
      { remainingMs: { min: 1000, max: 36_000_000 } },
    ],
    [
      "capped Fischer",
      buildFischer(60_000, 5000, 90_000),
      { remainingMs: { min: 1000, max: 90_000 } },
    ],
    [
      "byo-yomi",
      buildJapanese(0, 3, 30_000),
      {
        remainingMs: { min: 1000, max: 30_000 },
        periodsLeft: { min: 1, max: 3 },
      },
    ],
    [
      "a Canadian period",
      buildCanadian(0, 5, 60_000),
      {
        remainingMs: { min: 1000, max: 60_000 },
        stonesLeft: { min: 1, max: 5 },
      },
    ],
  ])("%s", (_title, black, expected) => {
    expect(
      getAdjustmentRanges(buildGame({ black }).clocks.black, black),
    ).toEqual(expected);
  });
});

describe("adjustClocks", () => {
  const BYOYOMI = {
    black: buildJapanese(0, 3, 30_000),
    white: buildAbsolute(60_000),
  };

  test("keeps the exact milliseconds of untouched values", () => {
    const paused = pauseAt(2750.5, BYOYOMI, [1000, 1500.25]);

    const { clocks } = adjustClocks(paused, LATER, {
      black: { periodsLeft: 1 },
      white: {},
    });

    expect(clocks.black).toMatchObject({
      remainingMs: 28_749.75,
      periodsLeft: 1,
    });
    expect(clocks.white.remainingMs).toBe(59_499.75);
  });

  test("follows White's own time control", () => {
    const paused = pauseAt(1000, {
      black: buildAbsolute(60_000),
      white: buildJapanese(60_000, 3, 30_000),
    });

    const { clocks } = adjustClocks(paused, LATER, {
      black: {},
      white: { remainingMs: 0 },
    });

    expect(clocks.white).toMatchObject({
      phase: "byoyomi",
      remainingMs: 30_000,
    });
  });

  test("main time 0 moves a player into overtime", () => {
    const paused = pauseAt(1000, { black: buildJapanese(60_000, 3, 30_000) });

    const { clocks } = adjustClocks(paused, LATER, {
      black: { remainingMs: 0 },
      white: {},
    });

    expect(clocks.black).toMatchObject({
      phase: "byoyomi",
      remainingMs: 30_000,
      periodsLeft: 3,
    });
  });

  test.each([
    ["an expired clock", { remainingMs: 0 }],
    ["more than a period", { remainingMs: 31_000 }],
    ["no periods", { periodsLeft: 0 }],
    ["a count of another phase", { stonesLeft: 1 }],
  ])("refuses both adjustments when one asks for %s", (_title, black) => {
    const paused = pauseAt(1000, BYOYOMI);

    expect(
      adjustClocks(paused, LATER, { black, white: { remainingMs: 5000 } }),
    ).toBe(paused);
  });

  test("clears undoState", () => {
    const paused = pauseAt(2000, BYOYOMI, [1000]);

    expect(
      adjustClocks(paused, LATER, { black: {}, white: { remainingMs: 5000 } })
        .undoState,
    ).toBeNull();
  });

  test("without an edited value changes nothing", () => {
    const paused = pauseAt(2000, BYOYOMI, [1000]);

    expect(adjustClocks(paused, LATER, { black: {}, white: {} })).toBe(paused);
  });
});

test("endGame finishes without a result", () => {
  expect(endGame(pauseAt(1000), LATER).game).toMatchObject({
    state: "finished",
    result: null,
  });
});

test.each([
  ["endGame", endGame],
  ["undoTap", undoTap],
  [
    "adjustClocks",
    (activeGame, time) =>
      adjustClocks(activeGame, time, {
        black: { remainingMs: 5000 },
        white: {},
      }),
  ],
])("%s does not apply to a running game", (_name, transition) => {
  const running = playGame({}, [1000]);

  expect(transition(running, getEventTime(2000))).toBe(running);
});
