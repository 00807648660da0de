import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, type IconName } from "../../../../components/AppIcon";
import { useAppTheme } from "../../../../theme/appTheme";
import { MIN_TOUCH_SIZE, spacing } from "../../../../theme/tokens";
import { useControlMetrics } from "../../hooks/useControlMetrics";
import { ClockText } from "../ClockText";
import { MAX_CONTROLS_WIDTH } from "./ControlStrip";
import { GestureButton } from "./GestureButton";

interface PanelItemProps {
  icon: IconName;
  label: string;
}

interface PanelButtonProps extends PanelItemProps {
  onPress: () => void;
  isDisabled?: boolean;
}

/** A row above or below the strip while paused. Equal heights keep the strip where it was. */
export function PanelRow({ children }: { children: ReactNode }) {
  const { textScale } = useControlMetrics();

  return (
    <View
      style={[styles.row, { height: Math.max(MIN_TOUCH_SIZE, 40 * textScale) }]}
    >
      {children}
    </View>
  );
}

export function PanelButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: PanelButtonProps) {
  const { clock, disabledOpacity, isHighContrast } = useAppTheme();
  const { textScale, hasIcons } = useControlMetrics();

  return (
    <GestureButton
      isGuarded
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.item, isDisabled && { opacity: disabledOpacity }]}
    >
      {hasIcons && <AppIcon name={icon} size={22} color={clock.onFrame} />}
      <ClockText
        size={15 * textScale}
        color={clock.onFrame}
        weight="semiBold"
        style={[
          styles.label,
          isDisabled && isHighContrast && styles.struckThrough,
        ]}
      >
        {label}
      </ClockText>
    </GestureButton>
  );
}

export function PanelNote({ icon, label }: PanelItemProps) {
  const { onFrame } = useAppTheme().clock;
  const { textScale } = useControlMetrics();

  return (
    <View accessible style={[styles.item, styles.note]}>
      <AppIcon name={icon} size={14} color={onFrame} />
      <ClockText
        size={13 * Math.min(textScale, 1.15)}
        color={onFrame}
        weight="regular"
        style={styles.label}
      >
        {label}
      </ClockText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.sm,
    width: "100%",
    maxWidth: MAX_CONTROLS_WIDTH,
    paddingHorizontal: "4%",
  },
  item: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
  },
  note: { flex: 1, justifyContent: "center", gap: spacing.xs },
  label: { flexShrink: 1 },
  struckThrough: { textDecorationLine: "line-through" },
});
