import { KeyboardAvoidingView, Platform, type ViewProps } from "react-native";

/**
 * Shrinks above the keyboard on Android, where an edge-to-edge window is not resized. On iOS the
 * ScrollView inside adjusts its own insets, which also reveals the focused input.
 */
export function KeyboardAvoidingArea(props: ViewProps) {
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      enabled={Platform.OS === "android"}
    />
  );
}
