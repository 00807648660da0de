import { screen, within } from "@testing-library/react-native";

import {
  getHalf,
  getTime,
  openClock,
  sendTouch,
  stallThread,
  startGame,
  tapHalf,
} from "../../test/app/clock";
import { chooseOption, openPreset, pressButton } from "../../test/app/controls";
import { advanceTime, launchApp } from "../../test/app/launchApp";
import { buildAbsolute, buildJapanese } from "../../test/builders";

function expectTurn(color) {
  expect(within(getHalf(color)).getByText("YOUR TURN")).toBeOnTheScreen();
}

test("a ready game names the color that starts", async () => {
  await openClock();

  expect(within(getHalf("black")).getByText("TAP TO START")).toBeOnTheScreen();
  expect(within(getHalf("white")).getByText("Black starts")).toBeOnTheScreen();
});

test("Game Setup sets the starting color and the board size", async () => {
  await launchApp();
  await openPreset("Korea 40s");
  await chooseOption("First to move", "White");
  await chooseOption("Board size", "13×13");

  await pressButton("Start");

  expect(within(getHalf("white")).getByText("TAP TO START")).toBeOnTheScreen();
  expect(screen.getByText("13×13")).toBeOnTheScreen();
});

test("the turn switches on touch-down, and the release does nothing", async () => {
  const { storage } = await startGame({ black: buildAbsolute(60_000) });
  await advanceTime(5000);

  sendTouch("black", "down");
  await advanceTime(400);
  sendTouch("black", "up");

  expectTurn("white");
  expect(storage.readJson("snapshot").clocks[0]).toMatchObject({
    remainingMs: 55_000,
    moves: 1,
  });
});

test("a double tap on Start does not start the game", async () => {
  await openClock();
  await advanceTime(150);

  sendTouch("black", "down", { absoluteY: 800 });

  expect(screen.getByText("TAP TO START")).toBeOnTheScreen();
});

test("White can tap while Black's finger is still down", async () => {
  await startGame();
  await advanceTime(1000);
  sendTouch("black", "down");
  await advanceTime(1000);

  await tapHalf("white");

  expectTurn("black");
});

test("a tap on the inactive half neither switches nor clicks", async () => {
  const services = await startGame();
  await advanceTime(1000);
  services.calls.length = 0;

  await tapHalf("white");

  expectTurn("black");
  expect(services.calls).toEqual([]);
});

test("a tap after expiry but before the next tick loses on time", async () => {
  await startGame({ black: buildAbsolute(10_000) });
  await advanceTime(9950);
  stallThread(70);

  await tapHalf("black");

  expect(screen.getByText("White wins on time · 0 moves")).toBeOnTheScreen();
});

test("a jump of the wall clock changes neither clock", async () => {
  await startGame({ black: buildAbsolute(60_000) });

  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(1000);

  expect([getTime("black"), getTime("white")]).toEqual(["0:59", "1:00"]);
});

test("the half's label follows the clock", async () => {
  await startGame({
    black: buildAbsolute(60_000),
    white: buildJapanese(0, 3, 300_000),
  });
  await advanceTime(1000);
  await tapHalf("black");
  stallThread(348_000);

  await advanceTime(100);

  expect(getHalf("white")).toHaveAccessibleName(
    "White, 4 minutes 12 seconds, byo-yomi 2 of 3, your turn",
  );
});
