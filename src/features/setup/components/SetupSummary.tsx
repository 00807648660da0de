import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { BoardGrid } from "../../../components/BoardGrid";
import { PlayerColumns } from "../../../components/PlayerColumns";
import { createPlayerClock } from "../../../core/clock/playerClock";
import { getPresetName } from "../../../core/presets/presetName";
import { formatDetail } from "../../../core/presets/timeControlText";
import { COLORS } from "../../../models/Color";
import type { Preset } from "../../../models/Preset";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";
import { spacing } from "../../../theme/tokens";

interface SetupSummaryProps {
  preset: Preset;
}

/** Both players' starting clocks, in the colors of the active half. */
export function SetupSummary({ preset }: SetupSummaryProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { active, onActive } = theme.clock;
  const columns = COLORS.map((color) => ({
    color,
    remainingMs: createPlayerClock(color, preset[color]).remainingMs,
    title: t(`systemTitle.${preset[color].system}`),
    detail: formatDetail(preset[color], t),
  }));

  return (
    <View
      style={[getCardStyle(theme), styles.card, { backgroundColor: active }]}
    >
      <BoardGrid color={onActive} />
      <Text variant="headlineSmall" role="heading" style={{ color: onActive }}>
        {getPresetName(preset, t)}
      </Text>
      <PlayerColumns
        columns={columns}
        textColor={onActive}
        maxDigitHeight={48}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20 },
});
