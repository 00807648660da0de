import { NavigationContainer } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openDialogCountAtom } from "../atoms/dialogAtoms";
import { pauseAtom } from "../atoms/gameActionAtoms";
import { RootNavigator } from "../navigation/RootNavigator";
import { createNavigationTheme, useAppTheme } from "../theme/appTheme";
import { ErrorBoundary } from "./ErrorBoundary";
import { useDeviceListeners } from "./useDeviceListeners";

export function Root() {
  const theme = useAppTheme();
  const pause = useSetAtom(pauseAtom);
  useDeviceListeners();

  return (
    <ErrorBoundary onError={pause}>
      <ScreenContainer>
        <NavigationContainer
          theme={createNavigationTheme(theme)}
          documentTitle={{ enabled: false }}
        >
          <RootNavigator />
        </NavigationContainer>
      </ScreenContainer>
    </ErrorBoundary>
  );
}

/** Hides the screens from screen readers while a dialog is open, so that the dialog holds focus. */
function ScreenContainer({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  const isDialogOpen = useAtomValue(openDialogCountAtom) > 0;

  return (
    <View
      style={[styles.container, { backgroundColor: colors.background }]}
      collapsable={false}
      aria-hidden={isDialogOpen}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
