import { type ReactNode, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";

import { useTouchGuard } from "../../../../hooks/useTouchGuard";
import { getActivationProps } from "../../activationProps";

/** The default of 500 ms would ignore a slow, deliberate press. */
const MAX_TAP_DURATION_MS = 5000;

export interface GestureButtonProps {
  label: string;
  onPress: () => void;
  /** Ignores touches that begin just after the button appears. */
  isGuarded?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that works while another finger rests on the screen. */
export function GestureButton({
  label,
  onPress,
  isGuarded = false,
  isDisabled = false,
  style,
  children,
}: GestureButtonProps) {
  const hasGuardElapsed = useTouchGuard();
  const isTouchAcceptedRef = useRef(false);
  const [isPressed, setIsPressed] = useState(false);

  function handleBegin() {
    isTouchAcceptedRef.current = !isGuarded || hasGuardElapsed();
    setIsPressed(isTouchAcceptedRef.current);
  }

  function handleTap() {
    if (isTouchAcceptedRef.current) {
      onPress();
    }
  }

  function handleAccessibilityActivation() {
    if (!isDisabled) {
      onPress();
    }
  }

  const gesture = useTapGesture({
    testID: label,
    runOnJS: true,
    enabled: !isDisabled,
    maxDuration: MAX_TAP_DURATION_MS,
    onBegin: handleBegin,
    onActivate: handleTap,
    onFinalize: () => setIsPressed(false),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getActivationProps(label, handleAccessibilityActivation)}
        aria-disabled={isDisabled}
        style={[style, isPressed && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
