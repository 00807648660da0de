import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { createGameAtom } from "../../../../atoms/gameActionAtoms";
import { formatResult } from "../../../../core/clock/clockText";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import type { Game } from "../../../../models/Game";
import { useAppTheme } from "../../../../theme/appTheme";
import { useControlMetrics } from "../../hooks/useControlMetrics";
import { ControlStrip } from "./ControlStrip";
import { PillButton } from "./PillButton";

interface ResultControlsProps {
  game: Game;
  onGoHome: () => void;
}

export function ResultControls({ game, onGoHome }: ResultControlsProps) {
  const { t } = useTranslation();
  const { control, frame, onFrame } = useAppTheme().clock;
  const { hasIcons } = useControlMetrics();
  const createGame = useSetAtom(createGameAtom);
  useAnnouncement(formatResult(game, t));

  return (
    <ControlStrip>
      <PillButton
        icon={hasIcons ? "home-outline" : undefined}
        label={t("common.home")}
        onPress={onGoHome}
        backgroundColor={control}
        color={onFrame}
        style={styles.button}
      />
      <PillButton
        icon={hasIcons ? "restart" : undefined}
        label={t("result.newGame")}
        onPress={() => createGame(game)}
        backgroundColor={onFrame}
        color={frame}
        style={styles.button}
      />
    </ControlStrip>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: 6 },
});
