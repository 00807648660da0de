import { atom } from "jotai";
import uuid from "react-native-uuid";

import {
  type ActiveGame,
  createGame,
  getCurrentClock,
  type Transition,
} from "../core/clock/activeGame";
import {
  adjustClocks,
  type ClockAdjustment,
  endGame,
  undoTap,
} from "../core/clock/refereeTransitions";
import {
  advanceGame,
  pauseGame,
  resetGame,
  resignGame,
  resumeGame,
  tapClock,
} from "../core/clock/transitions";
import { playCue, playTurnClick } from "../core/cues/cueChannels";
import { findDueCue, markAnnounced } from "../core/cues/dueCue";
import { startRequest } from "../core/platform/startRequest";
import {
  createSnapshot,
  decodeSnapshot,
  isSnapshotDue,
  restoreGame,
} from "../core/storage/snapshotDocument";
import type { Color } from "../models/Color";
import { SECOND_MS } from "../models/Duration";
import { type GameSetup, isInProgress } from "../models/Game";
import { cueContextAtom, refreshMuteStateAtom } from "./cueAtoms";
import {
  activeGameAtom,
  isClockFocusedAtom,
  pausedGameAtom,
  resumePromptSavedAtAtom,
} from "./gameAtoms";
import { reportDataLossAtom } from "./noticeAtoms";
import { readStorageAtom, writeStorageAtom } from "./storageAtoms";

/** The path of every game event: read the time, apply the transition, then run its effects. */
const applyTransitionAtom = atom(null, (get, set, transition: Transition) => {
  const time = { timestampMs: performance.now(), epochMs: Date.now() };
  const previous = get(activeGameAtom);
  const transitioned = previous && transition(previous, time);
  if (previous === null || transitioned === null || transitioned === previous) {
    return;
  }
  const cueContext = get(cueContextAtom);
  const cue = findDueCue(previous, transitioned, cueContext.settings);
  const next = markAnnounced(transitioned, cue);
  set(activeGameAtom, next);

  if (isTurnSwitched(previous, next)) {
    playTurnClick(cueContext);
  }
  if (isTurnStopped(previous, next)) {
    startRequest(() => cueContext.services.speech.stopSpeech());
  }
  if (cue) {
    playCue(cue, cueContext);
  }
  if (
    next.game !== previous.game ||
    getWholeSeconds(next) !== getWholeSeconds(previous)
  ) {
    set(refreshMuteStateAtom);
  }
  if (isSnapshotDue(previous, next)) {
    const snapshot = isInProgress(next.game)
      ? createSnapshot(next, time.epochMs)
      : null;
    set(writeStorageAtom, "snapshot", snapshot);
  }
});

function createActionAtom(transition: Transition) {
  return atom(null, (_get, set) => set(applyTransitionAtom, transition));
}

export const tickAtom = createActionAtom(advanceGame);
export const pauseAtom = createActionAtom(pauseGame);
export const resetAtom = createActionAtom(resetGame);
export const endGameAtom = createActionAtom(endGame);
export const undoTapAtom = createActionAtom(undoTap);

export const tapClockAtom = atom(null, (get, set, color: Color) => {
  if (get(isClockFocusedAtom)) {
    set(applyTransitionAtom, (activeGame, time) =>
      tapClock(activeGame, time, color),
    );
  }
});

export const resumeAtom = atom(null, (get, set) => {
  if (get(isClockFocusedAtom)) {
    set(applyTransitionAtom, resumeGame);
  }
});

export const resignAtom = atom(null, (_get, set, color: Color) => {
  set(applyTransitionAtom, (activeGame, time) =>
    resignGame(activeGame, time, color),
  );
});

export const adjustClocksAtom = atom(
  null,
  (_get, set, adjustments: Record<Color, ClockAdjustment>) => {
    set(applyTransitionAtom, (activeGame, time) =>
      adjustClocks(activeGame, time, adjustments),
    );
  },
);

export const discardGameAtom = atom(null, (_get, set) => {
  set(activeGameAtom, null);
  set(resumePromptSavedAtAtom, null);
  set(writeStorageAtom, "snapshot", null);
});

/** Discards the saved game, if there is one. */
export const createGameAtom = atom(null, (get, set, setup: GameSetup) => {
  if (get(pausedGameAtom)) {
    set(discardGameAtom);
  }
  set(activeGameAtom, createGame(uuid.v4(), setup, Date.now()));
});

export const loadGameAtom = atom(null, async (_get, set) => {
  const result = await set(readStorageAtom, "snapshot");
  const snapshot = decodeSnapshot(result);
  if (snapshot) {
    set(activeGameAtom, restoreGame(snapshot));
    set(resumePromptSavedAtAtom, snapshot.savedAt);
  } else if (result.status !== "missing") {
    set(discardGameAtom);
    set(reportDataLossAtom, "snapshotDropped");
  }
});

function isTurnSwitched(
  { game: previous }: ActiveGame,
  { game: next }: ActiveGame,
): boolean {
  return (
    next.state === "running" && next.currentColor !== previous.currentColor
  );
}

function isTurnStopped(
  { game: previous }: ActiveGame,
  { game: next }: ActiveGame,
): boolean {
  return (
    previous.state === "running" &&
    (next.state !== "running" || next.currentColor !== previous.currentColor)
  );
}

function getWholeSeconds(activeGame: ActiveGame): number {
  return Math.ceil(getCurrentClock(activeGame).remainingMs / SECOND_MS);
}
