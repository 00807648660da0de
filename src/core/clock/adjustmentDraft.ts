import { isInRange, type Range } from "../../models/Range";
import {
  type DurationInput,
  type InputError,
  parseDuration,
  parseWholeNumber,
} from "../time/durationInput";
import type { AdjustmentRanges, ClockAdjustment } from "./refereeTransitions";

/** Holds only the fields that were edited, as typed. */
export interface AdjustmentDraft {
  remainingMs?: DurationInput;
  periodsLeft?: string;
  stonesLeft?: string;
}

export interface ParsedAdjustment {
  adjustment: ClockAdjustment;
  errors: Partial<Record<keyof ClockAdjustment, InputError>>;
}

export const COUNT_FIELDS = ["periodsLeft", "stonesLeft"] as const;

export function parseAdjustmentDraft(
  draft: AdjustmentDraft,
  ranges: AdjustmentRanges,
): ParsedAdjustment {
  const parsed: ParsedAdjustment = { adjustment: {}, errors: {} };

  function addValue(field: keyof ClockAdjustment, value: number, range: Range) {
    if (Number.isNaN(value)) {
      parsed.errors[field] = { type: "notWholeNumber" };
    } else if (isInRange(value, range)) {
      parsed.adjustment[field] = value;
    } else {
      const type =
        field === "remainingMs" ? "durationOutOfRange" : "countOutOfRange";
      parsed.errors[field] = { type, range };
    }
  }

  if (draft.remainingMs) {
    addValue(
      "remainingMs",
      parseDuration(draft.remainingMs),
      ranges.remainingMs,
    );
  }
  for (const field of COUNT_FIELDS) {
    const text = draft[field];
    const range = ranges[field];
    if (text !== undefined && range) {
      addValue(field, parseWholeNumber(text), range);
    }
  }
  return parsed;
}
