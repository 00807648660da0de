import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { isMotionReducedAtom } from "../../../../atoms/settingsAtoms";
import { useAppTheme } from "../../../../theme/appTheme";
import { radius } from "../../../../theme/tokens";

/** Includes the space above and below the bar. */
export const PERIOD_BAR_HEIGHT = 14;

/** The bar steps with the digits, so that the display is idle between them. */
const STEP_DURATION_MS = 100;

interface PeriodBarProps {
  /** The part of the period that remains, from 0 to 1. */
  fraction: number;
  color: string;
  scale: number;
}

export function PeriodBar({ fraction, color, scale }: PeriodBarProps) {
  const { isHighContrast } = useAppTheme();
  const reduceMotion = useAtomValue(isMotionReducedAtom)
    ? ReduceMotion.Always
    : ReduceMotion.Never;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleX: withTiming(fraction, {
          duration: STEP_DURATION_MS,
          reduceMotion,
        }),
      },
    ],
  }));
  const trackStyle = isHighContrast
    ? [styles.outlinedTrack, { borderColor: color }]
    : [styles.tintedTrack, { backgroundColor: color }];

  return (
    <View style={[styles.bar, { height: 6 * scale }]}>
      <View style={[StyleSheet.absoluteFill, trackStyle]} />
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, overflow: "hidden" },
  tintedTrack: { opacity: 0.22 },
  outlinedTrack: { borderRadius: radius.pill, borderWidth: 1 },
  fill: { flex: 1, transformOrigin: "left" },
});
