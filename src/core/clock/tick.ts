import { type ActiveGame, getCurrentClock } from "./activeGame";

const TICK_MS = 100;

/** The delay until the running clock reaches its next whole tenth. Null unless the game is running. */
export function getTickDelayMs(
  activeGame: ActiveGame,
  timestampMs: number,
): number | null {
  if (activeGame.lastTimestampMs === null) {
    return null;
  }
  const intervalMs =
    getCurrentClock(activeGame).remainingMs % TICK_MS || TICK_MS;
  const dueTimestampMs = activeGame.lastTimestampMs + intervalMs;
  // Timers truncate a fractional delay, which would fire them before the tenth.
  return Math.max(0, Math.ceil(dueTimestampMs - timestampMs));
}
