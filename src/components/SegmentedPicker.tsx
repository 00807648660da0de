import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentedButtons } from "react-native-paper";

import { joinLabels } from "../core/i18n/joinLabels";
import { useColumnCount } from "../hooks/useColumnCount";
import { useAppTheme } from "../theme/appTheme";
import {
  MIN_OPTION_WIDTH,
  type Option,
  OptionGrid,
  type PickerProps,
} from "./OptionGrid";
import { OptionMarks } from "./OptionMarks";

/** Paper's segmented buttons, or a grid where their single row would truncate the labels. */
export function SegmentedPicker<Value extends string | number>(
  props: PickerProps<Value>,
) {
  const { label, options, value, onChange, isDisabled = false } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const columnCount = useColumnCount(options.length, MIN_OPTION_WIDTH);
  if (columnCount < options.length) {
    return <OptionGrid {...props} maxColumnCount={1} />;
  }

  function createButton(option: Option<Value>) {
    const isSelected = option.value === value;
    const color = isSelected ? colors.onSecondaryContainer : colors.onSurface;
    const marks = (
      <OptionMarks isSelected={isSelected} stone={option.stone} color={color} />
    );
    return {
      value: String(option.value),
      label: option.label,
      // VoiceOver does not read the group's label, and Paper's segments take no hint.
      accessibilityLabel: joinLabels([option.label, label], t),
      disabled: isDisabled,
      icon: isSelected || option.stone ? () => marks : undefined,
      labelStyle: [styles.label, { color }],
    };
  }

  function selectValue(selectedValue: string) {
    const option = options.find(
      (candidate) => String(candidate.value) === selectedValue,
    );
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <View role="group" aria-label={label}>
      <SegmentedButtons
        value={String(value)}
        onValueChange={selectValue}
        buttons={options.map(createButton)}
        theme={{ roundness: 5 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin raises Paper's 40 dp segment to the minimum touch size.
  label: { flexShrink: 0, maxWidth: undefined, marginVertical: 5 },
});
