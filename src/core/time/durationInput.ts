import type { Range } from "../../models/Range";
import {
  type DurationUnit,
  joinDuration,
  splitDuration,
} from "./durationParts";

/** The text of a duration's fields, as typed. */
export type DurationInput = Record<DurationUnit, string>;

export type InputError =
  | { type: "notWholeNumber" }
  | { type: "durationOutOfRange" | "countOutOfRange"; range: Range }
  | { type: "belowMainTime"; mainMs: number };

/** Accepts surrounding spaces and full-width digits. Empty text is 0; any other text is NaN. */
export function parseWholeNumber(text: string): number {
  const digits = text.trim();
  return /^[0-9０-９]*$/.test(digits) ? Number(digits.normalize("NFKC")) : NaN;
}

/** Returns milliseconds, or NaN if a field is not a whole number. */
export function parseDuration({
  hours,
  minutes,
  seconds,
}: DurationInput): number {
  return joinDuration({
    hours: parseWholeNumber(hours),
    minutes: parseWholeNumber(minutes),
    seconds: parseWholeNumber(seconds),
  });
}

export function toDurationInput(durationMs: number): DurationInput {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return {
    hours: String(hours),
    minutes: String(minutes),
    seconds: String(seconds),
  };
}
