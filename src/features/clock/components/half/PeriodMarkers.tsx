import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../../theme/tokens";

interface PeriodMarkersProps {
  periods: number;
  periodsLeft: number;
  color: string;
  scale: number;
}

/** One small stone per period: filled while it remains, hollow once it is used. */
export function PeriodMarkers({
  periods,
  periodsLeft,
  color,
  scale,
}: PeriodMarkersProps) {
  const markerStyle = {
    width: 14 * scale,
    height: 14 * scale,
    borderColor: color,
  };

  return (
    <View style={styles.markers}>
      {Array.from({ length: periods }, (_, index) => (
        <View
          key={index}
          style={[
            styles.marker,
            markerStyle,
            index < periodsLeft && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { flexDirection: "row", gap: 5, paddingVertical: spacing.xs },
  marker: { borderRadius: radius.pill, borderWidth: 2 },
});
