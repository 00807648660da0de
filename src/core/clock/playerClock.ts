import type { Color } from "../../models/Color";
import type { PlayerClock } from "../../models/PlayerClock";
import { hasOvertime, type TimeControl } from "../../models/TimeControl";

export function createPlayerClock(
  color: Color,
  timeControl: TimeControl,
): PlayerClock {
  const clock: PlayerClock = {
    color,
    phase: "main",
    remainingMs: timeControl.mainMs,
    periodsLeft: timeControl.periods,
    stonesLeft: timeControl.stonesPerPeriod,
    moves: 0,
    lastAnnounced: null,
  };
  // A main time of 0 has already elapsed, so that clock starts in overtime.
  return advanceClock(clock, timeControl, 0);
}

/** Deducts `elapsedMs`. Exactly 0 is expired, and the excess carries into the following periods. */
export function advanceClock(
  clock: PlayerClock,
  timeControl: TimeControl,
  elapsedMs: number,
): PlayerClock {
  if (clock.phase === "done") {
    return clock;
  }
  if (elapsedMs < clock.remainingMs) {
    return { ...clock, remainingMs: clock.remainingMs - elapsedMs };
  }
  const excessMs = elapsedMs - clock.remainingMs;
  return advanceClock(
    startNextPeriod(clock, timeControl),
    timeControl,
    excessMs,
  );
}

export function completeMove(
  clock: PlayerClock,
  timeControl: TimeControl,
): PlayerClock {
  const movedClock = { ...clock, moves: clock.moves + 1 };
  switch (clock.phase) {
    case "main":
      return timeControl.system === "fischer"
        ? addIncrement(movedClock, timeControl)
        : movedClock;
    case "byoyomi":
      return setRemainingTime(movedClock, timeControl.periodMs);
    case "canadian":
      return countStone(movedClock, timeControl);
    case "done":
      return clock;
  }
}

export function setRemainingTime(
  clock: PlayerClock,
  remainingMs: number,
): PlayerClock {
  const lastAnnounced =
    remainingMs > clock.remainingMs ? null : clock.lastAnnounced;
  return { ...clock, remainingMs, lastAnnounced };
}

export function isInOvertime({ phase }: PlayerClock): boolean {
  return phase === "byoyomi" || phase === "canadian";
}

/** Whether the end of the current phase or period costs the player a period or the game. */
export function hasCountdown(
  clock: PlayerClock,
  { system }: TimeControl,
): boolean {
  return (
    isInOvertime(clock) || (clock.phase === "main" && !hasOvertime(system))
  );
}

function startNextPeriod(
  clock: PlayerClock,
  timeControl: TimeControl,
): PlayerClock {
  const nextClock = {
    ...clock,
    remainingMs: timeControl.periodMs,
    lastAnnounced: null,
  };
  if (clock.phase === "main" && timeControl.system === "japanese") {
    return { ...nextClock, phase: "byoyomi" };
  }
  if (clock.phase === "main" && timeControl.system === "canadian") {
    return { ...nextClock, phase: "canadian" };
  }
  if (clock.phase === "byoyomi" && clock.periodsLeft > 1) {
    return { ...nextClock, periodsLeft: clock.periodsLeft - 1 };
  }
  return { ...nextClock, phase: "done", remainingMs: 0, periodsLeft: 0 };
}

function addIncrement(
  clock: PlayerClock,
  { incrementMs, maxMs }: TimeControl,
): PlayerClock {
  return setRemainingTime(
    clock,
    Math.min(clock.remainingMs + incrementMs, maxMs ?? Infinity),
  );
}

function countStone(clock: PlayerClock, timeControl: TimeControl): PlayerClock {
  if (clock.stonesLeft > 1) {
    return { ...clock, stonesLeft: clock.stonesLeft - 1 };
  }
  return {
    ...setRemainingTime(clock, timeControl.periodMs),
    stonesLeft: timeControl.stonesPerPeriod,
  };
}
