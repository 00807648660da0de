import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParamList = {
  Home: undefined;
  /** With no `presetId` the editor creates a preset. `isCopy` starts a new one from `presetId`. */
  PresetEditor: { presetId?: string; isCopy?: boolean };
  GameSetup: { presetId: string };
  Clock: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
