import { screen, within } from "@testing-library/react-native";

import { getTime } from "../../test/app/clock";
import {
  chooseOption,
  dismissDialog,
  getHomeRows,
  getPresetRow,
  openPreset,
  pressButton,
  toggleSwitch,
  typeText,
} from "../../test/app/controls";
import { launchApp } from "../../test/app/launchApp";
import {
  buildAbsolute,
  buildJapanese,
  buildPreset,
  buildSnapshot,
} from "../../test/builders";

const BOTH = "Black and White";

describe("a new preset", () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchApp());
    await pressButton("Create");
    typeText("Name", " Teach ");
  });

  test("can give each color its own time (acceptance check 2)", async () => {
    await toggleSwitch("Same for both");
    await chooseOption("Black, Time system", "Absolute");
    typeText("Black, Main time, minutes", "20");
    typeText("White, Main time, minutes", "5");

    await pressButton("Save");

    expect(getHomeRows().slice(-2)).toEqual(["Custom", "Teach"]);
    expect(getPresetRow("Teach")).toHaveTextContent(/B: 20m.*W: 5m \+ 3×30s/);
    expect(storage.readJson("presets").customPresets).toMatchObject([
      {
        name: "Teach",
        black: buildAbsolute(1_200_000),
        white: buildJapanese(300_000, 3, 30_000),
      },
    ]);
  });

  test("with a period of 2 s is not saved (acceptance check 3)", async () => {
    typeText(`${BOTH}, Period, seconds`, "2");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Enter 5 seconds to 10 minutes/,
    );
    expect(storage.values.presets).toBeUndefined();
  });

  test("shows every error at once", async () => {
    typeText("Name", "");
    typeText(`${BOTH}, Main time, hours`, "1.5");
    typeText(`${BOTH}, Periods`, "31");

    await pressButton("Save");

    const messages = screen
      .getAllByRole("alert")
      .map((alert) => within(alert).getByText(/Enter/).props.children);
    expect(messages).toEqual([
      "Enter a name",
      "Enter whole numbers only",
      "Enter 1 to 30",
    ]);
  });

  test("proposes the current main time as the Fischer cap", async () => {
    await chooseOption(`${BOTH}, Time system`, "Fischer");
    typeText(`${BOTH}, Main time, minutes`, "30");

    await toggleSwitch("Maximum time");

    expect(screen.getByText("30m + 10s, max 30m")).toBeOnTheScreen();
  });

  test("can be opened from the snackbar after it is saved", async () => {
    await pressButton("Save");

    await pressButton("Open");

    expect(screen.getByRole("heading", { name: "Teach" })).toBeOnTheScreen();
  });

  test("gives White Black's current values until White has its own", async () => {
    await toggleSwitch("Same for both");
    await toggleSwitch("Same for both");
    typeText(`${BOTH}, Periods`, "7");

    await toggleSwitch("Same for both");

    expect(screen.getByLabelText("White, Periods")).toHaveDisplayValue("7");
  });

  test("with a Fischer cap below the main time is not saved", async () => {
    await chooseOption(`${BOTH}, Time system`, "Fischer");
    await toggleSwitch("Maximum time");
    typeText(`${BOTH}, Maximum, minutes`, "5");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Enter at least the main time, 10 minutes/,
    );
  });

  test("has a live summary", () => {
    typeText(`${BOTH}, Main time, minutes`, "９０");

    expect(screen.getByText("1h 30m + 3×30s")).toBeOnTheScreen();
  });

  test("steps a count no further than its range", async () => {
    typeText(`${BOTH}, Periods`, "29");

    await pressButton(`${BOTH}, Periods, Increase`);
    await pressButton(`${BOTH}, Periods, Increase`);

    expect(screen.getByLabelText(`${BOTH}, Periods`)).toHaveDisplayValue("30");
  });

  test("keeps what was typed across a change of system", async () => {
    typeText(`${BOTH}, Period, seconds`, "45");

    await chooseOption(`${BOTH}, Time system`, "Canadian");
    await chooseOption(`${BOTH}, Time system`, "Japanese");

    expect(
      screen.getByLabelText(`${BOTH}, Period, seconds`),
    ).toHaveDisplayValue("45");
  });

  test("keeps White's values across Same for both", async () => {
    await toggleSwitch("Same for both");
    typeText("White, Periods", "7");

    await toggleSwitch("Same for both");
    await toggleSwitch("Same for both");

    expect(screen.getByLabelText("White, Periods")).toHaveDisplayValue("7");
  });

  test("is kept by Keep editing", async () => {
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue(" Teach ");
  });

  test("is dropped by Discard", async () => {
    await pressButton("Close");

    await pressButton("Discard");

    expect(screen.getByText("No custom presets yet")).toBeOnTheScreen();
  });
});

describe("a custom preset with a saved game", () => {
  const CLUB = buildPreset({ name: "Club", favoriteOrder: 0 });
  let storage;

  beforeEach(async () => {
    const presets = [CLUB, buildPreset({ name: "Other", favoriteOrder: 1 })];
    ({ storage } = await launchApp({
      stored: { presets, snapshot: buildSnapshot({ preset: CLUB }) },
    }));
    await dismissDialog();
    await openPreset("Club");
    await pressButton("Edit preset");
  });

  test("keeps its id and favorite position when it is edited", async () => {
    typeText("Name", "CLUB");

    await pressButton("Save");

    expect(storage.readJson("presets").customPresets[0]).toEqual({
      ...CLUB,
      name: "CLUB",
    });
  });

  test("cannot take another preset's name", async () => {
    typeText("Name", "other");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Another preset has this name/,
    );
  });

  test("closes without a question when nothing changed", async () => {
    await pressButton("Close");

    expect(screen.getByText("Game setup")).toBeOnTheScreen();
  });

  test("is deleted after a confirmation", async () => {
    await pressButton("Delete preset");
    expect(storage.readJson("presets").customPresets).toHaveLength(2);

    await pressButton("Delete");

    expect(storage.readJson("presets").customPresets).toMatchObject([
      { name: "Other", favoriteOrder: 0 },
    ]);
  });

  test("leaves the saved game as it was", async () => {
    typeText(`${BOTH}, Main time, minutes`, "1");
    await pressButton("Save");

    await pressButton(/^Resume last game/);

    expect(getTime("black")).toBe("10:00");
  });
});

describe("a built-in preset", () => {
  beforeEach(async () => {
    await launchApp();
    await openPreset("Korea 40s");
    await pressButton("Edit preset");
  });

  test("opens read-only", () => {
    expect(screen.getByLabelText("Name")).toHaveProp("readOnly", true);
    expect(screen.getByRole("radio", { name: "Fischer" })).toBeDisabled();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  test("can be duplicated", async () => {
    await pressButton("Duplicate to edit");

    await pressButton("Save");

    expect(getPresetRow("Korea 40s copy")).toHaveTextContent(/B: 3×40s/);
  });
});
