import { type Color, COLORS } from "../../models/Color";
import { SECOND_MS } from "../../models/Duration";
import type { PlayerClock } from "../../models/PlayerClock";
import { isInRange, type Range } from "../../models/Range";
import { getMainTimeRange, type TimeControl } from "../../models/TimeControl";
import {
  type ActiveGame,
  type EventTime,
  replaceClock,
  updateGame,
} from "./activeGame";
import { advanceClock, isInOvertime, setRemainingTime } from "./playerClock";

const ADJUSTABLE_FIELDS = ["remainingMs", "periodsLeft", "stonesLeft"] as const;

/** Holds only the edited values. */
export type ClockAdjustment = Partial<
  Pick<PlayerClock, (typeof ADJUSTABLE_FIELDS)[number]>
>;

/** A count has a range only in the phase that uses it. */
export interface AdjustmentRanges {
  remainingMs: Range;
  periodsLeft?: Range;
  stonesLeft?: Range;
}

/** Finishes a game that ends by counting, which the clock has no result for. */
export function endGame(activeGame: ActiveGame, time: EventTime): ActiveGame {
  return activeGame.game.state === "paused"
    ? updateGame(activeGame, time, { state: "finished" })
    : activeGame;
}

export function undoTap(activeGame: ActiveGame, time: EventTime): ActiveGame {
  const { game, undoState } = activeGame;
  if (game.state !== "paused" || undoState === null) {
    return activeGame;
  }
  return {
    ...updateGame(activeGame, time, { currentColor: undoState.currentColor }),
    clocks: undoState.clocks,
    undoState: null,
  };
}

export function getAdjustmentRanges(
  clock: PlayerClock,
  timeControl: TimeControl,
): AdjustmentRanges {
  if (!isInOvertime(clock)) {
    const { min, max } = getMainTimeRange(timeControl.system);
    return { remainingMs: { min, max: timeControl.maxMs ?? max } };
  }
  const remainingMs = { min: SECOND_MS, max: timeControl.periodMs };
  return clock.phase === "byoyomi"
    ? { remainingMs, periodsLeft: { min: 1, max: timeControl.periods } }
    : { remainingMs, stonesLeft: { min: 1, max: timeControl.stonesPerPeriod } };
}

/** Applies both adjustments, or neither if any value is outside its range. */
export function adjustClocks(
  activeGame: ActiveGame,
  time: EventTime,
  adjustments: Record<Color, ClockAdjustment>,
): ActiveGame {
  const { game, clocks } = activeGame;
  const editedColors = COLORS.filter(
    (color) => Object.keys(adjustments[color]).length > 0,
  );
  const isValid = editedColors.every((color) =>
    isValidAdjustment(
      adjustments[color],
      getAdjustmentRanges(clocks[color], game.presetSnapshot[color]),
    ),
  );
  if (game.state !== "paused" || editedColors.length === 0 || !isValid) {
    return activeGame;
  }
  const adjustedGame = editedColors
    .map((color) =>
      adjustClock(
        clocks[color],
        game.presetSnapshot[color],
        adjustments[color],
      ),
    )
    .reduce(replaceClock, activeGame);
  return { ...updateGame(adjustedGame, time, {}), undoState: null };
}

function isValidAdjustment(
  adjustment: ClockAdjustment,
  ranges: AdjustmentRanges,
): boolean {
  return ADJUSTABLE_FIELDS.every((field) => {
    const value = adjustment[field];
    const range = ranges[field];
    return (
      value === undefined || (range !== undefined && isInRange(value, range))
    );
  });
}

function adjustClock(
  clock: PlayerClock,
  timeControl: TimeControl,
  { remainingMs = clock.remainingMs, ...counts }: ClockAdjustment,
): PlayerClock {
  // Advancing by 0 moves a clock whose main time was set to 0 into overtime.
  return advanceClock(
    setRemainingTime({ ...clock, ...counts }, remainingMs),
    timeControl,
    0,
  );
}
