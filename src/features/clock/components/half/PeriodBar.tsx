import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../../../theme/appTheme";
import { radius } from "../../../../theme/tokens";

/** Includes the space above and below the bar. */
export const PERIOD_BAR_HEIGHT = 18;

interface PeriodBarProps {
  /** The part of the period that remains, from 0 to 1. */
  fraction: number;
  color: string;
  scale: number;
}

/** Steps with the digits instead of animating, so that the display is idle between them. */
export function PeriodBar({ fraction, color, scale }: PeriodBarProps) {
  const { isHighContrast } = useAppTheme();
  const trackStyle = isHighContrast
    ? [styles.outlinedTrack, { borderColor: color }]
    : [styles.tintedTrack, { backgroundColor: color }];

  return (
    <View style={{ height: 6 * scale }}>
      <View style={[styles.track, trackStyle]} />
      <View
        style={[
          styles.fill,
          { backgroundColor: color, width: `${fraction * 100}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  tintedTrack: { opacity: 0.22 },
  outlinedTrack: { borderWidth: 1 },
  fill: { flex: 1, borderRadius: radius.pill },
});
