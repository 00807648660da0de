import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { presetsAtom } from "../../../../atoms/presetAtoms";
import { SectionTitle } from "../../../../components/SectionTitle";
import {
  groupPresets,
  type PresetGroups,
} from "../../../../core/presets/presetList";
import type { Preset } from "../../../../models/Preset";
import { spacing } from "../../../../theme/tokens";
import { EmptyCustomCard } from "./EmptyCustomCard";
import { FavoriteList } from "./FavoriteList";
import { PresetCard } from "./PresetCard";

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 96;

type Row = Preset | "builtIn" | "custom" | "emptyCustom";

interface PresetListProps {
  header: ReactNode;
  onOpen: (preset: Preset) => void;
  onCreate: () => void;
}

export function PresetList({ header, onOpen, onCreate }: PresetListProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const presets = useAtomValue(presetsAtom);
  const groups = useMemo(() => groupPresets(presets), [presets]);

  function renderRow(row: Row) {
    if (row === "emptyCustom") {
      return <EmptyCustomCard onCreate={onCreate} />;
    }
    return typeof row === "string" ? (
      <SectionTitle title={t(`home.${row}`)} />
    ) : (
      <PresetCard preset={row} onOpen={onOpen} />
    );
  }

  return (
    <FlatList
      testID="preset-list"
      data={createRows(groups)}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      renderItem={({ item }: ListRenderItemInfo<Row>) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      initialNumToRender={12}
      windowSize={3}
      // Clipping would cut off the card that is being dragged.
      removeClippedSubviews={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + BOTTOM_PADDING },
      ]}
      ListHeaderComponent={
        <>
          {header}
          {groups.favorites.length > 0 && (
            <View style={[styles.row, styles.favorites]}>
              <SectionTitle title={t("home.favorites")} />
              <FavoriteList favorites={groups.favorites} onOpen={onOpen} />
            </View>
          )}
        </>
      }
    />
  );
}

/** A group whose presets are all favorites has no rows. */
function createRows({ favorites, builtIn, custom }: PresetGroups): Row[] {
  const rows: Row[] = builtIn.length > 0 ? ["builtIn", ...builtIn] : [];
  if (custom.length > 0) {
    return [...rows, "custom", ...custom];
  }
  return favorites.every((preset) => preset.builtIn)
    ? [...rows, "custom", "emptyCustom"]
    : rows;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { paddingBottom: spacing.sm },
  favorites: { gap: spacing.sm },
});
