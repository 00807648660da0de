import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { discardGameAtom } from "../../../../atoms/gameActionAtoms";
import { AppIcon } from "../../../../components/AppIcon";
import { ClockDigits } from "../../../../components/ClockDigits";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import { IconAction } from "../../../../components/IconAction";
import { Stone } from "../../../../components/Stone";
import type { ActiveGame } from "../../../../core/clock/activeGame";
import {
  formatGameTitle,
  formatSpokenClock,
} from "../../../../core/clock/clockText";
import { joinLabels } from "../../../../core/i18n/joinLabels";
import { formatClockTime } from "../../../../core/time/clockTime";
import { useIsStacked } from "../../../../hooks/useIsStacked";
import { COLORS } from "../../../../models/Color";
import type { PlayerClock } from "../../../../models/PlayerClock";
import type { TimeControl } from "../../../../models/TimeControl";
import { useAppTheme } from "../../../../theme/appTheme";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../../theme/tokens";

const PLAY_SIZE = 56;
const MIN_TEXT_WIDTH = 150;

interface SavedGameBannerProps {
  activeGame: ActiveGame;
  onResume: () => void;
}

export function SavedGameBanner({
  activeGame: { game, clocks },
  onResume,
}: SavedGameBannerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStacked(MIN_TEXT_WIDTH);
  const discardGame = useSetAtom(discardGameAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const color = colors.onPrimaryContainer;
  const labels = [
    t("savedGame.banner"),
    formatGameTitle(game, t),
    ...COLORS.map((side) =>
      formatSpokenClock(clocks[side], game.presetSnapshot[side], t),
    ),
  ];

  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
      <TouchableRipple
        role="button"
        aria-label={joinLabels(labels, t)}
        onPress={onResume}
      >
        <View style={isStacked ? styles.stackedContent : styles.content}>
          <View style={!isStacked && styles.text}>
            <Text variant="titleLarge" style={{ color }}>
              {t("savedGame.banner")}
            </Text>
            <Text variant="bodySmall" style={{ color }}>
              {formatGameTitle(game, t)}
            </Text>
            <View style={styles.clocks}>
              {COLORS.map((side) => (
                <View key={side} style={styles.clock}>
                  <Stone color={side} size={18} />
                  <ClockDigits
                    text={formatClockTime(clocks[side].remainingMs)}
                    fontSize={24 * Math.min(fontScale, 1.5)}
                    color={color}
                  />
                  <Text variant="labelMedium" style={{ color }}>
                    {formatOvertimeLeft(
                      clocks[side],
                      game.presetSnapshot[side],
                    )}
                  </Text>
                </View>
              ))}
            </View>
          </View>
          <View style={[styles.play, { backgroundColor: color }]}>
            <AppIcon name="play" size={34} color={colors.primaryContainer} />
          </View>
        </View>
      </TouchableRipple>
      <View style={[styles.discard, isStacked && styles.stackedDiscard]}>
        <IconAction
          icon="trash-can-outline"
          label={t("savedGame.discard")}
          color={color}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t("savedGame.discardTitle")}
          message={t("savedGame.discardBody")}
          confirmLabel={t("common.discard")}
          isDestructive
          onConfirm={discardGame}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function formatOvertimeLeft(
  clock: PlayerClock,
  timeControl: TimeControl,
): string {
  switch (clock.phase) {
    case "byoyomi":
      return `${clock.periodsLeft}/${timeControl.periods}`;
    case "canadian":
      return `${clock.stonesLeft}/${timeControl.stonesPerPeriod}`;
    default:
      return "";
  }
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.card,
    justifyContent: "center",
    overflow: "hidden",
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: MIN_TOUCH_SIZE,
    padding: spacing.lg,
  },
  stackedContent: { gap: spacing.sm, padding: spacing.lg },
  text: { flex: 1 },
  clocks: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  clock: { flexDirection: "row", alignItems: "center", gap: 5 },
  play: {
    width: PLAY_SIZE,
    height: PLAY_SIZE,
    marginLeft: "auto",
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  discard: { position: "absolute", right: spacing.lg + PLAY_SIZE + spacing.xs },
  stackedDiscard: { bottom: spacing.lg + (PLAY_SIZE - MIN_TOUCH_SIZE) / 2 },
});
