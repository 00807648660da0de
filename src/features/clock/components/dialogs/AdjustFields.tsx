import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { CountField } from "../../../../components/CountField";
import { DurationField } from "../../../../components/DurationField";
import { SecondaryText } from "../../../../components/SecondaryText";
import { Stone } from "../../../../components/Stone";
import {
  type AdjustmentDraft,
  COUNT_FIELDS,
  type ParsedAdjustment,
} from "../../../../core/clock/adjustmentDraft";
import { isInOvertime } from "../../../../core/clock/playerClock";
import type { AdjustmentRanges } from "../../../../core/clock/refereeTransitions";
import { toDurationInput } from "../../../../core/time/durationInput";
import type { PlayerClock } from "../../../../models/PlayerClock";
import { spacing } from "../../../../theme/tokens";

interface AdjustFieldsProps {
  clock: PlayerClock;
  ranges: AdjustmentRanges;
  draft: AdjustmentDraft;
  errors: ParsedAdjustment["errors"];
  onChange: (draft: AdjustmentDraft) => void;
  ref?: Ref<View>;
}

/** One player's part of the Adjust dialog. */
export function AdjustFields({
  clock,
  ranges,
  draft,
  errors,
  onChange,
  ref,
}: AdjustFieldsProps) {
  const { t } = useTranslation();
  const colorName = t(`color.${clock.color}`);

  return (
    <View ref={ref} style={styles.fields}>
      <View accessible role="heading" style={styles.heading}>
        <Stone color={clock.color} size={22} />
        <Text variant="titleMedium">{colorName}</Text>
        <SecondaryText>
          {t(isInOvertime(clock) ? "phase.overtime" : "phase.main")}
        </SecondaryText>
      </View>
      <DurationField
        label={t("referee.time")}
        ownerLabel={colorName}
        hasHours={!isInOvertime(clock)}
        value={draft.remainingMs ?? toDurationInput(clock.remainingMs)}
        error={errors.remainingMs}
        onChange={(remainingMs) => onChange({ ...draft, remainingMs })}
      />
      {COUNT_FIELDS.map(
        (field) =>
          ranges[field] && (
            <CountField
              key={field}
              label={t(`referee.${field}`)}
              ownerLabel={colorName}
              range={ranges[field]}
              value={draft[field] ?? String(clock[field])}
              error={errors[field]}
              onChange={(text) => onChange({ ...draft, [field]: text })}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
