import * as v from "valibot";

/** Both bounds are inclusive. */
export interface Range {
  min: number;
  max: number;
}

export function createRangeSchema({ min, max }: Range) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
