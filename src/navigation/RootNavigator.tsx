import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";

import { isMotionReducedAtom } from "../atoms/settingsAtoms";
import { ClockScreen } from "../features/clock/screens/ClockScreen";
import { HomeScreen } from "../features/presets/screens/HomeScreen";
import { PresetEditorScreen } from "../features/presets/screens/PresetEditorScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { LicensesScreen } from "../features/settings/screens/LicensesScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { GameSetupScreen } from "../features/setup/screens/GameSetupScreen";
import { useAppTheme } from "../theme/appTheme";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { dark } = useAppTheme();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        statusBarStyle: dark ? "light" : "dark",
        statusBarHidden: false,
        navigationBarHidden: false,
        animation: isMotionReduced ? "none" : "default",
      }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="GameSetup" component={GameSetupScreen} />
      <Stack.Screen
        name="PresetEditor"
        component={PresetEditorScreen}
        // A card that slides up. A native iOS modal would cover Paper's dialogs.
        options={{ animation: isMotionReduced ? "none" : "slide_from_bottom" }}
      />
      <Stack.Screen
        name="Clock"
        component={ClockScreen}
        options={{
          animation: isMotionReduced ? "none" : "fade",
          gestureEnabled: false,
          statusBarHidden: true,
          navigationBarHidden: true,
          autoHideHomeIndicator: true,
        }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
