import { fireEvent, screen, within } from "@testing-library/react-native";

import { flushPromises } from "./launchApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

async function press(element) {
  fireEvent.press(element);
  await flushPromises();
}

export function pressButton(name) {
  return press(getButton(name));
}

export function toggleSwitch(name) {
  return press(screen.getByRole("switch", { name }));
}

export function chooseOption(groupName, name) {
  return press(within(screen.getByLabelText(groupName)).getByLabelText(name));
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
  return press(getPresetRow(name));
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

export function dismissDialog() {
  return press(
    screen.getByTestId("modal-backdrop", { includeHiddenElements: true }),
  );
}
