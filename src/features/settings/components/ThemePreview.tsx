import { StyleSheet, View } from "react-native";

import { ClockDigits } from "../../../components/ClockDigits";
import type { ThemeName } from "../../../models/Settings";
import { getClockColors } from "../../../theme/appTheme";
import { spacing } from "../../../theme/tokens";

interface ThemePreviewProps {
  themeName: ThemeName;
}

/** A miniature Clock in the colors of `themeName`. */
export function ThemePreview({ themeName }: ThemePreviewProps) {
  const colors = getClockColors(themeName);

  return (
    <View style={[styles.frame, { backgroundColor: colors.frame }]}>
      <View
        style={[
          styles.half,
          styles.farHalf,
          { backgroundColor: colors.inactive },
        ]}
      >
        <ClockDigits
          text="9:12"
          fontSize={22}
          color={colors.onInactive}
          isBold={false}
        />
      </View>
      <View style={[styles.half, { backgroundColor: colors.active }]}>
        <ClockDigits text="0:30" fontSize={22} color={colors.onActive} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, padding: 5, borderRadius: 14 },
  half: {
    height: 40,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
  farHalf: { transform: [{ rotate: "180deg" }] },
});
