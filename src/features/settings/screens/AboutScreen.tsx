import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import packageJson from "../../../../package.json";
import { BoardGrid } from "../../../components/BoardGrid";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { Section } from "../../../components/Section";
import { StonePair } from "../../../components/StonePair";
import type { ScreenProps } from "../../../navigation/types";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";
import { spacing } from "../../../theme/tokens";
import { LinkCard } from "../components/LinkCard";

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { active, onActive } = theme.clock;
  const textStyle = [styles.text, { color: onActive }];

  return (
    <Screen>
      <ScreenHeader title={t("about.title")} />
      <ScreenScrollView>
        <View
          accessible
          style={[
            getCardStyle(theme),
            styles.identity,
            { backgroundColor: active },
          ]}
        >
          <BoardGrid color={onActive} />
          <StonePair stoneSize={72} />
          <Text variant="headlineMedium" style={textStyle}>
            {t("app.name")}
          </Text>
          <Text variant="bodyLarge" style={textStyle}>
            {t("app.subtitle")}
          </Text>
          <Text variant="bodySmall" style={textStyle}>
            {t("about.version", { version: packageJson.version })}
          </Text>
        </View>
        <Section title={t("about.privacy")}>
          <View accessible style={getCardStyle(theme)}>
            <ListRow
              icon="shield-check-outline"
              label={t("about.privacyTitle")}
              description={t("about.privacyBody")}
            />
          </View>
        </Section>
        <LinkCard
          icon="file-document-outline"
          label={t("about.licenses")}
          description={t("about.licensesHint")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
  text: { textAlign: "center" },
});
