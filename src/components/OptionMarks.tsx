import { StyleSheet, View } from "react-native";

import type { Color } from "../models/Color";
import { spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { Stone } from "./Stone";

interface OptionMarksProps {
  isSelected: boolean;
  color: string;
  stone?: Color;
}

/** What precedes an option's label. The check mark keeps the selection independent of color. */
export function OptionMarks({ isSelected, color, stone }: OptionMarksProps) {
  if (!isSelected && !stone) {
    return null;
  }
  return (
    <View style={styles.marks}>
      {isSelected && <AppIcon name="check" size={18} color={color} />}
      {stone && <Stone color={stone} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
