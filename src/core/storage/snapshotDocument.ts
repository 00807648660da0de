import * as v from "valibot";

import { SECOND_MS } from "../../models/Duration";
import { type Snapshot, snapshotSchema } from "../../models/Snapshot";
import {
  type ActiveGame,
  createStoppedGame,
  getCurrentClock,
} from "../clock/activeGame";
import type { ReadResult } from "./document";

const SNAPSHOT_INTERVAL_MS = 5 * SECOND_MS;

export function createSnapshot(
  { game, clocks }: ActiveGame,
  savedAt: number,
): Snapshot {
  return {
    gameId: game.id,
    game,
    clocks: [clocks.black, clocks.white],
    savedAt,
  };
}

/** Returns null unless `result` holds a valid snapshot. */
export function decodeSnapshot(result: ReadResult): Snapshot | null {
  if (result.status !== "loaded") {
    return null;
  }
  const { success, output } = v.safeParse(snapshotSchema, result.content);
  return success ? output : null;
}

export function restoreGame({
  game,
  clocks: [black, white],
}: Snapshot): ActiveGame {
  return createStoppedGame({ ...game, state: "paused" }, { black, white });
}

/** Every event other than a tick is saved, as is a tick into a new period or 5 s interval. */
export function isSnapshotDue(previous: ActiveGame, next: ActiveGame): boolean {
  const previousClock = getCurrentClock(previous);
  const nextClock = getCurrentClock(next);
  return (
    next.game !== previous.game ||
    nextClock.remainingMs > previousClock.remainingMs ||
    Math.ceil(nextClock.remainingMs / SNAPSHOT_INTERVAL_MS) !==
      Math.ceil(previousClock.remainingMs / SNAPSHOT_INTERVAL_MS)
  );
}
