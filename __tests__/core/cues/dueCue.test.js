import {
  advanceGame,
  pauseGame,
  resumeGame,
  tapClock,
} from "../../../src/core/clock/transitions";
import { formatCueText } from "../../../src/core/cues/cueText";
import { findDueCue, markAnnounced } from "../../../src/core/cues/dueCue";
import {
  buildAbsolute,
  buildCanadian,
  buildGame,
  buildJapanese,
} from "../../../test/builders";
import { getEventTime, playGame } from "../../../test/gameSteps";

const DEFAULT_SETTINGS = { announcePeriods: true, countDirection: "down" };

const startTap = (activeGame, time) => tapClock(activeGame, time, "black");

/** Applies `[timestampMs, transition]` pairs after the start tap. Returns the text of each cue. */
function collectCues(black, events, settings = {}) {
  const cueSettings = { ...DEFAULT_SETTINGS, ...settings };
  let activeGame = buildGame({ black });
  return [[0, startTap], ...events].flatMap(
    ([timestampMs, transition = advanceGame]) => {
      const next = transition(activeGame, getEventTime(timestampMs));
      const cue = findDueCue(activeGame, next, cueSettings);
      activeGame = markAnnounced(next, cue);
      return cue ? [formatCueText(cue, "en")] : [];
    },
  );
}

function createTicks(durationMs) {
  return Array.from({ length: durationMs / 100 }, (_, index) => [
    (index + 1) * 100,
  ]);
}

describe("numbers", () => {
  test.each([
    [9999, []],
    [10_000, ["ten"]],
    [10_500, ["ten"]],
    [10_501, []],
  ])("a tick %d ms into 20 s gives %j", (timestampMs, expected) => {
    expect(collectCues(buildAbsolute(20_000), [[timestampMs]])).toEqual(
      expected,
    );
  });

  test("a pause does not repeat a number", () => {
    const events = [
      [10_000],
      [10_100, pauseGame],
      [20_000, resumeGame],
      [20_100],
    ];

    expect(collectCues(buildAbsolute(20_000), events)).toEqual(["ten"]);
  });

  test("a period that starts at 5 s calls five at once", () => {
    expect(collectCues(buildJapanese(0, 1, 5000), [])).toEqual(["five"]);
  });
});

describe("counting up", () => {
  const ONE_TO_NINE = [
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
  ];
  const COUNTDOWN = ["ten", "five", "four", "three", "two", "one"];

  test.each([
    ["a 10 s period", buildJapanese(0, 1, 10_000), ONE_TO_NINE],
    [
      "a 25 s period",
      buildJapanese(0, 1, 25_000),
      ["10 seconds", ...ONE_TO_NINE],
    ],
    [
      "a 60 s period",
      buildJapanese(0, 1, 60_000),
      [...[10, 20, 30, 40, 50].map((n) => `${n} seconds`), ...ONE_TO_NINE],
    ],
    ["a 9 s period", buildJapanese(0, 1, 9000), COUNTDOWN.slice(1)],
    ["a 61 s period", buildJapanese(0, 1, 61_000), COUNTDOWN],
    ["a Canadian period", buildCanadian(0, 5, 30_000), COUNTDOWN],
  ])("%s", (_title, black, expected) => {
    const cues = collectCues(black, createTicks(black.periodMs - 100), {
      countDirection: "up",
    });

    expect(cues).toEqual(expected);
  });
});

describe("the phrase at the start of overtime", () => {
  test.each([
    ["three periods", buildJapanese(1000, 3, 30_000), ["Byo-yomi"]],
    ["one period", buildJapanese(1000, 1, 30_000), ["Last period"]],
    ["a Canadian period", buildCanadian(1000, 1, 30_000), ["Byo-yomi"]],
    [
      "a number at the same instant",
      buildJapanese(1000, 3, 10_000),
      ["ten, Byo-yomi"],
    ],
    ["a number 3 s later", buildJapanese(1000, 3, 13_000), ["Byo-yomi"]],
    ["a number 2 s later", buildJapanese(1000, 3, 12_000), []],
    ["numbers at once and 1 s later", buildJapanese(1000, 3, 5000), ["five"]],
  ])("with %s", (_title, black, expected) => {
    expect(collectCues(black, createTicks(1500))).toEqual(expected);
  });

  test("is skipped when it is over 500 ms late", () => {
    expect(collectCues(buildJapanese(1000, 3, 30_000), [[1501]])).toEqual([]);
  });

  test("is off without announcePeriods", () => {
    expect(
      collectCues(buildJapanese(1000, 3, 30_000), [[1000]], {
        announcePeriods: false,
      }),
    ).toEqual([]);
  });
});

test("a turn switch to a player in another phase has no phrase", () => {
  const previous = playGame({
    black: buildJapanese(60_000, 3, 30_000),
    white: buildJapanese(0, 3, 30_000),
  });
  const next = tapClock(previous, getEventTime(1000), "black");

  expect(findDueCue(previous, next, DEFAULT_SETTINGS)).toBeNull();
});

describe("a loss on time", () => {
  test("has one cue, however late", () => {
    expect(collectCues(buildAbsolute(20_000), [[90_000], [90_100]])).toEqual([
      "Time is up",
    ]);
  });

  test("is marked as a loss", () => {
    const previous = playGame({ black: buildAbsolute(20_000) });

    const next = advanceGame(previous, getEventTime(20_000));

    expect(findDueCue(previous, next, DEFAULT_SETTINGS).isLoss).toBe(true);
  });

  test("has a cue without words when announcePeriods is off", () => {
    expect(
      collectCues(buildAbsolute(20_000), [[20_000]], {
        announcePeriods: false,
      }),
    ).toEqual([""]);
  });
});
