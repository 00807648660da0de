import { screen, within } from "@testing-library/react-native";

import {
  getHalf,
  getTime,
  openClock,
  startGame,
  tapHalf,
} from "../../test/app/clock";
import { advanceTime } from "../../test/app/launchApp";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../test/builders";

describe("Japanese byo-yomi", () => {
  test("a move within the period resets it (acceptance check 4)", async () => {
    await startGame({ black: buildJapanese(0, 3, 10_000) });
    await advanceTime(6000);
    expect(getTime("black")).toBe("4.0");

    await tapHalf("black");

    expect(getTime("black")).toBe("10.0");
    expect(
      within(getHalf("black")).getByText("Byo-yomi 3/3"),
    ).toBeOnTheScreen();
  });

  test("the end of the last period loses on time (acceptance check 5)", async () => {
    await startGame({ black: buildJapanese(0, 3, 10_000) });
    await advanceTime(29_900);
    expect(getTime("black")).toBe("0.1");

    await advanceTime(100);

    expect(screen.getByText("White wins on time")).toBeOnTheScreen();
  });

  test("the last period is named on the half", async () => {
    await startGame({ black: buildJapanese(0, 2, 30_000) });

    await advanceTime(30_000);

    expect(within(getHalf("black")).getByText("Last period")).toBeOnTheScreen();
  });
});

test("five Canadian stones within the period reset the block (acceptance check 6)", async () => {
  await startGame({ black: buildCanadian(0, 5, 60_000) });
  for (let moveCount = 1; moveCount < 5; moveCount++) {
    await advanceTime(1000);
    await tapHalf("black");
    await advanceTime(200);
    await tapHalf("white");
  }
  expect(
    within(getHalf("black")).getByText("Canadian 1 stone left"),
  ).toBeOnTheScreen();
  await advanceTime(1000);

  await tapHalf("black");

  expect(getTime("black")).toBe("1:00");
  expect(
    within(getHalf("black")).getByText("Canadian 5 stones left"),
  ).toBeOnTheScreen();
});

test("the Fischer increment stops at the cap (acceptance check 7)", async () => {
  await startGame({ black: buildFischer(60_000, 10_000, 60_000) });
  await advanceTime(150);

  await tapHalf("black");

  expect(getTime("black")).toBe("1:00");
  expect(within(getHalf("white")).getByText("YOUR TURN")).toBeOnTheScreen();
});

test("White loses when an Absolute clock expires without input", async () => {
  await startGame({ black: buildAbsolute(60_000), white: buildAbsolute(2000) });
  await advanceTime(1000);
  await tapHalf("black");

  await advanceTime(2000);

  expect(
    within(screen.getByTestId("result-half-black")).getByText(
      "Black wins on time",
    ),
  ).toBeOnTheScreen();
  expect(
    within(screen.getByTestId("result-half-white")).getByText("Out of time"),
  ).toBeOnTheScreen();
});

test("each color shows its own time system", async () => {
  await openClock({
    black: buildFischer(300_000, 5000),
    white: buildJapanese(600_000, 3, 30_000),
  });

  expect(getHalf("black")).toHaveTextContent(/5:00\+5s/);
  expect(getHalf("white")).toHaveTextContent(/10:00Mainthen 3×30s/);
});
