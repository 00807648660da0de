import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { MD3LightTheme, type MD3Theme, useTheme } from "react-native-paper";

import palettes from "./palettes.json";
import { createFonts } from "./typography";

type PaletteName = keyof typeof palettes;

type Palette = (typeof palettes)[PaletteName];

export type ClockColors = Palette["clock"];

export interface AppTheme extends MD3Theme {
  clock: ClockColors;
  isHighContrast: boolean;
  /** 1 in high contrast, which has no shades. */
  disabledOpacity: number;
}

interface ThemeOptions {
  paletteName: PaletteName;
  fontScale: number;
  isMotionReduced: boolean;
}

export function createAppTheme({
  paletteName,
  fontScale,
  isMotionReduced,
}: ThemeOptions): AppTheme {
  const { dark, colors, clock } = palettes[paletteName];
  const isHighContrast = paletteName === "highContrast";
  return {
    ...MD3LightTheme,
    dark,
    clock,
    isHighContrast,
    disabledOpacity: isHighContrast ? 1 : 0.55,
    colors: createColorRoles(colors, isHighContrast),
    fonts: createFonts(fontScale),
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export function createNavigationTheme({
  dark,
  colors,
}: AppTheme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function getClockColors(paletteName: PaletteName): ClockColors {
  return palettes[paletteName].clock;
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Derives every Paper role that a palette omits, so that no Material default shows. */
function createColorRoles(
  colors: Palette["colors"],
  isHighContrast: boolean,
): MD3Theme["colors"] {
  const { primary, onPrimary, surface, onSurface } = colors;
  return {
    ...colors,
    onBackground: onSurface,
    secondary: primary,
    onSecondary: onPrimary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.onPrimaryContainer,
    errorContainer: colors.error,
    onErrorContainer: colors.onError,
    inverseSurface: onSurface,
    inverseOnSurface: surface,
    inversePrimary: surface,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.onSurfaceVariant,
    shadow: "#000000",
    scrim: "#000000",
    backdrop: isHighContrast ? "#000000" : "#000000A6",
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}
