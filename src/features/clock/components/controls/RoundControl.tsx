import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, type IconName } from "../../../../components/AppIcon";
import { useAppTheme } from "../../../../theme/appTheme";
import { getContrastOutline } from "../../../../theme/surfaces";
import { radius, spacing } from "../../../../theme/tokens";
import {
  ROUND_CONTROL_SIZE,
  useControlMetrics,
} from "../../hooks/useControlMetrics";
import { ClockText } from "../ClockText";

interface RoundControlProps {
  icon: IconName;
  caption: string;
  isInverted?: boolean;
  /** Drawn around the circle. */
  ring?: ReactNode;
}

/** The look of a control at either end of the strip: an icon in a circle, over a caption. */
export function RoundControl({
  icon,
  caption,
  isInverted = false,
  ring,
}: RoundControlProps) {
  const theme = useAppTheme();
  const { control, onFrame } = theme.clock;
  const { textScale, labelLineCount } = useControlMetrics();

  return (
    <View style={[styles.control, { width: 100 * Math.min(1, textScale) }]}>
      <View
        style={[
          styles.circle,
          { backgroundColor: isInverted ? onFrame : control },
          getContrastOutline(theme),
        ]}
      >
        <AppIcon name={icon} size={24} color={isInverted ? control : onFrame} />
        {ring}
      </View>
      <ClockText
        size={13 * textScale}
        color={onFrame}
        numberOfLines={labelLineCount}
        style={styles.caption}
      >
        {caption}
      </ClockText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: "center",
    gap: 6,
    paddingTop: spacing.md,
    pointerEvents: "none",
  },
  circle: {
    width: ROUND_CONTROL_SIZE,
    height: ROUND_CONTROL_SIZE,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  caption: { textAlign: "center" },
});
