import { useColumnCount } from "./useColumnCount";

const MIN_COLUMN_WIDTH = 130;

/** Whether the window is too narrow, for the text size, to place two blocks side by side. */
export function useIsStacked(minColumnWidth = MIN_COLUMN_WIDTH): boolean {
  return useColumnCount(2, minColumnWidth) === 1;
}
