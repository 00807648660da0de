import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  formatDetail,
  formatSummary,
} from "../../../src/core/presets/timeControlText";
import {
  buildAbsolute,
  buildCanadian,
  buildFischer,
  buildJapanese,
} from "../../../test/builders";

const { t } = createI18n("en");

test.each([
  [
    "10m + 3×30s",
    "then 3 periods of 30\u00a0s",
    buildJapanese(600_000, 3, 30_000),
  ],
  ["1×40s", "1 period of 40\u00a0s", buildJapanese(0, 1, 40_000)],
  [
    "1h 30m + 20/5m",
    "then 20 stones in 5\u00a0min",
    buildCanadian(5_400_000, 20, 300_000),
  ],
  ["1h + 0s", "+0\u00a0s per move", buildFischer(3_600_000, 0)],
  [
    "1m + 10s, max 2m",
    "+10\u00a0s per move, up to 2\u00a0min",
    buildFischer(60_000, 10_000, 120_000),
  ],
  ["20m", "No overtime", buildAbsolute(1_200_000)],
])("describes %s", (summary, detail, timeControl) => {
  expect([formatSummary(timeControl, t), formatDetail(timeControl, t)]).toEqual(
    [summary, detail],
  );
});
