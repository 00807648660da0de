import { useAtomValue, useSetAtom } from "jotai";

import { isLockedAtom } from "../../../atoms/gameAtoms";
import { settingsAtom, updateSettingsAtom } from "../../../atoms/settingsAtoms";
import type { Settings } from "../../../models/Settings";

/** The props that bind a switch or a picker to the setting `key`. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const settings = useAtomValue(settingsAtom);
  const isDisabled = useAtomValue(isLockedAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  return {
    value: settings[key],
    onChange: (value: Settings[Key]) => updateSettings({ [key]: value }),
    isDisabled,
  };
}
