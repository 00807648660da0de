import * as v from "valibot";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./Duration";
import { createRangeSchema, type Range } from "./Range";

export const TIME_SYSTEMS = [
  "japanese",
  "canadian",
  "fischer",
  "absolute",
] as const;

export type TimeSystem = (typeof TIME_SYSTEMS)[number];

export const FIELD_RANGES = {
  periodMs: { min: 5 * SECOND_MS, max: 10 * MINUTE_MS },
  periods: { min: 1, max: 30 },
  stonesPerPeriod: { min: 1, max: 50 },
  incrementMs: { min: 0, max: 5 * MINUTE_MS },
} satisfies Record<string, Range>;

/** The value that each field stores when the time system does not use it. */
export const UNUSED_FIELDS = {
  periodMs: 0,
  periods: 0,
  stonesPerPeriod: 0,
  incrementMs: 0,
  maxMs: null,
};

export function hasOvertime(system: TimeSystem): boolean {
  return system === "japanese" || system === "canadian";
}

export function getMainTimeRange(system: TimeSystem): Range {
  return { min: hasOvertime(system) ? 0 : SECOND_MS, max: 10 * HOUR_MS };
}

function createCommonEntries<System extends TimeSystem>(system: System) {
  return {
    system: v.literal(system),
    mainMs: createRangeSchema(getMainTimeRange(system)),
    periodMs: v.number(),
    periods: v.number(),
    stonesPerPeriod: v.number(),
    incrementMs: v.number(),
    maxMs: v.nullable(v.number()),
  };
}

export const timeControlSchema = v.pipe(
  v.variant("system", [
    v.object({
      ...createCommonEntries("japanese"),
      periodMs: createRangeSchema(FIELD_RANGES.periodMs),
      periods: createRangeSchema(FIELD_RANGES.periods),
    }),
    v.object({
      ...createCommonEntries("canadian"),
      periodMs: createRangeSchema(FIELD_RANGES.periodMs),
      stonesPerPeriod: createRangeSchema(FIELD_RANGES.stonesPerPeriod),
    }),
    v.object({
      ...createCommonEntries("fischer"),
      incrementMs: createRangeSchema(FIELD_RANGES.incrementMs),
    }),
    v.object(createCommonEntries("absolute")),
  ]),
  v.forward(
    v.partialCheck(
      [["mainMs"], ["maxMs"]],
      ({ mainMs, maxMs }) => maxMs === null || maxMs >= mainMs,
    ),
    ["maxMs"],
  ),
);

export type TimeControl = v.InferOutput<typeof timeControlSchema>;
