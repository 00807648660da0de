import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import {
  getHalf,
  longPress,
  openClock,
  openSavedGame,
  startGame,
  tapAfterGuard,
  tapControl,
} from "../../test/app/clock";
import {
  getButton,
  getHomeRows,
  openPreset,
  pressButton,
  typeText,
} from "../../test/app/controls";
import {
  advanceTime,
  flushPromises,
  launchApp,
} from "../../test/app/launchApp";
import { buildAbsolute, buildPreset } from "../../test/builders";

/** A screen reader's double tap on a gesture-driven button, as each platform delivers it. */
async function activateButton(name) {
  if (Platform.OS === "ios") {
    fireEvent(getButton(name), "accessibilityTap");
    await flushPromises();
  } else {
    await performAction(name, "activate");
  }
}

async function performAction(name, actionName) {
  const button = getButton(name);
  expect(button.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(button, "accessibilityAction", { nativeEvent: { actionName } });
  await flushPromises();
}

/** Each control on the screen as "role: label", with its state. */
function describeControls() {
  return screen.getAllByRole(/^(button|radio|switch)$/).map(({ props }) => {
    const role = props.role ?? props.accessibilityRole;
    const label = props["aria-label"] ?? props.accessibilityLabel;
    const isChecked = props.accessibilityState?.checked;
    const isDisabled =
      props["aria-disabled"] ?? props.accessibilityState?.disabled;
    return `${role}: ${label}${isChecked ? " (checked)" : ""}${isDisabled ? " (disabled)" : ""}`;
  });
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
});

test("a screen-reader user can create a preset, reorder it, play, pause, reset and resign", async () => {
  await launchApp();
  await pressButton("New custom");
  typeText("Name", "Teach");
  await pressButton("Save");
  await pressButton("Add Korea 40s to favorites");
  await pressButton("Add Teach to favorites");
  await performAction(/^Teach,/, "moveUp");
  expect(getHomeRows().slice(1, 3)).toEqual(["Teach", "Korea 40s"]);

  await pressButton(/^Teach,/);
  await pressButton("Start");
  await activateButton("Black, 10 minutes, main time, tap to start");
  await advanceTime(2000);
  await activateButton("Black, 9 minutes 58 seconds, main time, your turn");
  await activateButton("Pause");
  await activateButton("Tap to resume");
  await activateButton("Reset");
  await pressButton("Reset");
  await activateButton("Black, 10 minutes, main time, tap to start");
  await activateButton("Resign");
  await activateButton("White resigns");

  expect(screen.getByText("Black wins by resignation")).toBeOnTheScreen();
});

describe("roles, labels and states", () => {
  test("of Home", async () => {
    await launchApp();

    expect(describeControls()).toEqual(
      expect.arrayContaining([
        "button: Settings",
        "button: Korea 40s, Black 3×40s, White same, 19×19",
        "button: Add Korea 40s to favorites",
        "button: Create",
        "button: New custom",
      ]),
    );
  });

  test("of Game Setup", async () => {
    await launchApp();
    await openPreset("Korea 40s");

    expect(describeControls()).toEqual([
      "button: Back",
      "button: Edit preset",
      "button: 9×9, Board size",
      "button: 13×13, Board size",
      "button: 19×19, Board size (checked)",
      "button: Black, First to move (checked)",
      "button: White, First to move",
      "switch: Tournament Lock",
      "button: Start",
    ]);
  });

  test("of the Preset Editor", async () => {
    await launchApp();
    await pressButton("Create");

    expect(describeControls()).toEqual([
      "button: Close",
      "button: Save",
      "button: 9×9, Board size",
      "button: 13×13, Board size",
      "button: 19×19, Board size (checked)",
      "switch: Same for both (checked)",
      "radio: Japanese (checked)",
      "radio: Canadian",
      "radio: Fischer",
      "radio: Absolute",
      "button: Black and White, Periods, Decrease",
      "button: Black and White, Periods, Increase",
    ]);
  });

  test("of the ready Clock", async () => {
    await openClock();

    expect(describeControls()).toEqual([
      "button: White, 10 minutes, main time, Black starts",
      "button: Home",
      "button: Settings",
      "button: Black, 10 minutes, main time, tap to start",
    ]);
  });

  test("of the paused Clock", async () => {
    await openSavedGame();

    expect(describeControls()).toEqual([
      "button: White, 10 minutes, main time, paused",
      "button: Undo tap (disabled)",
      "button: Adjust",
      "button: End game",
      "button: Reset",
      "button: Tap to resume",
      "button: Resign",
      "button: Home",
      "button: Settings",
      "button: Black, 10 minutes, main time, paused, your turn",
    ]);
  });

  test("of the checked settings", async () => {
    await launchApp();
    await pressButton("Settings");

    expect(
      describeControls().filter((control) => control.endsWith("(checked)")),
    ).toEqual([
      "radio: Kaya (checked)",
      "radio: English (checked)",
      "switch: Voice (checked)",
      "switch: Vibration (checked)",
      "switch: Turn click (checked)",
      "switch: Announce periods (checked)",
      "button: Down, Count direction (checked)",
      "button: System, Reduce motion (checked)",
      "radio: System (checked)",
    ]);
  });
});

test("a favorite offers only the moves that are possible", async () => {
  const presets = ["A", "B"].map((name, favoriteOrder) =>
    buildPreset({ name, favoriteOrder }),
  );

  await launchApp({ stored: { presets } });

  expect(getButton(/^A,/).props.accessibilityActions).toEqual([
    { name: "moveDown", label: "Move down" },
  ]);
  expect(getButton(/^B,/).props.accessibilityActions).toEqual([
    { name: "moveUp", label: "Move up" },
  ]);
});

test("a dialog closes the keyboard", async () => {
  await launchApp();
  await pressButton("Create");
  typeText("Name", "Teach");
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await pressButton("Close");

  expect(dismiss).toHaveBeenCalled();
});

test("a dialog takes the focus and hides the screen behind it", async () => {
  await openSavedGame();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await tapAfterGuard("End game");
  await advanceTime(300);

  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([
    [expect.anything(), "focus"],
  ]);
  expect(screen.queryByTestId("clock-screen")).toBeNull();
});

describe("announcements", () => {
  const getAnnouncements = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
      ([text]) => text,
    );

  test("include a pause", async () => {
    await startGame();

    await tapControl("Pause");

    expect(getAnnouncements()).toEqual(["Paused"]);
  });

  test("include the result, and nothing while the clock runs", async () => {
    await startGame({ black: buildAbsolute(3000) });

    await advanceTime(3000);

    expect(getAnnouncements()).toEqual(["White wins on time"]);
  });

  test("include an input error", async () => {
    await launchApp();
    await pressButton("Create");

    await pressButton("Save");

    expect(getAnnouncements()).toEqual(["Enter a name"]);
  });
});

describe("motion", () => {
  describe.each([
    ["system", false, false],
    ["system", true, true],
    ["on", false, true],
    ["off", true, false],
  ])(
    "with the setting %s and the system's switch %s",
    (reduceMotion, isSystemReduced, isReduced) => {
      beforeEach(async () => {
        AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(
          isSystemReduced,
        );
        await startGame({
          black: buildAbsolute(11_000),
          settings: { reduceMotion },
        });
      });

      test(`a long press has ${isReduced ? "no" : "a"} ring`, () => {
        act(() => createGestureController("Reset").begin());

        expect(screen.getByText("Keep holding")).toBeOnTheScreen();
        expect(screen.queryByTestId("progress-ring") === null).toBe(isReduced);
      });

      test(`a cue has ${isReduced ? "no" : "a"} pulse`, async () => {
        await advanceTime(1000);

        expect(
          within(getHalf("black")).queryByTestId("cue-pulse") === null,
        ).toBe(isReduced);
      });
    },
  );

  test("a long press still takes 1.5 s when motion is reduced", async () => {
    await startGame({ settings: { reduceMotion: "on" } });

    await longPress("Reset", 1400);

    expect(screen.getByText("YOUR TURN")).toBeOnTheScreen();
  });
});
