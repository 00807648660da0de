import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { isLockedAtom } from "../../../atoms/gameAtoms";
import { useAppTheme } from "../../../theme/appTheme";

interface LockableProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Dims a group of controls under Tournament Lock. */
export function Lockable({ children, style }: LockableProps) {
  const { disabledOpacity } = useAppTheme();
  const isLocked = useAtomValue(isLockedAtom);

  return (
    <View style={[style, isLocked && { opacity: disabledOpacity }]}>
      {children}
    </View>
  );
}
