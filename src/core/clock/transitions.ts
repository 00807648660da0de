import { type Color, getOpponent } from "../../models/Color";
import { isInProgress } from "../../models/Game";
import {
  type ActiveGame,
  createGame,
  type EventTime,
  getCurrentClock,
  getCurrentTimeControl,
  replaceClock,
  updateGame,
} from "./activeGame";
import { advanceClock, completeMove } from "./playerClock";

const DEBOUNCE_MS = 150;

/** Deducts the time since the previous event, and finishes the game if the clock expires. */
export function advanceGame(
  activeGame: ActiveGame,
  time: EventTime,
): ActiveGame {
  if (activeGame.lastTimestampMs === null) {
    return activeGame;
  }
  const clock = advanceClock(
    getCurrentClock(activeGame),
    getCurrentTimeControl(activeGame),
    time.timestampMs - activeGame.lastTimestampMs,
  );
  const advancedGame = {
    ...replaceClock(activeGame, clock),
    lastTimestampMs: time.timestampMs,
  };
  if (clock.phase !== "done") {
    return advancedGame;
  }
  return updateGame(advancedGame, time, {
    state: "finished",
    result: { winner: getOpponent(clock.color), reason: "time" },
  });
}

/** A tap on the half of `color` starts a ready game, or ends that player's move. */
export function tapClock(
  activeGame: ActiveGame,
  time: EventTime,
  color: Color,
): ActiveGame {
  const { game, lastSwitchTimestampMs } = activeGame;
  const isDebounced =
    lastSwitchTimestampMs !== null &&
    time.timestampMs - lastSwitchTimestampMs < DEBOUNCE_MS;
  if (color !== game.currentColor || isDebounced) {
    return activeGame;
  }
  if (game.state === "ready") {
    return {
      ...updateGame(activeGame, time, {
        state: "running",
        startedAt: time.epochMs,
      }),
      lastSwitchTimestampMs: time.timestampMs,
    };
  }
  const advancedGame = advanceGame(activeGame, time);
  return advancedGame.game.state === "running"
    ? switchTurn(advancedGame, time)
    : advancedGame;
}

export function pauseGame(activeGame: ActiveGame, time: EventTime): ActiveGame {
  const advancedGame = advanceGame(activeGame, time);
  return advancedGame.game.state === "running"
    ? updateGame(advancedGame, time, { state: "paused" })
    : advancedGame;
}

export function resumeGame(
  activeGame: ActiveGame,
  time: EventTime,
): ActiveGame {
  return activeGame.game.state === "paused"
    ? updateGame(activeGame, time, { state: "running" })
    : activeGame;
}

export function resetGame(activeGame: ActiveGame, time: EventTime): ActiveGame {
  const advancedGame = advanceGame(activeGame, time);
  const { game } = advancedGame;
  return isInProgress(game)
    ? createGame(game.id, game, time.epochMs)
    : advancedGame;
}

/** The game is paused while the resigning color is chosen. */
export function resignGame(
  activeGame: ActiveGame,
  time: EventTime,
  color: Color,
): ActiveGame {
  if (activeGame.game.state !== "paused") {
    return activeGame;
  }
  return updateGame(activeGame, time, {
    state: "finished",
    result: { winner: getOpponent(color), reason: "resign" },
  });
}

function switchTurn(activeGame: ActiveGame, time: EventTime): ActiveGame {
  const { currentColor } = activeGame.game;
  const clock = completeMove(
    getCurrentClock(activeGame),
    getCurrentTimeControl(activeGame),
  );
  return {
    ...updateGame(replaceClock(activeGame, clock), time, {
      currentColor: getOpponent(currentColor),
    }),
    lastSwitchTimestampMs: time.timestampMs,
    undoState: { clocks: activeGame.clocks, currentColor },
  };
}
