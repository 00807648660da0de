import { createStore } from "jotai";

import { isClockFocusedAtom } from "../src/atoms/gameAtoms";
import { loadStoredDataAtom } from "../src/atoms/lifecycleAtoms";
import { servicesAtom } from "../src/atoms/serviceAtoms";

/** The state layer after startup, without any screen, as if the Clock were focused. */
export async function createTestStore(services) {
  const store = createStore();
  store.set(servicesAtom, services);
  await store.set(loadStoredDataAtom);
  store.set(isClockFocusedAtom, true);
  return store;
}
