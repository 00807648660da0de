import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { gameStateAtom } from "../atoms/gameAtoms";
import { ActionButton } from "../components/ActionButton";
import { Screen } from "../components/Screen";
import { ScreenScrollView } from "../components/ScreenScrollView";
import { SecondaryText } from "../components/SecondaryText";
import { StonePair } from "../components/StonePair";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { spacing } from "../theme/tokens";

interface ErrorScreenProps {
  onGoHome: () => void;
}

export function ErrorScreen({ onGoHome }: ErrorScreenProps) {
  const { t } = useTranslation();
  const hasGame = useAtomValue(gameStateAtom) === "paused";
  useAnnouncement(t("error.title"));

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.message}>
          <StonePair stoneSize={72} />
          <Text variant="headlineMedium" role="heading" style={styles.text}>
            {t("error.title")}
          </Text>
          <SecondaryText variant="bodyMedium" style={styles.text}>
            {t(hasGame ? "error.bodyWithGame" : "error.body")}
          </SecondaryText>
        </View>
        <ActionButton
          mode="contained"
          isLarge
          icon="home-outline"
          label={t("error.goHome")}
          onPress={onGoHome}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { textAlign: "center" },
});
