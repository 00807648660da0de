import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { servicesAtom } from "../../../atoms/serviceAtoms";

/** Keeps the display on while the screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake, appState } = useAtomValue(servicesAtom);

  useFocusEffect(
    useCallback(() => {
      keepAwake.setKeepAwake(true);
      // Android sets the flag on the current activity, which can be replaced in the background.
      const removeListener = appState.addForegroundListener((isForeground) => {
        if (isForeground) {
          keepAwake.setKeepAwake(true);
        }
      });
      return () => {
        removeListener();
        keepAwake.setKeepAwake(false);
      };
    }, [keepAwake, appState]),
  );
}
