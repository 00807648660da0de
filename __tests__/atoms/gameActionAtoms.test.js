import { cueContextAtom } from "../../src/atoms/cueAtoms";
import {
  createGameAtom,
  discardGameAtom,
  resetAtom,
  resumeAtom,
  tapClockAtom,
  tickAtom,
} from "../../src/atoms/gameActionAtoms";
import {
  gameStateAtom,
  isClockFocusedAtom,
  resumePromptSavedAtAtom,
} from "../../src/atoms/gameAtoms";
import {
  buildGame,
  buildSnapshot,
  buildStoredValues,
} from "../../test/builders";
import { createFakeServices } from "../../test/createFakeServices";
import { createTestStore } from "../../test/createTestStore";

let services;
let store;

beforeEach(async () => {
  services = createFakeServices(
    buildStoredValues({ snapshot: buildSnapshot() }),
  );
  store = await createTestStore(services);
});

test("a tap does not start a game unless the Clock is focused", () => {
  store.set(createGameAtom, buildGame().game);
  store.set(isClockFocusedAtom, false);

  store.set(tapClockAtom, "black");

  expect(store.get(gameStateAtom)).toBe("ready");
});

test("discarding the game closes the Resume prompt", () => {
  store.set(discardGameAtom);

  expect(store.get(resumePromptSavedAtAtom)).toBeNull();
});

test("a reset plays no turn click", () => {
  store.set(resumeAtom);
  store.set(tapClockAtom, "black");
  services.calls.length = 0;

  store.set(resetAtom);

  expect(services.getCalls("playClick")).toEqual([]);
});

test("resuming reads the mute state", async () => {
  services.device.muteState = "mutedByRinger";

  store.set(resumeAtom);
  await jest.runAllTimersAsync();

  expect(store.get(cueContextAtom).audioStatus.muteState).toBe("mutedByRinger");
});

test("a snapshot that a tick writes has the date of that tick", async () => {
  store.set(resumeAtom);
  await jest.advanceTimersByTimeAsync(5000);

  store.set(tickAtom);

  expect(services.storage.readJson("snapshot").savedAt).toBe(Date.now());
});
