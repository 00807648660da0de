import * as v from "valibot";

import { COLORS } from "./Color";

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const playerClockSchema = v.object({
  color: v.picklist(COLORS),
  phase: v.picklist(["main", "byoyomi", "canadian", "done"]),
  /** Fractional: only the display rounds. */
  remainingMs: v.pipe(v.number(), v.finite(), v.minValue(0)),
  /** Includes the current period. */
  periodsLeft: countSchema,
  stonesLeft: countSchema,
  moves: countSchema,
  /** The remaining seconds at the last cue. Cleared whenever `remainingMs` increases. */
  lastAnnounced: v.nullable(countSchema),
});

export type PlayerClock = v.InferOutput<typeof playerClockSchema>;
