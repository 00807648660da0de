import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  pauseAtom,
  resetAtom,
  resumeAtom,
} from "../../../../atoms/gameActionAtoms";
import { pausedGameAtom } from "../../../../atoms/gameAtoms";
import { GameDialog, type GameDialogName } from "../dialogs/GameDialog";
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
  const pause = useSetAtom(pauseAtom);
  const resume = useSetAtom(resumeAtom);
  const reset = useSetAtom(resetAtom);
  const [dialogName, setDialogName] = useState<GameDialogName | null>(null);

  function openDialog(name: GameDialogName) {
    pause();
    setDialogName(name);
  }

  function handleResume() {
    // Another finger can open a dialog while this one is already down.
    if (dialogName === null) {
      resume();
    }
  }

  return (
    <>
      {pausedGame && (
        <PanelRow>
          <PanelButton
            icon="arrow-u-left-top"
            label={t("referee.undo")}
            isDisabled={pausedGame.undoState === null}
            onPress={() => openDialog("undo")}
          />
          <PanelButton
            icon="clock-edit-outline"
            label={t("referee.adjust")}
            onPress={() => openDialog("adjust")}
          />
          <PanelButton
            icon="check-circle-outline"
            label={t("referee.endGame")}
            onPress={() => openDialog("end")}
          />
        </PanelRow>
      )}
      <ControlStrip
        start={
          <LongPressButton
            icon="restart"
            label={t("clock.reset")}
            caption={t("clock.holdToReset")}
            onLongPress={reset}
            onAccessibilityActivate={() => openDialog("reset")}
          />
        }
        end={
          <LongPressButton
            icon="flag-outline"
            label={t("clock.resign")}
            caption={t("clock.holdToResign")}
            onLongPress={() => openDialog("resign")}
            onAccessibilityActivate={() => openDialog("resign")}
          />
        }
      >
        {pausedGame ? <ResumeButton onPress={handleResume} /> : <PauseButton />}
      </ControlStrip>
      {pausedGame && (
        <PanelRow>
          <PanelButton
            icon="home-outline"
            label={t("common.home")}
            onPress={onGoHome}
          />
          {pausedGame.game.tournamentLock && (
            <PanelNote icon="lock" label={t("setup.tournamentLock")} />
          )}
          <PanelButton
            icon="cog-outline"
            label={t("settings.title")}
            onPress={onOpenSettings}
          />
        </PanelRow>
      )}
      {pausedGame && dialogName && (
        <GameDialog
          name={dialogName}
          activeGame={pausedGame}
          onClose={() => setDialogName(null)}
        />
      )}
    </>
  );
}
