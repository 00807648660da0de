import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Portal, Text } from "react-native-paper";

import { resignAtom } from "../../../../atoms/gameActionAtoms";
import { AppDialog } from "../../../../components/AppDialog";
import { SecondaryText } from "../../../../components/SecondaryText";
import { Stone } from "../../../../components/Stone";
import { useIsStacked } from "../../../../hooks/useIsStacked";
import { COLORS, getOpponent } from "../../../../models/Color";
import { useAppTheme } from "../../../../theme/appTheme";
import { getTileStyle } from "../../../../theme/surfaces";
import { MIN_TOUCH_SIZE, spacing } from "../../../../theme/tokens";
import { GestureButton } from "../controls/GestureButton";

interface ResignDialogProps {
  onClose: () => void;
}

/** Opens during play, when a hand may rest on a half, so its buttons are gestures. */
export function ResignDialog({ onClose }: ResignDialogProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const resign = useSetAtom(resignAtom);
  const isStacked = useIsStacked();

  return (
    <Portal>
      <AppDialog
        title={t("clock.resignTitle")}
        onDismiss={onClose}
        actions={
          <GestureButton
            isGuarded
            label={t("common.cancel")}
            onPress={onClose}
            style={styles.cancel}
          >
            <Text variant="labelLarge" style={{ color: theme.colors.primary }}>
              {t("common.cancel")}
            </Text>
          </GestureButton>
        }
      >
        <View style={[styles.choices, !isStacked && styles.row]}>
          {COLORS.map((color) => {
            const label = t("clock.colorResigns", {
              color: t(`color.${color}`),
            });
            return (
              <GestureButton
                key={color}
                isGuarded
                label={label}
                onPress={() => resign(color)}
                style={[
                  getTileStyle(theme),
                  styles.choice,
                  !isStacked && styles.column,
                ]}
              >
                <Stone color={color} size={52} />
                <Text variant="titleMedium" style={styles.label}>
                  {label}
                </Text>
                <SecondaryText>
                  {t("clock.colorWins", {
                    color: t(`color.${getOpponent(color)}`),
                  })}
                </SecondaryText>
              </GestureButton>
            );
          })}
        </View>
      </AppDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  choice: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
  cancel: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  label: { marginTop: spacing.sm, textAlign: "center" },
});
