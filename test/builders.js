import { createGame } from "../src/core/clock/activeGame";
import { createSnapshot } from "../src/core/storage/snapshotDocument";
import { UNUSED_FIELDS } from "../src/models/TimeControl";

/** 10 January 2027, 19:42 UTC. */
export const EPOCH_MS = Date.UTC(2027, 0, 10, 19, 42);

export function buildJapanese(mainMs, periods, periodMs) {
  return { ...UNUSED_FIELDS, system: "japanese", mainMs, periods, periodMs };
}

export function buildCanadian(mainMs, stonesPerPeriod, periodMs) {
  return {
    ...UNUSED_FIELDS,
    system: "canadian",
    mainMs,
    stonesPerPeriod,
    periodMs,
  };
}

export function buildFischer(mainMs, incrementMs, maxMs = null) {
  return { ...UNUSED_FIELDS, system: "fischer", mainMs, incrementMs, maxMs };
}

export function buildAbsolute(mainMs) {
  return { ...UNUSED_FIELDS, system: "absolute", mainMs };
}

/** A custom preset whose id is derived from its name. `white` defaults to `black`. */
export function buildPreset({
  name = "Club",
  black = buildAbsolute(600_000),
  white = black,
  ...fields
} = {}) {
  return {
    id: `id-${name}`,
    name,
    builtIn: false,
    boardSize: 19,
    black,
    white,
    isFavorite: fields.favoriteOrder !== undefined,
    favoriteOrder: null,
    createdAt: EPOCH_MS,
    ...fields,
  };
}

export function buildPresets(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPreset({
      name: `Club night ${index + 1}`,
      black: buildJapanese((index + 1) * 60_000, 3, 30_000),
    }),
  );
}

/** A ready game. */
export function buildGame({ preset, black, white, ...setup } = {}) {
  return createGame(
    "game-id",
    {
      presetSnapshot: preset ?? buildPreset({ black, white }),
      boardSize: 19,
      startingColor: "black",
      tournamentLock: false,
      ...setup,
    },
    EPOCH_MS,
  );
}

/** A paused game. `blackClock` and `whiteClock` override fields of the starting clocks. */
export function buildSnapshot({ blackClock, whiteClock, ...setup } = {}) {
  const { game, clocks } = buildGame(setup);
  return createSnapshot(
    {
      game: { ...game, state: "paused", startedAt: EPOCH_MS },
      clocks: {
        black: { ...clocks.black, ...blackClock },
        white: { ...clocks.white, ...whiteClock },
      },
    },
    EPOCH_MS,
  );
}

/** The stored text of each key that is given. */
export function buildStoredValues({
  presets,
  builtInFavorites,
  settings,
  snapshot,
}) {
  const documents = {
    presets: (presets ?? builtInFavorites) && {
      customPresets: presets ?? [],
      builtInFavorites: builtInFavorites ?? [],
    },
    settings,
    snapshot,
  };
  return Object.fromEntries(
    Object.entries(documents)
      .filter(([, content]) => content)
      .map(([key, content]) => [
        key,
        JSON.stringify({ schemaVersion: 1, ...content }),
      ]),
  );
}
