import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ClockDisplay } from "../../../../core/clock/clockDisplay";
import { formatPhase } from "../../../../core/clock/clockText";
import { formatOvertime } from "../../../../core/presets/timeControlText";
import { hasOvertime } from "../../../../models/TimeControl";
import { spacing } from "../../../../theme/tokens";
import { ClockText } from "../ClockText";
import { PeriodMarkers } from "./PeriodMarkers";

const MAX_MARKER_COUNT = 7;

interface PhaseCaptionProps {
  display: ClockDisplay;
  color: string;
  scale: number;
}

export function PhaseCaption({ display, color, scale }: PhaseCaptionProps) {
  const { t } = useTranslation();
  const { phase, periodsLeft, timeControl } = display;
  const note = formatNote(display, t);
  const hasMarkers =
    phase === "byoyomi" &&
    note === null &&
    timeControl.periods <= MAX_MARKER_COUNT;

  return (
    <View style={styles.caption}>
      <ClockText
        size={21 * scale}
        color={color}
        weight="semiBold"
        style={styles.text}
      >
        {formatPhase(display, timeControl, t)}
      </ClockText>
      {hasMarkers && (
        <PeriodMarkers
          periods={timeControl.periods}
          periodsLeft={periodsLeft}
          color={color}
          scale={scale}
        />
      )}
      {note !== null && (
        <ClockText
          size={17 * scale}
          color={color}
          weight={phase === "main" ? "regular" : "bold"}
          style={styles.text}
        >
          {note}
        </ClockText>
      )}
    </View>
  );
}

function formatNote(
  { phase, periodsLeft, timeControl }: ClockDisplay,
  t: TFunction,
): string | null {
  if (phase === "main" && hasOvertime(timeControl.system)) {
    return t("detail.afterMainTime", {
      overtime: formatOvertime(timeControl, t),
    });
  }
  return phase === "byoyomi" && periodsLeft === 1
    ? t("phase.lastPeriod")
    : null;
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  text: { textAlign: "center" },
});
