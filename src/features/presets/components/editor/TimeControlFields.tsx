import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CountField } from "../../../../components/CountField";
import { DurationField } from "../../../../components/DurationField";
import { SwitchRow } from "../../../../components/SwitchRow";
import type {
  ParsedTimeControl,
  TimeControlDraft,
  TimeControlField,
} from "../../../../core/presets/timeControlDraft";
import { FIELD_RANGES } from "../../../../models/TimeControl";
import { spacing } from "../../../../theme/tokens";

export interface TimeControlFieldsProps {
  ownerLabel: string;
  draft: TimeControlDraft;
  errors: ParsedTimeControl["errors"];
  isReadOnly: boolean;
  onChange: (draft: TimeControlDraft) => void;
  /** Attached to the first field in `errors`. */
  firstErrorRef?: Ref<View>;
}

/** The fields that the chosen time system uses. */
export function TimeControlFields({
  ownerLabel,
  draft,
  errors,
  isReadOnly,
  onChange,
  firstErrorRef,
}: TimeControlFieldsProps) {
  const { t } = useTranslation();

  function getFieldProps<Key extends keyof TimeControlDraft>(
    key: Key,
    field: TimeControlField,
  ) {
    return {
      ownerLabel,
      isReadOnly,
      value: draft[key],
      onChange: (value: TimeControlDraft[Key]) =>
        onChange({ ...draft, [key]: value }),
      error: errors.find((entry) => entry.field === field)?.error,
      ref: errors[0]?.field === field ? firstErrorRef : undefined,
    };
  }

  return (
    <>
      <DurationField
        label={t("editor.mainTime")}
        hasHours
        {...getFieldProps("mainTime", "mainMs")}
      />
      {draft.system === "japanese" && (
        <>
          <DurationField
            label={t("editor.period")}
            {...getFieldProps("japanesePeriod", "periodMs")}
          />
          <CountField
            label={t("editor.periods")}
            range={FIELD_RANGES.periods}
            {...getFieldProps("periods", "periods")}
          />
        </>
      )}
      {draft.system === "canadian" && (
        <>
          <DurationField
            label={t("editor.period")}
            {...getFieldProps("canadianPeriod", "periodMs")}
          />
          <CountField
            label={t("editor.stonesPerPeriod")}
            range={FIELD_RANGES.stonesPerPeriod}
            {...getFieldProps("stonesPerPeriod", "stonesPerPeriod")}
          />
        </>
      )}
      {draft.system === "fischer" && (
        <>
          <DurationField
            label={t("editor.increment")}
            {...getFieldProps("increment", "incrementMs")}
          />
          <View style={styles.switchRow}>
            <SwitchRow
              label={t("editor.hasMaximum")}
              value={draft.hasMaximum}
              isDisabled={isReadOnly}
              onChange={(hasMaximum) => onChange({ ...draft, hasMaximum })}
            />
          </View>
          {draft.hasMaximum && (
            <DurationField
              label={t("editor.maximum")}
              hasHours
              {...getFieldProps("maximum", "maxMs")}
              value={draft.maximum ?? draft.mainTime}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, so that its label lines up with the fields.
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
