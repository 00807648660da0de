import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  createGestureController,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { buildPreset, buildSnapshot } from "../builders";
import { TOUCH_GUARD_MS } from "../constants";
import { openPreset, pressButton, toggleSwitch } from "./controls";
import { advanceTime, flushPromises, launchApp } from "./launchApp";

const TOUCH_EVENT_TYPES = { down: 1, up: 3 };

export function getHalf(color) {
  return screen.getByTestId(`clock-half-${color}`);
}

export function getTime(color) {
  return within(getHalf(color)).getByTestId("clock-digits").props.children;
}

/** Sends the event that Gesture Handler's native view sends for one finger. */
export function sendTouch(color, type, { absoluteY = 0 } = {}) {
  const detector = screen.root.findAll(
    (node) =>
      node.props.handlerTags &&
      within(node).queryByTestId(`clock-half-${color}`),
  )[0];
  const touch = { id: 0, x: 0, y: 0, absoluteX: 0, absoluteY };
  fireEvent(detector, "gestureHandlerTouchEvent", {
    nativeEvent: {
      handlerTag: detector.props.handlerTags[0],
      state: State.BEGAN,
      eventType: TOUCH_EVENT_TYPES[type],
      numberOfTouches: type === "down" ? 1 : 0,
      allTouches: [touch],
      changedTouches: [touch],
    },
  });
}

export async function tapHalf(color) {
  sendTouch(color, "down");
  await flushPromises();
}

export async function tapControl(label) {
  const gesture = createGestureController(label);
  act(() => gesture.begin());
  act(() => {
    gesture.activate();
    gesture.end();
  });
  await flushPromises();
}

export async function tapAfterGuard(label) {
  await advanceTime(TOUCH_GUARD_MS);
  await tapControl(label);
}

/** Acts as the native recognizer, which activates once the gesture's own minimum has passed. */
export async function longPress(label, durationMs) {
  const gesture = createGestureController(label);
  const { minDurationMs } = getByGestureTestId(label).config;
  act(() => gesture.begin());
  await advanceTime(Math.min(durationMs, minDurationMs));
  act(() => {
    if (durationMs < minDurationMs) {
      gesture.fail();
    } else {
      gesture.activate();
      gesture.end();
    }
  });
  await flushPromises();
}

/** Launches the app and opens a ready game under the time controls `black` and `white`. */
export async function openClock({
  black,
  white,
  settings,
  tournamentLock,
  ...launchOptions
} = {}) {
  const preset = buildPreset({ black, white });
  const services = await launchApp({
    stored: { presets: [preset], settings },
    ...launchOptions,
  });
  await openPreset(preset.name);
  if (tournamentLock) {
    await toggleSwitch("Tournament Lock");
  }
  await pressButton("Start");
  return services;
}

/** Like `openClock`, and Black's clock is running. */
export async function startGame(options) {
  const services = await openClock(options);
  await tapHalf("black");
  return services;
}

/** Launches the app and opens the paused game that `buildSnapshot(snapshotOptions)` describes. */
export async function openSavedGame(snapshotOptions) {
  const services = await launchApp({
    stored: { snapshot: buildSnapshot(snapshotOptions) },
  });
  await pressButton("Resume");
  return services;
}

/**
 * Makes `durationMs` pass without any timer firing, as when the JavaScript thread is blocked.
 * The offset stays for later tests, which is harmless: the timestamp's origin is arbitrary.
 */
export function stallThread(durationMs) {
  const previousPerformance = performance;
  globalThis.performance = {
    now: () => previousPerformance.now() + durationMs,
  };
}
