import { useStore } from "jotai";
import { useEffect } from "react";

import { tickAtom } from "../../../atoms/gameActionAtoms";
import { activeGameAtom } from "../../../atoms/gameAtoms";
import { getTickDelayMs } from "../../../core/clock/tick";

/** Owns the game's only timer. It subscribes to the store directly, so a tick renders nothing here. */
export function useGameTimer(): void {
  const store = useStore();

  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;

    function scheduleTick() {
      clearTimeout(timerId);
      const activeGame = store.get(activeGameAtom);
      const delayMs =
        activeGame && getTickDelayMs(activeGame, performance.now());
      if (delayMs !== null) {
        timerId = setTimeout(() => store.set(tickAtom), delayMs);
      }
    }

    const unsubscribe = store.sub(activeGameAtom, scheduleTick);
    return () => {
      unsubscribe();
      clearTimeout(timerId);
    };
  }, [store]);
}
