import { act, render, screen } from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { buildStoredValues } from "../builders";
import { createFakeServices } from "../createFakeServices";

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets promises settle without any time passing. */
export function flushPromises() {
  return advanceTime(0);
}

export async function renderApp(services, renderOptions) {
  render(<App services={services} />, renderOptions);
  await flushPromises();
  return services;
}

/** `stored` takes the arguments of `buildStoredValues`. Returns the fake services. */
export function launchApp({
  stored = {},
  rawValues,
  device,
  renderOptions,
} = {}) {
  const storedValues = { ...buildStoredValues(stored), ...rawValues };
  return renderApp(createFakeServices(storedValues, device), renderOptions);
}

/** Force-quits the app: only what storage holds at this instant reaches the next launch. */
export function relaunchApp(services) {
  const rawValues = { ...services.storage.values };
  screen.unmount();
  return launchApp({ rawValues });
}

export async function setForeground(services, isForeground) {
  act(() => services.setForeground(isForeground));
  await flushPromises();
}
