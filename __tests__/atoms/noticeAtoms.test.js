import { createStore } from "jotai";

import {
  dataLossesAtom,
  dismissDataLossAtom,
  reportDataLossAtom,
} from "../../src/atoms/noticeAtoms";

let store;

beforeEach(() => {
  store = createStore();
  store.set(reportDataLossAtom, "presetsDropped");
  store.set(reportDataLossAtom, "snapshotDropped");
});

test("each data loss has its own notice", () => {
  expect(store.get(dataLossesAtom)).toEqual([
    "presetsDropped",
    "snapshotDropped",
  ]);
});

test("dismissing one notice keeps the other", () => {
  store.set(dismissDataLossAtom, "presetsDropped");

  expect(store.get(dataLossesAtom)).toEqual(["snapshotDropped"]);
});
