import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../../components/ActionButton";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";

interface DeletePresetButtonProps {
  name: string;
  onDelete: () => void;
}

export function DeletePresetButton({
  name,
  onDelete,
}: DeletePresetButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionButton
        mode="outlined"
        icon="trash-can-outline"
        label={t("editor.deletePreset")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("editor.deleteTitle", { name })}
          message={t("editor.deleteBody")}
          confirmLabel={t("editor.delete")}
          isDestructive
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
