import { useAtomValue } from "jotai";
import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { isMotionReducedAtom } from "../../../../atoms/settingsAtoms";
import { radius } from "../../../../theme/tokens";

const PULSE_DURATION_MS = 400;

interface CuePulseProps {
  lastAnnounced: number | null;
  color: string;
}

/** Thickens the half's border once for each countdown cue. */
function CuePulseView({ lastAnnounced, color }: CuePulseProps) {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (lastAnnounced !== null && !isMotionReduced) {
      opacity.set(1);
      opacity.set(
        withTiming(0, {
          duration: PULSE_DURATION_MS,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [lastAnnounced, isMotionReduced, opacity]);

  return (
    <Animated.View
      testID="cue-pulse"
      style={[styles.pulse, { borderColor: color }, pulseStyle]}
    />
  );
}

export const CuePulse = memo(CuePulseView);

const styles = StyleSheet.create({
  pulse: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.panel,
    borderWidth: 12,
  },
});
