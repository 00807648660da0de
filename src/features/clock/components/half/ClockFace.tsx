import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockDisplayAtoms } from "../../../../atoms/gameAtoms";
import { isMotionReducedAtom } from "../../../../atoms/settingsAtoms";
import {
  ClockDigits,
  getDigitFontSize,
} from "../../../../components/ClockDigits";
import type { ClockDisplay } from "../../../../core/clock/clockDisplay";
import { formatSpokenClock } from "../../../../core/clock/clockText";
import { isInOvertime } from "../../../../core/clock/playerClock";
import { joinLabels } from "../../../../core/i18n/joinLabels";
import { formatClockTime } from "../../../../core/time/clockTime";
import { useLayoutSize } from "../../../../hooks/useLayoutSize";
import { type Color, getOpponent } from "../../../../models/Color";
import { useAppTheme } from "../../../../theme/appTheme";
import { getActivationProps } from "../../activationProps";
import { useHalfLayout } from "../../hooks/useHalfLayout";
import { CuePulse } from "./CuePulse";
import {
  getHalfStatus,
  getHalfTone,
  getToneColors,
  isHighlighted,
} from "./halfAppearance";
import { HalfBackground } from "./HalfBackground";
import { HalfHeader, HEADER_HEIGHT } from "./HalfHeader";
import { PERIOD_BAR_HEIGHT, PeriodBar } from "./PeriodBar";
import { PhaseCaption } from "./PhaseCaption";
import { STATUS_HEIGHT, StatusLabel } from "./StatusLabel";

/** In a wider half, the header's two ends lie beside the digits instead of above them. */
const WIDE_ASPECT_RATIO = 2.4;
const HEADER_END_WIDTH = 130;

interface ClockFaceProps {
  color: Color;
  onActivate: () => void;
}

export function ClockFace({ color, onActivate }: ClockFaceProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const display = useAtomValue(clockDisplayAtoms[color]);
  const { width, height, scale, padding, onLayout } = useHalfLayout();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const caption = useLayoutSize();
  if (display === null) {
    return null;
  }

  const { remainingMs, timeControl, isCurrent } = display;
  const tone = getHalfTone(display);
  const colors = getToneColors(tone, theme.clock);
  const isWide = width > WIDE_ASPECT_RATIO * height;
  const rowsHeight =
    ((isWide ? 0 : HEADER_HEIGHT) + PERIOD_BAR_HEIGHT + STATUS_HEIGHT) * scale;
  const time = formatClockTime(remainingMs);
  const fontSize = getDigitFontSize(
    time,
    isWide ? width - 2 * HEADER_END_WIDTH * scale : width * 0.86,
    (height - 2 * padding - rowsHeight - caption.height) * 0.88,
  );

  return (
    <View
      {...getActivationProps(formatLabel(display, t), onActivate)}
      testID={`clock-half-${color}`}
      onLayout={onLayout}
      style={styles.half}
    >
      <HalfBackground tone={tone} />
      {display.isCueRecent && !isMotionReduced && (
        <CuePulse key={display.lastAnnounced} color={colors.border} />
      )}
      <View
        style={[
          styles.content,
          { paddingVertical: padding, paddingHorizontal: padding + 4 },
        ]}
      >
        <View style={isWide && styles.overlaidHeader}>
          <HalfHeader
            color={color}
            moveCount={display.moves}
            isBold={isCurrent}
            textColor={colors.text}
            scale={scale}
          />
        </View>
        <View style={styles.center}>
          <ClockDigits
            text={time}
            fontSize={fontSize}
            color={colors.text}
            isBold={isCurrent}
          />
          <View
            style={[
              styles.periodBar,
              { height: PERIOD_BAR_HEIGHT * scale },
              !isHighlighted(tone) && styles.hidden,
            ]}
          >
            {isInOvertime(display) && (
              <PeriodBar
                fraction={remainingMs / timeControl.periodMs}
                color={colors.text}
                scale={scale}
              />
            )}
          </View>
          <View style={styles.caption} onLayout={caption.onLayout}>
            <PhaseCaption display={display} color={colors.text} scale={scale} />
          </View>
        </View>
        <StatusLabel
          color={color}
          status={getHalfStatus(display)}
          tone={tone}
          scale={scale}
        />
      </View>
    </View>
  );
}

function formatLabel(display: ClockDisplay, t: TFunction): string {
  const clockLabel = formatSpokenClock(display, display.timeControl, t);
  const status = getHalfStatus(display);
  if (status === null) {
    return clockLabel;
  }
  const opponent = t(`color.${getOpponent(display.color)}`);
  return joinLabels(
    [clockLabel, t(`clock.spokenStatus.${status}`, { opponent })],
    t,
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  // The half itself stays the touch target when the text under a finger is replaced.
  content: { flex: 1, pointerEvents: "none" },
  overlaidHeader: { height: 0 },
  center: { flex: 1, alignItems: "center", justifyContent: "center" },
  periodBar: { width: "72%", maxWidth: 520, justifyContent: "center" },
  hidden: { opacity: 0 },
  caption: { alignSelf: "stretch" },
});
