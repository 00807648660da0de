import fc from "fast-check";

import {
  adjustClocks,
  endGame,
  undoTap,
} from "../src/core/clock/refereeTransitions";
import {
  advanceGame,
  pauseGame,
  resetGame,
  resignGame,
  resumeGame,
  tapClock,
} from "../src/core/clock/transitions";
import { COLORS } from "../src/models/Color";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildGame,
  buildJapanese,
  EPOCH_MS,
} from "./builders";

export const PROPERTY_OPTIONS = { seed: 361, numRuns: 200 };

const createSecondsArbitrary = (min, max) =>
  fc.integer({ min, max }).map((seconds) => seconds * 1000);

/** Multiples of 1/8 ms: fractional like performance.now(), yet exact in floating point. */
export const elapsedMsArbitrary = fc
  .oneof(
    fc.nat(400 * 8),
    fc.nat(8000 * 8),
    fc.nat(5).map((seconds) => seconds * 8000),
  )
  .map((eighths) => eighths / 8);

export const timeControlArbitrary = fc.oneof(
  fc
    .tuple(
      createSecondsArbitrary(0, 20),
      fc.integer({ min: 1, max: 5 }),
      createSecondsArbitrary(5, 20),
    )
    .map((fields) => buildJapanese(...fields)),
  fc
    .tuple(
      createSecondsArbitrary(0, 20),
      fc.integer({ min: 1, max: 4 }),
      createSecondsArbitrary(5, 40),
    )
    .map((fields) => buildCanadian(...fields)),
  fc
    .tuple(
      createSecondsArbitrary(1, 40),
      createSecondsArbitrary(0, 10),
      fc.option(createSecondsArbitrary(40, 50)),
    )
    .map((fields) => buildFischer(...fields)),
  createSecondsArbitrary(1, 90).map(buildAbsolute),
);

const colorArbitrary = fc.constantFrom(...COLORS);

export const setupArbitrary = fc.record({
  black: timeControlArbitrary,
  white: timeControlArbitrary,
  startingColor: colorArbitrary,
  tournamentLock: fc.boolean(),
});

/** Includes values outside the allowed ranges. */
const adjustmentArbitrary = fc.oneof(
  fc.constant({}),
  fc.record({ remainingMs: createSecondsArbitrary(-1, 12) }),
  fc.record({ periodsLeft: fc.nat(3) }),
  fc.record({ stonesLeft: fc.nat(3) }),
);

const WEIGHTS = {
  tap: 14,
  tick: 5,
  pause: 5,
  resume: 6,
  undo: 2,
  adjust: 3,
  reset: 1,
  resign: 1,
  end: 1,
};

export const eventsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([type, weight]) =>
        Array(weight).fill(type),
      ),
    ),
    elapsedMs: elapsedMsArbitrary,
    color: colorArbitrary,
    adjustments: fc.record({
      black: adjustmentArbitrary,
      white: adjustmentArbitrary,
    }),
  }),
  { maxLength: 60, size: "max" },
);

function applyEvent(activeGame, time, { type, color, adjustments }) {
  const transitions = {
    tap: () => tapClock(activeGame, time, color),
    tick: () => advanceGame(activeGame, time),
    pause: () => pauseGame(activeGame, time),
    resume: () => resumeGame(activeGame, time),
    undo: () => undoTap(activeGame, time),
    adjust: () => adjustClocks(activeGame, time, adjustments),
    reset: () => resetGame(activeGame, time),
    resign: () => resignGame(activeGame, time, color),
    end: () => endGame(activeGame, time),
  };
  return transitions[type]();
}

/** Each step of a random game, as the event with the states before and after it. */
export const gameStepsArbitrary = fc
  .tuple(setupArbitrary, eventsArbitrary)
  .map(([setup, events]) => {
    let next = buildGame(setup);
    let timestampMs = 0;
    return events.map((event) => {
      const previous = next;
      timestampMs += event.elapsedMs;
      next = applyEvent(previous, { timestampMs, epochMs: EPOCH_MS }, event);
      return { event, previous, next };
    });
  });
