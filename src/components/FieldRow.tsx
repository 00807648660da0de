import type { TFunction } from "i18next";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { InputError } from "../core/time/durationInput";
import { formatDuration } from "../core/time/durationText";
import { spacing } from "../theme/tokens";
import { FieldError } from "./FieldError";

/** The props that every numeric field shares. */
export interface FieldProps<Value> {
  label: string;
  /** Whose field this is. Precedes `label` for screen readers. */
  ownerLabel: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: InputError;
  isReadOnly?: boolean;
  ref?: Ref<View>;
}

interface FieldRowProps extends Pick<
  FieldProps<unknown>,
  "label" | "error" | "ref"
> {
  children: ReactNode;
}

/** A label with its inputs, which move below it when the line is too short. */
export function FieldRow({ label, error, ref, children }: FieldRowProps) {
  const { t } = useTranslation();

  return (
    <View ref={ref} style={styles.field}>
      <View style={styles.row}>
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <View style={styles.inputs}>{children}</View>
      </View>
      {error && <FieldError message={formatInputError(error, t)} />}
    </View>
  );
}

function formatInputError(error: InputError, t: TFunction): string {
  switch (error.type) {
    case "notWholeNumber":
      return t("input.notWholeNumber");
    case "countOutOfRange":
      return t("input.outOfRange", {
        min: error.range.min,
        max: error.range.max,
      });
    case "durationOutOfRange":
      return t("input.outOfRange", {
        min: formatDuration(error.range.min, "long", t),
        max: formatDuration(error.range.max, "long", t),
      });
    case "belowMainTime":
      return t("input.belowMainTime", {
        mainTime: formatDuration(error.mainMs, "long", t),
      });
  }
}

const styles = StyleSheet.create({
  field: { alignItems: "flex-end" },
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  label: { flexGrow: 1 },
  inputs: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    maxWidth: "100%",
  },
});
