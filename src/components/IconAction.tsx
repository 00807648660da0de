import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";
import { MIN_TOUCH_SIZE, radius } from "../theme/tokens";
import type { IconName } from "./AppIcon";

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  containerColor?: string;
}

/** Paper's icon button at the minimum touch size. */
export function IconAction({
  icon,
  label,
  onPress,
  color,
  containerColor,
}: IconActionProps) {
  const { colors } = useAppTheme();

  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={onPress}
      iconColor={color ?? colors.onSurface}
      containerColor={containerColor}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    margin: 0,
  },
});
