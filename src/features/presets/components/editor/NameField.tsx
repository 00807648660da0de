import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TextInput } from "react-native-paper";

import { FieldError } from "../../../../components/FieldError";
import type { NameError } from "../../../../core/presets/presetName";
import { MAX_NAME_LENGTH } from "../../../../models/Preset";
import { radius, spacing } from "../../../../theme/tokens";

interface NameFieldProps {
  value: string;
  error: NameError | null;
  isReadOnly: boolean;
  onChange: (name: string) => void;
  ref?: Ref<View>;
}

export function NameField({
  value,
  error,
  isReadOnly,
  onChange,
  ref,
}: NameFieldProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    // The floating label rises above the outline, further under large text.
    <View
      ref={ref}
      style={{ paddingTop: spacing.md * Math.max(0, fontScale - 1) }}
    >
      <TextInput
        mode="outlined"
        label={t("editor.name")}
        aria-label={t("editor.name")}
        value={value}
        onChangeText={onChange}
        error={error !== null}
        readOnly={isReadOnly}
        autoCorrect={false}
        returnKeyType="done"
        outlineStyle={styles.outline}
      />
      {error && (
        <FieldError message={t(`input.${error}`, { max: MAX_NAME_LENGTH })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
});
