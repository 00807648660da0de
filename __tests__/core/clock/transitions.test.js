import fc from "fast-check";

import {
  advanceGame,
  pauseGame,
  resetGame,
  resignGame,
  resumeGame,
  tapClock,
} from "../../../src/core/clock/transitions";
import { getOpponent } from "../../../src/models/Color";
import {
  gameStepsArbitrary,
  PROPERTY_OPTIONS,
} from "../../../test/arbitraries";
import {
  buildAbsolute,
  buildFischer,
  buildGame,
  buildPreset,
  EPOCH_MS,
} from "../../../test/builders";
import { getEventTime, playGame } from "../../../test/gameSteps";

const TEN_SECONDS = { black: buildAbsolute(10_000) };
const WHITE_WINS_ON_TIME = {
  state: "finished",
  result: { winner: "white", reason: "time" },
};

test("createGame records the id of its preset", () => {
  const preset = buildPreset({ id: "preset-id" });

  expect(buildGame({ preset }).game.presetId).toBe("preset-id");
});

describe("tapClock", () => {
  test("the start tap counts no move and adds no increment", () => {
    const { game, clocks } = playGame({ black: buildFischer(60_000, 10_000) });

    expect(game).toMatchObject({
      state: "running",
      currentColor: "black",
      startedAt: EPOCH_MS,
    });
    expect(clocks.black).toMatchObject({ remainingMs: 60_000, moves: 0 });
  });

  test("the other color cannot start the game", () => {
    const activeGame = buildGame({ startingColor: "white" });

    expect(tapClock(activeGame, getEventTime(0), "black")).toBe(activeGame);
  });

  test("a move changes only the mover's clock", () => {
    const { clocks } = playGame(
      { black: buildFischer(60_000, 10_000) },
      [4000],
    );

    expect([clocks.black.remainingMs, clocks.white.remainingMs]).toEqual([
      66_000, 60_000,
    ]);
  });

  test.each([
    ["149 ms after the start tap is ignored", [149], "black"],
    ["150 ms after the start tap switches", [150], "white"],
    ["149 ms after a switch is ignored", [1000, 1149], "white"],
    ["150 ms after a switch switches", [1000, 1150], "black"],
    ["that was ignored does not extend the debounce", [100, 200], "white"],
  ])("a tap %s", (_title, tapTimestampsMs, expectedColor) => {
    expect(playGame(TEN_SECONDS, tapTimestampsMs).game.currentColor).toBe(
      expectedColor,
    );
  });

  test("a move sets updatedAt from the wall clock", () => {
    expect(playGame(TEN_SECONDS, [4000]).game.updatedAt).toBe(EPOCH_MS + 4000);
  });

  test("a tap after expiry loses on time and counts no move", () => {
    const ticked = advanceGame(playGame(TEN_SECONDS), getEventTime(9950));

    const { game, clocks } = tapClock(ticked, getEventTime(10_020), "black");

    expect(game).toMatchObject(WHITE_WINS_ON_TIME);
    expect(clocks.black.moves).toBe(0);
  });
});

describe("pauseGame", () => {
  test("deducts the time up to the pause and none during it", () => {
    const paused = pauseGame(playGame(TEN_SECONDS), getEventTime(1250.5));

    const resumed = advanceGame(
      resumeGame(paused, getEventTime(60_000)),
      getEventTime(61_000),
    );

    expect(resumed.clocks.black.remainingMs).toBe(7749.5);
  });

  test("is idempotent", () => {
    const paused = pauseGame(playGame(TEN_SECONDS), getEventTime(1000));

    expect(pauseGame(paused, getEventTime(2000))).toBe(paused);
  });

  test("on an expired clock loses on time", () => {
    expect(
      pauseGame(playGame(TEN_SECONDS), getEventTime(10_000)).game,
    ).toMatchObject(WHITE_WINS_ON_TIME);
  });
});

describe("resetGame", () => {
  test("returns to the starting clocks and color", () => {
    const setup = {
      ...TEN_SECONDS,
      startingColor: "white",
      tournamentLock: true,
    };

    const { game, ...rest } = resetGame(
      playGame(setup, [1000]),
      getEventTime(2000),
    );

    expect({ ...rest, game: { ...game, updatedAt: EPOCH_MS } }).toEqual(
      buildGame(setup),
    );
  });

  test("on an expired clock loses on time", () => {
    expect(
      resetGame(playGame(TEN_SECONDS), getEventTime(10_000)).game,
    ).toMatchObject(WHITE_WINS_ON_TIME);
  });
});

describe("resignGame", () => {
  test("gives the win to the opponent", () => {
    const paused = pauseGame(playGame(TEN_SECONDS), getEventTime(1000));

    const { game } = resignGame(paused, getEventTime(2000), "white");

    expect(game).toMatchObject({
      state: "finished",
      result: { winner: "black", reason: "resign" },
    });
  });

  test.each([
    ["ready", buildGame()],
    ["running", playGame()],
  ])("does not apply to a %s game", (_state, activeGame) => {
    expect(resignGame(activeGame, getEventTime(1000), "black")).toBe(
      activeGame,
    );
  });
});

describe("in any sequence of events", () => {
  function checkEachStep(checkStep) {
    fc.assert(
      fc.property(gameStepsArbitrary, (steps) => steps.forEach(checkStep)),
      PROPERTY_OPTIONS,
    );
  }

  test("a clock is above 0 unless its player has lost on time", () => {
    checkEachStep(({ next: { game, clocks } }) => {
      for (const { color, remainingMs } of Object.values(clocks)) {
        const hasLostOnTime =
          game.result?.reason === "time" && game.result.winner !== color;
        expect(Math.sign(remainingMs)).toBe(hasLostOnTime ? 0 : 1);
      }
    });
  });

  test("only Reset, Undo and Adjust change the waiting player's clock", () => {
    checkEachStep(({ event, previous, next }) => {
      const waitingColor = getOpponent(previous.game.currentColor);
      if (!["reset", "undo", "adjust"].includes(event.type)) {
        expect(next.clocks[waitingColor]).toBe(previous.clocks[waitingColor]);
      }
    });
  });

  test("a finished game never changes", () => {
    checkEachStep(({ previous, next }) => {
      if (previous.game.state === "finished") {
        expect(next).toBe(previous);
      }
    });
  });

  test("only Resume makes a paused game run", () => {
    checkEachStep(({ event, previous, next }) => {
      if (previous.game.state === "paused") {
        expect(next.game.state === "running").toBe(event.type === "resume");
      }
    });
  });
});
