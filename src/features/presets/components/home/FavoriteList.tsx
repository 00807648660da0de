import { useAtomValue, useSetAtom } from "jotai";
import { useCallback } from "react";
import Sortable, {
  type SortableGridRenderItemInfo,
} from "react-native-sortables";

import { moveFavoriteAtom } from "../../../../atoms/presetAtoms";
import { servicesAtom } from "../../../../atoms/serviceAtoms";
import { isMotionReducedAtom } from "../../../../atoms/settingsAtoms";
import { startRequest } from "../../../../core/platform/startRequest";
import type { Preset } from "../../../../models/Preset";
import { useAppTheme } from "../../../../theme/appTheme";
import { spacing } from "../../../../theme/tokens";
import { DRAG_ACTIVATION_MS, FavoriteCard } from "./FavoriteCard";

interface FavoriteListProps {
  favorites: Preset[];
  onOpen: (preset: Preset) => void;
}

/**
 * The grid has no `scrollableRef`: its auto-scroll runs a permanent frame loop, which would
 * continue while the Clock covers Home.
 */
export function FavoriteList({ favorites, onOpen }: FavoriteListProps) {
  const { isHighContrast } = useAppTheme();
  const { haptics } = useAtomValue(servicesAtom);
  const moveFavorite = useSetAtom(moveFavoriteAtom);
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const animationMs = isMotionReduced ? 0 : 200;
  const favoriteCount = favorites.length;

  const renderItem = useCallback(
    ({ item, index }: SortableGridRenderItemInfo<Preset>) => (
      <FavoriteCard
        preset={item}
        index={index}
        favoriteCount={favoriteCount}
        onOpen={onOpen}
      />
    ),
    [favoriteCount, onOpen],
  );

  return (
    <Sortable.Grid
      data={favorites}
      renderItem={renderItem}
      rowGap={spacing.sm}
      overDrag="vertical"
      dragActivationDelay={DRAG_ACTIVATION_MS}
      dragActivationFailOffset={spacing.md}
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      inactiveItemOpacity={isHighContrast ? 1 : 0.6}
      activationAnimationDuration={animationMs}
      dropAnimationDuration={animationMs}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={() => startRequest(() => haptics.triggerHaptic("drag"))}
      onDragEnd={({ key, toIndex }) => moveFavorite(key, toIndex)}
    />
  );
}
