import fc from "fast-check";

import {
  adjustClocksAtom,
  createGameAtom,
  endGameAtom,
  pauseAtom,
  resetAtom,
  resignAtom,
  resumeAtom,
  tapClockAtom,
  tickAtom,
  undoTapAtom,
} from "../../src/atoms/gameActionAtoms";
import {
  activeGameAtom,
  gameStateAtom,
  pausedGameAtom,
} from "../../src/atoms/gameAtoms";
import { handleForegroundChangeAtom } from "../../src/atoms/lifecycleAtoms";
import {
  eventsArbitrary,
  PROPERTY_OPTIONS,
  setupArbitrary,
} from "../../test/arbitraries";
import { buildGame } from "../../test/builders";
import { createFakeServices } from "../../test/createFakeServices";
import { createTestStore } from "../../test/createTestStore";

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 40 };

const ACTION_ATOMS = {
  tap: tapClockAtom,
  tick: tickAtom,
  pause: pauseAtom,
  resume: resumeAtom,
  undo: undoTapAtom,
  adjust: adjustClocksAtom,
  reset: resetAtom,
  resign: resignAtom,
  end: endGameAtom,
};

const behaviorsArbitrary = fc.array(
  fc.record({ fails: fc.boolean(), delayMs: fc.constantFrom(0, 0, 300, 9000) }),
  { minLength: 1 },
);

/** Plays `events` while storage cycles through `behaviors`, and calls `afterEvent` after each. */
async function playWithUnreliableStorage(
  [setup, events, behaviors],
  afterEvent = async () => {},
) {
  const services = createFakeServices();
  const store = await createTestStore(services);
  const { storage } = services;
  storage.getBehavior = () => behaviors[storage.callCount % behaviors.length];
  for (const { type, elapsedMs, color, adjustments } of events) {
    if ([null, "finished"].includes(store.get(gameStateAtom))) {
      store.set(createGameAtom, buildGame(setup).game);
    }
    await jest.advanceTimersByTimeAsync(elapsedMs);
    store.set(ACTION_ATOMS[type], type === "adjust" ? adjustments : color);
    await afterEvent(storage);
  }
  return { store, storage };
}

async function relaunchStore(storage) {
  const store = await createTestStore(createFakeServices(storage.values));
  return store.get(activeGameAtom);
}

const scenarioArbitrary = fc.tuple(
  setupArbitrary,
  eventsArbitrary,
  behaviorsArbitrary,
);

test("operations take effect in the order in which they were made", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { storage } = await playWithUnreliableStorage(scenario);
      await jest.runAllTimersAsync();

      const callIndexes = storage.completedCalls.map(
        ({ callIndex }) => callIndex,
      );
      expect(callIndexes).toEqual([...callIndexes].sort((a, b) => a - b));
    }),
    OPTIONS,
  );
});

test("a relaunch at any point restores, paused, what the last successful operation left", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      await playWithUnreliableStorage(scenario, async (storage) => {
        const snapshot = storage.readJson("snapshot");

        const restored = await relaunchStore(storage);

        expect(restored?.game).toEqual(
          snapshot ? { ...snapshot.game, state: "paused" } : undefined,
        );
        expect(restored && Object.values(restored.clocks)).toEqual(
          snapshot && snapshot.clocks,
        );
      });
    }),
    OPTIONS,
  );
});

test("once storage recovers, the next app-state change stores the game in memory", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { store, storage } = await playWithUnreliableStorage(scenario);
      await jest.runAllTimersAsync();
      storage.recover();

      store.set(handleForegroundChangeAtom, false);
      await jest.runAllTimersAsync();

      const restored = await relaunchStore(storage);
      expect(restored?.game).toEqual(store.get(pausedGameAtom)?.game);
      expect(restored?.clocks).toEqual(store.get(pausedGameAtom)?.clocks);
    }),
    OPTIONS,
  );
});
