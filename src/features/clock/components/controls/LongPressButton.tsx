import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  GestureDetector,
  useLongPressGesture,
} from "react-native-gesture-handler";

import { isMotionReducedAtom } from "../../../../atoms/settingsAtoms";
import type { IconName } from "../../../../components/AppIcon";
import { getActivationProps } from "../../activationProps";
import { ProgressRing } from "./ProgressRing";
import { RoundControl } from "./RoundControl";

const LONG_PRESS_MS = 1500;

/** The default of 10 dp cancels on a slight roll of the finger. */
const MAX_DISTANCE = 40;

interface LongPressButtonProps {
  icon: IconName;
  label: string;
  caption: string;
  onLongPress: () => void;
  /** Replaces the long press for screen readers, and must ask for a confirmation. */
  onAccessibilityActivate: () => void;
}

export function LongPressButton({
  icon,
  label,
  caption,
  onLongPress,
  onAccessibilityActivate,
}: LongPressButtonProps) {
  const { t } = useTranslation();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const [isPressed, setIsPressed] = useState(false);

  function handleLongPress() {
    setIsPressed(false);
    onLongPress();
  }

  const gesture = useLongPressGesture({
    testID: label,
    runOnJS: true,
    minDuration: LONG_PRESS_MS,
    maxDistance: MAX_DISTANCE,
    shouldCancelWhenOutside: false,
    onBegin: () => setIsPressed(true),
    onActivate: handleLongPress,
    onFinalize: () => setIsPressed(false),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...getActivationProps(label, onAccessibilityActivate)}>
        <RoundControl
          icon={icon}
          caption={isPressed ? t("clock.keepHolding") : caption}
          isInverted={isPressed && isMotionReduced}
          ring={
            isPressed &&
            !isMotionReduced && <ProgressRing durationMs={LONG_PRESS_MS} />
          }
        />
      </View>
    </GestureDetector>
  );
}
