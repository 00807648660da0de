import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";

import { endGameAtom, resetAtom } from "../../../../atoms/gameActionAtoms";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import type { ActiveGame } from "../../../../core/clock/activeGame";
import type { GameDialogName } from "../../hooks/useGameDialog";
import { AdjustDialog } from "./AdjustDialog";
import { ResignDialog } from "./ResignDialog";
import { UndoDialog } from "./UndoDialog";

interface GameDialogProps {
  name: GameDialogName;
  activeGame: ActiveGame;
  onClose: () => void;
}

export function GameDialog({ name, activeGame, onClose }: GameDialogProps) {
  const { t } = useTranslation();
  const reset = useSetAtom(resetAtom);
  const endGame = useSetAtom(endGameAtom);

  switch (name) {
    case "adjust":
      // The form's state is inside the Portal: a value that crosses it arrives one render late,
      // which moves the caret.
      return (
        <Portal>
          <AdjustDialog activeGame={activeGame} onClose={onClose} />
        </Portal>
      );
    case "resign":
      return <ResignDialog onClose={onClose} />;
    case "undo":
      return <UndoDialog activeGame={activeGame} onClose={onClose} />;
    case "reset":
      return (
        <ConfirmDialog
          title={t("clock.resetTitle")}
          message={t("clock.resetBody")}
          confirmLabel={t("clock.reset")}
          isDestructive
          onConfirm={reset}
          onCancel={onClose}
        />
      );
    case "end":
      return (
        <ConfirmDialog
          title={t("referee.endTitle")}
          message={t("referee.endBody")}
          confirmLabel={t("referee.endGame")}
          onConfirm={endGame}
          onCancel={onClose}
        />
      );
  }
}
