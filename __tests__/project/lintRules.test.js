import { execFileSync } from "node:child_process";

/** Lints `code` as if it were the content of `file`. Returns the rules that it breaks. */
function lintCode(file, code) {
  const script = `
    const { ESLint } = require("eslint");
    new ESLint().lintText(process.argv[2], { filePath: process.argv[1] })
      .then(([{ messages }]) => console.log(JSON.stringify(messages.map(({ ruleId }) => ruleId))));
  `;
  return JSON.parse(
    execFileSync(process.execPath, ["--eval", script, file, code]),
  );
}

test("src/ cannot use the network", () => {
  const code =
    "export const apis = [fetch, XMLHttpRequest, WebSocket, globalThis.fetch];";

  expect(lintCode("src/core/example.ts", code)).toEqual([
    ...Array(3).fill("no-restricted-globals"),
    "no-restricted-properties",
  ]);
});

test("a feature cannot import a higher layer, another feature, an adapter or a stand-in", () => {
  const code = [
    "../../app/App",
    "../../navigation/RootNavigator",
    "../setup/screens/GameSetupScreen",
    "../../core/platform/native/createNativeServices",
    "../../../dev/browserServices",
  ]
    .map((path) => `import "${path}";`)
    .join("\n");

  expect(lintCode("src/features/clock/example.ts", code)).toEqual(
    Array(5).fill("import/no-restricted-paths"),
  );
});
