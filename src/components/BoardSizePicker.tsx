import { useTranslation } from "react-i18next";

import { formatBoardSize } from "../core/presets/timeControlText";
import { BOARD_SIZES, type BoardSize } from "../models/Preset";
import type { PickerProps } from "./OptionGrid";
import { SegmentedPicker } from "./SegmentedPicker";

const OPTIONS = BOARD_SIZES.map((value) => ({
  value,
  label: formatBoardSize(value),
}));

type BoardSizePickerProps = Omit<PickerProps<BoardSize>, "label" | "options">;

export function BoardSizePicker(props: BoardSizePickerProps) {
  const { t } = useTranslation();

  return (
    <SegmentedPicker
      label={t("common.boardSize")}
      options={OPTIONS}
      {...props}
    />
  );
}
