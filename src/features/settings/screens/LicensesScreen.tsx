import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import licenses from "../../../generated/licenses.json";
import { spacing } from "../../../theme/tokens";
import { LicenseCard } from "../components/LicenseCard";

export function LicensesScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <Screen>
      <ScreenHeader title={t("about.licenses")} />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseCard {...item} />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + spacing.lg },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
