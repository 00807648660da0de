import { useAtom, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";

import { discardGameAtom } from "../../../../atoms/gameActionAtoms";
import {
  pausedGameAtom,
  resumePromptSavedAtAtom,
} from "../../../../atoms/gameAtoms";
import { ActionButton } from "../../../../components/ActionButton";
import { AppDialog } from "../../../../components/AppDialog";
import { ClockTiles } from "../../../../components/ClockTiles";
import { SecondaryText } from "../../../../components/SecondaryText";
import { formatGameTitle } from "../../../../core/clock/clockText";
import { formatDateTime } from "../../../../core/i18n/formatDateTime";
import { useFocusedAtomValue } from "../../hooks/useFocusedAtomValue";

interface ResumePromptProps {
  onResume: () => void;
}

/** Opens once, at launch, if a game was restored. Dismissing it keeps the game. */
export function ResumePrompt({ onResume }: ResumePromptProps) {
  const { t, i18n } = useTranslation();
  const pausedGame = useFocusedAtomValue(pausedGameAtom);
  const [savedAt, setSavedAt] = useAtom(resumePromptSavedAtAtom);
  const discardGame = useSetAtom(discardGameAtom);
  if (pausedGame === null || savedAt === null) {
    return null;
  }
  const { game, clocks } = pausedGame;

  function handleResume() {
    setSavedAt(null);
    onResume();
  }

  return (
    <Portal>
      <AppDialog
        title={t("savedGame.prompt")}
        onDismiss={() => setSavedAt(null)}
        actions={
          <>
            <ActionButton label={t("common.discard")} onPress={discardGame} />
            <ActionButton
              mode="contained"
              label={t("savedGame.resume")}
              onPress={handleResume}
            />
          </>
        }
      >
        <SecondaryText variant="bodyMedium">
          {formatGameTitle(game, t)}
          {"\n"}
          {t("savedGame.savedAt", {
            dateTime: formatDateTime(savedAt, i18n.language),
          })}
        </SecondaryText>
        <ClockTiles clocks={clocks} preset={game.presetSnapshot} />
      </AppDialog>
    </Portal>
  );
}
