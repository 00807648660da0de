import { SECOND_MS } from "../../models/Duration";
import { splitDuration } from "./durationParts";

const TENTH_MS = 100;
const TENTHS_THRESHOLD_MS = 10 * SECOND_MS;

/** Rounds up, so that zero shows only after expiry. */
export function roundUpForDisplay(remainingMs: number): number {
  const stepMs = remainingMs <= TENTHS_THRESHOLD_MS ? TENTH_MS : SECOND_MS;
  return Math.ceil(remainingMs / stepMs) * stepMs;
}

/** Formats as `1:00:00`, `59:59` or, at 10 s and below, `9.9`. */
export function formatClockTime(remainingMs: number): string {
  if (remainingMs <= TENTHS_THRESHOLD_MS) {
    return (roundUpForDisplay(remainingMs) / SECOND_MS).toFixed(1);
  }
  const { hours, minutes, seconds } = splitDuration(remainingMs);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
