import { screen } from "@testing-library/react-native";

import {
  getHalf,
  getTime,
  openSavedGame,
  startGame,
  tapAfterGuard,
  tapControl,
  tapHalf,
} from "../../test/app/clock";
import { getButton, pressButton, typeText } from "../../test/app/controls";
import { advanceTime, relaunchApp } from "../../test/app/launchApp";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../test/builders";

describe("Undo tap", () => {
  let services;

  beforeEach(async () => {
    services = await startGame({ black: buildFischer(60_000, 10_000) });
    await advanceTime(4000);
    await tapHalf("black");
    await advanceTime(3000);
    await tapControl("Pause");
  });

  test("first shows the resulting clocks and turn", async () => {
    await tapAfterGuard("Undo tap");

    expect(
      screen.getByText("It will be Black’s turn, with these clocks."),
    ).toBeOnTheScreen();
    expect(
      screen.getAllByTestId("clock-digits").map(({ props }) => props.children),
    ).toEqual(["0:56", "1:00"]);
  });

  test("saves the restored game, paused", async () => {
    await tapAfterGuard("Undo tap");

    await pressButton("Undo");

    expect(services.storage.readJson("snapshot")).toMatchObject({
      game: { state: "paused", currentColor: "black" },
      clocks: [{ remainingMs: 56_000, moves: 0 }, { remainingMs: 60_000 }],
    });
  });

  test("is disabled after a relaunch", async () => {
    await relaunchApp(services);

    await pressButton("Resume");

    expect(getButton("Undo tap")).toBeDisabled();
  });
});

describe("Adjust", () => {
  let services;

  beforeEach(async () => {
    services = await openSavedGame({
      black: buildJapanese(0, 3, 30_000),
      white: buildCanadian(0, 5, 60_000),
      blackClock: { remainingMs: 3400.5, lastAnnounced: 4 },
      whiteClock: { remainingMs: 41_234.5 },
    });
    await tapAfterGuard("Adjust");
  });

  test("keeps the milliseconds of a time that was not edited", async () => {
    typeText("Black, Time, seconds", "20");
    await pressButton("White, Stones left, Decrease");

    await pressButton("Apply");

    expect(services.storage.readJson("snapshot").clocks).toMatchObject([
      { remainingMs: 20_000, periodsLeft: 3 },
      { remainingMs: 41_234.5, stonesLeft: 4 },
    ]);
  });

  test("survives a relaunch", async () => {
    typeText("Black, Periods left", "2");
    await pressButton("Apply");

    await relaunchApp(services);
    await pressButton("Resume");

    expect(getHalf("black")).toHaveTextContent(/Byo-yomi 2\/3/);
  });

  test("with an invalid value shows an error and changes neither clock", async () => {
    const storedSnapshot = services.storage.values.snapshot;
    typeText("Black, Time, seconds", "0");
    typeText("White, Time, seconds", "10");

    await pressButton("Apply");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Enter 1 second to 30 seconds/,
    );
    expect(services.storage.values.snapshot).toBe(storedSnapshot);
  });

  test("is dropped by Cancel", async () => {
    typeText("Black, Time, seconds", "20");

    await pressButton("Cancel");

    expect(getTime("black")).toBe("3.5");
  });

  test("makes the cues follow the new time", async () => {
    typeText("Black, Time, seconds", "4");
    await pressButton("Apply");

    await tapAfterGuard("Tap to resume");
    await advanceTime(1000);

    expect(services.getCalls("speakText")).toMatchObject([
      { argument: "four" },
      { argument: "three" },
    ]);
  });
});

describe("End game", () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await openSavedGame({
      black: buildAbsolute(60_000),
      white: buildAbsolute(90_000),
      tournamentLock: true,
    }));
    await tapAfterGuard("End game");
    await pressButton("End game");
  });

  test("shows Game over with both clocks", () => {
    expect(screen.getByTestId("result-half-black")).toHaveTextContent(
      /Game over1:00 left/,
    );
    expect(screen.getByTestId("result-half-white")).toHaveTextContent(
      /Game over1:30 left/,
    );
  });

  test("deletes the snapshot", () => {
    expect(storage.values.snapshot).toBeUndefined();
  });

  test("unlocks Settings", async () => {
    await tapAfterGuard("Home");

    await pressButton("Settings");

    expect(screen.getByRole("radio", { name: "Slate" })).toBeEnabled();
  });
});
