import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { ActionButton } from "../../../../components/ActionButton";
import { SecondaryText } from "../../../../components/SecondaryText";
import { useIsStacked } from "../../../../hooks/useIsStacked";
import { useAppTheme } from "../../../../theme/appTheme";
import { radius, spacing } from "../../../../theme/tokens";

interface EmptyCustomCardProps {
  onCreate: () => void;
}

export function EmptyCustomCard({ onCreate }: EmptyCustomCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();

  return (
    <View
      style={[
        styles.card,
        !isStacked && styles.row,
        { borderColor: colors.outline },
      ]}
    >
      <View accessible style={!isStacked && styles.text}>
        <Text variant="titleMedium">{t("home.emptyTitle")}</Text>
        <SecondaryText>{t("home.emptyBody")}</SecondaryText>
      </View>
      <ActionButton
        mode="contained-tonal"
        label={t("home.create")}
        onPress={onCreate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    borderStyle: "dashed",
    borderWidth: 1,
  },
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
