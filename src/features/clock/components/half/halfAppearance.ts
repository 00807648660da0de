import type { ClockDisplay } from "../../../../core/clock/clockDisplay";
import type { ClockColors } from "../../../../theme/appTheme";

export type HalfTone = "inactive" | "active" | "warning" | "pausedTurn";

export type HalfStatus =
  "tapToStart" | "opponentStarts" | "yourTurn" | "paused" | "pausedYourTurn";

export function getHalfTone({
  gameState,
  isCurrent,
  isWarning,
}: ClockDisplay): HalfTone {
  if (!isCurrent) {
    return "inactive";
  }
  if (gameState === "paused") {
    return "pausedTurn";
  }
  return isWarning ? "warning" : "active";
}

export function isHighlighted(tone: HalfTone): boolean {
  return tone === "active" || tone === "warning";
}

export function getToneColors(tone: HalfTone, clock: ClockColors) {
  switch (tone) {
    case "inactive":
      return {
        background: clock.inactive,
        text: clock.onInactive,
        border: "transparent",
      };
    case "pausedTurn":
      return {
        background: clock.inactive,
        text: clock.onInactive,
        border: clock.accent,
      };
    case "active":
      return {
        background: clock.active,
        text: clock.onActive,
        border: clock.activeBorder,
      };
    case "warning":
      return {
        background: clock.warning,
        text: clock.onWarning,
        border: clock.onWarning,
      };
  }
}

export function getHalfStatus({
  gameState,
  isCurrent,
}: ClockDisplay): HalfStatus | null {
  switch (gameState) {
    case "ready":
      return isCurrent ? "tapToStart" : "opponentStarts";
    case "paused":
      return isCurrent ? "pausedYourTurn" : "paused";
    default:
      return isCurrent ? "yourTurn" : null;
  }
}
