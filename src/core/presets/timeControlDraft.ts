import * as v from "valibot";

import { MINUTE_MS, SECOND_MS } from "../../models/Duration";
import {
  FIELD_RANGES,
  getMainTimeRange,
  type TimeControl,
  timeControlSchema,
  type TimeSystem,
  UNUSED_FIELDS,
} from "../../models/TimeControl";
import {
  type DurationInput,
  type InputError,
  parseDuration,
  parseWholeNumber,
  toDurationInput,
} from "../time/durationInput";

/** The typed text of all four systems, so that switching between them loses nothing. */
export interface TimeControlDraft {
  system: TimeSystem;
  mainTime: DurationInput;
  japanesePeriod: DurationInput;
  periods: string;
  canadianPeriod: DurationInput;
  stonesPerPeriod: string;
  increment: DurationInput;
  hasMaximum: boolean;
  /** Null until it is typed. Until then it follows the main time. */
  maximum: DurationInput | null;
}

/** In the order of the form. */
const TIME_CONTROL_FIELDS = [
  "mainMs",
  "periodMs",
  "periods",
  "stonesPerPeriod",
  "incrementMs",
  "maxMs",
] as const;

export type TimeControlField = (typeof TIME_CONTROL_FIELDS)[number];

export interface ParsedTimeControl {
  /** Null if there is an error. */
  timeControl: TimeControl | null;
  errors: { field: TimeControlField; error: InputError }[];
}

export const DEFAULT_TIME_CONTROL: TimeControl = {
  ...UNUSED_FIELDS,
  system: "japanese",
  mainMs: 10 * MINUTE_MS,
  periodMs: 30 * SECOND_MS,
  periods: 3,
};

/** The fields of the other systems start at common values. */
export function createTimeControlDraft(
  timeControl: TimeControl,
): TimeControlDraft {
  const { system, mainMs, periodMs, incrementMs, maxMs } = timeControl;
  return {
    system,
    mainTime: toDurationInput(mainMs),
    japanesePeriod: toDurationInput(
      system === "japanese" ? periodMs : DEFAULT_TIME_CONTROL.periodMs,
    ),
    periods: String(
      system === "japanese"
        ? timeControl.periods
        : DEFAULT_TIME_CONTROL.periods,
    ),
    canadianPeriod: toDurationInput(
      system === "canadian" ? periodMs : 5 * MINUTE_MS,
    ),
    stonesPerPeriod: String(
      system === "canadian" ? timeControl.stonesPerPeriod : 20,
    ),
    increment: toDurationInput(
      system === "fischer" ? incrementMs : 10 * SECOND_MS,
    ),
    hasMaximum: maxMs !== null,
    maximum: maxMs === null ? null : toDurationInput(maxMs),
  };
}

export function parseTimeControlDraft(
  draft: TimeControlDraft,
): ParsedTimeControl {
  const candidate: TimeControl = {
    ...UNUSED_FIELDS,
    system: draft.system,
    mainMs: parseDuration(draft.mainTime),
    ...parseSystemFields(draft),
  };
  const result = v.safeParse(timeControlSchema, candidate);
  if (result.success) {
    return { timeControl: result.output, errors: [] };
  }
  const invalidPaths = result.issues.map((issue) => v.getDotPath(issue));
  const errors = TIME_CONTROL_FIELDS.filter((field) =>
    invalidPaths.includes(field),
  ).map((field) => ({ field, error: getInputError(candidate, field) }));
  return { timeControl: null, errors };
}

function parseSystemFields(
  draft: TimeControlDraft,
): Partial<Pick<TimeControl, TimeControlField>> {
  switch (draft.system) {
    case "japanese":
      return {
        periodMs: parseDuration(draft.japanesePeriod),
        periods: parseWholeNumber(draft.periods),
      };
    case "canadian":
      return {
        periodMs: parseDuration(draft.canadianPeriod),
        stonesPerPeriod: parseWholeNumber(draft.stonesPerPeriod),
      };
    case "fischer":
      return {
        incrementMs: parseDuration(draft.increment),
        maxMs: draft.hasMaximum
          ? parseDuration(draft.maximum ?? draft.mainTime)
          : null,
      };
    case "absolute":
      return {};
  }
}

function getInputError(
  candidate: TimeControl,
  field: TimeControlField,
): InputError {
  if (Number.isNaN(candidate[field])) {
    return { type: "notWholeNumber" };
  }
  switch (field) {
    case "mainMs":
      return {
        type: "durationOutOfRange",
        range: getMainTimeRange(candidate.system),
      };
    case "periodMs":
    case "incrementMs":
      return { type: "durationOutOfRange", range: FIELD_RANGES[field] };
    case "periods":
    case "stonesPerPeriod":
      return { type: "countOutOfRange", range: FIELD_RANGES[field] };
    case "maxMs":
      return { type: "belowMainTime", mainMs: candidate.mainMs };
  }
}
