import { useSetAtom } from "jotai";
import { memo } from "react";
import {
  GestureDetector,
  useManualGesture,
} from "react-native-gesture-handler";

import { tapClockAtom } from "../../../../atoms/gameActionAtoms";
import type { Color } from "../../../../models/Color";
import { ClockFace } from "./ClockFace";

interface ClockHalfProps {
  color: Color;
}

/**
 * Switches the turn on touch-down. Gesture Handler hit-tests each finger separately, whereas a
 * finger resting on one Pressable blocks all the others.
 */
function ClockHalfView({ color }: ClockHalfProps) {
  const tapClock = useSetAtom(tapClockAtom);
  const handleTap = () => tapClock(color);
  const gesture = useManualGesture({
    // A worklet's performance.now() can have another time base on iOS.
    runOnJS: true,
    onTouchesDown: handleTap,
  });

  return (
    <GestureDetector gesture={gesture}>
      <ClockFace color={color} onActivate={handleTap} />
    </GestureDetector>
  );
}

export const ClockHalf = memo(ClockHalfView);
