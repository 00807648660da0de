import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../models/Duration";

export const DURATION_UNITS = ["hours", "minutes", "seconds"] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

export type DurationParts = Record<DurationUnit, number>;

/** Rounds up to a whole second, as the clock does. */
export function splitDuration(durationMs: number): DurationParts {
  const roundedMs = Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
  return {
    hours: Math.floor(roundedMs / HOUR_MS),
    minutes: Math.floor((roundedMs % HOUR_MS) / MINUTE_MS),
    seconds: (roundedMs % MINUTE_MS) / SECOND_MS,
  };
}

export function joinDuration({
  hours,
  minutes,
  seconds,
}: DurationParts): number {
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}
