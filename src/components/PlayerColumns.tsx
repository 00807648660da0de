import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";

import { formatClockTime } from "../core/time/clockTime";
import { useIsStacked } from "../hooks/useIsStacked";
import { useLayoutSize } from "../hooks/useLayoutSize";
import type { Color } from "../models/Color";
import { spacing } from "../theme/tokens";
import { ClockDigits, getDigitFontSize } from "./ClockDigits";
import { Stone } from "./Stone";

interface PlayerColumn {
  color: Color;
  remainingMs: number;
  title: string;
  detail: string;
}

interface PlayerColumnsProps {
  columns: PlayerColumn[];
  textColor: string;
  maxDigitHeight: number;
  columnStyle?: StyleProp<ViewStyle>;
}

/** Both players' times at one digit size: side by side, or stacked under large text. */
export function PlayerColumns({
  columns,
  textColor,
  maxDigitHeight,
  columnStyle,
}: PlayerColumnsProps) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { width, onLayout } = useLayoutSize();
  const fontSize = Math.min(
    ...columns.map(({ remainingMs }) =>
      getDigitFontSize(formatClockTime(remainingMs), width, maxDigitHeight),
    ),
  );
  const textStyle = { color: textColor };

  return (
    <View style={[styles.columns, !isStacked && styles.row]}>
      {columns.map(({ color, remainingMs, title, detail }) => (
        <View
          key={color}
          accessible
          style={[!isStacked && styles.column, columnStyle]}
        >
          <View style={styles.heading} onLayout={onLayout}>
            <Stone color={color} size={20} />
            <Text variant="labelLarge" style={textStyle}>
              {t(`color.${color}`)}
            </Text>
          </View>
          <ClockDigits
            text={formatClockTime(remainingMs)}
            fontSize={fontSize}
            color={textColor}
          />
          <Text variant="labelLarge" style={[styles.title, textStyle]}>
            {title}
          </Text>
          <Text variant="bodySmall" style={textStyle}>
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  title: { marginTop: spacing.xs },
});
