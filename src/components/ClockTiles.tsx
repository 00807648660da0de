import { useTranslation } from "react-i18next";

import type { Clocks } from "../core/clock/activeGame";
import { formatPhase } from "../core/clock/clockText";
import { COLORS } from "../models/Color";
import type { Preset } from "../models/Preset";
import { useAppTheme } from "../theme/appTheme";
import { getTileStyle } from "../theme/surfaces";
import { PlayerColumns } from "./PlayerColumns";

interface ClockTilesProps {
  clocks: Clocks;
  preset: Preset;
}

/** Both clocks of a stopped game, for a dialog. */
export function ClockTiles({ clocks, preset }: ClockTilesProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const columns = COLORS.map((color) => ({
    color,
    remainingMs: clocks[color].remainingMs,
    title: formatPhase(clocks[color], preset[color], t),
    detail: t("clock.moves", { count: clocks[color].moves }),
  }));

  return (
    <PlayerColumns
      columns={columns}
      textColor={theme.colors.onSurface}
      maxDigitHeight={36}
      columnStyle={getTileStyle(theme)}
    />
  );
}
