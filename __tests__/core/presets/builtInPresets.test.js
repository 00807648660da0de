import * as v from "valibot";

import { BUILT_IN_PRESETS } from "../../../src/core/presets/builtInPresets";
import { presetSchema } from "../../../src/models/Preset";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../../test/builders";

test.each([
  ["East Asian 1h + 3×30s", 19, buildJapanese(3_600_000, 3, 30_000)],
  ["Korea 40s", 19, buildJapanese(0, 3, 40_000)],
  ["Canadian 1h + 20 stones/5m", 19, buildCanadian(3_600_000, 20, 300_000)],
  ["Europe Fischer 1h + 10s", 19, buildFischer(3_600_000, 10_000)],
  ["Blitz Absolute 10m", 19, buildAbsolute(600_000)],
  ["Quick 9x9 10m + 5×10s", 9, buildJapanese(600_000, 5, 10_000)],
])(
  "%s has the time control that its name states",
  (name, boardSize, timeControl) => {
    const preset = BUILT_IN_PRESETS.find(
      (candidate) => candidate.name === name,
    );

    expect(v.parse(presetSchema, preset)).toMatchObject({
      boardSize,
      black: timeControl,
      white: timeControl,
    });
  },
);
