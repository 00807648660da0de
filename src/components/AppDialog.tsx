import { useSetAtom } from "jotai";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Modal, Text } from "react-native-paper";

import { openDialogCountAtom } from "../atoms/dialogAtoms";
import { useAppTheme } from "../theme/appTheme";
import { getContrastOutline } from "../theme/surfaces";
import { radius, spacing } from "../theme/tokens";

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
  // Paper fades in only when `visible` changes after the mount.
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    setIsVisible(true);
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, [setOpenDialogCount]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Modal
          visible={isVisible}
          onDismiss={onDismiss}
          dismissable={!hasInput}
          dismissableBackButton
          overlayAccessibilityLabel={t("common.close")}
          style={styles.overlay}
          contentContainerStyle={[
            styles.dialog,
            { backgroundColor: theme.colors.surface },
            getContrastOutline(theme),
          ]}
        >
          <ScrollView
            ref={scrollViewRef}
            role="dialog"
            style={styles.scrollView}
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View ref={moveAccessibilityFocus} accessible role="heading">
              <Text variant="headlineSmall">{title}</Text>
            </View>
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

function moveAccessibilityFocus(view: View | null) {
  if (view) {
    AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { alignItems: "center", padding: spacing.lg },
  dialog: {
    width: "100%",
    maxWidth: 420,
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
