import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useLayoutSize } from "../hooks/useLayoutSize";
import { useAppTheme } from "../theme/appTheme";

const MIN_CELL_SIZE = 42;

/** In cells from the center. */
const STAR_POINTS = [
  { column: -3, row: -2 },
  { column: 3, row: -2 },
  { column: -3, row: 2 },
  { column: 3, row: 2 },
];

interface BoardGridProps {
  color: string;
}

/** A faint Go board that fills its parent. High contrast has none. */
function BoardGridView({ color }: BoardGridProps) {
  const { isHighContrast } = useAppTheme();
  const { width, height, onLayout } = useLayoutSize();
  if (isHighContrast) {
    return null;
  }
  const cellSize = Math.max(MIN_CELL_SIZE, Math.min(width, height) / 8);
  const path = [
    ...getLineOffsets(width, cellSize).map((x) => `M${x} 0V${height}`),
    ...getLineOffsets(height, cellSize).map((y) => `M0 ${y}H${width}`),
  ].join("");

  return (
    <View style={styles.grid} onLayout={onLayout} aria-hidden>
      <Svg width={width} height={height}>
        <Path d={path} stroke={color} strokeWidth={1.25} />
        {STAR_POINTS.map(({ column, row }) => (
          <Circle
            key={`${column},${row}`}
            cx={width / 2 + column * cellSize}
            cy={height / 2 + row * cellSize}
            r={cellSize / 9}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}

export const BoardGrid = memo(BoardGridView);

/** The lines along one axis, one of which passes through the center. */
function getLineOffsets(length: number, cellSize: number): number[] {
  const firstOffset = (length / 2) % cellSize;
  const lineCount = Math.ceil((length - firstOffset) / cellSize);
  return Array.from(
    { length: lineCount },
    (_, index) => firstOffset + index * cellSize,
  );
}

const styles = StyleSheet.create({
  grid: { ...StyleSheet.absoluteFill, opacity: 0.09, pointerEvents: "none" },
});
