import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { undoTapAtom } from "../../../../atoms/gameActionAtoms";
import { ClockTiles } from "../../../../components/ClockTiles";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import type { ActiveGame } from "../../../../core/clock/activeGame";

interface UndoDialogProps {
  activeGame: ActiveGame;
  onClose: () => void;
}

export function UndoDialog({
  activeGame: { game, undoState },
  onClose,
}: UndoDialogProps) {
  const { t } = useTranslation();
  const undoTap = useSetAtom(undoTapAtom);
  if (undoState === null) {
    return null;
  }

  function handleConfirm() {
    undoTap();
    onClose();
  }

  return (
    <ConfirmDialog
      title={t("referee.undoTitle")}
      message={t("referee.undoBody", {
        color: t(`color.${undoState.currentColor}`),
      })}
      confirmLabel={t("referee.undoConfirm")}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <ClockTiles clocks={undoState.clocks} preset={game.presetSnapshot} />
    </ConfirmDialog>
  );
}
