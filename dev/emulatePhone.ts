import { AccessibilityInfo, Dimensions, type ScaledSize } from "react-native";

/** Supplies what a phone reports and react-native-web does not. `?fontScale=2` enlarges text. */
export function emulatePhone(root: HTMLElement): void {
  const fontScale = Number(
    new URLSearchParams(location.search).get("fontScale") ?? 1,
  );
  root.style.setProperty("text-size-adjust", `${fontScale * 100}%`);

  function setPhoneMetrics(size: ScaledSize) {
    Object.assign(size, {
      width: root.clientWidth,
      height: root.clientHeight,
      fontScale,
    });
  }
  setPhoneMetrics(Dimensions.get("window"));
  Dimensions.addEventListener("change", ({ window }) =>
    setPhoneMetrics(window),
  );

  AccessibilityInfo.sendAccessibilityEvent = () => {};
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
}
