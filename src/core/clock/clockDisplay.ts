import type { Color } from "../../models/Color";
import { SECOND_MS } from "../../models/Duration";
import type { Game } from "../../models/Game";
import type { PlayerClock } from "../../models/PlayerClock";
import type { TimeControl } from "../../models/TimeControl";
import { roundUpForDisplay } from "../time/clockTime";
import type { ActiveGame } from "./activeGame";
import { hasCountdown, isInOvertime } from "./playerClock";

const WARNING_MS = 10 * SECOND_MS;
const SHORT_PERIOD_WARNING_MS = 5 * SECOND_MS;
const RECENT_CUE_MS = 500;

/**
 * What one half shows, with `remainingMs` rounded for display.
 * It is flat so that a shallow comparison detects a visible change.
 */
export interface ClockDisplay extends PlayerClock {
  timeControl: TimeControl;
  gameState: Game["state"];
  isCurrent: boolean;
  isWarning: boolean;
  /** Whether the running clock has just passed the second of its last cue. */
  isCueRecent: boolean;
}

export function getClockDisplay(
  { game, clocks }: ActiveGame,
  color: Color,
): ClockDisplay {
  const clock = clocks[color];
  const timeControl = game.presetSnapshot[color];
  const isCurrent = game.currentColor === color;
  const isRunning = isCurrent && game.state === "running";
  const remainingMs = roundUpForDisplay(clock.remainingMs);
  return {
    ...clock,
    remainingMs,
    timeControl,
    gameState: game.state,
    isCurrent,
    isWarning: isRunning && isLowOnTime(clock, timeControl),
    isCueRecent:
      isRunning &&
      clock.lastAnnounced !== null &&
      clock.lastAnnounced * SECOND_MS - remainingMs <= RECENT_CUE_MS,
  };
}

function isLowOnTime(clock: PlayerClock, timeControl: TimeControl): boolean {
  // A period of 10 s or less would otherwise be a warning from its start.
  const isShortPeriod =
    isInOvertime(clock) && timeControl.periodMs <= WARNING_MS;
  const thresholdMs = isShortPeriod ? SHORT_PERIOD_WARNING_MS : WARNING_MS;
  return hasCountdown(clock, timeControl) && clock.remainingMs <= thresholdMs;
}
