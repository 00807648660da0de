import { useEffect, useRef } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** Screen readers skip a view until it is mounted natively and has faded in. */
const FOCUS_DELAY_MS = 300;

/** Moves the screen reader's focus to the view that receives the returned ref. */
export function useAccessibilityFocus() {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timerId = setTimeout(() => {
      if (viewRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);

  return viewRef;
}
