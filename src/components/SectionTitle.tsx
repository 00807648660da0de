import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";
import { spacing } from "../theme/tokens";

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps) {
  const { colors } = useAppTheme();

  return (
    <Text
      variant="titleSmall"
      role="heading"
      style={[styles.title, { color: colors.primary }]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
