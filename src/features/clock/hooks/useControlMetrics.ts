import { useWindowDimensions } from "react-native";

export const ROUND_CONTROL_SIZE = 52;

const MAX_TEXT_SCALE = 1.4;
const LABEL_LINE_HEIGHT = 17;

/** In a narrower window the buttons' labels need the icons' space. */
const MIN_WIDTH_WITH_ICONS = 350;

/**
 * The center strip has one height in every state, so that no control moves during a game.
 * Its text follows the system size as far as the window's width allows.
 */
export function useControlMetrics() {
  const { width, fontScale } = useWindowDimensions();
  const textScale =
    Math.min(fontScale, MAX_TEXT_SCALE, width / 280) * Math.min(1, width / 340);
  const labelLineCount = textScale > 1 ? 2 : 1;
  const stripHeight =
    ROUND_CONTROL_SIZE + labelLineCount * LABEL_LINE_HEIGHT * textScale + 24;
  /** The window's width in the units of unscaled text. */
  const relativeWidth = width / textScale;
  const hasIcons = relativeWidth >= MIN_WIDTH_WITH_ICONS;
  return { textScale, labelLineCount, stripHeight, relativeWidth, hasIcons };
}
