import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../theme/tokens";
import { IconAction } from "./IconAction";

interface ScreenHeaderProps {
  title: string;
  isModal?: boolean;
  action?: ReactNode;
}

/** Grows with large text, which Paper's fixed-height Appbar would truncate. */
export function ScreenHeader({
  title,
  isModal = false,
  action,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconAction
        icon={isModal ? "close" : "arrow-left"}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={() => navigation.goBack()}
      />
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
