import { SECOND_MS } from "../../models/Duration";
import type { PlayerClock } from "../../models/PlayerClock";
import { isInRange } from "../../models/Range";
import type { Settings } from "../../models/Settings";
import type { TimeControl } from "../../models/TimeControl";
import { hasCountdown } from "../clock/playerClock";
import type { CueNumber } from "./cue";

const COUNT_UP_PERIOD_SECONDS = { min: 10, max: 60 };

const COUNTDOWN = [10, 5, 4, 3, 2, 1].map((value): CueNumber => ({
  remainingSeconds: value,
  type: "countdown",
  value,
}));

const FINAL_COUNT_UP = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((value): CueNumber => ({
  remainingSeconds: 10 - value,
  type: "countUp",
  value,
}));

/** The numbers of the clock's current phase, in the order in which they are called. */
export function getCueSchedule(
  clock: PlayerClock,
  timeControl: TimeControl,
  countDirection: Settings["countDirection"],
): CueNumber[] {
  if (!hasCountdown(clock, timeControl)) {
    return [];
  }
  const periodSeconds = timeControl.periodMs / SECOND_MS;
  const isCountingUp =
    countDirection === "up" &&
    clock.phase === "byoyomi" &&
    isInRange(periodSeconds, COUNT_UP_PERIOD_SECONDS);
  return isCountingUp
    ? [...getElapsedCalls(periodSeconds), ...FINAL_COUNT_UP]
    : COUNTDOWN;
}

function getElapsedCalls(periodSeconds: number): CueNumber[] {
  return [10, 20, 30, 40, 50]
    .map((value): CueNumber => ({
      remainingSeconds: periodSeconds - value,
      type: "elapsedSeconds",
      value,
    }))
    .filter(({ remainingSeconds }) => remainingSeconds >= 10);
}
