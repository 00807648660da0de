import type { TFunction } from "i18next";
import * as v from "valibot";

import {
  MAX_NAME_LENGTH,
  type Preset,
  presetNameSchema,
} from "../../models/Preset";
import { findBuiltInNameKey } from "./builtInPresets";

export type NameError = "nameRequired" | "nameTooLong" | "nameTaken";

/** A built-in name is translated; a custom name stays as typed. */
export function getPresetName(preset: Preset, t: TFunction): string {
  const nameKey = findBuiltInNameKey(preset.id);
  return nameKey ? t(`builtInPresets.${nameKey}`) : preset.name;
}

export function validateName(
  name: string,
  otherPresets: Preset[],
): NameError | null {
  const result = v.safeParse(presetNameSchema, name);
  if (!result.success) {
    return result.issues[0].type === "regex" ? "nameRequired" : "nameTooLong";
  }
  return isNameTaken(result.output, otherPresets) ? "nameTaken" : null;
}

/** Returns `name` + `suffix`, numbered until no custom preset has it and shortened to fit. */
export function createUnusedName(
  name: string,
  suffix: string,
  presets: Preset[],
): string {
  for (let number = 1; ; number += 1) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const stem = [...name]
      .slice(0, MAX_NAME_LENGTH - [...ending].length)
      .join("");
    const candidate = stem.trimEnd() + ending;
    if (!isNameTaken(candidate, presets)) {
      return candidate;
    }
  }
}

function isNameTaken(name: string, presets: Preset[]): boolean {
  const foldedName = foldName(name);
  return presets.some(
    (preset) => !preset.builtIn && foldName(preset.name) === foldedName,
  );
}

/** Removes differences of case and character width. */
function foldName(name: string): string {
  return name.normalize("NFKC").toUpperCase();
}
