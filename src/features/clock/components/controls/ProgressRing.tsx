import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useAppTheme } from "../../../../theme/appTheme";
import { ROUND_CONTROL_SIZE } from "../../hooks/useControlMetrics";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Wide enough to show around the finger that holds the control. */
const SIZE = ROUND_CONTROL_SIZE + 16;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ProgressRingProps {
  durationMs: number;
}

/** Fills clockwise, starting when it mounts. */
export function ProgressRing({ durationMs }: ProgressRingProps) {
  const { clock, isHighContrast } = useAppTheme();
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));
  const circleProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: "none",
    stroke: clock.onFrame,
    strokeWidth: STROKE_WIDTH,
  };

  useEffect(() => {
    dashOffset.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [dashOffset, durationMs]);

  return (
    <View testID="progress-ring" style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        {!isHighContrast && <Circle {...circleProps} strokeOpacity={0.25} />}
        <AnimatedCircle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    transform: [{ rotate: "-90deg" }],
  },
});
