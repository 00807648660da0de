import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/tokens";
import type { IconName } from "./AppIcon";

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  mode?: "text" | "outlined" | "contained" | "contained-tonal";
  icon?: IconName;
  isDestructive?: boolean;
  isLarge?: boolean;
}

/** Paper's button at the minimum touch size. */
export function ActionButton({
  label,
  onPress,
  mode = "text",
  icon,
  isDestructive = false,
  isLarge = false,
}: ActionButtonProps) {
  const { colors, fonts } = useAppTheme();
  // Paper truncates the label to one line, so large text takes the space of the icon and margins.
  const isTextLarge = useWindowDimensions().fontScale > 1.5;
  const destructiveTheme = {
    colors: { primary: colors.error, onPrimary: colors.onError },
  };

  return (
    <Button
      mode={mode}
      icon={isTextLarge ? undefined : icon}
      onPress={onPress}
      accessibilityLabel={label}
      theme={isDestructive ? destructiveTheme : undefined}
      style={styles.button}
      contentStyle={isLarge ? styles.largeContent : styles.content}
      labelStyle={[
        isLarge && fonts.titleMedium,
        isTextLarge && styles.wideLabel,
      ]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, maxWidth: "100%" },
  content: { minHeight: MIN_TOUCH_SIZE },
  wideLabel: { marginHorizontal: spacing.md },
  largeContent: { minHeight: 56 },
});
