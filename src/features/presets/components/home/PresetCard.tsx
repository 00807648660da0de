import { useSetAtom } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import {
  type PressableProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { toggleFavoriteAtom } from "../../../../atoms/presetAtoms";
import { AppIcon } from "../../../../components/AppIcon";
import { IconAction } from "../../../../components/IconAction";
import { SecondaryText } from "../../../../components/SecondaryText";
import { Stone } from "../../../../components/Stone";
import { joinLabels } from "../../../../core/i18n/joinLabels";
import { isShallowEqual } from "../../../../core/isShallowEqual";
import { getPresetName } from "../../../../core/presets/presetName";
import {
  formatBoardSize,
  formatSummary,
} from "../../../../core/presets/timeControlText";
import { useIsStacked } from "../../../../hooks/useIsStacked";
import { type Color, COLORS } from "../../../../models/Color";
import type { Preset } from "../../../../models/Preset";
import { useAppTheme } from "../../../../theme/appTheme";
import { getCardStyle } from "../../../../theme/surfaces";
import { spacing } from "../../../../theme/tokens";

type ReorderProps = Pick<
  PressableProps,
  "accessibilityActions" | "onAccessibilityAction" | "delayLongPress"
> & {
  onLongPress?: () => void;
};

interface PresetCardProps extends ReorderProps {
  preset: Preset;
  onOpen: (preset: Preset) => void;
}

function PresetCardView({ preset, onOpen, ...reorderProps }: PresetCardProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { colors } = theme;
  const { fontScale } = useWindowDimensions();
  const toggleFavorite = useSetAtom(toggleFavoriteAtom);
  const hasChipColumn = !useIsStacked();
  const name = getPresetName(preset, t);
  const boardSize = formatBoardSize(preset.boardSize);
  const summaries: Record<Color, string> = {
    black: formatSummary(preset.black, t),
    white: isShallowEqual(preset.black, preset.white)
      ? t("summary.same")
      : formatSummary(preset.white, t),
  };
  const labels = [
    name,
    ...COLORS.map((color) => `${t(`color.${color}`)} ${summaries[color]}`),
    boardSize,
  ];
  const chip = (
    <View style={[styles.chip, { borderColor: colors.outlineVariant }]}>
      <SecondaryText variant="labelMedium">{boardSize}</SecondaryText>
    </View>
  );

  return (
    <View style={[getCardStyle(theme), styles.card]}>
      <TouchableRipple
        {...reorderProps}
        role="button"
        aria-label={joinLabels(labels, t)}
        testID="preset-row"
        onPress={() => onOpen(preset)}
      >
        <View style={[styles.row, preset.isFavorite && styles.rowWithHandle]}>
          {preset.isFavorite && (
            <AppIcon name="drag-vertical" size={22} color={colors.outline} />
          )}
          <View style={styles.text}>
            <Text variant="titleMedium">{name}</Text>
            <View style={styles.summaries}>
              {COLORS.map((color) => (
                <View key={color} style={styles.summary}>
                  <Stone color={color} size={12 * fontScale} />
                  <SecondaryText style={styles.summaryText}>
                    {t(`summary.${color}`, { summary: summaries[color] })}
                  </SecondaryText>
                </View>
              ))}
              {!hasChipColumn && chip}
            </View>
          </View>
          {hasChipColumn && chip}
        </View>
      </TouchableRipple>
      <View style={styles.star}>
        <IconAction
          icon={preset.isFavorite ? "star" : "star-outline"}
          label={t(
            preset.isFavorite ? "home.removeFavorite" : "home.addFavorite",
            { name },
          )}
          color={preset.isFavorite ? colors.primary : colors.outline}
          onPress={() => toggleFavorite(preset.id)}
        />
      </View>
    </View>
  );
}

export const PresetCard = memo(PresetCardView);

const styles = StyleSheet.create({
  card: { justifyContent: "center" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 50,
    paddingVertical: spacing.md,
  },
  rowWithHandle: { paddingLeft: spacing.sm },
  text: { flex: 1 },
  summaries: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
  },
  summaryText: { flexShrink: 1 },
  chip: {
    borderRadius: spacing.sm,
    borderWidth: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  // The star is a sibling of the row, because screen readers cannot reach a nested button.
  star: { position: "absolute", right: 2 },
});
