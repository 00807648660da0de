import { Profiler } from "react";

import * as clockText from "../../src/core/clock/clockText";
import {
  stallThread,
  startGame,
  tapControl,
  tapHalf,
} from "../../test/app/clock";
import { advanceTime, launchApp } from "../../test/app/launchApp";
import { buildAbsolute } from "../../test/builders";

const SETTLE_MS = 2000;

const onCommit = jest.fn();

const renderOptions = {
  wrapper: ({ children }) => (
    <Profiler id="app" onRender={onCommit}>
      {children}
    </Profiler>
  ),
};

/** Advances in separate acts, which would otherwise batch all the renders into one. */
async function countCommits(durationMs) {
  onCommit.mockClear();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    await advanceTime(50);
  }
  return onCommit.mock.calls.length;
}

test.each([
  ["once a second above 10 s", 60_000, 5],
  ["once a tenth below 10 s", 9000, 50],
])(
  "a running clock renders %s",
  async (_title, mainMs, expectedCommitCount) => {
    await startGame({ black: buildAbsolute(mainMs), renderOptions });
    await advanceTime(SETTLE_MS);

    expect(await countCommits(5000)).toBe(expectedCommitCount);
  },
);

test("only the active half renders", async () => {
  await startGame();
  const formatSpokenClock = jest.spyOn(clockText, "formatSpokenClock");

  await countCommits(2000);

  expect(formatSpokenClock.mock.calls.map(([clock]) => clock.color)).toEqual([
    "black",
    "black",
  ]);
  formatSpokenClock.mockRestore();
});

test("Home does not render a game that is paused above it", async () => {
  await startGame();
  const formatGameTitle = jest.spyOn(clockText, "formatGameTitle");

  await tapControl("Pause");

  expect(formatGameTitle).not.toHaveBeenCalled();
  formatGameTitle.mockRestore();
});

test("a paused game has no timer", async () => {
  await startGame();
  await tapControl("Pause");

  await advanceTime(SETTLE_MS);

  expect(jest.getTimerCount()).toBe(0);
});

test("an idle Home has no timer", async () => {
  await launchApp();

  await advanceTime(SETTLE_MS);

  expect(jest.getTimerCount()).toBe(0);
});

test("in 250 moves each player loses exactly the time between the touches", async () => {
  const { storage } = await startGame({ black: buildAbsolute(3_600_000) });
  const usedMs = { black: 0, white: 0 };

  for (let moveIndex = 0; moveIndex < 250; moveIndex++) {
    const color = moveIndex % 2 === 0 ? "black" : "white";
    const startMs = performance.now();
    await advanceTime(150 + ((moveIndex * 37) % 300));
    stallThread(0.37);
    usedMs[color] += performance.now() - startMs;
    await tapHalf(color);
  }

  for (const { color, remainingMs, moves } of storage.readJson("snapshot")
    .clocks) {
    expect(moves).toBe(125);
    expect(3_600_000 - remainingMs).toBeCloseTo(usedMs[color], 3);
  }
});
