import { Platform, StyleSheet, View } from "react-native";
import { Switch, TouchableRipple } from "react-native-paper";

import { type AppTheme, useAppTheme } from "../theme/appTheme";
import { getContrastOutline } from "../theme/surfaces";
import { radius } from "../theme/tokens";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Omit<ListRowProps, "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...row
}: SwitchRowProps) {
  const theme = useAppTheme();

  return (
    <TouchableRipple
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...row}
        trailing={
          <View
            style={[styles.indicator, getContrastOutline(theme)]}
            aria-hidden
          >
            <Switch value={value} {...getSwitchColors(theme, value)} />
          </View>
        }
      />
    </TouchableRipple>
  );
}

/** The thumb lies inside the track on iOS, and over a thinner track on Android. */
function getSwitchColors({ colors }: AppTheme, value: boolean) {
  const isInsideTrack = Platform.OS === "ios";
  const onThumbColor = isInsideTrack ? colors.onPrimary : colors.primary;
  return {
    thumbColor: value ? onThumbColor : colors.outline,
    trackColor: {
      true: isInsideTrack ? colors.primary : colors.primaryContainer,
      false: colors.surfaceVariant,
    },
    ios_backgroundColor: colors.surfaceVariant,
  };
}

const styles = StyleSheet.create({
  indicator: { borderRadius: radius.pill, padding: 2, pointerEvents: "none" },
});
