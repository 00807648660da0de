import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { radius } from "../../../../theme/tokens";

const PULSE_DURATION_MS = 400;

interface CuePulseProps {
  color: string;
}

/** Thickens the half's border and fades out, starting when it mounts. */
function CuePulseView({ color }: CuePulseProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withTiming(0, {
        duration: PULSE_DURATION_MS,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [opacity]);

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
