import { atom } from "jotai";

import type { Preset } from "../models/Preset";

export type DataLoss = "snapshotDropped" | "presetsDropped";

export interface PresetChange {
  type: "added" | "updated" | "deleted";
  preset: Preset;
}

/** Shown on Home until dismissed. */
export const dataLossesAtom = atom<DataLoss[]>([]);

export const reportDataLossAtom = atom(null, (get, set, dataLoss: DataLoss) => {
  set(dataLossesAtom, [...get(dataLossesAtom), dataLoss]);
});

export const dismissDataLossAtom = atom(
  null,
  (get, set, dataLoss: DataLoss) => {
    set(
      dataLossesAtom,
      get(dataLossesAtom).filter((other) => other !== dataLoss),
    );
  },
);

/** Confirmed on Home with a snackbar. */
export const lastPresetChangeAtom = atom<PresetChange | null>(null);
