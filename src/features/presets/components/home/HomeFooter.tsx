import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FAB, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { lastPresetChangeAtom } from "../../../../atoms/noticeAtoms";
import type { Preset } from "../../../../models/Preset";
import { useAppTheme } from "../../../../theme/appTheme";
import { MIN_TOUCH_SIZE, spacing } from "../../../../theme/tokens";

const SNACKBAR_DURATION_MS = 4000;

interface HomeFooterProps {
  onCreate: () => void;
  onOpen: (preset: Preset) => void;
}

/** The floating button, and the snackbar that confirms a change to a preset. */
export function HomeFooter({ onCreate, onOpen }: HomeFooterProps) {
  const { t } = useTranslation();
  const { colors, fonts, isHighContrast } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const [change, setChange] = useAtom(lastPresetChangeAtom);

  return (
    <View
      style={[styles.footer, { bottom: bottom + spacing.lg }]}
      pointerEvents="box-none"
    >
      {change && (
        <Snackbar
          visible
          duration={SNACKBAR_DURATION_MS}
          onDismiss={() => setChange(null)}
          // The saved preset's row can be off screen.
          action={
            change.type === "deleted"
              ? undefined
              : {
                  label: t("home.open"),
                  contentStyle: styles.action,
                  onPress: () => onOpen(change.preset),
                }
          }
          wrapperStyle={styles.snackbar}
        >
          {t(`home.${change.type}`, { name: change.preset.name })}
        </Snackbar>
      )}
      <FAB
        icon="plus"
        label={t("home.newCustom")}
        color={colors.onPrimary}
        onPress={onCreate}
        theme={{ fonts: { labelLarge: fonts.titleMedium } }}
        style={[
          styles.button,
          { backgroundColor: colors.primary },
          // The ring separates the button from the outlined cards beneath it.
          isHighContrast && [styles.ring, { outlineColor: colors.background }],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: "absolute", left: spacing.sm, right: spacing.sm },
  snackbar: { position: "relative", paddingBottom: 0 },
  action: { minHeight: MIN_TOUCH_SIZE },
  button: { alignSelf: "flex-end", marginRight: spacing.sm },
  ring: { outlineStyle: "solid", outlineWidth: 4 },
});
