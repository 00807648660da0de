import { screen, within } from "@testing-library/react-native";

import { version } from "../../package.json";
import {
  openClock,
  startGame,
  tapAfterGuard,
  tapControl,
} from "../../test/app/clock";
import {
  chooseOption,
  dismissDialog,
  getPresetRow,
  pressButton,
  toggleSwitch,
} from "../../test/app/controls";
import {
  launchApp,
  relaunchApp,
  setForeground,
} from "../../test/app/launchApp";
import { buildSnapshot } from "../../test/builders";

async function openSettings(launchOptions) {
  const services = await launchApp(launchOptions);
  await pressButton("Settings");
  return services;
}

test.each([
  ["Voice", { cueVoice: false }],
  ["Beep", { cueBeep: true }],
  ["Vibration", { cueHaptic: false }],
  ["Turn click", { turnClick: false }],
  ["Announce periods", { announcePeriods: false }],
  ["High contrast", { highContrast: true }],
])("the %s switch is stored", async (name, expected) => {
  const { storage } = await openSettings();

  await toggleSwitch(name);

  expect(storage.readJson("settings")).toMatchObject(expected);
});

test.each([
  ["Theme", "Washi", { theme: "washi" }],
  ["Voice language", "한국어", { voiceLang: "ko" }],
  ["Count direction", "Up", { countDirection: "up" }],
  ["Reduce motion", "On", { reduceMotion: "on" }],
])("%s %s is stored", async (groupName, name, expected) => {
  const { storage } = await openSettings();

  await chooseOption(groupName, name);

  expect(storage.readJson("settings")).toMatchObject(expected);
});

test("a theme chosen from the ready Clock applies at once", async () => {
  await openClock();
  await tapControl("Settings");

  await chooseOption("Theme", "Tournament");
  await pressButton("Back");

  expect(screen.getByTestId("clock-screen")).toHaveStyle({
    backgroundColor: "#000000",
  });
});

describe("Tournament Lock", () => {
  test("disables the theme in a paused game (acceptance check 11)", async () => {
    await startGame({ tournamentLock: true });
    await tapControl("Pause");
    await tapAfterGuard("Settings");

    await chooseOption("Theme", "Slate");

    expect(screen.getByText("Locked during match")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Slate" })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Kaya" })).toBeChecked();
  });

  test("leaves only Back, Test and About enabled, also after a relaunch", async () => {
    await launchApp({
      stored: { snapshot: buildSnapshot({ tournamentLock: true }) },
    });
    await dismissDialog();

    await pressButton("Settings");

    const enabledControls = screen.getAllByRole(/^(button|radio|switch)$/, {
      disabled: false,
    });
    const labels = enabledControls.map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(["Back", "Test", "About"]);
  });
});

describe("the interface language", () => {
  test.each([
    ["ja", "韓国 40秒", "黒: 40秒3回"],
    ["ko", "한국 40초", "흑: 40초 3회"],
    ["zh", "韩国 40秒", "黑: 40秒3次"],
    ["fr", "Korea 40s", "B: 3×40s"],
  ])("follows a device in %s", async (languageCode, name, summary) => {
    await launchApp({ device: { languageCodes: [languageCode] } });

    expect(within(getPresetRow(name)).getByText(summary)).toBeOnTheScreen();
  });

  test("follows a change of the device language", async () => {
    const services = await launchApp();
    services.device.languageCodes = ["zh"];

    await setForeground(services, true);

    expect(screen.getByText("内置")).toBeOnTheScreen();
  });

  test("has an override that survives a relaunch", async () => {
    const services = await openSettings();

    await chooseOption("App language", "日本語");
    expect(screen.getByText("設定")).toBeOnTheScreen();
    await relaunchApp(services);

    expect(screen.getByText("標準")).toBeOnTheScreen();
  });
});

describe("About", () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton("About");
  });

  test("shows the version and the privacy statement", () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText("Nothing leaves this device")).toBeOnTheScreen();
  });

  test("leads to the text of each license", async () => {
    await pressButton("Licenses");

    await pressButton(/Barlow/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
