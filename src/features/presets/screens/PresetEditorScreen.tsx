import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  createPresetAtom,
  deletePresetAtom,
  updatePresetAtom,
} from "../../../atoms/presetAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { useFormErrors } from "../../../hooks/useFormErrors";
import type { Preset } from "../../../models/Preset";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../theme/tokens";
import { DeletePresetButton } from "../components/editor/DeletePresetButton";
import { PresetForm } from "../components/editor/PresetForm";
import { usePresetDraft } from "../hooks/usePresetDraft";
import { useUnsavedChangesGuard } from "../hooks/useUnsavedChangesGuard";

export function PresetEditorScreen({
  navigation,
  route,
}: ScreenProps<"PresetEditor">) {
  const { t } = useTranslation();
  const createPreset = useSetAtom(createPresetAtom);
  const updatePreset = useSetAtom(updatePresetAtom);
  const deletePreset = useSetAtom(deletePresetAtom);
  const { editedPreset, draft, setDraft, parsed, isChanged } = usePresetDraft(
    route.params,
  );
  const { areErrorsShown, showErrors, scrollViewRef, firstErrorRef } =
    useFormErrors();
  const guard = useUnsavedChangesGuard(isChanged);
  const isReadOnly = editedPreset?.builtIn ?? false;

  function returnHome() {
    guard.allowLeaving();
    navigation.popTo("Home");
  }

  function handleSave() {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    if (parsed.content === null) {
      showErrors();
      return;
    }
    if (editedPreset) {
      updatePreset(editedPreset, parsed.content);
    } else {
      createPreset(parsed.content);
    }
    returnHome();
  }

  function handleDelete(preset: Preset) {
    deletePreset(preset);
    returnHome();
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(getTitleKey(editedPreset))}
        action={
          !isReadOnly && (
            <View style={styles.save}>
              <ActionButton
                mode="contained"
                label={t("editor.save")}
                onPress={handleSave}
              />
            </View>
          )
        }
      />
      <ScreenScrollView ref={scrollViewRef}>
        {isReadOnly && (
          <>
            <Notice
              icon="lock-outline"
              title={t("editor.readOnlyTitle")}
              message={t("editor.readOnlyBody")}
            />
            <ActionButton
              mode="contained"
              label={t("editor.duplicate")}
              onPress={() =>
                navigation.replace("PresetEditor", {
                  ...route.params,
                  isCopy: true,
                })
              }
            />
          </>
        )}
        <PresetForm
          draft={draft}
          parsed={parsed}
          areErrorsShown={areErrorsShown}
          isReadOnly={isReadOnly}
          firstErrorRef={firstErrorRef}
          onChange={setDraft}
        />
        {editedPreset && !isReadOnly && (
          <DeletePresetButton
            name={editedPreset.name}
            onDelete={() => handleDelete(editedPreset)}
          />
        )}
      </ScreenScrollView>
      {guard.isBlocked && (
        <ConfirmDialog
          title={t("editor.discardTitle")}
          message={t("editor.discardBody")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("editor.keepEditing")}
          isDestructive
          onConfirm={guard.confirmLeaving}
          onCancel={guard.cancelLeaving}
        />
      )}
    </Screen>
  );
}

function getTitleKey(editedPreset: Preset | undefined) {
  if (editedPreset === undefined) {
    return "editor.newTitle";
  }
  return editedPreset.builtIn ? "editor.builtInTitle" : "editor.editTitle";
}

const styles = StyleSheet.create({
  save: { marginRight: spacing.md },
});
