import { useSetAtom } from "jotai";
import { memo } from "react";
import { useWindowDimensions } from "react-native";
import {
  GestureDetector,
  type GestureTouchEvent,
  useManualGesture,
} from "react-native-gesture-handler";

import { tapClockAtom } from "../../../../atoms/gameActionAtoms";
import { useTouchGuard } from "../../../../hooks/useTouchGuard";
import type { Color } from "../../../../models/Color";
import { ClockFace } from "./ClockFace";

/** The Clock opens over Game Setup's Start button, where a double tap would start the game. */
const START_BUTTON_AREA_HEIGHT = 128;

interface ClockHalfProps {
  color: Color;
}

/**
 * Switches the turn on touch-down. Gesture Handler hit-tests each finger separately, whereas a
 * finger resting on one Pressable blocks all the others.
 */
function ClockHalfView({ color }: ClockHalfProps) {
  const tapClock = useSetAtom(tapClockAtom);
  const { height } = useWindowDimensions();
  const hasGuardElapsed = useTouchGuard();

  function handleTouchDown({ changedTouches }: GestureTouchEvent) {
    const isAtStartButton = changedTouches.some(
      ({ absoluteY }) => absoluteY > height - START_BUTTON_AREA_HEIGHT,
    );
    if (hasGuardElapsed() || !isAtStartButton) {
      tapClock(color);
    }
  }

  // The gesture is never ended from here: on iOS that throws once the screen has left the window.
  const gesture = useManualGesture({
    // The store, and the timestamps that it compares, belong to the JavaScript thread.
    runOnJS: true,
    onTouchesDown: handleTouchDown,
  });

  return (
    <GestureDetector gesture={gesture}>
      <ClockFace color={color} onActivate={() => tapClock(color)} />
    </GestureDetector>
  );
}

export const ClockHalf = memo(ClockHalfView);
