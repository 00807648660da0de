import { useSetAtom } from "jotai";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal, Text } from "react-native-paper";

import { openDialogCountAtom } from "../atoms/dialogAtoms";
import { useAccessibilityFocus } from "../hooks/useAccessibilityFocus";
import { useTouchGuard } from "../hooks/useTouchGuard";
import { useAppTheme } from "../theme/appTheme";
import { getContrastOutline } from "../theme/surfaces";
import { radius, spacing } from "../theme/tokens";
import { KeyboardAvoidingArea } from "./KeyboardAvoidingArea";

const MAX_WIDTH = 420;

interface AppDialogProps {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  onDismiss: () => void;
  /** Keeps a touch outside the dialog from discarding what was typed. */
  hasInput?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

/**
 * A dialog that is open while it is mounted. Render it in a Paper Portal: React Native's Modal
 * and Alert take the window focus on Android, which counts as leaving the foreground.
 */
export function AppDialog({
  title,
  children,
  actions,
  onDismiss,
  hasInput = false,
  scrollViewRef,
}: AppDialogProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const setOpenDialogCount = useSetAtom(openDialogCountAtom);
  const hasGuardElapsed = useTouchGuard();
  const titleRef = useAccessibilityFocus();
  // On iOS, Paper splits `width` and `maxWidth` across two painted views, so only one is set.
  const width = Math.min(
    MAX_WIDTH,
    useWindowDimensions().width - 2 * spacing.lg,
  );
  // Paper fades in only when `visible` changes after the mount.
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    setIsVisible(true);
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, [setOpenDialogCount]);

  function handleDismiss() {
    // The second tap of a double tap lands on the backdrop.
    if (hasGuardElapsed()) {
      onDismiss();
    }
  }

  return (
    <KeyboardAvoidingArea style={styles.fill}>
      <View style={styles.fill}>
        <Modal
          visible={isVisible}
          onDismiss={handleDismiss}
          dismissable={!hasInput}
          dismissableBackButton
          overlayAccessibilityLabel={t("common.close")}
          style={styles.overlay}
          contentContainerStyle={[
            styles.dialog,
            { width, backgroundColor: theme.colors.surface },
            getContrastOutline(theme),
          ]}
        >
          <ScrollView
            ref={scrollViewRef}
            role="dialog"
            style={styles.scrollView}
            aria-label={title}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View ref={titleRef} accessible role="heading">
              <Text variant="headlineSmall">{title}</Text>
            </View>
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </Modal>
      </View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { alignItems: "center", padding: spacing.lg },
  dialog: {
    maxHeight: "100%",
    borderRadius: radius.panel,
  },
  scrollView: { borderRadius: radius.panel },
  content: { gap: spacing.md, padding: 20 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
