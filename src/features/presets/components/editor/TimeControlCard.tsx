import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { OptionGrid } from "../../../../components/OptionGrid";
import { SecondaryText } from "../../../../components/SecondaryText";
import { Stone } from "../../../../components/Stone";
import { StonePair } from "../../../../components/StonePair";
import { joinLabels } from "../../../../core/i18n/joinLabels";
import { formatSummary } from "../../../../core/presets/timeControlText";
import type { Color } from "../../../../models/Color";
import { TIME_SYSTEMS, type TimeControl } from "../../../../models/TimeControl";
import { useAppTheme } from "../../../../theme/appTheme";
import { getCardStyle } from "../../../../theme/surfaces";
import { spacing } from "../../../../theme/tokens";
import {
  TimeControlFields,
  type TimeControlFieldsProps,
} from "./TimeControlFields";

interface TimeControlCardProps extends Omit<
  TimeControlFieldsProps,
  "ownerLabel"
> {
  owner: Color | "both";
  /** Null while the draft is invalid. */
  timeControl: TimeControl | null;
}

export function TimeControlCard({
  owner,
  timeControl,
  ...fieldsProps
}: TimeControlCardProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { draft, isReadOnly, onChange } = fieldsProps;
  const ownerLabel = t(
    owner === "both" ? "editor.bothColors" : `color.${owner}`,
  );

  return (
    <View style={[getCardStyle(theme), styles.card]}>
      <View accessible role="heading" style={styles.heading}>
        <View style={styles.owner}>
          {owner === "both" ? (
            <StonePair stoneSize={22} />
          ) : (
            <Stone color={owner} size={22} />
          )}
          <Text variant="titleMedium" style={styles.ownerLabel}>
            {ownerLabel}
          </Text>
        </View>
        <SecondaryText>
          {timeControl ? formatSummary(timeControl, t) : "–"}
        </SecondaryText>
      </View>
      <OptionGrid
        label={joinLabels([ownerLabel, t("editor.system")], t)}
        options={TIME_SYSTEMS.map((value) => ({
          value,
          label: t(`system.${value}`),
        }))}
        value={draft.system}
        maxColumnCount={2}
        isDisabled={isReadOnly}
        onChange={(system) => onChange({ ...draft, system })}
      />
      <TimeControlFields ownerLabel={ownerLabel} {...fieldsProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  owner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
  },
  ownerLabel: { flexShrink: 1 },
});
