import { StyleSheet, Text } from "react-native";

import { fontFamilies } from "../theme/typography";

/** Metrics of Barlow Semi Condensed Bold with tabular numerals, in em. */
const DIGIT_WIDTH = 0.521;
const SEPARATOR_WIDTH = 0.319;
const LINE_HEIGHT = 1.2;

/** Digits have no ascenders or descenders, so most of the line's padding is trimmed. */
const TOP_TRIM = 0.22;
const BOTTOM_TRIM = 0.12;

/** Sizes `9.9` like `10.0` and `0:11`, so that the digits do not jump during a countdown. */
const MIN_DIGIT_COUNT = 3;

/** Applies until the container is measured. Android rejects a font size of 0. */
const MIN_FONT_SIZE = 12;

interface ClockDigitsProps {
  text: string;
  fontSize: number;
  color: string;
  isBold?: boolean;
}

export function ClockDigits({
  text,
  fontSize,
  color,
  isBold = true,
}: ClockDigitsProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      testID="clock-digits"
      style={[
        styles.digits,
        {
          color,
          fontFamily: isBold ? fontFamilies.boldDigits : fontFamilies.digits,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          marginTop: -fontSize * TOP_TRIM,
          marginBottom: -fontSize * BOTTOM_TRIM,
        },
      ]}
    >
      {text}
    </Text>
  );
}

/** The largest size at which `text` fits. It depends only on the format, so digits never jitter. */
export function getDigitFontSize(
  text: string,
  maxWidth: number,
  maxHeight: number,
): number {
  const separatorCount = text.replace(/\d/g, "").length;
  const digitCount = Math.max(MIN_DIGIT_COUNT, text.length - separatorCount);
  const textWidth = digitCount * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
  const textHeight = LINE_HEIGHT - TOP_TRIM - BOTTOM_TRIM;
  // Glyph advances are rounded to pixels, which can add up to 1 dp per character.
  const fontSize = Math.min(
    (maxWidth - text.length) / textWidth,
    maxHeight / textHeight,
  );
  return Math.max(MIN_FONT_SIZE, Math.floor(fontSize));
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"], includeFontPadding: false },
});
