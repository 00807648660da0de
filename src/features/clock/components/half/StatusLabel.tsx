import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../../../components/AppIcon";
import { type Color, getOpponent } from "../../../../models/Color";
import { useAppTheme } from "../../../../theme/appTheme";
import { radius, spacing } from "../../../../theme/tokens";
import { ClockText } from "../ClockText";
import {
  getToneColors,
  type HalfStatus,
  type HalfTone,
  isHighlighted,
} from "./halfAppearance";

export const STATUS_HEIGHT = 36;

interface StatusLabelProps {
  color: Color;
  status: HalfStatus | null;
  tone: HalfTone;
  scale: number;
}

/** Keeps its height without a status, so that the digits do not move at a turn switch. */
function StatusLabelView({ color, status, tone, scale }: StatusLabelProps) {
  const { t } = useTranslation();
  const { background, text } = getToneColors(tone, useAppTheme().clock);
  const isPill = isHighlighted(tone);
  const pillStyle = { backgroundColor: text, paddingHorizontal: 18 * scale };

  return (
    <View
      style={[
        styles.label,
        { height: STATUS_HEIGHT * scale },
        isPill && pillStyle,
      ]}
    >
      {tone === "warning" && (
        <AppIcon name="alert" size={18 * scale} color={background} />
      )}
      {status && (
        <ClockText
          size={15 * scale}
          color={isPill ? background : text}
          weight="bold"
          style={styles.text}
        >
          {t(`clock.status.${status}`, {
            opponent: t(`color.${getOpponent(color)}`),
          })}
        </ClockText>
      )}
    </View>
  );
}

export const StatusLabel = memo(StatusLabelView);

const styles = StyleSheet.create({
  label: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radius.pill,
  },
  text: { letterSpacing: 1.5, textTransform: "uppercase" },
});
