import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Stone } from "../../../../components/Stone";
import type { ActiveGame } from "../../../../core/clock/activeGame";
import { formatPhase, formatResult } from "../../../../core/clock/clockText";
import { isInOvertime } from "../../../../core/clock/playerClock";
import { formatClockTime } from "../../../../core/time/clockTime";
import type { Color } from "../../../../models/Color";
import { useAppTheme } from "../../../../theme/appTheme";
import { spacing } from "../../../../theme/tokens";
import { useHalfLayout } from "../../hooks/useHalfLayout";
import { ClockText } from "../ClockText";
import { getToneColors } from "./halfAppearance";
import { HalfBackground } from "./HalfBackground";

interface ResultHalfProps {
  activeGame: ActiveGame;
  color: Color;
}

export function ResultHalf({ activeGame, color }: ResultHalfProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { height, scale, padding, onLayout } = useHalfLayout();
  const { result } = activeGame.game;
  const tone =
    result === null || result.winner === color ? "active" : "inactive";
  const textColor = getToneColors(tone, theme.clock).text;
  const { title, details } = formatOutcome(activeGame, color, t);

  return (
    <View
      accessible
      testID={`result-half-${color}`}
      onLayout={onLayout}
      style={styles.half}
    >
      <HalfBackground tone={tone} />
      <View style={[styles.content, { padding }]}>
        {/* The stone takes the height that two lines each of title and details leave. */}
        <Stone
          color={color}
          size={Math.max(20, Math.min(80 * scale, height - 170 * scale))}
        />
        <ClockText
          size={30 * scale}
          color={textColor}
          weight="bold"
          style={styles.text}
        >
          {title}
        </ClockText>
        <ClockText size={17 * scale} color={textColor} style={styles.text}>
          {details.join(" · ")}
        </ClockText>
      </View>
    </View>
  );
}

function formatOutcome(
  { game, clocks }: ActiveGame,
  color: Color,
  t: TFunction,
) {
  const clock = clocks[color];
  const moves = t("clock.moves", { count: clock.moves });
  if (game.result && game.result.winner !== color) {
    return {
      title: t(`result.loss.${game.result.reason}`),
      details: [formatResult(game, t), moves],
    };
  }
  const timeLeft = t("result.timeLeft", {
    time: formatClockTime(clock.remainingMs),
  });
  const phase =
    game.result === null && isInOvertime(clock)
      ? [formatPhase(clock, game.presetSnapshot[color], t)]
      : [];
  return { title: formatResult(game, t), details: [timeLeft, ...phase, moves] };
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  text: { textAlign: "center" },
});
