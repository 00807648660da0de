import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";

import { ActionButton } from "./ActionButton";
import { AppDialog } from "./AppDialog";
import { SecondaryText } from "./SecondaryText";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <Portal>
      <AppDialog
        title={title}
        onDismiss={onCancel}
        actions={
          <>
            <ActionButton
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
            />
            <ActionButton
              mode="contained"
              label={confirmLabel}
              isDestructive={isDestructive}
              onPress={onConfirm}
            />
          </>
        }
      >
        <SecondaryText variant="bodyMedium">{message}</SecondaryText>
        {children}
      </AppDialog>
    </Portal>
  );
}
