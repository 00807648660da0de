import { useSetAtom } from "jotai";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { adjustClocksAtom } from "../../../../atoms/gameActionAtoms";
import { ActionButton } from "../../../../components/ActionButton";
import { AppDialog } from "../../../../components/AppDialog";
import type { ActiveGame } from "../../../../core/clock/activeGame";
import {
  type AdjustmentDraft,
  parseAdjustmentDraft,
} from "../../../../core/clock/adjustmentDraft";
import { getAdjustmentRanges } from "../../../../core/clock/refereeTransitions";
import { useFormErrors } from "../../../../hooks/useFormErrors";
import { type Color, COLORS } from "../../../../models/Color";
import { AdjustFields } from "./AdjustFields";

interface AdjustDialogProps {
  activeGame: ActiveGame;
  onClose: () => void;
}

export function AdjustDialog({
  activeGame: { game, clocks },
  onClose,
}: AdjustDialogProps) {
  const { t } = useTranslation();
  const adjustClocks = useSetAtom(adjustClocksAtom);
  const [drafts, setDrafts] = useState<Record<Color, AdjustmentDraft>>({
    black: {},
    white: {},
  });
  const { areErrorsShown, showErrors, scrollViewRef, firstErrorRef } =
    useFormErrors();
  const getRanges = (color: Color) =>
    getAdjustmentRanges(clocks[color], game.presetSnapshot[color]);
  const parsed = {
    black: parseAdjustmentDraft(drafts.black, getRanges("black")),
    white: parseAdjustmentDraft(drafts.white, getRanges("white")),
  };
  const firstInvalidColor = COLORS.find(
    (color) => Object.keys(parsed[color].errors).length > 0,
  );

  function handleApply() {
    if (firstInvalidColor) {
      showErrors();
      return;
    }
    adjustClocks({
      black: parsed.black.adjustment,
      white: parsed.white.adjustment,
    });
    onClose();
  }

  return (
    <AppDialog
      title={t("referee.adjustTitle")}
      hasInput
      scrollViewRef={scrollViewRef}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton label={t("common.cancel")} onPress={onClose} />
          <ActionButton
            mode="contained"
            label={t("referee.apply")}
            onPress={handleApply}
          />
        </>
      }
    >
      {COLORS.map((color, index) => (
        <Fragment key={color}>
          {index > 0 && <Divider bold />}
          <AdjustFields
            ref={color === firstInvalidColor ? firstErrorRef : undefined}
            clock={clocks[color]}
            ranges={getRanges(color)}
            draft={drafts[color]}
            errors={areErrorsShown ? parsed[color].errors : {}}
            onChange={(draft) => setDrafts({ ...drafts, [color]: draft })}
          />
        </Fragment>
      ))}
    </AppDialog>
  );
}
