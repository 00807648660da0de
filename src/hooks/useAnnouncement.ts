import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `text` when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) {
      // Without the queue, VoiceOver speaks only the last of several errors.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
}
