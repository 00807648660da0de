import { formatCueText } from "../../../src/core/cues/cueText";

test.each([
  ["en", "ten, 3 periods left"],
  ["ja", "じゅう、残り3回です"],
  ["ko", "십, 3회 남았습니다"],
  ["zh", "十，还剩3次"],
])("in %s the number precedes the phrase", (language, expected) => {
  const cue = {
    isLoss: false,
    number: { remainingSeconds: 10, type: "countdown", value: 10 },
    phrase: { type: "periodsLeft", count: 3 },
  };

  expect(formatCueText(cue, language)).toBe(expected);
});
