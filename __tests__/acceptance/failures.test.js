import { screen } from "@testing-library/react-native";

import * as clockTime from "../../src/core/time/clockTime";
import {
  getTime,
  openClock,
  startGame,
  tapAfterGuard,
  tapControl,
  tapHalf,
} from "../../test/app/clock";
import {
  getHomeRows,
  pressButton,
  toggleSwitch,
  typeText,
} from "../../test/app/controls";
import {
  advanceTime,
  launchApp,
  renderApp,
  setForeground,
} from "../../test/app/launchApp";
import {
  buildAbsolute,
  buildPreset,
  buildStoredValues,
} from "../../test/builders";
import { createFakeServices } from "../../test/createFakeServices";

function launchWithFailingRead(key, stored = {}) {
  const services = createFakeServices(buildStoredValues(stored));
  services.storage.failOn("getItem", key);
  return renderApp(services);
}

test("nothing renders until the stored data is read", async () => {
  const services = createFakeServices();
  services.storage.getBehavior = (_method, key) => ({
    delayMs: key === "settings" ? 500 : 0,
  });
  await renderApp(services);
  expect(screen.toJSON()).toBeNull();

  await advanceTime(500);

  expect(screen.getByText("Teban")).toBeOnTheScreen();
});

describe("a failed read", () => {
  test("of the snapshot shows a notice until it is dismissed", async () => {
    await launchWithFailingRead("snapshot");
    expect(
      screen.getByText("Saved game could not be restored"),
    ).toBeOnTheScreen();

    await pressButton("OK");

    expect(screen.queryByText("Saved game could not be restored")).toBeNull();
  });

  test("of the settings is repaired by Retry", async () => {
    const { storage } = await launchWithFailingRead("settings", {
      settings: { appLanguage: "ja" },
    });
    expect(screen.getByText("Changes will not be saved")).toBeOnTheScreen();
    storage.recover();

    await pressButton("Retry");

    expect(screen.getByText("標準")).toBeOnTheScreen();
  });

  test("of the presets loses neither the stored ones nor those created before Retry", async () => {
    const { storage } = await launchWithFailingRead("presets", {
      presets: [buildPreset({ name: "Club" })],
    });
    await pressButton("New custom");
    typeText("Name", "Club");
    await pressButton("Save");
    storage.recover();

    await pressButton("Retry");

    expect(getHomeRows().slice(-2)).toEqual(["Club 2", "Club"]);
    expect(storage.readJson("presets").customPresets).toHaveLength(2);
  });
});

describe("a failed write", () => {
  test("of a preset shows a notice until Retry succeeds", async () => {
    const { storage } = await launchApp();
    storage.failOn("setItem", "presets");
    await pressButton("Add Korea 40s to favorites");
    expect(screen.getByText("Changes could not be saved")).toBeOnTheScreen();
    storage.recover();

    await pressButton("Retry");

    expect(screen.queryByText("Changes could not be saved")).toBeNull();
    expect(storage.readJson("presets").builtInFavorites).toHaveLength(1);
  });

  test("of a setting is retried at the next app-state change", async () => {
    const services = await launchApp();
    services.storage.failOn("setItem", "settings");
    await pressButton("Settings");
    await toggleSwitch("Beep");
    expect(screen.getByText("Changes could not be saved")).toBeOnTheScreen();
    services.storage.recover();

    await setForeground(services, false);

    expect(services.storage.readJson("settings").cueBeep).toBe(true);
  });

  test("of the snapshot leaves the game playable and resumable", async () => {
    const { storage } = await openClock({ black: buildAbsolute(60_000) });
    storage.failOn("setItem", "snapshot");
    await tapHalf("black");
    await advanceTime(2000);
    await tapControl("Pause");
    await tapAfterGuard("Home");

    await pressButton(/^Resume last game/);

    expect(getTime("black")).toBe("0:58");
  });
});

describe("an unexpected error", () => {
  let services;

  beforeEach(async () => {
    services = await startGame({ black: buildAbsolute(60_000) });
    const consoleError = jest
      .spyOn(console, "error")
      .mockImplementation(() => {});
    const formatClockTime = jest
      .spyOn(clockTime, "formatClockTime")
      .mockImplementation(() => {
        throw new Error("formatClockTime failed");
      });
    await advanceTime(1000);
    formatClockTime.mockRestore();
    consoleError.mockRestore();
  });

  test("pauses and saves the game", () => {
    expect(services.storage.readJson("snapshot")).toMatchObject({
      game: { state: "paused" },
      clocks: [{ remainingMs: 59_000 }, { remainingMs: 60_000 }],
    });
  });

  test("leads back to Home, where the game can be resumed", async () => {
    await pressButton("Back to Home");

    expect(screen.getByText("Resume last game")).toBeOnTheScreen();
  });
});
