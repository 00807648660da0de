import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useIsStacked } from "../hooks/useIsStacked";
import { useAppTheme } from "../theme/appTheme";
import { spacing } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { SecondaryText } from "./SecondaryText";

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

/** The content of a settings row. The icon is omitted under large text. */
export function ListRow({ label, description, icon, trailing }: ListRowProps) {
  const { colors } = useAppTheme();
  const hasRoomForIcon = !useIsStacked();

  return (
    <View style={styles.row}>
      {icon && hasRoomForIcon && (
        <AppIcon name={icon} size={24} color={colors.onSurfaceVariant} />
      )}
      <View style={styles.text}>
        <Text variant="bodyLarge">{label}</Text>
        {description && <SecondaryText>{description}</SecondaryText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
