import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/tokens";

interface ScreenScrollViewProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({ children, ref }: ScreenScrollViewProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.lg },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
});
