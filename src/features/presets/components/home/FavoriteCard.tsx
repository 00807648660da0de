import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, AccessibilityInfo } from "react-native";

import { moveFavoriteAtom } from "../../../../atoms/presetAtoms";
import type { Preset } from "../../../../models/Preset";
import { PresetCard } from "./PresetCard";

export const DRAG_ACTIVATION_MS = 300;

interface FavoriteCardProps {
  preset: Preset;
  index: number;
  favoriteCount: number;
  onOpen: (preset: Preset) => void;
}

/** A preset card that is reordered by a drag, or by a screen reader's actions. */
export function FavoriteCard({
  preset,
  index,
  favoriteCount,
  onOpen,
}: FavoriteCardProps) {
  const { t } = useTranslation();
  const moveFavorite = useSetAtom(moveFavoriteAtom);
  const moves = [
    { name: "moveUp", label: t("home.moveUp"), toIndex: index - 1 },
    { name: "moveDown", label: t("home.moveDown"), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < favoriteCount);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) {
      moveFavorite(preset.id, move.toIndex);
      AccessibilityInfo.announceForAccessibility(
        t("home.movedTo", { position: move.toIndex + 1, total: favoriteCount }),
      );
    }
  }

  return (
    <PresetCard
      preset={preset}
      onOpen={onOpen}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      // A long press starts the drag. Handling it keeps the release from opening the preset.
      delayLongPress={DRAG_ACTIVATION_MS}
      onLongPress={() => {}}
    />
  );
}
