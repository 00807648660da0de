import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { pauseAtom } from "../../../../atoms/gameActionAtoms";
import { AppIcon } from "../../../../components/AppIcon";
import { useAppTheme } from "../../../../theme/appTheme";
import { radius } from "../../../../theme/tokens";
import { GestureButton } from "./GestureButton";

export const CENTER_BUTTON_SIZE = 68;

interface PauseButtonProps {
  isGuarded: boolean;
}

export function PauseButton({ isGuarded }: PauseButtonProps) {
  const { t } = useTranslation();
  const { frame, onFrame } = useAppTheme().clock;
  const pause = useSetAtom(pauseAtom);

  return (
    <GestureButton
      label={t("clock.pause")}
      onPress={pause}
      isGuarded={isGuarded}
      style={[styles.button, { backgroundColor: onFrame }]}
    >
      <AppIcon name="pause" size={34} color={frame} />
    </GestureButton>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
