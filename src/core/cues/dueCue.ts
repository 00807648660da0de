import { SECOND_MS } from "../../models/Duration";
import type { PlayerClock } from "../../models/PlayerClock";
import { isInRange } from "../../models/Range";
import type { Settings } from "../../models/Settings";
import {
  type ActiveGame,
  getCurrentClock,
  getCurrentTimeControl,
  replaceClock,
} from "../clock/activeGame";
import type { Cue, CueNumber, CuePhrase } from "./cue";
import { getCueSchedule } from "./cueSchedule";

const MAX_LATENESS_MS = 500;
const PHRASE_DURATION_MS = 2 * SECOND_MS;

/** The cue that the transition from `previous` to `next` makes due, if any. */
export function findDueCue(
  previous: ActiveGame,
  next: ActiveGame,
  {
    announcePeriods,
    countDirection,
  }: Pick<Settings, "announcePeriods" | "countDirection">,
): Cue | null {
  if (
    previous.game.state === "running" &&
    next.game.result?.reason === "time"
  ) {
    return {
      isLoss: true,
      number: null,
      phrase: announcePeriods ? { type: "timeout" } : null,
    };
  }
  if (next.game.state !== "running") {
    return null;
  }
  const clock = getCurrentClock(next);
  const timeControl = getCurrentTimeControl(next);
  const schedule = getCueSchedule(clock, timeControl, countDirection);
  const number =
    schedule.find((candidate) => isNumberDue(candidate, clock)) ?? null;
  const isPhraseAllowed =
    announcePeriods &&
    isOnTime(timeControl.periodMs, clock) &&
    !schedule.some((candidate) =>
      interruptsPhrase(candidate, timeControl.periodMs),
    );
  const phrase = isPhraseAllowed
    ? getPeriodPhrase(previous.clocks[clock.color], clock)
    : null;
  return number || phrase ? { isLoss: false, number, phrase } : null;
}

/** Records the number of `cue` on the running clock, so that it is not called twice. */
export function markAnnounced(
  activeGame: ActiveGame,
  cue: Cue | null,
): ActiveGame {
  if (!cue?.number) {
    return activeGame;
  }
  const lastAnnounced = cue.number.remainingSeconds;
  return replaceClock(activeGame, {
    ...getCurrentClock(activeGame),
    lastAnnounced,
  });
}

function isOnTime(dueRemainingMs: number, clock: PlayerClock): boolean {
  return isInRange(dueRemainingMs - clock.remainingMs, {
    min: 0,
    max: MAX_LATENESS_MS,
  });
}

function isNumberDue(
  { remainingSeconds }: CueNumber,
  clock: PlayerClock,
): boolean {
  return (
    remainingSeconds !== clock.lastAnnounced &&
    isOnTime(remainingSeconds * SECOND_MS, clock)
  );
}

/** Whether the number falls due while a phrase at the start of the period is being spoken. */
function interruptsPhrase(
  { remainingSeconds }: CueNumber,
  periodMs: number,
): boolean {
  const delayMs = periodMs - remainingSeconds * SECOND_MS;
  return delayMs > 0 && delayMs <= PHRASE_DURATION_MS;
}

function getPeriodPhrase(
  previousClock: PlayerClock,
  clock: PlayerClock,
): CuePhrase | null {
  const hasEnteredOvertime = clock.phase !== previousClock.phase;
  const hasUsedPeriod = clock.periodsLeft < previousClock.periodsLeft;
  if (!hasEnteredOvertime && !hasUsedPeriod) {
    return null;
  }
  if (clock.phase === "byoyomi" && clock.periodsLeft === 1) {
    return { type: "lastPeriod" };
  }
  return hasUsedPeriod
    ? { type: "periodsLeft", count: clock.periodsLeft }
    : { type: "overtime" };
}
