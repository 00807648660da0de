import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { useColumnCount } from "../hooks/useColumnCount";
import type { Color } from "../models/Color";
import { useAppTheme } from "../theme/appTheme";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/tokens";
import { OptionMarks } from "./OptionMarks";
import { RadioGrid } from "./RadioGrid";

export interface Option<Value> {
  value: Value;
  label: string;
  stone?: Color;
}

export interface PickerProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

interface OptionGridProps<Value> extends PickerProps<Value> {
  maxColumnCount: number;
}

export const MIN_OPTION_WIDTH = 96;

/** A single choice among buttons that reflow into fewer columns under large text. */
export function OptionGrid<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  maxColumnCount,
}: OptionGridProps<Value>) {
  const { colors } = useAppTheme();
  const columnCount = useColumnCount(maxColumnCount, MIN_OPTION_WIDTH);

  return (
    <RadioGrid label={label} columnCount={columnCount}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected
          ? colors.onSecondaryContainer
          : colors.onSurface;
        const selectedStyle = {
          backgroundColor: colors.secondaryContainer,
          borderColor: colors.secondaryContainer,
        };
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-label={option.label}
            accessibilityHint={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSelected ? selectedStyle : { borderColor: colors.outline },
            ]}
          >
            <View style={styles.content}>
              <OptionMarks
                isSelected={isSelected}
                stone={option.stone}
                color={color}
              />
              <Text variant="labelLarge" style={[styles.label, { color }]}>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </RadioGrid>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    borderWidth: 1,
    padding: spacing.xs,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
