import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { stoppedGameAtom } from "../../../../atoms/gameAtoms";
import { getPresetName } from "../../../../core/presets/presetName";
import { formatBoardSize } from "../../../../core/presets/timeControlText";
import { useAppTheme } from "../../../../theme/appTheme";
import { spacing } from "../../../../theme/tokens";
import { useControlMetrics } from "../../hooks/useControlMetrics";
import { ClockText } from "../ClockText";
import { ControlStrip } from "./ControlStrip";
import { GestureButton } from "./GestureButton";
import { RoundControl } from "./RoundControl";

interface ReadyControlsProps {
  onGoHome: () => void;
  onOpenSettings: () => void;
}

export function ReadyControls({
  onGoHome,
  onOpenSettings,
}: ReadyControlsProps) {
  const { t } = useTranslation();
  const { onFrame } = useAppTheme().clock;
  const { textScale } = useControlMetrics();
  const game = useAtomValue(stoppedGameAtom)?.game;

  return (
    <ControlStrip
      start={
        <GestureButton label={t("common.home")} onPress={onGoHome}>
          <RoundControl icon="home-outline" caption={t("common.home")} />
        </GestureButton>
      }
      end={
        <GestureButton label={t("settings.title")} onPress={onOpenSettings}>
          <RoundControl icon="cog-outline" caption={t("settings.title")} />
        </GestureButton>
      }
    >
      {game && (
        <View accessible style={styles.title}>
          <ClockText
            size={14 * textScale}
            color={onFrame}
            weight="semiBold"
            numberOfLines={3}
            style={styles.text}
          >
            {getPresetName(game.presetSnapshot, t)}
          </ClockText>
          <ClockText
            size={13 * textScale}
            color={onFrame}
            weight="regular"
            style={styles.text}
          >
            {formatBoardSize(game.boardSize)}
          </ClockText>
        </View>
      )}
    </ControlStrip>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  text: { paddingHorizontal: spacing.xs, textAlign: "center" },
});
