import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { useAppTheme } from "../../../../theme/appTheme";
import { useControlMetrics } from "../../hooks/useControlMetrics";
import { CENTER_BUTTON_SIZE } from "./PauseButton";
import { PillButton } from "./PillButton";

/** In a narrower window the label needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 380;

interface ResumeButtonProps {
  onPress: () => void;
}

export function ResumeButton({ onPress }: ResumeButtonProps) {
  const { t } = useTranslation();
  const { accent, onAccent } = useAppTheme().clock;
  const { relativeWidth } = useControlMetrics();
  useAnnouncement(t("clock.status.paused"));

  return (
    <PillButton
      icon={relativeWidth >= MIN_WIDTH_WITH_ICON ? "play" : undefined}
      label={t("clock.resume")}
      onPress={onPress}
      backgroundColor={accent}
      color={onAccent}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: CENTER_BUTTON_SIZE, maxWidth: 260 },
});
