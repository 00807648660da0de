import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { IconAction } from "../../../../components/IconAction";
import { StonePair } from "../../../../components/StonePair";
import { spacing } from "../../../../theme/tokens";

interface HomeHeaderProps {
  onOpenSettings: () => void;
}

export function HomeHeader({ onOpenSettings }: HomeHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <StonePair stoneSize={30} />
      <Text variant="headlineMedium" role="heading" style={styles.title}>
        {t("app.name")}
      </Text>
      <IconAction
        icon="cog-outline"
        label={t("settings.title")}
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
