import * as v from "valibot";

import { gameSchema, isInProgress } from "./Game";
import { type PlayerClock, playerClockSchema } from "./PlayerClock";
import { epochMsSchema, idSchema } from "./Preset";
import { isInRange } from "./Range";
import type { TimeControl } from "./TimeControl";

function isPlayable(clock: PlayerClock, timeControl: TimeControl): boolean {
  const { system, periodMs, periods, stonesPerPeriod } = timeControl;
  const hasPeriods = isInRange(clock.periodsLeft, { min: 1, max: periods });
  const hasStones = isInRange(clock.stonesLeft, {
    min: 1,
    max: stonesPerPeriod,
  });
  if (
    clock.remainingMs === 0 ||
    (system === "japanese" && !hasPeriods) ||
    (system === "canadian" && !hasStones)
  ) {
    return false;
  }
  switch (clock.phase) {
    case "main":
      return true;
    case "byoyomi":
      return system === "japanese" && clock.remainingMs <= periodMs;
    case "canadian":
      return system === "canadian" && clock.remainingMs <= periodMs;
    case "done":
      return false;
  }
}

export const snapshotSchema = v.pipe(
  v.object({
    gameId: idSchema,
    game: gameSchema,
    clocks: v.strictTuple([playerClockSchema, playerClockSchema]),
    savedAt: epochMsSchema,
  }),
  v.check(({ gameId, game }) => gameId === game.id),
  v.check(({ game }) => isInProgress(game) && game.result === null),
  v.check(
    ({ clocks: [black, white] }) =>
      black.color === "black" && white.color === "white",
  ),
  v.check(({ game, clocks }) =>
    clocks.every((clock) =>
      isPlayable(clock, game.presetSnapshot[clock.color]),
    ),
  ),
);

export type Snapshot = v.InferOutput<typeof snapshotSchema>;
