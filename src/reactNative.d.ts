import type { View } from "react-native";

declare module "react-native" {
  interface ScrollView {
    /** Implemented by ScrollView, but missing from its type definitions. */
    getInnerViewRef(): View;
  }
}
