import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The size of the view that receives `onLayout`. Both dimensions are 0 until it is measured. */
export function useLayoutSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return { width, height, onLayout };
}
