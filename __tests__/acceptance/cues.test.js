import { screen } from "@testing-library/react-native";

import {
  getTime,
  longPress,
  sendTouch,
  stallThread,
  startGame,
  tapControl,
  tapHalf,
} from "../../test/app/clock";
import { chooseOption, openPreset, pressButton } from "../../test/app/controls";
import {
  advanceTime,
  flushPromises,
  launchApp,
} from "../../test/app/launchApp";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../test/builders";

const CUE_METHODS = ["speakText", "playBeep", "playLossTone", "triggerHaptic"];

/** Runs Black's clock for `durationMs`. Returns each utterance as "seconds since the start: text". */
async function collectUtterances(options, durationMs) {
  const services = await startGame(options);
  const startMs = performance.now();
  await advanceTime(durationMs);
  return services
    .getCalls("speakText")
    .map(
      ({ argument, timestampMs }) =>
        `${(timestampMs - startMs) / 1000}: ${argument}`,
    );
}

function createCountdown(endSeconds) {
  return [
    [10, "ten"],
    [5, "five"],
    [4, "four"],
    [3, "three"],
    [2, "two"],
    [1, "one"],
  ].map(([seconds, word]) => `${endSeconds - seconds}: ${word}`);
}

describe("each utterance is requested on its second", () => {
  test.each([
    [
      "Absolute",
      buildAbsolute(12_000),
      13_000,
      [...createCountdown(12), "12: Time is up"],
    ],
    [
      "Fischer",
      buildFischer(12_000, 5000),
      13_000,
      [...createCountdown(12), "12: Time is up"],
    ],
    [
      "Canadian",
      buildCanadian(2000, 5, 15_000),
      18_000,
      ["2: Byo-yomi", ...createCountdown(17), "17: Time is up"],
    ],
    [
      "main time before byo-yomi",
      buildJapanese(15_000, 3, 30_000),
      16_000,
      ["15: Byo-yomi"],
    ],
    [
      "Japanese",
      buildJapanese(0, 2, 30_000),
      61_000,
      [
        ...createCountdown(30),
        "30: Last period",
        ...createCountdown(60),
        "60: Time is up",
      ],
    ],
  ])("in %s", async (_title, black, durationMs, expected) => {
    expect(await collectUtterances({ black }, durationMs)).toEqual(expected);
  });
});

describe.each([
  [
    "en",
    "ten five four three two one",
    "one two three four five six seven eight nine",
    "10 seconds",
    ["Byo-yomi", "2 periods left", "Last period", "Time is up"],
  ],
  [
    "ja",
    "じゅう ご よん さん に いち",
    "いち に さん よん ご ろく なな はち きゅう",
    "10秒",
    ["秒読みに入ります", "残り2回です", "最後の秒読みです", "時間切れです"],
  ],
  [
    "ko",
    "십 오 사 삼 이 일",
    "하나 둘 셋 넷 다섯 여섯 일곱 여덟 아홉",
    "10초",
    [
      "초읽기를 시작합니다",
      "2회 남았습니다",
      "마지막 초읽기입니다",
      "시간패입니다",
    ],
  ],
  [
    "zh",
    "十 五 四 三 二 一",
    "一 二 三 四 五 六 七 八 九",
    "10秒",
    ["开始读秒", "还剩两次", "最后一次读秒", "超时判负"],
  ],
])(
  "three periods of 20 s in %s",
  (voiceLang, countdown, countUp, elapsedCall, phrases) => {
    test.each([
      ["down", countdown.split(" ")],
      ["up", [elapsedCall, ...countUp.split(" ")]],
    ])("are counted %s", async (countDirection, numbers) => {
      const services = await startGame({
        black: buildJapanese(1000, 3, 20_000),
        settings: { voiceLang, countDirection },
      });

      await advanceTime(61_000);

      const [overtime, twoLeft, lastPeriod, timeout] = phrases;
      expect(
        services.getCalls("speakText").map(({ argument }) => argument),
      ).toEqual(
        [
          overtime,
          numbers,
          twoLeft,
          numbers,
          lastPeriod,
          numbers,
          timeout,
        ].flat(),
      );
    });
  },
);

test("after a stall from 5.5 s to 2.6 s only three is spoken", async () => {
  const services = await startGame({ black: buildAbsolute(7000) });
  await advanceTime(1500);

  stallThread(2800);
  await advanceTime(100);

  expect(getTime("black")).toBe("2.6");
  expect(services.getCalls("speakText")).toMatchObject([{ argument: "three" }]);
});

describe("fallbacks", () => {
  test.each([
    ["no offline voice", { voiceLanguages: [] }, ["playBeep"]],
    [
      "speech that is not initialized",
      { isSpeechInitialized: false },
      ["playBeep"],
    ],
    [
      "failing speech",
      { failingMethods: ["speakText"] },
      ["speakText", "playBeep"],
    ],
    [
      "failing speech and sound",
      { failingMethods: ["speakText", "playBeep"] },
      ["speakText", "playBeep", "triggerHaptic"],
    ],
    ["a silent ringer", { muteState: "mutedByRinger" }, ["triggerHaptic"]],
    [
      "the silent switch or volume 0",
      { muteState: "mutedBySystem" },
      ["triggerHaptic", "speakText"],
    ],
  ])("for %s", async (_title, device, expectedMethods) => {
    const services = await startGame({
      black: buildAbsolute(11_000),
      settings: { cueHaptic: false },
      device,
    });

    await advanceTime(1000);

    expect(
      services.getCalls(...CUE_METHODS).map(({ method }) => method),
    ).toEqual(expectedMethods);
  });

  test("follow a phone that is muted during a turn", async () => {
    const services = await startGame({
      black: buildAbsolute(13_000),
      settings: { cueHaptic: false },
    });

    services.device.muteState = "mutedByRinger";
    await advanceTime(3000);

    expect(services.getCalls(...CUE_METHODS)).toMatchObject([
      { method: "triggerHaptic" },
    ]);
  });

  test("never stop the clock", async () => {
    const failingMethods = [...CUE_METHODS, "playClick", "stopSpeech"];
    await startGame({ black: buildAbsolute(3000), device: { failingMethods } });

    await advanceTime(3000);

    expect(screen.getByText("White wins on time")).toBeOnTheScreen();
  });
});

describe("the turn click", () => {
  test("is requested in the same task as the touch", async () => {
    const services = await startGame();
    await advanceTime(1000);
    services.calls.length = 0;

    sendTouch("black", "down");

    expect(services.getCalls("playClick")).toHaveLength(1);
    await flushPromises();
  });

  test("plays once for each switch 200 ms apart", async () => {
    const services = await startGame();

    for (const color of ["black", "white", "black"]) {
      await advanceTime(200);
      await tapHalf(color);
    }

    expect(services.getCalls("playClick")).toHaveLength(3);
  });
});

describe("speech", () => {
  test.each([
    ["a turn switch", () => tapHalf("black")],
    ["a pause", () => tapControl("Pause")],
    ["a reset", () => longPress("Reset", 1500)],
    ["a resignation", () => longPress("Resign", 1500)],
  ])("is stopped by %s", async (_title, interrupt) => {
    const services = await startGame({
      black: buildAbsolute(5000),
      white: buildAbsolute(60_000),
    });
    await advanceTime(200);

    await interrupt();

    expect(services.getCalls("speakText", "stopSpeech").at(-1).method).toBe(
      "stopSpeech",
    );
  });

  test("for a period that starts at 10 s follows the stop of the previous turn", async () => {
    const services = await startGame({ black: buildJapanese(0, 3, 10_000) });
    await advanceTime(1000);

    await tapHalf("black");

    expect(services.getCalls("speakText", "stopSpeech")).toMatchObject([
      { argument: "ten" },
      { method: "stopSpeech" },
      { argument: "ten" },
    ]);
  });
});

describe("before a game", () => {
  test.each([
    [
      "a missing voice",
      { voiceLanguages: ["ja"] },
      "No offline voice for English",
      /will beep instead/,
    ],
    [
      "a muted phone",
      { muteState: "mutedByRinger" },
      "This phone is muted",
      /will vibrate instead/,
    ],
  ])(
    "Game Setup names %s and the fallback",
    async (_title, device, cause, fallback) => {
      await launchApp({ device });

      await openPreset("Korea 40s");

      expect(screen.getByText(cause)).toBeOnTheScreen();
      expect(screen.getByText(fallback)).toBeOnTheScreen();
    },
  );

  test("Test plays a cue with the current settings", async () => {
    const services = await launchApp();
    await pressButton("Settings");
    await chooseOption("Voice language", "日本語");

    await pressButton("Test");

    expect(services.calls).toMatchObject([
      { method: "triggerHaptic" },
      { argument: "じゅう" },
    ]);
  });

  test("Test names a phone that was muted after Settings opened", async () => {
    const services = await launchApp();
    await pressButton("Settings");
    services.device.muteState = "mutedBySystem";

    await pressButton("Test");

    expect(screen.getByText("This phone is muted")).toBeOnTheScreen();
  });
});
