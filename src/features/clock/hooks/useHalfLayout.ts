import { useWindowDimensions } from "react-native";

import { useLayoutSize } from "../../../hooks/useLayoutSize";

/** A half on a 390×844 phone, which the unscaled sizes are drawn for. */
const REFERENCE_SIZE = { width: 374, height: 338 };

/** The space that unscaled text needs in order to leave room for the digits. */
const MIN_SIZE = { width: 250, height: 200 };

const MIN_SCALE = 0.6;

/** Keeps the header clear of the border's rounded corners. */
const MIN_PADDING = 11;

/** Text grows with the half and the system text size, up to what the half can hold. */
export function useHalfLayout() {
  const { fontScale } = useWindowDimensions();
  const { width, height, onLayout } = useLayoutSize();
  const sizeScale = Math.max(
    1,
    Math.min(width / REFERENCE_SIZE.width, height / REFERENCE_SIZE.height),
  );
  const maxScale = Math.min(width / MIN_SIZE.width, height / MIN_SIZE.height);
  const scale = Math.max(MIN_SCALE, Math.min(sizeScale * fontScale, maxScale));
  const padding = Math.max(MIN_PADDING, Math.min(20 * sizeScale, height / 16));
  return { width, height, scale, padding, onLayout };
}
