import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";

/** Blocks any navigation away from the screen while `hasChanges` is true. */
export function useUnsavedChangesGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isBlocked: blockedAction !== null,
    /** Call before leaving once the changes are saved. */
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    confirmLeaving() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeaving: () => setBlockedAction(null),
  };
}
