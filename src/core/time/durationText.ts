import type { TFunction } from "i18next";

import { DURATION_UNITS, splitDuration } from "./durationParts";

/** In English: `1h 30m`, `1 h 30 min` and `1 hour 30 minutes`. */
export type DurationStyle = "narrow" | "short" | "long";

export function formatDuration(
  durationMs: number,
  style: DurationStyle,
  t: TFunction,
): string {
  const parts = splitDuration(durationMs);
  const nonZeroUnits = DURATION_UNITS.filter((unit) => parts[unit] > 0);
  const units = nonZeroUnits.length > 0 ? nonZeroUnits : (["seconds"] as const);
  return units
    .map((unit) => t(`duration.${style}.${unit}`, { count: parts[unit] }))
    .join(t("duration.separator"));
}
