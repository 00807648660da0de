import type { TFunction } from "i18next";

import { hasOvertime, type TimeControl } from "../../models/TimeControl";
import { formatDuration } from "../time/durationText";

/** In English: `3×30s` or `20/5m`. Only for a system that has overtime. */
export function formatOvertime(timeControl: TimeControl, t: TFunction): string {
  const period = formatDuration(timeControl.periodMs, "narrow", t);
  return timeControl.system === "japanese"
    ? t("summary.japanese", { periods: timeControl.periods, period })
    : t("summary.canadian", { stones: timeControl.stonesPerPeriod, period });
}

/** In English: `10m + 3×30s`, `1h + 10s` or `10m`. */
export function formatSummary(timeControl: TimeControl, t: TFunction): string {
  const { system, mainMs, incrementMs, maxMs } = timeControl;
  const mainTime = formatDuration(mainMs, "narrow", t);
  if (hasOvertime(system)) {
    const overtime = formatOvertime(timeControl, t);
    return mainMs > 0 ? `${mainTime} + ${overtime}` : overtime;
  }
  if (system === "absolute") {
    return mainTime;
  }
  const summary = `${mainTime} + ${formatDuration(incrementMs, "narrow", t)}`;
  return maxMs === null
    ? summary
    : t("summary.capped", {
        summary,
        maximum: formatDuration(maxMs, "narrow", t),
      });
}

/** What follows the main time, in words. In English: `then 3 periods of 30 s`. */
export function formatDetail(timeControl: TimeControl, t: TFunction): string {
  const { system, mainMs, periodMs, incrementMs, maxMs } = timeControl;
  if (hasOvertime(system)) {
    const period = formatDuration(periodMs, "short", t);
    const overtime =
      system === "japanese"
        ? t("detail.japanese", { count: timeControl.periods, period })
        : t("detail.canadian", { count: timeControl.stonesPerPeriod, period });
    return mainMs > 0 ? t("detail.afterMainTime", { overtime }) : overtime;
  }
  if (system === "absolute") {
    return t("detail.absolute");
  }
  const increment = formatDuration(incrementMs, "short", t);
  return maxMs === null
    ? t("detail.fischer", { increment })
    : t("detail.fischerCapped", {
        increment,
        maximum: formatDuration(maxMs, "short", t),
      });
}

export function formatBoardSize(boardSize: number): string {
  return `${boardSize}×${boardSize}`;
}
