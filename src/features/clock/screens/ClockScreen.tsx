import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gameStateAtom, stoppedGameAtom } from "../../../atoms/gameAtoms";
import { useAudioStatusRefresh } from "../../../hooks/useAudioStatusRefresh";
import type { Color } from "../../../models/Color";
import type { ScreenProps } from "../../../navigation/types";
import { useAppTheme } from "../../../theme/appTheme";
import { spacing } from "../../../theme/tokens";
import { GameControls } from "../components/controls/GameControls";
import { ReadyControls } from "../components/controls/ReadyControls";
import { ResultControls } from "../components/controls/ResultControls";
import { ClockHalf } from "../components/half/ClockHalf";
import { ResultHalf } from "../components/half/ResultHalf";
import { useClockNavigation } from "../hooks/useClockNavigation";
import { useGameTimer } from "../hooks/useGameTimer";
import { useKeepAwake } from "../hooks/useKeepAwake";

export function ClockScreen({ navigation }: ScreenProps<"Clock">) {
  const { clock } = useAppTheme();
  const insets = useSafeAreaInsets();
  const gameState = useAtomValue(gameStateAtom);
  const stoppedGame = useAtomValue(stoppedGameAtom);
  const finishedGame = gameState === "finished" ? stoppedGame : null;
  useGameTimer();
  useClockNavigation(gameState === "running");
  useKeepAwake();
  useAudioStatusRefresh();

  const goHome = () => navigation.popTo("Home");
  const openSettings = () => navigation.navigate("Settings");

  function renderHalf(color: Color) {
    return finishedGame ? (
      <ResultHalf activeGame={finishedGame} color={color} />
    ) : (
      <ClockHalf color={color} />
    );
  }

  function renderControls() {
    if (finishedGame) {
      return <ResultControls game={finishedGame.game} onGoHome={goHome} />;
    }
    return gameState === "ready" ? (
      <ReadyControls onGoHome={goHome} onOpenSettings={openSettings} />
    ) : (
      <GameControls onGoHome={goHome} onOpenSettings={openSettings} />
    );
  }

  return (
    <View
      testID="clock-screen"
      style={[
        styles.screen,
        {
          backgroundColor: clock.frame,
          paddingTop: Math.max(insets.top, spacing.sm),
          paddingBottom: Math.max(insets.bottom, spacing.sm),
          paddingLeft: Math.max(insets.left, spacing.sm),
          paddingRight: Math.max(insets.right, spacing.sm),
        },
      ]}
    >
      <View style={styles.farHalf}>{renderHalf("white")}</View>
      {renderControls()}
      <View style={styles.nearHalf}>{renderHalf("black")}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: "none" },
  farHalf: { flex: 1, transform: [{ rotate: "180deg" }] },
  nearHalf: { flex: 1 },
});
