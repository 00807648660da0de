import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";

interface RadioGridProps {
  label: string;
  columnCount: number;
  children: ReactElement[];
}

/** Lays out radio buttons in columns of equal width. */
export function RadioGrid({ label, columnCount, children }: RadioGridProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children.map((child) => (
        <View
          key={child.key}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / columnCount) / 10}%` },
          ]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
