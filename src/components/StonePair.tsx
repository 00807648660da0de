import { StyleSheet, View } from "react-native";

import { Stone } from "./Stone";

interface StonePairProps {
  stoneSize: number;
}

/** The logo: a white stone overlapping a black one. */
export function StonePair({ stoneSize }: StonePairProps) {
  return (
    <View style={styles.row}>
      <Stone color="black" size={stoneSize} />
      <View style={{ marginLeft: -stoneSize / 3 }}>
        <Stone color="white" size={stoneSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
