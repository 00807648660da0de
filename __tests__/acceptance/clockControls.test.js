import { act, screen, within } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import {
  getHalf,
  getTime,
  longPress,
  openClock,
  startGame,
  tapAfterGuard,
  tapControl,
  tapHalf,
} from "../../test/app/clock";
import { pressButton } from "../../test/app/controls";
import {
  advanceTime,
  flushPromises,
  setForeground,
} from "../../test/app/launchApp";
import { buildAbsolute } from "../../test/builders";
import { TOUCH_GUARD_MS } from "../../test/constants";

const ONE_MINUTE = { black: buildAbsolute(60_000) };

describe("Resign", () => {
  test("a press of 0.5 s does nothing (acceptance check 10)", async () => {
    await startGame();

    await longPress("Resign", 500);

    expect(screen.queryByText("Who resigns?")).toBeNull();
    expect(screen.getByText("YOUR TURN")).toBeOnTheScreen();
  });

  test("a press of 1.5 s and a color end the game (acceptance check 10)", async () => {
    await startGame();

    await longPress("Resign", 1500);
    await tapAfterGuard("Black resigns");

    expect(screen.getByText("White wins by resignation")).toBeOnTheScreen();
  });

  test("Cancel leaves the game paused", async () => {
    await startGame();
    await longPress("Resign", 1500);

    await tapAfterGuard("Cancel");

    expect(screen.getByText("Tap to resume")).toBeOnTheScreen();
  });

  test("the choice ignores touches for its first 300 ms", async () => {
    await startGame();
    await longPress("Resign", 1500);
    await advanceTime(TOUCH_GUARD_MS - 1);

    await tapControl("Black resigns");
    await tapControl("Cancel");

    expect(screen.getByText("Who resigns?")).toBeOnTheScreen();
  });

  test("a finger that is already on Resume cannot resume behind the choice", async () => {
    const { storage } = await startGame();
    await tapControl("Pause");
    await advanceTime(TOUCH_GUARD_MS);
    const resume = createGestureController("Tap to resume");
    act(() => resume.begin());
    await longPress("Resign", 1500);

    act(() => resume.activate());

    expect(storage.readJson("snapshot").game.state).toBe("paused");
  });

  test("a loss on time cancels the long press", async () => {
    await startGame({ black: buildAbsolute(1000) });
    act(() => createGestureController("Resign").begin());

    await advanceTime(1500);

    expect(screen.getByText("White wins on time")).toBeOnTheScreen();
    expect(screen.queryByText("Keep holding")).toBeNull();
  });
});

describe("Reset", () => {
  test("the clock runs on through a press of 0.5 s", async () => {
    const { storage } = await startGame(ONE_MINUTE);

    await longPress("Reset", 500);
    await tapHalf("black");

    expect(storage.readJson("snapshot").clocks[0].remainingMs).toBe(59_500);
  });

  test("a press that completes behind a dialog does nothing", async () => {
    await startGame();
    const reset = createGestureController("Reset");
    act(() => reset.begin());
    await longPress("Resign", 1500);

    act(() => reset.activate());

    expect(screen.getByText("Who resigns?")).toBeOnTheScreen();
  });

  test("a press of 1.5 s restores the starting clocks", async () => {
    await startGame(ONE_MINUTE);

    await longPress("Reset", 1500);

    expect(getTime("black")).toBe("1:00");
    expect(screen.getByText("TAP TO START")).toBeOnTheScreen();
  });
});

describe("Pause", () => {
  test("no time passes, and a tap on a half does not resume", async () => {
    await startGame(ONE_MINUTE);
    await advanceTime(1000);
    await tapControl("Pause");

    await tapHalf("black");
    await advanceTime(30_000);

    expect(getTime("black")).toBe("0:59");
    expect(within(getHalf("white")).getByText("Paused")).toBeOnTheScreen();
  });

  test("Tap to resume continues the same player's clock", async () => {
    await startGame(ONE_MINUTE);
    await tapControl("Pause");

    await tapAfterGuard("Tap to resume");
    await advanceTime(2000);

    expect(getTime("black")).toBe("0:58");
  });

  test("a double tap on Pause does not resume", async () => {
    await startGame();
    await tapControl("Pause");
    await advanceTime(TOUCH_GUARD_MS - 1);

    await tapControl("Tap to resume");

    expect(screen.getByText("Tap to resume")).toBeOnTheScreen();
  });

  test("a double tap on Tap to resume does not pause", async () => {
    await startGame();
    await tapControl("Pause");
    await tapAfterGuard("Tap to resume");

    await tapControl("Pause");

    expect(screen.getByText("YOUR TURN")).toBeOnTheScreen();
  });

  test("a double tap on a dialog's button does not resume", async () => {
    await startGame();
    await tapControl("Pause");
    await tapAfterGuard("End game");
    await pressButton("Cancel");

    await tapControl("Tap to resume");

    expect(screen.getByText("Tap to resume")).toBeOnTheScreen();
  });

  test("a game cannot resume behind Settings", async () => {
    const { storage } = await startGame();
    await tapControl("Pause");
    await tapAfterGuard("Settings");

    await tapControl("Tap to resume");

    expect(storage.readJson("snapshot").game.state).toBe("paused");
  });
});

describe("the result", () => {
  async function loseOnTime() {
    const services = await startGame({ black: buildAbsolute(1000) });
    const { gameId } = services.storage.readJson("snapshot");
    await advanceTime(1000);
    return { ...services, gameId };
  }

  test("New game repeats the setup under a new id", async () => {
    const { storage, gameId } = await loseOnTime();

    await tapAfterGuard("New game");
    await tapHalf("black");

    expect(getTime("black")).toBe("1.0");
    expect(storage.readJson("snapshot").gameId).not.toBe(gameId);
  });

  test("the buttons ignore touches for their first 300 ms", async () => {
    await loseOnTime();

    await tapControl("New game");

    expect(screen.getByText("White wins on time")).toBeOnTheScreen();
  });

  test("Home has no game to resume", async () => {
    await loseOnTime();

    await tapAfterGuard("Home");

    expect(screen.getByText("Built-in")).toBeOnTheScreen();
    expect(screen.queryByText("Resume last game")).toBeNull();
  });
});

describe("the back button", () => {
  let backListeners;

  beforeEach(() => {
    backListeners = new Set();
    jest
      .spyOn(BackHandler, "addEventListener")
      .mockImplementation((_event, listener) => {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
      });
  });

  async function pressBack() {
    act(() => {
      [...backListeners].reverse().some((listener) => listener());
    });
    await flushPromises();
  }

  test("pauses a running game", async () => {
    await startGame();

    await pressBack();

    expect(screen.getByText("Tap to resume")).toBeOnTheScreen();
  });

  test("goes Home from a paused game", async () => {
    await startGame();
    await pressBack();

    await pressBack();

    expect(screen.getByText("Resume last game")).toBeOnTheScreen();
  });
});

describe("keep-awake", () => {
  test("is on only while the Clock is open", async () => {
    const { device } = await openClock();
    expect(device.isKeptAwake).toBe(true);

    await tapControl("Home");

    expect(device.isKeptAwake).toBe(false);
  });

  test("is applied again on return to the foreground", async () => {
    const services = await openClock();
    services.device.isKeptAwake = false;

    await setForeground(services, true);

    expect(services.device.isKeptAwake).toBe(true);
  });
});
