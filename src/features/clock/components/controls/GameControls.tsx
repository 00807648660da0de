import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { resetAtom, resumeAtom } from "../../../../atoms/gameActionAtoms";
import { pausedGameAtom } from "../../../../atoms/gameAtoms";
import { type GameDialogName, useGameDialog } from "../../hooks/useGameDialog";
import { GameDialog } from "../dialogs/GameDialog";
import { ControlStrip } from "./ControlStrip";
import { LongPressButton } from "./LongPressButton";
import { PanelButton, PanelNote, PanelRow } from "./PanelRow";
import { PauseButton } from "./PauseButton";
import { ResumeButton } from "./ResumeButton";

interface GameControlsProps {
  onGoHome: () => void;
  onOpenSettings: () => void;
}

/**
 * The controls of a running or paused game. The end of the game unmounts them, which cancels a
 * long press and closes any dialog.
 */
export function GameControls({ onGoHome, onOpenSettings }: GameControlsProps) {
  const { t } = useTranslation();
  const pausedGame = useAtomValue(pausedGameAtom);
  const resume = useSetAtom(resumeAtom);
  const reset = useSetAtom(resetAtom);
  const { dialogName, openDialog, closeDialog, guardAction } = useGameDialog();
  // Pause appears under a finger only when it replaces "Tap to resume".
  const [hasResumed, setHasResumed] = useState(false);
  const createOpener = (name: GameDialogName) =>
    guardAction(() => openDialog(name));

  function handleResume() {
    setHasResumed(true);
    resume();
  }

  return (
    <>
      {pausedGame && (
        <PanelRow>
          <PanelButton
            icon="arrow-u-left-top"
            label={t("referee.undo")}
            isDisabled={pausedGame.undoState === null}
            onPress={createOpener("undo")}
          />
          <PanelButton
            icon="clock-edit-outline"
            label={t("referee.adjust")}
            onPress={createOpener("adjust")}
          />
          <PanelButton
            icon="check-circle-outline"
            label={t("referee.endGame")}
            onPress={createOpener("end")}
          />
        </PanelRow>
      )}
      <ControlStrip
        start={
          <LongPressButton
            icon="restart"
            label={t("clock.reset")}
            caption={t("clock.holdToReset")}
            onLongPress={guardAction(reset)}
            onAccessibilityActivate={createOpener("reset")}
          />
        }
        end={
          <LongPressButton
            icon="flag-outline"
            label={t("clock.resign")}
            caption={t("clock.holdToResign")}
            onLongPress={createOpener("resign")}
            onAccessibilityActivate={createOpener("resign")}
          />
        }
      >
        {pausedGame ? (
          <ResumeButton onPress={guardAction(handleResume)} />
        ) : (
          <PauseButton isGuarded={hasResumed} />
        )}
      </ControlStrip>
      {pausedGame && (
        <PanelRow>
          <PanelButton
            icon="home-outline"
            label={t("common.home")}
            onPress={guardAction(onGoHome)}
          />
          {pausedGame.game.tournamentLock && (
            <PanelNote icon="lock" label={t("setup.tournamentLock")} />
          )}
          <PanelButton
            icon="cog-outline"
            label={t("settings.title")}
            onPress={guardAction(onOpenSettings)}
          />
        </PanelRow>
      )}
      {pausedGame && dialogName && (
        <GameDialog
          name={dialogName}
          activeGame={pausedGame}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
