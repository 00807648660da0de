import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Stone } from "../../../../components/Stone";
import type { Color } from "../../../../models/Color";
import { spacing } from "../../../../theme/tokens";
import { ClockText } from "../ClockText";

export const HEADER_HEIGHT = 28;

interface HalfHeaderProps {
  color: Color;
  moveCount: number;
  isBold: boolean;
  textColor: string;
  scale: number;
}

function HalfHeaderView({
  color,
  moveCount,
  isBold,
  textColor,
  scale,
}: HalfHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={[styles.header, { height: HEADER_HEIGHT * scale }]}>
      <Stone color={color} size={26 * scale} />
      <ClockText
        size={19 * scale}
        color={textColor}
        weight={isBold ? "bold" : "medium"}
        style={styles.name}
      >
        {t(`color.${color}`)}
      </ClockText>
      <ClockText size={16 * scale} color={textColor}>
        {t("clock.moves", { count: moveCount })}
      </ClockText>
    </View>
  );
}

export const HalfHeader = memo(HalfHeaderView);

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
});
