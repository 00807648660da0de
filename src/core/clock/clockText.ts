import type { TFunction } from "i18next";

import type { Game } from "../../models/Game";
import type { PlayerClock } from "../../models/PlayerClock";
import type { TimeControl } from "../../models/TimeControl";
import { joinLabels } from "../i18n/joinLabels";
import { getPresetName } from "../presets/presetName";
import { formatBoardSize } from "../presets/timeControlText";
import { formatDuration } from "../time/durationText";

/** In English: `Main`, `Byo-yomi 3/5`, `Canadian 7 stones left` or `+5s`. */
export function formatPhase(
  clock: PlayerClock,
  timeControl: TimeControl,
  t: TFunction,
): string {
  if (clock.phase === "byoyomi") {
    return t("phase.byoyomi", {
      periodsLeft: clock.periodsLeft,
      periods: timeControl.periods,
    });
  }
  if (clock.phase === "canadian") {
    return t("phase.canadian", { count: clock.stonesLeft });
  }
  return timeControl.system === "fischer"
    ? `+${formatDuration(timeControl.incrementMs, "narrow", t)}`
    : t("phase.main");
}

/** For screen readers. In English: `White, 4 minutes 12 seconds, byo-yomi 2 of 3`. */
export function formatSpokenClock(
  clock: PlayerClock,
  timeControl: TimeControl,
  t: TFunction,
): string {
  return joinLabels(
    [
      t(`color.${clock.color}`),
      formatDuration(clock.remainingMs, "long", t),
      formatSpokenPhase(clock, timeControl, t),
    ],
    t,
  );
}

export function formatGameTitle(
  { presetSnapshot, boardSize }: Game,
  t: TFunction,
): string {
  return `${getPresetName(presetSnapshot, t)} · ${formatBoardSize(boardSize)}`;
}

export function formatResult({ result }: Game, t: TFunction): string {
  return result
    ? t(`result.${result.reason}.${result.winner}`)
    : t("result.gameOver");
}

function formatSpokenPhase(
  clock: PlayerClock,
  { periods }: TimeControl,
  t: TFunction,
): string {
  switch (clock.phase) {
    case "byoyomi":
      return t("phase.byoyomiSpoken", {
        periodsLeft: clock.periodsLeft,
        periods,
      });
    case "canadian":
      return t("phase.canadian", { count: clock.stonesLeft });
    default:
      return t("phase.mainSpoken");
  }
}
