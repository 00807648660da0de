import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import type { ActiveGame } from "../core/clock/activeGame";
import { getClockDisplay } from "../core/clock/clockDisplay";
import { isShallowEqual } from "../core/isShallowEqual";
import type { Color } from "../models/Color";
import { isInProgress } from "../models/Game";

/** Changes on every tick. Components subscribe to the derived atoms below instead. */
export const activeGameAtom = atom<ActiveGame | null>(null);

/** A game starts or resumes only while this is true. */
export const isClockFocusedAtom = atom(false);

/** When the game that was restored at launch was saved. Null once the Resume prompt is closed. */
export const resumePromptSavedAtAtom = atom<number | null>(null);

export const gameStateAtom = atom(
  (get) => get(activeGameAtom)?.game.state ?? null,
);

/** Null while the game runs, so that ticks and turn switches do not reach the subscribers. */
export const stoppedGameAtom = atom((get) =>
  get(gameStateAtom) === "running" ? null : get(activeGameAtom),
);

/** The game that can be resumed. */
export const pausedGameAtom = atom((get) =>
  get(gameStateAtom) === "paused" ? get(activeGameAtom) : null,
);

export const isLockedAtom = atom((get) => {
  const game = get(activeGameAtom)?.game;
  return game !== undefined && game.tournamentLock && isInProgress(game);
});

export const clockDisplayAtoms = {
  black: createClockDisplayAtom("black"),
  white: createClockDisplayAtom("white"),
};

/** Changes only when the half of `color` would look different. */
function createClockDisplayAtom(color: Color) {
  return selectAtom(
    activeGameAtom,
    (activeGame) => activeGame && getClockDisplay(activeGame, color),
    (previous, next) =>
      previous !== null && next !== null && isShallowEqual(previous, next),
  );
}
