import { screen } from "@testing-library/react-native";

import {
  getHalf,
  getTime,
  longPress,
  openSavedGame,
  startGame,
  tapAfterGuard,
  tapControl,
  tapHalf,
} from "../../test/app/clock";
import {
  dismissDialog,
  openPreset,
  pressButton,
} from "../../test/app/controls";
import {
  advanceTime,
  launchApp,
  relaunchApp,
  setForeground,
} from "../../test/app/launchApp";
import {
  buildAbsolute,
  buildJapanese,
  buildSnapshot,
} from "../../test/builders";

const ONE_MINUTE = { black: buildAbsolute(60_000) };

function launchWithSavedGame() {
  return launchApp({ stored: { snapshot: buildSnapshot(ONE_MINUTE) } });
}

describe("the background", () => {
  test("pauses the game until a tap (acceptance check 8)", async () => {
    const services = await startGame(ONE_MINUTE);
    await advanceTime(2000);

    await setForeground(services, false);
    await advanceTime(30_000);
    await setForeground(services, true);
    await advanceTime(5000);
    expect(getTime("black")).toBe("0:58");

    await tapControl("Tap to resume");
    await advanceTime(1000);
    expect(getTime("black")).toBe("0:57");
  });

  test("writes the snapshot inside the event handler", async () => {
    const services = await startGame(ONE_MINUTE);
    await advanceTime(2345);

    const settled = setForeground(services, false);

    expect(services.storage.readJson("snapshot").clocks[0].remainingMs).toBe(
      57_655,
    );
    await settled;
  });
});

describe("a relaunch", () => {
  test("offers to resume both clocks (acceptance check 9)", async () => {
    const services = await startGame(ONE_MINUTE);
    await advanceTime(3000);
    await tapHalf("black");

    await relaunchApp(services);
    expect(screen.getByText("Resume last game?")).toBeOnTheScreen();
    await pressButton("Resume");

    expect(getHalf("black")).toHaveAccessibleName(
      "Black, 57 seconds, main time, paused",
    );
    expect(getHalf("white")).toHaveAccessibleName(
      "White, 1 minute, main time, paused, your turn",
    );
  });

  test("restores the period and its remaining time", async () => {
    const services = await startGame({ black: buildJapanese(0, 3, 30_000) });
    await advanceTime(47_700);
    await tapControl("Pause");

    await relaunchApp(services);
    await pressButton("Resume");
    await tapAfterGuard("Tap to resume");
    await advanceTime(2400);

    expect(getHalf("black")).toHaveTextContent(/9\.9Byo-yomi 2\/3/);
  });

  test("after a crash has lost less than 5 s", async () => {
    const services = await startGame(ONE_MINUTE);
    await advanceTime(14_900);

    await relaunchApp(services);
    await pressButton("Resume");

    expect(getTime("black")).toBe("0:50");
  });

  test("after a crash keeps a used 5 s period", async () => {
    const { storage } = await startGame({ black: buildJapanese(0, 3, 5000) });

    await advanceTime(5000);

    expect(storage.readJson("snapshot").clocks[0].periodsLeft).toBe(2);
  });
});

describe("the snapshot", () => {
  test("is written once per 5 s while running", async () => {
    const { storage } = await startGame(ONE_MINUTE);
    const initialCallCount = storage.callCount;

    await advanceTime(20_000);

    expect(storage.callCount - initialCallCount).toBe(4);
  });

  test("is deleted when the game finishes", async () => {
    const { storage } = await startGame({ black: buildAbsolute(1000) });

    await advanceTime(1000);

    expect(storage.values.snapshot).toBeUndefined();
  });

  test("is deleted by Reset", async () => {
    const { storage } = await openSavedGame();

    await longPress("Reset", 1500);

    expect(storage.values.snapshot).toBeUndefined();
  });
});

describe("the Resume prompt", () => {
  test("shows the preset, the times and when the game was saved", async () => {
    await launchWithSavedGame();

    expect(
      screen.getByText(/^Club · 19×19\sSaved Jan 1\d, \d+:\d\d\s[AP]M$/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText("1:00")).toHaveLength(2);
  });

  test("Discard deletes the game", async () => {
    const { storage } = await launchWithSavedGame();

    await pressButton("Discard");

    expect(storage.values.snapshot).toBeUndefined();
    expect(screen.queryByText("Resume last game")).toBeNull();
  });

  test("leaves the banner when it is dismissed", async () => {
    await launchWithSavedGame();
    await dismissDialog();

    await pressButton(/^Resume last game/);

    expect(screen.getByText("Tap to resume")).toBeOnTheScreen();
  });
});

describe("with a saved game on Home", () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchWithSavedGame());
    await dismissDialog();
  });

  test("the banner's Discard asks first", async () => {
    await pressButton("Discard saved game");
    expect(storage.values.snapshot).toBeDefined();

    await pressButton("Discard");

    expect(storage.values.snapshot).toBeUndefined();
  });

  test("Start asks before it replaces the game", async () => {
    await openPreset("Korea 40s");
    await pressButton("Start");
    expect(storage.values.snapshot).toBeDefined();

    await pressButton("Start new game");

    expect(storage.values.snapshot).toBeUndefined();
    expect(getTime("black")).toBe("0:40");
  });
});
