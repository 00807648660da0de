import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { ListRow, type ListRowProps } from "../../../components/ListRow";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";

interface LinkCardProps extends Omit<ListRowProps, "trailing"> {
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkCard({ onPress, ...row }: LinkCardProps) {
  const theme = useAppTheme();

  return (
    <View style={getCardStyle(theme)}>
      <TouchableRipple
        role="button"
        aria-label={row.label}
        accessibilityHint={row.description}
        onPress={onPress}
      >
        <ListRow
          {...row}
          trailing={
            <AppIcon
              name="chevron-right"
              size={24}
              color={theme.colors.onSurfaceVariant}
            />
          }
        />
      </TouchableRipple>
    </View>
  );
}
