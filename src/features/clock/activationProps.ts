import { Platform, type ViewProps } from "react-native";

/**
 * Makes a gesture-driven view a button for screen readers. A double tap arrives as the
 * `activate` action on Android, and as `onAccessibilityTap` on iOS.
 */
export function getActivationProps(
  label: string,
  onActivate: () => void,
): ViewProps {
  return {
    accessible: true,
    role: "button",
    "aria-label": label,
    // VoiceOver would list the action by its raw name.
    accessibilityActions: Platform.select({ android: [{ name: "activate" }] }),
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
    // Keeps the view in the native tree, where the gesture is attached.
    collapsable: false,
  };
}
