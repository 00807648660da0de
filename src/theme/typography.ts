import { configureFonts, type MD3Theme } from "react-native-paper";

/**
 * One family name per weight, equal to the file and PostScript name. Styles never set
 * `fontWeight`: Android would look for another file and fall back to the system font.
 */
export const fontFamilies = {
  regular: "Barlow-Regular",
  medium: "Barlow-Medium",
  semiBold: "Barlow-SemiBold",
  bold: "Barlow-Bold",
  digits: "BarlowSemiCondensed-Medium",
  boldDigits: "BarlowSemiCondensed-Bold",
} as const;

/** Body text reaches this size at 200%. Headings stop growing here, so that a word fits a line. */
const MAX_SCALED_FONT_SIZE = 34;

export function createFonts(fontScale: number): MD3Theme["fonts"] {
  function createVariant(fontFamily: string, size: number) {
    const fontSize = Math.min(
      size,
      Math.max(MAX_SCALED_FONT_SIZE / fontScale, 17),
    );
    const lineHeight = Math.round(fontSize * 1.35);
    return {
      fontFamily,
      fontSize,
      lineHeight,
      fontWeight: "normal",
      letterSpacing: 0,
    } as const;
  }

  return configureFonts({
    config: {
      default: createVariant(fontFamilies.regular, 14),
      headlineMedium: createVariant(fontFamilies.bold, 28),
      headlineSmall: createVariant(fontFamilies.semiBold, 24),
      titleLarge: createVariant(fontFamilies.semiBold, 22),
      titleMedium: createVariant(fontFamilies.semiBold, 17),
      titleSmall: createVariant(fontFamilies.semiBold, 14),
      bodyLarge: createVariant(fontFamilies.medium, 17),
      bodyMedium: createVariant(fontFamilies.regular, 15),
      bodySmall: createVariant(fontFamilies.regular, 14),
      labelLarge: createVariant(fontFamilies.semiBold, 15),
      labelMedium: createVariant(fontFamilies.medium, 13),
    },
  });
}
