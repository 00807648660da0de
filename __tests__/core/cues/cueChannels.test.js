import {
  getCueProblem,
  playCue,
  playTurnClick,
} from "../../../src/core/cues/cueChannels";
import { parseSettings } from "../../../src/models/Settings";
import { createFakeServices } from "../../../test/createFakeServices";

const COUNTDOWN_CUE = {
  isLoss: false,
  number: { remainingSeconds: 3, type: "countdown", value: 3 },
  phrase: null,
};
const LOSS_CUE = { isLoss: true, number: null, phrase: { type: "timeout" } };
const NO_VOICE = { language: "en", isAvailable: false };

/** Voice is the only channel unless `settings` says otherwise. */
function createContext({
  settings,
  muteState = "audible",
  voice = { language: "en", isAvailable: true },
  failingMethods = [],
}) {
  return {
    services: createFakeServices({}, { failingMethods }),
    settings: parseSettings({ cueHaptic: false, ...settings }, "en"),
    audioStatus: { muteState, voice },
  };
}

async function getRequests(play, options) {
  const context = createContext(options);
  play(context);
  await jest.runAllTimersAsync();
  return context.services.calls.map(({ method }) => method).sort();
}

describe("a countdown cue", () => {
  test.each([
    [
      "every channel",
      { settings: { cueBeep: true, cueHaptic: true } },
      ["playBeep", "speakText", "triggerHaptic"],
    ],
    ["voice alone", {}, ["speakText"]],
    [
      "beep alone",
      { settings: { cueVoice: false, cueBeep: true } },
      ["playBeep"],
    ],
    [
      "vibration alone",
      { settings: { cueVoice: false, cueHaptic: true } },
      ["triggerHaptic"],
    ],
    [
      "no channel, muted",
      { settings: { cueVoice: false }, muteState: "mutedBySystem" },
      [],
    ],
    [
      "the voice language off",
      { settings: { voiceLang: "off" }, voice: null },
      [],
    ],
    ["no voice yet", { voice: null }, ["playBeep"]],
    [
      "the voice of another language",
      { voice: { language: "ja", isAvailable: true } },
      ["playBeep"],
    ],
    [
      "no voice and beep on",
      { voice: NO_VOICE, settings: { cueBeep: true } },
      ["playBeep"],
    ],
    [
      "failing speech and beep on",
      { failingMethods: ["speakText"], settings: { cueBeep: true } },
      ["playBeep", "speakText"],
    ],
    [
      "a silent ringer",
      { muteState: "mutedByRinger", settings: { cueBeep: true } },
      ["triggerHaptic"],
    ],
    [
      "beep alone under a silent ringer",
      {
        muteState: "mutedByRinger",
        settings: { cueVoice: false, cueBeep: true },
      },
      ["triggerHaptic"],
    ],
    [
      "system muting",
      { muteState: "mutedBySystem" },
      ["speakText", "triggerHaptic"],
    ],
    [
      "an unknown mute state",
      { muteState: "unknown" },
      ["speakText", "triggerHaptic"],
    ],
    [
      "everything failing",
      {
        settings: { cueHaptic: true },
        failingMethods: ["speakText", "playBeep", "triggerHaptic"],
      },
      ["playBeep", "speakText", "triggerHaptic"],
    ],
  ])("with %s", async (_title, options, expected) => {
    expect(
      await getRequests((context) => playCue(COUNTDOWN_CUE, context), options),
    ).toEqual(expected);
  });

  test("uses the short vibration", () => {
    const context = createContext({ settings: { cueHaptic: true } });

    playCue(COUNTDOWN_CUE, context);

    expect(context.services.getCalls("triggerHaptic")).toMatchObject([
      { argument: "countdown" },
    ]);
  });

  test("falls back when a service throws synchronously", () => {
    const context = createContext({});
    context.services.speech.speakText = () => {
      throw new Error("speakText failed");
    };

    playCue(COUNTDOWN_CUE, context);

    expect(context.services.getCalls("playBeep")).toHaveLength(1);
  });
});

describe("a loss cue", () => {
  test("uses the long tone and the long vibration", () => {
    const context = createContext({
      settings: { cueVoice: false, cueBeep: true, cueHaptic: true },
    });

    playCue(LOSS_CUE, context);

    expect(context.services.calls).toMatchObject([
      { method: "triggerHaptic", argument: "loss" },
      { method: "playLossTone" },
    ]);
  });

  test("without words plays the tone on the voice channel", async () => {
    const play = (context) => playCue({ ...LOSS_CUE, phrase: null }, context);

    expect(await getRequests(play, {})).toEqual(["playLossTone"]);
  });
});

describe("the turn click", () => {
  test.each([
    ["plays by default", {}, ["playClick"]],
    ["can be switched off", { settings: { turnClick: false } }, []],
    ["is skipped under a silent ringer", { muteState: "mutedByRinger" }, []],
    ["has no fallback", { failingMethods: ["playClick"] }, ["playClick"]],
  ])("%s", async (_title, options, expected) => {
    expect(await getRequests(playTurnClick, options)).toEqual(expected);
  });
});

describe("getCueProblem", () => {
  test.each([
    ["the voice is available", {}, null],
    ["every channel is off", { settings: { voiceLang: "off" } }, "noChannel"],
    ["the voice is missing", { voice: NO_VOICE }, "noVoice"],
    ["the voice is still being selected", { voice: null }, null],
    [
      "a missing voice is not used",
      { voice: NO_VOICE, settings: { cueVoice: false, cueHaptic: true } },
      null,
    ],
    [
      "the ringer is silent",
      { muteState: "mutedByRinger", voice: NO_VOICE },
      "muted",
    ],
    ["the volume is 0", { muteState: "mutedBySystem" }, "muted"],
    ["the mute state is unknown", { muteState: "unknown" }, null],
    [
      "a muted phone has no sound to play",
      {
        muteState: "mutedBySystem",
        settings: { cueVoice: false, cueHaptic: true },
      },
      null,
    ],
  ])("when %s", (_title, options, expected) => {
    const { settings, audioStatus } = createContext(options);

    expect(getCueProblem(settings, audioStatus)).toBe(expected);
  });
});
