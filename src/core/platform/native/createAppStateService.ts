import { AppState, Platform } from "react-native";

import type { AppStateService } from "../types";

export function createAppStateService(): AppStateService {
  return {
    addForegroundListener(listener) {
      const subscriptions = [
        AppState.addEventListener("change", (state) =>
          listener(state === "active"),
        ),
      ];
      // Android stays "active" under the notification shade. iOS has no focus events.
      if (Platform.OS === "android") {
        subscriptions.push(
          AppState.addEventListener("blur", () => listener(false)),
          AppState.addEventListener("focus", () => listener(true)),
        );
      }
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
