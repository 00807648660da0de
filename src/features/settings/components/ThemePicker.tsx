import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { OptionGrid } from "../../../components/OptionGrid";
import { RadioGrid } from "../../../components/RadioGrid";
import { useColumnCount } from "../../../hooks/useColumnCount";
import { THEME_NAMES } from "../../../models/Settings";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/tokens";
import { useSetting } from "../hooks/useSetting";
import { ThemePreview } from "./ThemePreview";

export function ThemePicker() {
  const { t } = useTranslation();
  const { colors, isHighContrast } = useAppTheme();
  const setting = useSetting("theme");
  const { value, onChange, isDisabled } = setting;
  const columnCount = useColumnCount(THEME_NAMES.length, 80);

  const options = THEME_NAMES.map((themeName) => ({
    value: themeName,
    label: t(`settings.themes.${themeName}`),
  }));

  // The previews would be the only colors in high contrast.
  if (isHighContrast) {
    return (
      <OptionGrid
        {...setting}
        label={t("settings.theme")}
        options={options}
        maxColumnCount={2}
      />
    );
  }
  return (
    // Three columns would leave the fourth theme alone on its row.
    <RadioGrid
      label={t("settings.theme")}
      columnCount={columnCount === 3 ? 2 : columnCount}
    >
      {options.map(({ value: themeName, label }) => {
        const isSelected = themeName === value;
        return (
          <TouchableRipple
            key={themeName}
            borderless
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(themeName)}
            style={styles.option}
          >
            <View>
              <View
                style={[
                  styles.ring,
                  isSelected && { borderColor: colors.primary },
                ]}
              >
                <ThemePreview themeName={themeName} />
                {isSelected && (
                  <View
                    style={[styles.badge, { backgroundColor: colors.primary }]}
                  >
                    <AppIcon name="check" size={14} color={colors.onPrimary} />
                  </View>
                )}
              </View>
              <Text variant="labelMedium" style={styles.label}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </RadioGrid>
  );
}

const styles = StyleSheet.create({
  option: { margin: -spacing.xs, borderRadius: spacing.sm },
  ring: {
    padding: 2,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: "transparent",
  },
  badge: {
    position: "absolute",
    right: -2,
    bottom: -2,
    padding: 3,
    borderRadius: radius.pill,
  },
  label: { paddingVertical: spacing.xs, textAlign: "center" },
});
