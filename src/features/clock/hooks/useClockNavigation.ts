import { useFocusEffect, usePreventRemove } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useCallback } from "react";

import { pauseAtom } from "../../../atoms/gameActionAtoms";
import { isClockFocusedAtom } from "../../../atoms/gameAtoms";

/** Keeps a game from running off screen. While it runs, the back button pauses it instead. */
export function useClockNavigation(isRunning: boolean): void {
  const pause = useSetAtom(pauseAtom);
  const setIsClockFocused = useSetAtom(isClockFocusedAtom);

  usePreventRemove(isRunning, pause);

  useFocusEffect(
    useCallback(() => {
      setIsClockFocused(true);
      return () => {
        setIsClockFocused(false);
        pause();
      };
    }, [pause, setIsClockFocused]),
  );
}
