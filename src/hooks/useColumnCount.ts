import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, spacing } from "../theme/tokens";

/** How many columns of `minColumnWidth`, enlarged by the text size, fit the screen's content. */
export function useColumnCount(
  maxColumnCount: number,
  minColumnWidth: number,
): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const fittingCount = Math.floor(contentWidth / (minColumnWidth * fontScale));
  return Math.max(1, Math.min(maxColumnCount, fittingCount));
}
