import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gameStateAtom } from "../../../atoms/gameAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { BoardSizePicker } from "../../../components/BoardSizePicker";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { CueProblemNotice } from "../../../components/CueProblemNotice";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { SecondaryText } from "../../../components/SecondaryText";
import { Section } from "../../../components/Section";
import { SegmentedPicker } from "../../../components/SegmentedPicker";
import { SwitchRow } from "../../../components/SwitchRow";
import { type Color, COLORS } from "../../../models/Color";
import type { GameSetup } from "../../../models/Game";
import type { Preset } from "../../../models/Preset";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";
import { spacing } from "../../../theme/tokens";
import { SetupSummary } from "./SetupSummary";

interface SetupFormProps {
  preset: Preset;
  onStart: (setup: GameSetup) => void;
}

export function SetupForm({ preset, onStart }: SetupFormProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const hasSavedGame = useAtomValue(gameStateAtom) === "paused";
  const [boardSize, setBoardSize] = useState(preset.boardSize);
  const [startingColor, setStartingColor] = useState<Color>("black");
  const [tournamentLock, setTournamentLock] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function startGame() {
    setIsConfirming(false);
    onStart({
      presetSnapshot: preset,
      boardSize,
      startingColor,
      tournamentLock,
    });
  }

  return (
    <>
      <ScreenScrollView>
        <SetupSummary preset={preset} />
        <CueProblemNotice />
        <Section title={t("common.boardSize")}>
          <BoardSizePicker value={boardSize} onChange={setBoardSize} />
        </Section>
        <Section title={t("setup.firstToMove")}>
          <SegmentedPicker
            label={t("setup.firstToMove")}
            options={COLORS.map((value) => ({
              value,
              label: t(`color.${value}`),
              stone: value,
            }))}
            value={startingColor}
            onChange={setStartingColor}
          />
          <SecondaryText style={styles.hint}>
            {t("setup.handicapHint")}
          </SecondaryText>
        </Section>
        <View style={getCardStyle(theme)}>
          <SwitchRow
            icon="lock-outline"
            label={t("setup.tournamentLock")}
            description={t("setup.tournamentLockHint")}
            value={tournamentLock}
            onChange={setTournamentLock}
          />
        </View>
      </ScreenScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
        <ActionButton
          mode="contained"
          isLarge
          icon="play"
          label={t("setup.start")}
          onPress={hasSavedGame ? () => setIsConfirming(true) : startGame}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t("savedGame.replaceTitle")}
          message={t("savedGame.replaceBody")}
          confirmLabel={t("savedGame.replace")}
          isDestructive
          onConfirm={startGame}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
