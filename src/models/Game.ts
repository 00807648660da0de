import * as v from "valibot";

import { COLORS } from "./Color";
import { BOARD_SIZES, epochMsSchema, idSchema, presetSchema } from "./Preset";

const colorSchema = v.picklist(COLORS);

export const gameSchema = v.object({
  id: idSchema,
  presetId: idSchema,
  presetSnapshot: presetSchema,
  boardSize: v.picklist(BOARD_SIZES),
  state: v.picklist(["ready", "running", "paused", "finished"]),
  startingColor: colorSchema,
  currentColor: colorSchema,
  tournamentLock: v.boolean(),
  /** Null until the game is finished, and after a game that ends by counting. */
  result: v.nullable(
    v.object({ winner: colorSchema, reason: v.picklist(["time", "resign"]) }),
  ),
  startedAt: v.nullable(epochMsSchema),
  updatedAt: epochMsSchema,
});

export type Game = v.InferOutput<typeof gameSchema>;

/** The choices made in Game Setup. */
export type GameSetup = Pick<
  Game,
  "presetSnapshot" | "boardSize" | "startingColor" | "tournamentLock"
>;

export function isInProgress({ state }: Game): boolean {
  return state === "running" || state === "paused";
}
