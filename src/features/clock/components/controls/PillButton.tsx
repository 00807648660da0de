import { StyleSheet } from "react-native";

import { AppIcon, type IconName } from "../../../../components/AppIcon";
import { useAppTheme } from "../../../../theme/appTheme";
import { getContrastOutline } from "../../../../theme/surfaces";
import { radius, spacing } from "../../../../theme/tokens";
import { useControlMetrics } from "../../hooks/useControlMetrics";
import { ClockText } from "../ClockText";
import { GestureButton, type GestureButtonProps } from "./GestureButton";

interface PillButtonProps extends Pick<
  GestureButtonProps,
  "label" | "onPress" | "style"
> {
  icon?: IconName;
  backgroundColor: string;
  color: string;
}

export function PillButton({
  icon,
  label,
  onPress,
  backgroundColor,
  color,
  style,
}: PillButtonProps) {
  const theme = useAppTheme();
  const { textScale } = useControlMetrics();

  return (
    <GestureButton
      isGuarded
      label={label}
      onPress={onPress}
      style={[
        styles.pill,
        { backgroundColor },
        getContrastOutline(theme),
        style,
      ]}
    >
      {icon && <AppIcon name={icon} size={24} color={color} />}
      <ClockText
        size={17 * textScale}
        color={color}
        weight="semiBold"
        style={styles.label}
      >
        {label}
      </ClockText>
    </GestureButton>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
