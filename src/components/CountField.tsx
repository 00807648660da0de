import { useTranslation } from "react-i18next";

import { joinLabels } from "../core/i18n/joinLabels";
import { parseWholeNumber } from "../core/time/durationInput";
import type { Range } from "../models/Range";
import { useAppTheme } from "../theme/appTheme";
import { type FieldProps, FieldRow } from "./FieldRow";
import { IconAction } from "./IconAction";
import { NumberInput } from "./NumberInput";

interface CountFieldProps extends FieldProps<string> {
  range: Range;
}

/** A count that can be typed, or stepped within `range`. */
export function CountField({
  label,
  ownerLabel,
  value,
  onChange,
  error,
  isReadOnly = false,
  ref,
  range,
}: CountFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const fullLabel = joinLabels([ownerLabel, label], t);

  function renderStepButton(step: -1 | 1) {
    const count = (parseWholeNumber(value) || 0) + step;
    return (
      <IconAction
        icon={step < 0 ? "minus" : "plus"}
        label={joinLabels(
          [fullLabel, t(step < 0 ? "input.decrease" : "input.increase")],
          t,
        )}
        color={colors.onSecondaryContainer}
        containerColor={colors.secondaryContainer}
        onPress={() =>
          onChange(String(Math.min(Math.max(count, range.min), range.max)))
        }
      />
    );
  }

  return (
    <FieldRow label={label} error={error} ref={ref}>
      {!isReadOnly && renderStepButton(-1)}
      <NumberInput
        accessibilityLabel={fullLabel}
        value={value}
        onChange={onChange}
        hasError={error !== undefined}
        isReadOnly={isReadOnly}
      />
      {!isReadOnly && renderStepButton(1)}
    </FieldRow>
  );
}
