import { useEffect, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

import { spacing } from "../theme/tokens";

/**
 * Errors stay hidden until a submission fails, so that half-typed values are not flagged.
 * Each failed submission scrolls to the view that holds `firstErrorRef`.
 */
export function useFormErrors() {
  const scrollViewRef = useRef<ScrollView>(null);
  const firstErrorRef = useRef<View>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    const scrollView = scrollViewRef.current;
    if (failureCount > 0 && scrollView) {
      firstErrorRef.current?.measureLayout(
        scrollView.getInnerViewRef(),
        (_x, y) =>
          scrollView.scrollTo({
            y: Math.max(0, y - spacing.lg),
            animated: false,
          }),
      );
    }
  }, [failureCount]);

  return {
    areErrorsShown: failureCount > 0,
    showErrors: () => setFailureCount((count) => count + 1),
    scrollViewRef,
    firstErrorRef,
  };
}
