import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import { SecondaryText } from "../../../components/SecondaryText";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";
import { spacing } from "../../../theme/tokens";

interface LicenseCardProps {
  name: string;
  license: string;
  text: string;
}

export function LicenseCard({ name, license, text }: LicenseCardProps) {
  const theme = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = isExpanded ? "chevron-up" : "chevron-down";

  return (
    <View style={getCardStyle(theme)}>
      <TouchableRipple
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          label={name}
          description={license}
          trailing={
            <AppIcon
              name={chevron}
              size={24}
              color={theme.colors.onSurfaceVariant}
            />
          }
        />
      </TouchableRipple>
      {isExpanded && <SecondaryText style={styles.text}>{text}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
