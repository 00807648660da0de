import { tapClock } from "../src/core/clock/transitions";
import { buildGame, EPOCH_MS } from "./builders";

export function getEventTime(timestampMs) {
  return { timestampMs, epochMs: EPOCH_MS + timestampMs };
}

/** Starts a game at timestamp 0, then has the current player tap at each of `tapTimestampsMs`. */
export function playGame(setup, tapTimestampsMs = []) {
  return [0, ...tapTimestampsMs].reduce(
    (activeGame, timestampMs) =>
      tapClock(
        activeGame,
        getEventTime(timestampMs),
        activeGame.game.currentColor,
      ),
    buildGame(setup),
  );
}
