import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "react-native-paper";

import { spacing } from "../theme/tokens";
import { SectionTitle } from "./SectionTitle";

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <List.Section style={styles.section}>
      <View style={styles.heading}>
        <SectionTitle title={title} />
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </List.Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: 0 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  // The button's touch area extends into the gaps, so that every heading has the same height.
  action: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
