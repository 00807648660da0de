import { createAppTheme } from "../../src/theme/appTheme";
import palettes from "../../src/theme/palettes.json";

const SURFACES = ["background", "surface", "surfaceVariant"];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) =>
    ["onSurface", "onSurfaceVariant", "primary", "error"].map((text) => [
      text,
      surface,
    ]),
  ),
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["onSecondaryContainer", "secondaryContainer"],
  ["onError", "error"],
  ["inverseOnSurface", "inverseSurface"],
];

const CONTROL_PAIRS = [
  ["onFrame", "frame"],
  ["onFrame", "control"],
  ["onAccent", "accent"],
];

const DIGIT_PAIRS = [
  ["onActive", "active"],
  ["onInactive", "inactive"],
  ["onWarning", "warning"],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minRatio, pairs, colors) {
  return pairs.filter((pair) => {
    const [darker, lighter] = pair
      .map((role) => getLuminance(colors[role]))
      .sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < minRatio;
  });
}

function createTheme(paletteName) {
  return createAppTheme({ paletteName, fontScale: 1, isMotionReduced: false });
}

function listColors({ colors: { elevation, ...roles }, clock }) {
  return new Set(
    [roles, elevation, clock]
      .flatMap(Object.values)
      .filter((color) => color !== "transparent"),
  );
}

describe.each(Object.keys(palettes))("%s", (paletteName) => {
  const { colors, clock } = createTheme(paletteName);

  test("text has a contrast of 4.5:1", () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test("the Clock's controls have a contrast of 4.5:1", () => {
    expect(findPairsBelow(4.5, CONTROL_PAIRS, clock)).toEqual([]);
  });

  test("clock digits have a contrast of 7:1", () => {
    expect(findPairsBelow(7, DIGIT_PAIRS, clock)).toEqual([]);
  });

  test("the outline of a control has a contrast of 3:1", () => {
    const pairs = SURFACES.map((surface) => ["outline", surface]);

    expect(findPairsBelow(3, pairs, colors)).toEqual([]);
  });
});

test("high contrast has only black and white", () => {
  expect(listColors(createTheme("highContrast"))).toEqual(
    new Set(["#000000", "#FFFFFF"]),
  );
});
