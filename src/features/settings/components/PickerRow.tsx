import { StyleSheet, View } from "react-native";

import { ListRow, type ListRowProps } from "../../../components/ListRow";
import type { PickerProps } from "../../../components/OptionGrid";
import { SegmentedPicker } from "../../../components/SegmentedPicker";
import { spacing } from "../../../theme/tokens";

type PickerRowProps<Value> = PickerProps<Value> &
  Pick<ListRowProps, "icon" | "description">;

/** A settings row with segmented buttons below its label. */
export function PickerRow<Value extends string>({
  icon,
  description,
  ...picker
}: PickerRowProps<Value>) {
  return (
    <View>
      <ListRow icon={icon} label={picker.label} description={description} />
      <View style={styles.picker}>
        <SegmentedPicker {...picker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
