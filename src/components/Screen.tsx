import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../theme/appTheme";
import { MAX_CONTENT_WIDTH } from "../theme/tokens";
import { KeyboardAvoidingArea } from "./KeyboardAvoidingArea";

interface ScreenProps {
  children: ReactNode;
}

/** A centered column inside the side and top insets. Content scrolls under the bottom inset. */
export function Screen({ children }: ScreenProps) {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingArea
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
});
