import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../models/Duration";
import type { BoardSize, Preset } from "../../models/Preset";
import { type TimeControl, UNUSED_FIELDS } from "../../models/TimeControl";
import en from "../i18n/locales/en.json";

type BuiltInNameKey = keyof typeof en.builtInPresets;

interface BuiltInDefinition {
  /** Stored favorites and saved games refer to this id, so it never changes. */
  id: string;
  nameKey: BuiltInNameKey;
  boardSize: BoardSize;
  fields: Pick<TimeControl, "system" | "mainMs"> & Partial<TimeControl>;
}

const DEFINITIONS: BuiltInDefinition[] = [
  {
    id: "3f0c6a52-8d1e-4b7a-9c35-6e2f41a0d701",
    nameKey: "eastAsian",
    boardSize: 19,
    fields: {
      system: "japanese",
      mainMs: HOUR_MS,
      periods: 3,
      periodMs: 30 * SECOND_MS,
    },
  },
  {
    id: "b7e49d18-25c3-4f60-8a9b-d013c57e8202",
    nameKey: "korea",
    boardSize: 19,
    fields: {
      system: "japanese",
      mainMs: 0,
      periods: 3,
      periodMs: 40 * SECOND_MS,
    },
  },
  {
    id: "5a81f3c9-7b04-4e2d-b6f8-92c4e1d35a03",
    nameKey: "canadian",
    boardSize: 19,
    fields: {
      system: "canadian",
      mainMs: HOUR_MS,
      stonesPerPeriod: 20,
      periodMs: 5 * MINUTE_MS,
    },
  },
  {
    id: "c92d07e6-41fa-4835-a17c-5b8e60f9b404",
    nameKey: "europeFischer",
    boardSize: 19,
    fields: { system: "fischer", mainMs: HOUR_MS, incrementMs: 10 * SECOND_MS },
  },
  {
    id: "1e6b58a4-c937-4d12-85e0-f7a32d9c6c05",
    nameKey: "blitzAbsolute",
    boardSize: 19,
    fields: { system: "absolute", mainMs: 10 * MINUTE_MS },
  },
  {
    id: "84d3c1f7-6e59-4a08-93b2-0c7f5e48a106",
    nameKey: "quick",
    boardSize: 9,
    fields: {
      system: "japanese",
      mainMs: 10 * MINUTE_MS,
      periods: 5,
      periodMs: 10 * SECOND_MS,
    },
  },
];

export const BUILT_IN_PRESETS: Preset[] = DEFINITIONS.map(
  ({ id, nameKey, boardSize, fields }) => {
    const timeControl = { ...UNUSED_FIELDS, ...fields };
    return {
      id,
      name: en.builtInPresets[nameKey],
      builtIn: true,
      boardSize,
      black: timeControl,
      white: timeControl,
      isFavorite: false,
      favoriteOrder: null,
      createdAt: 0,
    };
  },
);

export function findBuiltInNameKey(
  presetId: string,
): BuiltInNameKey | undefined {
  return DEFINITIONS.find(({ id }) => id === presetId)?.nameKey;
}
