import {
  cueContextAtom,
  refreshAudioStatusAtom,
} from "../../src/atoms/cueAtoms";
import { handleForegroundChangeAtom } from "../../src/atoms/lifecycleAtoms";
import { updateSettingsAtom } from "../../src/atoms/settingsAtoms";
import { createFakeServices } from "../../test/createFakeServices";
import { createTestStore } from "../../test/createTestStore";

let services;
let store;

function getVoice() {
  return store.get(cueContextAtom).audioStatus.voice;
}

function selectVoice(voiceLang) {
  store.set(updateSettingsAtom, { voiceLang });
  return store.set(refreshAudioStatusAtom);
}

beforeEach(async () => {
  services = createFakeServices();
  store = await createTestStore(services);
  await selectVoice("en");
});

test("the voice stays available while the same language is selected again", () => {
  selectVoice("en");

  expect(getVoice()).toEqual({ language: "en", isAvailable: true });
});

test("the voice is cleared while another language is being selected", () => {
  selectVoice("ja");

  expect(getVoice()).toBeNull();
});

test("a late result for the previous language is ignored", async () => {
  const slowSelection = new Promise((resolve) =>
    setTimeout(resolve, 500, true),
  );
  jest.spyOn(services.speech, "selectVoice").mockReturnValueOnce(slowSelection);

  selectVoice("ja");
  selectVoice("ko");
  await jest.runAllTimersAsync();

  expect(getVoice()).toEqual({ language: "ko", isAvailable: true });
});

test("a return to the foreground finds a voice that was removed", async () => {
  services.device.voiceLanguages = [];

  store.set(handleForegroundChangeAtom, true);
  await jest.runAllTimersAsync();

  expect(getVoice()).toEqual({ language: "en", isAvailable: false });
});
