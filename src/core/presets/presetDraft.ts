import type { Color } from "../../models/Color";
import type { BoardSize, Preset, PresetContent } from "../../models/Preset";
import { isShallowEqual } from "../isShallowEqual";
import { type NameError, validateName } from "./presetName";
import {
  createTimeControlDraft,
  DEFAULT_TIME_CONTROL,
  type ParsedTimeControl,
  parseTimeControlDraft,
  type TimeControlDraft,
} from "./timeControlDraft";

export interface PresetDraft {
  name: string;
  boardSize: BoardSize;
  isSameForBoth: boolean;
  black: TimeControlDraft;
  /** Null while White has no values of its own. */
  white: TimeControlDraft | null;
}

export interface ParsedPreset extends Record<Color, ParsedTimeControl> {
  /** Null if there is an error. */
  content: PresetContent | null;
  nameError: NameError | null;
}

export const NEW_PRESET_CONTENT: PresetContent = {
  name: "",
  boardSize: 19,
  black: DEFAULT_TIME_CONTROL,
  white: DEFAULT_TIME_CONTROL,
};

export function createPresetDraft({
  name,
  boardSize,
  black,
  white,
}: PresetContent): PresetDraft {
  const isSameForBoth = isShallowEqual(black, white);
  return {
    name,
    boardSize,
    isSameForBoth,
    black: createTimeControlDraft(black),
    white: isSameForBoth ? null : createTimeControlDraft(white),
  };
}

/** White starts as a copy of Black, and afterwards keeps what was typed. */
export function setSameForBoth(
  draft: PresetDraft,
  isSameForBoth: boolean,
): PresetDraft {
  const isUneditedCopy = draft.white === draft.black;
  return {
    ...draft,
    isSameForBoth,
    white: isUneditedCopy ? null : (draft.white ?? draft.black),
  };
}

export function getTimeControlDraft(
  draft: PresetDraft,
  color: Color,
): TimeControlDraft {
  return draft.isSameForBoth ? draft.black : (draft[color] ?? draft.black);
}

export function hasChanges(
  draft: PresetDraft,
  initialDraft: PresetDraft,
): boolean {
  const serialize = (source: PresetDraft) =>
    JSON.stringify([
      source.name,
      source.boardSize,
      source.black,
      getTimeControlDraft(source, "white"),
    ]);
  return serialize(draft) !== serialize(initialDraft);
}

export function parsePresetDraft(
  draft: PresetDraft,
  otherPresets: Preset[],
): ParsedPreset {
  const nameError = validateName(draft.name, otherPresets);
  const black = parseTimeControlDraft(draft.black);
  const white = parseTimeControlDraft(getTimeControlDraft(draft, "white"));
  const content =
    nameError === null && black.timeControl && white.timeControl
      ? {
          name: draft.name.trim(),
          boardSize: draft.boardSize,
          black: black.timeControl,
          white: white.timeControl,
        }
      : null;
  return { content, nameError, black, white };
}
