import {
  discardGameAtom,
  endGameAtom,
  resetAtom,
  resumeAtom,
} from "../../src/atoms/gameActionAtoms";
import {
  settingsAtom,
  updateSettingsAtom,
} from "../../src/atoms/settingsAtoms";
import { buildSnapshot, buildStoredValues } from "../../test/builders";
import { createFakeServices } from "../../test/createFakeServices";
import { createTestStore } from "../../test/createTestStore";

function createStoreWithGame(tournamentLock) {
  const storedValues = buildStoredValues({
    snapshot: buildSnapshot({ tournamentLock }),
  });
  return createTestStore(createFakeServices(storedValues));
}

function changeTheme(store) {
  store.set(updateSettingsAtom, { theme: "slate" });
  return store.get(settingsAtom).theme;
}

test("a locked game refuses a change while paused", async () => {
  expect(changeTheme(await createStoreWithGame(true))).toBe("kaya");
});

test("a locked game refuses a change while running", async () => {
  const store = await createStoreWithGame(true);

  store.set(resumeAtom);

  expect(changeTheme(store)).toBe("kaya");
});

test("an unlocked game allows a change", async () => {
  expect(changeTheme(await createStoreWithGame(false))).toBe("slate");
});

test.each([
  ["finishing", endGameAtom],
  ["discarding", discardGameAtom],
  ["resetting", resetAtom],
])("%s the game ends the lock", async (_title, actionAtom) => {
  const store = await createStoreWithGame(true);

  store.set(actionAtom);

  expect(changeTheme(store)).toBe("slate");
});
