import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAppTheme } from "../theme/appTheme";
import { getTileStyle } from "../theme/surfaces";
import { spacing } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: "neutral" | "prominent" | "error";
  action?: ReactNode;
}

export function Notice({
  icon,
  title,
  message,
  tone = "neutral",
  action,
}: NoticeProps) {
  const theme = useAppTheme();
  const { colors } = theme;
  const isProminent = tone === "prominent";
  const color = isProminent ? colors.onPrimaryContainer : colors.onSurface;
  useAnnouncement(tone === "error" ? title : null);

  return (
    <View
      style={[
        getTileStyle(theme),
        styles.notice,
        isProminent && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <View style={styles.content} accessible>
        <AppIcon
          name={icon}
          size={24}
          color={tone === "error" ? colors.error : color}
        />
        <View style={styles.text}>
          <Text variant="titleMedium" style={{ color }}>
            {title}
          </Text>
          <Text variant="bodySmall" style={{ color }}>
            {message}
          </Text>
        </View>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  action: {
    alignItems: "flex-end",
    marginBottom: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
