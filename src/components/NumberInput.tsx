import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TextInput } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/tokens";
import { SecondaryText } from "./SecondaryText";

/** Keeps any number of hours, in milliseconds, a safe integer. */
const MAX_LENGTH = 8;

interface NumberInputProps {
  accessibilityLabel: string;
  value: string;
  onChange: (text: string) => void;
  unit?: string;
  hasError: boolean;
  isReadOnly?: boolean;
}

export function NumberInput({
  accessibilityLabel,
  value,
  onChange,
  unit,
  hasError,
  isReadOnly = false,
}: NumberInputProps) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const unitWidth = unit ? 26 * fontScale : 0;

  return (
    <View style={{ width: 20 * fontScale + unitWidth + 28 }}>
      <TextInput
        mode="outlined"
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={onChange}
        error={hasError}
        readOnly={isReadOnly}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={MAX_LENGTH}
        outlineColor={isReadOnly ? colors.outlineVariant : colors.outline}
        outlineStyle={styles.outline}
        style={{
          height: Math.max(MIN_TOUCH_SIZE, 32 * fontScale),
          backgroundColor: colors.surface,
        }}
        contentStyle={
          unit
            ? [styles.valueWithUnit, { paddingRight: unitWidth + spacing.xs }]
            : styles.value
        }
      />
      {/* Paper's Affix disappears while the input is empty. */}
      {unit && (
        <View style={styles.unit} aria-hidden>
          <SecondaryText variant="labelMedium">{unit}</SecondaryText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  value: { minWidth: 0, paddingHorizontal: 0, textAlign: "center" },
  valueWithUnit: { minWidth: 0, paddingHorizontal: spacing.md },
  unit: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: spacing.sm,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
