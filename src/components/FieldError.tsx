import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAppTheme } from "../theme/appTheme";
import { spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  const { colors } = useAppTheme();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.error}>
      <AppIcon name="alert-circle" size={16} color={colors.error} />
      <Text
        variant="labelMedium"
        style={[styles.message, { color: colors.error }]}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    marginTop: spacing.xs,
  },
  message: { flexShrink: 1 },
});
