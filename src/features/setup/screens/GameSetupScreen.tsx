import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { createGameAtom } from "../../../atoms/gameActionAtoms";
import { presetsAtom } from "../../../atoms/presetAtoms";
import { IconAction } from "../../../components/IconAction";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useAudioStatusRefresh } from "../../../hooks/useAudioStatusRefresh";
import type { GameSetup } from "../../../models/Game";
import type { ScreenProps } from "../../../navigation/types";
import { SetupForm } from "../components/SetupForm";

export function GameSetupScreen({
  navigation,
  route,
}: ScreenProps<"GameSetup">) {
  const { t } = useTranslation();
  const { presetId } = route.params;
  // Undefined after the editor deletes the preset, while this screen is closing.
  const preset = useAtomValue(presetsAtom).find(({ id }) => id === presetId);
  const createGame = useSetAtom(createGameAtom);
  useAudioStatusRefresh();

  function startGame(setup: GameSetup) {
    createGame(setup);
    // Replacing this screen makes Home the Clock's back destination.
    navigation.replace("Clock");
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("setup.title")}
        action={
          <IconAction
            icon="pencil-outline"
            label={t("setup.edit")}
            onPress={() => navigation.navigate("PresetEditor", { presetId })}
          />
        }
      />
      {preset && <SetupForm preset={preset} onStart={startGame} />}
    </Screen>
  );
}
