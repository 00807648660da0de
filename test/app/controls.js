import { fireEvent, screen, within } from "@testing-library/react-native";

import { TOUCH_GUARD_MS } from "../constants";
import { advanceTime, flushPromises } from "./launchApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

async function pressElement(element) {
  fireEvent.press(element);
  await flushPromises();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole("switch", { name }));
}

export function chooseOption(groupName, name) {
  return pressElement(within(screen.getByLabelText(groupName)).getByText(name));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getPresetRow(name) {
  return screen
    .getAllByTestId("preset-row")
    .find((row) => within(row).queryByText(name));
}

export function openPreset(name) {
  return pressElement(getPresetRow(name));
}

/** The section titles and preset names of Home, from top to bottom. */
export function getHomeRows() {
  const list = screen.getByTestId("preset-list");
  return list
    .findAll(
      ({ type, props }) =>
        typeof type === "string" &&
        (props.role === "heading" || props.testID === "preset-row"),
    )
    .map((element) => within(element).getAllByText(/./)[0].props.children);
}

export async function dismissDialog() {
  await advanceTime(TOUCH_GUARD_MS);
  return pressElement(
    screen.getByTestId("modal-backdrop", { includeHiddenElements: true }),
  );
}
