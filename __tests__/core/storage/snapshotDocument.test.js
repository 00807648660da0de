import fc from "fast-check";

import {
  createSnapshot,
  decodeSnapshot,
  restoreGame,
} from "../../../src/core/storage/snapshotDocument";
import { isInProgress } from "../../../src/models/Game";
import {
  gameStepsArbitrary,
  PROPERTY_OPTIONS,
} from "../../../test/arbitraries";
import {
  buildCanadian,
  buildFischer,
  buildJapanese,
  buildSnapshot,
  EPOCH_MS,
} from "../../../test/builders";

function decodeJson(snapshot) {
  return decodeSnapshot({
    status: "loaded",
    content: JSON.parse(JSON.stringify(snapshot)),
  });
}

test("every reachable game survives a save and a load, paused", () => {
  fc.assert(
    fc.property(gameStepsArbitrary, (steps) => {
      for (const { next } of steps.filter((step) =>
        isInProgress(step.next.game),
      )) {
        const { game, clocks } = restoreGame(
          decodeJson(createSnapshot(next, EPOCH_MS)),
        );

        expect({ game, clocks }).toEqual({
          game: { ...next.game, state: "paused" },
          clocks: next.clocks,
        });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test("a Fischer clock above 10 h is valid", () => {
  const snapshot = buildSnapshot({
    black: buildFischer(36_000_000, 300_000),
    blackClock: { remainingMs: 40_000_000 },
  });

  expect(decodeJson(snapshot)).toEqual(snapshot);
});

describe("a snapshot is invalid with", () => {
  const VALID = buildSnapshot({
    black: buildJapanese(0, 3, 30_000),
    white: buildCanadian(0, 5, 60_000),
  });
  const [black, white] = VALID.clocks;

  test.each([
    ["a negative time", { clocks: [{ ...black, remainingMs: -1 }, white] }],
    ["no time", { clocks: [{ ...black, remainingMs: 0 }, white] }],
    ["a time as text", { clocks: [{ ...black, remainingMs: "5000" }, white] }],
    [
      "more than a Japanese period",
      { clocks: [{ ...black, remainingMs: 30_001 }, white] },
    ],
    [
      "more than a Canadian period",
      { clocks: [black, { ...white, remainingMs: 60_001 }] },
    ],
    ["no periods", { clocks: [{ ...black, periodsLeft: 0 }, white] }],
    ["too many periods", { clocks: [{ ...black, periodsLeft: 4 }, white] }],
    ["no stones", { clocks: [black, { ...white, stonesLeft: 0 }] }],
    ["too many stones", { clocks: [black, { ...white, stonesLeft: 6 }] }],
    [
      "the phase of another system",
      { clocks: [{ ...black, phase: "canadian" }, white] },
    ],
    [
      "a Canadian clock in byo-yomi",
      { clocks: [black, { ...white, phase: "byoyomi" }] },
    ],
    ["a fractional move count", { clocks: [{ ...black, moves: 1.5 }, white] }],
    ["a negative move count", { clocks: [{ ...black, moves: -1 }, white] }],
    ["an expired clock", { clocks: [{ ...black, phase: "done" }, white] }],
    ["one color twice", { clocks: [black, black] }],
    ["one clock", { clocks: [black] }],
    ["another game's id", { gameId: "other" }],
    ["a finished game", { game: { ...VALID.game, state: "finished" } }],
    [
      "a game that has not started",
      { game: { ...VALID.game, state: "ready" } },
    ],
    [
      "a result",
      {
        game: { ...VALID.game, result: { winner: "black", reason: "resign" } },
      },
    ],
    ["a date out of range", { savedAt: 1e20 }],
  ])("%s", (_title, changes) => {
    expect(decodeJson({ ...VALID, ...changes })).toBeNull();
  });
});
