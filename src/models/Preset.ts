import * as v from "valibot";

import { timeControlSchema } from "./TimeControl";

export const BOARD_SIZES = [9, 13, 19] as const;

export type BoardSize = (typeof BOARD_SIZES)[number];

/** In code points. */
export const MAX_NAME_LENGTH = 40;

export const presetNameSchema = v.pipe(
  v.string(),
  v.trim(),
  // At least one character other than a space or a zero-width mark.
  v.regex(/[^\s\u200B-\u200F\u2060]/),
  v.check((name) => [...name].length <= MAX_NAME_LENGTH),
);

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const epochMsSchema = v.pipe(
  v.number(),
  v.check((epochMs) => !Number.isNaN(new Date(epochMs).getTime())),
);

export const presetSchema = v.object({
  id: idSchema,
  name: presetNameSchema,
  builtIn: v.boolean(),
  boardSize: v.picklist(BOARD_SIZES),
  black: timeControlSchema,
  white: timeControlSchema,
  isFavorite: v.boolean(),
  favoriteOrder: v.nullable(v.number()),
  createdAt: epochMsSchema,
});

export type Preset = v.InferOutput<typeof presetSchema>;

/** The fields that the Preset Editor sets. */
export type PresetContent = Pick<
  Preset,
  "name" | "boardSize" | "black" | "white"
>;
