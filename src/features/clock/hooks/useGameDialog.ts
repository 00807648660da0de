import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useState } from "react";

import { pauseAtom } from "../../../atoms/gameActionAtoms";
import { useTouchGuard } from "../../../hooks/useTouchGuard";

export type GameDialogName = "adjust" | "end" | "reset" | "resign" | "undo";

/** The Clock's one open dialog, and what it means for the controls beneath it. */
export function useGameDialog() {
  const isFocused = useIsFocused();
  const pause = useSetAtom(pauseAtom);
  const [dialogName, setDialogName] = useState<GameDialogName | null>(null);
  const [closeCount, setCloseCount] = useState(0);
  const hasGuardElapsed = useTouchGuard(closeCount);

  return {
    dialogName,
    openDialog(name: GameDialogName) {
      pause();
      setDialogName(name);
    },
    closeDialog() {
      setDialogName(null);
      setCloseCount(closeCount + 1);
    },
    /**
     * Makes `action` do nothing while a dialog or another screen covers the controls, which a
     * second finger can cause during a press, and just after a dialog uncovers them.
     */
    guardAction: (action: () => void) => () => {
      if (
        isFocused &&
        dialogName === null &&
        (closeCount === 0 || hasGuardElapsed())
      ) {
        action();
      }
    },
  };
}
