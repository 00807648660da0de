import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BoardSizePicker } from "../../../../components/BoardSizePicker";
import { SwitchRow } from "../../../../components/SwitchRow";
import {
  getTimeControlDraft,
  type ParsedPreset,
  type PresetDraft,
  setSameForBoth,
} from "../../../../core/presets/presetDraft";
import { COLORS } from "../../../../models/Color";
import { spacing } from "../../../../theme/tokens";
import { NameField } from "./NameField";
import { TimeControlCard } from "./TimeControlCard";

interface PresetFormProps {
  draft: PresetDraft;
  parsed: ParsedPreset;
  areErrorsShown: boolean;
  isReadOnly: boolean;
  firstErrorRef: Ref<View>;
  onChange: (draft: PresetDraft) => void;
}

export function PresetForm({
  draft,
  parsed,
  areErrorsShown,
  isReadOnly,
  firstErrorRef,
  onChange,
}: PresetFormProps) {
  const { t } = useTranslation();
  const colors = draft.isSameForBoth ? (["black"] as const) : COLORS;
  const firstInvalidPart = parsed.nameError
    ? "name"
    : colors.find((color) => parsed[color].errors.length > 0);

  return (
    <>
      <NameField
        ref={firstInvalidPart === "name" ? firstErrorRef : undefined}
        value={draft.name}
        error={areErrorsShown ? parsed.nameError : null}
        isReadOnly={isReadOnly}
        onChange={(name) => onChange({ ...draft, name })}
      />
      <BoardSizePicker
        value={draft.boardSize}
        isDisabled={isReadOnly}
        onChange={(boardSize) => onChange({ ...draft, boardSize })}
      />
      <View style={styles.switchRow}>
        <SwitchRow
          label={t("editor.sameForBoth")}
          value={draft.isSameForBoth}
          isDisabled={isReadOnly}
          onChange={(isSameForBoth) =>
            onChange(setSameForBoth(draft, isSameForBoth))
          }
        />
      </View>
      {colors.map((color) => (
        <TimeControlCard
          key={color}
          owner={draft.isSameForBoth ? "both" : color}
          draft={getTimeControlDraft(draft, color)}
          timeControl={parsed[color].timeControl}
          errors={areErrorsShown ? parsed[color].errors : []}
          isReadOnly={isReadOnly}
          firstErrorRef={firstInvalidPart === color ? firstErrorRef : undefined}
          onChange={(timeControlDraft) =>
            onChange({ ...draft, [color]: timeControlDraft })
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
