import type { ReactNode } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { Text } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";

interface SecondaryTextProps {
  children: ReactNode;
  variant?: "bodySmall" | "bodyMedium" | "labelMedium";
  style?: StyleProp<TextStyle>;
}

export function SecondaryText({
  children,
  variant = "bodySmall",
  style,
}: SecondaryTextProps) {
  const { colors } = useAppTheme();

  return (
    <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]}>
      {children}
    </Text>
  );
}
