import { useTranslation } from "react-i18next";

import { joinLabels } from "../core/i18n/joinLabels";
import type { DurationInput } from "../core/time/durationInput";
import { DURATION_UNITS } from "../core/time/durationParts";
import { type FieldProps, FieldRow } from "./FieldRow";
import { NumberInput } from "./NumberInput";

interface DurationFieldProps extends FieldProps<DurationInput> {
  hasHours?: boolean;
}

export function DurationField({
  label,
  ownerLabel,
  value,
  onChange,
  error,
  isReadOnly,
  ref,
  hasHours = false,
}: DurationFieldProps) {
  const { t } = useTranslation();
  const units = DURATION_UNITS.filter((unit) => hasHours || unit !== "hours");

  return (
    <FieldRow label={label} error={error} ref={ref}>
      {units.map((unit) => (
        <NumberInput
          key={unit}
          accessibilityLabel={joinLabels(
            [ownerLabel, label, t(`duration.unit.${unit}`)],
            t,
          )}
          unit={t(`duration.symbol.${unit}`)}
          value={value[unit]}
          onChange={(text) => onChange({ ...value, [unit]: text })}
          hasError={error !== undefined}
          isReadOnly={isReadOnly}
        />
      ))}
    </FieldRow>
  );
}
