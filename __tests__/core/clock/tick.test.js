import { getTickDelayMs } from "../../../src/core/clock/tick";
import { advanceGame } from "../../../src/core/clock/transitions";
import { buildGame } from "../../../test/builders";
import { getEventTime, playGame } from "../../../test/gameSteps";

test.each([
  ["a whole tenth waits 100 ms", 0, 0, 100],
  ["a late tick shortens the next delay", 130, 130, 70],
  ["a fraction rounds up", 130.5, 130.5, 70],
  ["time since the event is subtracted", 130, 150, 50],
  ["an overdue tick is immediate", 130, 500, 0],
])("%s", (_title, eventTimestampMs, timestampMs, expectedDelayMs) => {
  const activeGame = advanceGame(playGame(), getEventTime(eventTimestampMs));

  expect(getTickDelayMs(activeGame, timestampMs)).toBe(expectedDelayMs);
});

test("a game that is not running has no tick", () => {
  expect(getTickDelayMs(buildGame(), 0)).toBeNull();
});

test("the delay follows White's clock during White's turn", () => {
  expect(getTickDelayMs(playGame({}, [1030]), 1030)).toBe(100);
});
