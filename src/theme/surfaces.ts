import type { ViewStyle } from "react-native";

import type { AppTheme } from "./appTheme";
import { radius, spacing } from "./tokens";

/** High contrast has no tints, so an outline marks each surface instead. */
export function getContrastOutline({
  isHighContrast,
  colors,
}: AppTheme): ViewStyle | null {
  return isHighContrast
    ? { borderWidth: 2, borderColor: colors.outline }
    : null;
}

export function getCardStyle({ colors }: AppTheme): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: "hidden",
  };
}

/** A tinted area inside a dialog or on the background. */
export function getTileStyle(theme: AppTheme): ViewStyle {
  return {
    backgroundColor: theme.colors.surfaceVariant,
    borderRadius: radius.card,
    padding: spacing.md,
    ...getContrastOutline(theme),
  };
}
