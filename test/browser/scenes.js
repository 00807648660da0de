import { BUILT_IN_PRESETS } from "../../src/core/presets/builtInPresets";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
  buildPreset,
  buildSnapshot,
} from "../builders";
import { TOUCH_GUARD_MS } from "../constants";
import {
  createTouchscreen,
  getButton,
  getHalf,
  getPresetRow,
  longPress,
  tapGuarded,
} from "./preview";

const [EAST_ASIAN, KOREA, CANADIAN] = BUILT_IN_PRESETS;

const TEACH = buildPreset({
  name: "Teach",
  boardSize: 13,
  black: buildAbsolute(1_200_000),
  white: buildJapanese(300_000, 3, 30_000),
  favoriteOrder: 0,
});

const LONGEST = buildPreset({
  name: "Wednesday handicap league, second round!",
  black: buildFischer(35_999_000, 299_000, 36_000_000),
  white: buildCanadian(35_999_000, 50, 599_000),
  favoriteOrder: 0,
});

const BYOYOMI_GAME = {
  preset: EAST_ASIAN,
  blackClock: {
    phase: "byoyomi",
    remainingMs: 24_000,
    periodsLeft: 2,
    moves: 86,
  },
  whiteClock: { remainingMs: 2_467_000, moves: 86 },
};

const SAVED = { snapshot: buildSnapshot(BYOYOMI_GAME) };
const LOCKED = {
  snapshot: buildSnapshot({ ...BYOYOMI_GAME, tournamentLock: true }),
};
const IN_USE = {
  presets: [TEACH],
  builtInFavorites: [{ id: KOREA.id, favoriteOrder: 1 }],
};

const LOW_ON_TIME = {
  snapshot: buildSnapshot({
    preset: CANADIAN,
    blackClock: {
      phase: "canadian",
      remainingMs: 9_000,
      stonesLeft: 2,
      moves: 104,
    },
    whiteClock: {
      phase: "canadian",
      remainingMs: 228_000,
      stonesLeft: 12,
      moves: 104,
    },
  }),
};

const LONGEST_OVERTIME = {
  snapshot: buildSnapshot({
    black: buildCanadian(0, 50, 600_000),
    white: buildJapanese(0, 30, 600_000),
    blackClock: { moves: 188 },
    whiteClock: { moves: 188 },
    tournamentLock: true,
  }),
};

const LONGEST_MAIN_TIME = {
  snapshot: buildSnapshot({
    black: buildJapanese(36_000_000, 30, 599_000),
    white: buildCanadian(36_000_000, 50, 599_000),
  }),
};

const LAST_PERIOD = {
  snapshot: buildSnapshot({
    black: buildJapanese(0, 7, 60_000),
    blackClock: { periodsLeft: 1, moves: 61 },
    whiteClock: { periodsLeft: 5, moves: 61 },
  }),
};

const tapButton = (key) => (page, t) => getButton(page, t(key)).tap();
const tapPanel = (key) => (page, t) => tapGuarded(page, t(key));
const openRow = (index) => (page) =>
  page.getByTestId("preset-row").nth(index).tap();
const runFor = (durationMs) => (page) => page.clock.runFor(durationMs);
const tapHalf = (color) => (page) => getHalf(page, color).tap();
const chooseOption = (key) => (page, t) =>
  page.getByRole("radio", { name: t(key), exact: true }).tap();
const toggleSwitch = (key) => (page, t) =>
  page.getByRole("switch", { name: t(key), exact: true }).tap();
const fillInput = (index, text) => (page) =>
  page.getByRole("textbox").nth(index).fill(text);
const dismissPrompt = async (page) => {
  await page.clock.runFor(TOUCH_GUARD_MS);
  await page.getByTestId("modal-backdrop").tap({ position: { x: 4, y: 4 } });
};
const scrollToButton = (key) => (page, t) =>
  getButton(page, t(key)).scrollIntoViewIfNeeded();

const startLongPress = (getLocator, durationMs) => async (page, t) => {
  await (await createTouchscreen(page)).startTouch(0, getLocator(page, t));
  await page.clock.runFor(durationMs);
};
const startResignLongPress = startLongPress(
  (page, t) => getButton(page, t("clock.resign")),
  700,
);
const startDrag = startLongPress((page) => getPresetRow(page, "Teach"), 600);

const PAUSED = [tapButton("savedGame.resume")];
const RUNNING = [...PAUSED, tapPanel("clock.resume")];
const RESIGNING = [
  ...PAUSED,
  (page, t) => longPress(page, t("clock.resign"), 1600),
];
const ADJUSTING = [...PAUSED, tapPanel("referee.adjust")];
const ENDING = [...PAUSED, tapPanel("referee.endGame")];
const EDITING = [openRow(0), tapButton("setup.edit")];
const NEW_PRESET = [tapButton("home.newCustom")];
const ABOUT = [tapButton("settings.title"), tapButton("about.title")];

function breakStorageReads() {
  Storage.prototype.getItem = () => {
    throw new Error("getItem failed");
  };
}

function breakStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new Error("setItem failed");
  };
}

function breakDateFormat() {
  Intl.DateTimeFormat = undefined;
}

function removeVoices() {
  speechSynthesis.getVoices = () => [];
}

/** Every screen and state: what is stored, a script to run in the page, and the steps to reach it. */
export const SCENES = {
  "home-first-launch": {},
  "home-in-use": { stored: { ...IN_USE, ...SAVED }, steps: [dismissPrompt] },
  "home-longest": { stored: { presets: [LONGEST] } },
  "home-dragging": { stored: IN_USE, steps: [startDrag] },
  "home-snackbar": {
    steps: [...NEW_PRESET, fillInput(0, "Teach"), tapButton("editor.save")],
  },
  "home-data-loss": { rawValues: { snapshot: "{", presets: "{" } },
  "home-read-failed": { initScript: breakStorageReads },
  "home-write-failed": {
    initScript: breakStorageWrites,
    steps: [...NEW_PRESET, fillInput(0, "Teach"), tapButton("editor.save")],
  },
  "resume-prompt": { stored: SAVED },
  "discard-game": {
    stored: SAVED,
    steps: [dismissPrompt, tapButton("savedGame.discard")],
  },
  setup: { stored: IN_USE, steps: [openRow(0)] },
  "setup-longest": { stored: { presets: [LONGEST] }, steps: [openRow(0)] },
  "setup-no-voice": { initScript: removeVoices, steps: [openRow(1)] },
  "setup-replace-game": {
    stored: SAVED,
    steps: [dismissPrompt, openRow(0), tapButton("setup.start")],
  },
  "editor-japanese": { steps: NEW_PRESET },
  "editor-canadian": {
    steps: [...NEW_PRESET, chooseOption("system.canadian")],
  },
  "editor-fischer": {
    steps: [
      ...NEW_PRESET,
      chooseOption("system.fischer"),
      toggleSwitch("editor.hasMaximum"),
    ],
  },
  "editor-absolute": {
    steps: [...NEW_PRESET, chooseOption("system.absolute")],
  },
  "editor-asymmetric": { stored: IN_USE, steps: EDITING },
  "editor-longest": { stored: { presets: [LONGEST] }, steps: EDITING },
  "editor-errors": {
    steps: [
      ...NEW_PRESET,
      fillInput(2, "1.5"),
      fillInput(5, "2"),
      fillInput(6, "31"),
      tapButton("editor.save"),
    ],
  },
  "editor-read-only": { steps: EDITING },
  "editor-delete": {
    stored: IN_USE,
    steps: [...EDITING, tapButton("editor.deletePreset")],
  },
  "editor-unsaved": {
    steps: [...NEW_PRESET, fillInput(0, "Teach"), tapButton("common.close")],
  },
  "clock-ready": { steps: [openRow(0), tapButton("setup.start")] },
  "clock-running": { stored: SAVED, steps: RUNNING },
  "clock-fischer": {
    steps: [
      openRow(3),
      tapButton("setup.start"),
      tapHalf("black"),
      runFor(4000),
      tapHalf("black"),
    ],
  },
  "clock-warning": {
    stored: LOW_ON_TIME,
    steps: [...RUNNING, startResignLongPress],
  },
  "clock-last-period": { stored: LAST_PERIOD, steps: RUNNING },
  "clock-longest-main": { stored: LONGEST_MAIN_TIME, steps: PAUSED },
  "clock-longest-overtime": { stored: LONGEST_OVERTIME, steps: RUNNING },
  "clock-longest-paused": { stored: LONGEST_OVERTIME, steps: PAUSED },
  "clock-paused": { stored: LOCKED, steps: PAUSED },
  "clock-resign": { stored: SAVED, steps: RESIGNING },
  "clock-undo": {
    stored: SAVED,
    steps: [
      ...RUNNING,
      tapHalf("black"),
      tapPanel("clock.pause"),
      tapPanel("referee.undo"),
    ],
  },
  "clock-adjust": { stored: SAVED, steps: ADJUSTING },
  "clock-adjust-error": {
    stored: SAVED,
    steps: [...ADJUSTING, fillInput(1, "45"), tapButton("referee.apply")],
  },
  "clock-end": { stored: SAVED, steps: ENDING },
  "result-time": { stored: LOW_ON_TIME, steps: [...RUNNING, runFor(9100)] },
  "result-resign": {
    stored: SAVED,
    steps: [
      ...RESIGNING,
      (page, t) =>
        tapGuarded(page, t("clock.colorResigns", { color: t("color.white") })),
    ],
  },
  "result-counted": {
    stored: SAVED,
    steps: [...ENDING, tapButton("referee.endGame")],
  },
  settings: { steps: [tapButton("settings.title")] },
  "settings-no-cue": {
    steps: [
      tapButton("settings.title"),
      toggleSwitch("settings.cueHaptic"),
      toggleSwitch("settings.cueVoice"),
    ],
  },
  "settings-end": {
    steps: [tapButton("settings.title"), scrollToButton("about.title")],
  },
  "settings-locked": {
    stored: LOCKED,
    steps: [dismissPrompt, tapButton("settings.title")],
  },
  about: { steps: ABOUT },
  licenses: {
    steps: [
      ...ABOUT,
      tapButton("about.licenses"),
      (page) => page.getByRole("button", { expanded: false }).first().tap(),
    ],
  },
  error: { stored: SAVED, initScript: breakDateFormat },
};
