import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { handleForegroundChangeAtom } from "../atoms/lifecycleAtoms";
import { servicesAtom } from "../atoms/serviceAtoms";
import { isSystemMotionReducedAtom } from "../atoms/settingsAtoms";

/** Follows the app state and the system's reduced-motion setting. */
export function useDeviceListeners(): void {
  const { appState } = useAtomValue(servicesAtom);
  const handleForegroundChange = useSetAtom(handleForegroundChangeAtom);
  const setIsSystemMotionReduced = useSetAtom(isSystemMotionReducedAtom);

  useEffect(
    () => appState.addForegroundListener(handleForegroundChange),
    [appState, handleForegroundChange],
  );

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsSystemMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsSystemMotionReduced,
    );
    return () => subscription.remove();
  }, [setIsSystemMotionReduced]);
}
