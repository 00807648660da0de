import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import {
  appLanguageAtom,
  isMotionReducedAtom,
  settingsAtom,
} from "../atoms/settingsAtoms";
import { AppIcon } from "../components/AppIcon";
import { createI18n } from "../core/i18n/createI18n";
import { createAppTheme } from "../theme/appTheme";

const PAPER_SETTINGS = { icon: AppIcon };

interface ProvidersProps {
  children: ReactNode;
}

export function Providers({ children }: ProvidersProps) {
  const settings = useAtomValue(settingsAtom);
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const language = useAtomValue(appLanguageAtom);
  const { fontScale } = useWindowDimensions();
  const [i18n] = useState(() => createI18n(language));
  const paletteName = settings.highContrast ? "highContrast" : settings.theme;
  const theme = useMemo(
    () => createAppTheme({ paletteName, fontScale, isMotionReduced }),
    [paletteName, fontScale, isMotionReduced],
  );

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            {/* PaperProvider resets the theme's animation scale, which reduced motion sets to 0. */}
            <ThemeProvider theme={theme}>{children}</ThemeProvider>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
