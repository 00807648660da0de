import { useCallback } from "react";

import { Screen } from "../../../components/Screen";
import type { Preset } from "../../../models/Preset";
import type { ScreenProps } from "../../../navigation/types";
import { HomeFooter } from "../components/home/HomeFooter";
import { HomeHeader } from "../components/home/HomeHeader";
import { HomeNotices } from "../components/home/HomeNotices";
import { PresetList } from "../components/home/PresetList";
import { ResumePrompt } from "../components/home/ResumePrompt";

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const openClock = () => navigation.navigate("Clock");
  const openEditor = () => navigation.navigate("PresetEditor", {});
  // Stable, so that the memoized rows do not render again.
  const openSetup = useCallback(
    (preset: Preset) =>
      navigation.navigate("GameSetup", { presetId: preset.id }),
    [navigation],
  );

  return (
    <Screen>
      <HomeHeader onOpenSettings={() => navigation.navigate("Settings")} />
      <PresetList
        header={<HomeNotices onResume={openClock} />}
        onOpen={openSetup}
        onCreate={openEditor}
      />
      <HomeFooter onCreate={openEditor} onOpen={openSetup} />
      <ResumePrompt onResume={openClock} />
    </Screen>
  );
}
