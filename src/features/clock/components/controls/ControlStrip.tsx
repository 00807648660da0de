import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useControlMetrics } from "../../hooks/useControlMetrics";

export const MAX_CONTROLS_WIDTH = 520;

interface ControlStripProps {
  start?: ReactNode;
  end?: ReactNode;
  children: ReactNode;
}

/** The row between the halves. */
export function ControlStrip({ start, end, children }: ControlStripProps) {
  const { stripHeight } = useControlMetrics();

  return (
    <View style={[styles.strip, { height: stripHeight }]}>
      {start}
      <View style={styles.center}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: "center",
    flexDirection: "row",
    width: "100%",
    maxWidth: MAX_CONTROLS_WIDTH,
  },
  center: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
});
