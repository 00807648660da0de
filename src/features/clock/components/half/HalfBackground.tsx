import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { BoardGrid } from "../../../../components/BoardGrid";
import { useAppTheme } from "../../../../theme/appTheme";
import { getContrastOutline } from "../../../../theme/surfaces";
import { radius } from "../../../../theme/tokens";
import { getToneColors, type HalfTone, isHighlighted } from "./halfAppearance";

interface HalfBackgroundProps {
  tone: HalfTone;
}

/** The fill, grid and border lie behind the content, so a turn switch changes no layout. */
function HalfBackgroundView({ tone }: HalfBackgroundProps) {
  const theme = useAppTheme();
  const { onActive, onWarning } = theme.clock;
  const { background, border } = getToneColors(tone, theme.clock);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: background },
        getContrastOutline(theme),
      ]}
    >
      {/* The grid is hidden, not unmounted or recolored, so that a turn switch redraws no SVG. */}
      <View
        style={[StyleSheet.absoluteFill, !isHighlighted(tone) && styles.hidden]}
      >
        <BoardGrid color={tone === "warning" ? onWarning : onActive} />
      </View>
      <View
        style={[
          styles.border,
          { borderColor: border },
          theme.isHighContrast && styles.insideOutline,
          tone === "warning" && styles.dashed,
        ]}
      />
    </View>
  );
}

export const HalfBackground = memo(HalfBackgroundView);

const styles = StyleSheet.create({
  fill: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.panel,
    overflow: "hidden",
  },
  border: {
    flex: 1,
    borderRadius: radius.panel,
    borderStyle: "solid",
    borderWidth: 5,
  },
  insideOutline: { borderRadius: radius.panel - 2 },
  hidden: { opacity: 0 },
  dashed: { borderStyle: "dashed" },
});
