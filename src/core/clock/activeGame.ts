import type { Color } from "../../models/Color";
import type { Game, GameSetup } from "../../models/Game";
import type { PlayerClock } from "../../models/PlayerClock";
import type { TimeControl } from "../../models/TimeControl";
import { createPlayerClock } from "./playerClock";

export type Clocks = Record<Color, PlayerClock>;

/** The game in memory. Only `game` and `clocks` are stored. */
export interface ActiveGame {
  /** Keeps its identity across ticks; every other accepted event replaces it. */
  game: Game;
  clocks: Clocks;
  /** The timestamp up to which time has been deducted. Null unless the game is running. */
  lastTimestampMs: number | null;
  lastSwitchTimestampMs: number | null;
  /** The instant before the last turn switch. */
  undoState: { clocks: Clocks; currentColor: Color } | null;
}

export interface EventTime {
  /** From `performance.now()`. The only source of elapsed time. */
  timestampMs: number;
  /** From the wall clock. Only fills the date fields. */
  epochMs: number;
}

/** Returns `activeGame` itself when the event does not apply. */
export type Transition = (
  activeGame: ActiveGame,
  time: EventTime,
) => ActiveGame;

export function createGame(
  id: string,
  setup: GameSetup,
  epochMs: number,
): ActiveGame {
  const { presetSnapshot, boardSize, startingColor, tournamentLock } = setup;
  const game: Game = {
    id,
    presetId: presetSnapshot.id,
    presetSnapshot,
    boardSize,
    state: "ready",
    startingColor,
    currentColor: startingColor,
    tournamentLock,
    result: null,
    startedAt: null,
    updatedAt: epochMs,
  };
  return createStoppedGame(game, {
    black: createPlayerClock("black", presetSnapshot.black),
    white: createPlayerClock("white", presetSnapshot.white),
  });
}

export function createStoppedGame(game: Game, clocks: Clocks): ActiveGame {
  return {
    game,
    clocks,
    lastTimestampMs: null,
    lastSwitchTimestampMs: null,
    undoState: null,
  };
}

export function getCurrentClock({ game, clocks }: ActiveGame): PlayerClock {
  return clocks[game.currentColor];
}

export function getCurrentTimeControl({ game }: ActiveGame): TimeControl {
  return game.presetSnapshot[game.currentColor];
}

export function replaceClock(
  activeGame: ActiveGame,
  clock: PlayerClock,
): ActiveGame {
  return {
    ...activeGame,
    clocks: { ...activeGame.clocks, [clock.color]: clock },
  };
}

export function updateGame(
  activeGame: ActiveGame,
  time: EventTime,
  changes: Partial<Game>,
): ActiveGame {
  const game = { ...activeGame.game, ...changes, updatedAt: time.epochMs };
  const lastTimestampMs = game.state === "running" ? time.timestampMs : null;
  return { ...activeGame, game, lastTimestampMs };
}
