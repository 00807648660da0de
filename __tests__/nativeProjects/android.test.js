import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join, parse } from "node:path";

import { DOMParser } from "@xmldom/xmldom";

import { version } from "../../package.json";

const SOURCE_DIRECTORY = "android/app/src";
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const MAIN_MANIFEST = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const INTERNET = "android.permission.INTERNET";

function readElements(path, tagName) {
  const document = new DOMParser().parseFromString(
    readFileSync(path, "utf8"),
    "text/xml",
  );
  return Array.from(document.getElementsByTagName(tagName));
}

function readPermissions(manifestPath) {
  return ["uses-permission", "uses-permission-sdk-23"]
    .flatMap((tagName) => readElements(manifestPath, tagName))
    .map((element) => ({
      name: element.getAttribute("android:name"),
      isRemoved: element.getAttribute("tools:node") === "remove",
    }));
}

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map((path) =>
    join(directory, path),
  );
}

/** Lists the manifests, outside debug and test source sets, of the app and each linked library. */
function listReleaseManifests() {
  const { dependencies } = JSON.parse(
    execFileSync(process.execPath, [
      "node_modules/react-native/cli.js",
      "config",
      "--platform",
      "android",
    ]),
  );
  const libraryDirectories = Object.values(dependencies)
    .filter(({ platforms }) => platforms.android)
    .map(({ platforms }) => join(platforms.android.sourceDir, "src"));

  return [
    SOURCE_DIRECTORY,
    "node_modules/react-native/ReactAndroid/src",
    ...libraryDirectories,
  ]
    .flatMap(listFiles)
    .filter((path) => /AndroidManifest\w*\.xml$/.test(path))
    .filter((path) => !/src[\\/](debug|test|androidTest)[\\/]/.test(path));
}

describe("Android permissions", () => {
  it("requests only VIBRATE in release, linked libraries included", () => {
    const names = listReleaseManifests()
      .flatMap(readPermissions)
      .filter(({ isRemoved }) => !isRemoved)
      .map(({ name }) => name);

    expect(new Set(names)).toEqual(new Set(["android.permission.VIBRATE"]));
  });

  it("removes INTERNET in release, in case a Maven dependency requests it", () => {
    expect(
      readPermissions(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`),
    ).toContainEqual({
      name: INTERNET,
      isRemoved: true,
    });
  });

  it("requests INTERNET in debug, for Metro", () => {
    expect(
      readPermissions(`${SOURCE_DIRECTORY}/debug/AndroidManifest.xml`),
    ).toContainEqual({
      name: INTERNET,
      isRemoved: false,
    });
  });
});

describe("Android project", () => {
  it("declares the query for speech engines", () => {
    const [queries] = readElements(MAIN_MANIFEST, "queries");

    expect(queries.toString()).toContain("android.intent.action.TTS_SERVICE");
  });

  it.each([
    ["application", "android:allowBackup", "false"],
    ["activity", "android:screenOrientation", "portrait"],
    ["activity", "android:windowSoftInputMode", "adjustResize"],
  ])("sets <%s %s> to %s", (tagName, attributeName, expectedValue) => {
    const [element] = readElements(MAIN_MANIFEST, tagName);

    expect(element.getAttribute(attributeName)).toBe(expectedValue);
  });

  it("has a file for each image and XML resource that it references", () => {
    const resourcePaths = listFiles(RESOURCE_DIRECTORY);
    const definedNames = resourcePaths.map((path) => {
      const { dir, name } = parse(path);
      const [resourceType] = parse(dir).base.split("-");
      return `@${resourceType}/${name}`;
    });
    // The abc_ resources come from AppCompat.
    const referencedNames = [MAIN_MANIFEST, ...resourcePaths]
      .filter((path) => path.endsWith(".xml"))
      .flatMap(
        (path) =>
          readFileSync(path, "utf8").match(
            /@(drawable|mipmap|xml)\/(?!abc_)\w+/g,
          ) ?? [],
      );

    expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
  });

  it("keeps each sound from resource shrinking", () => {
    const [resources] = readElements(
      `${RESOURCE_DIRECTORY}/raw/teban_keep.xml`,
      "resources",
    );

    expect(resources.getAttribute("tools:keep").split(",")).toEqual(
      readdirSync("assets/sounds").map(
        (fileName) => `@raw/${parse(fileName).name}`,
      ),
    );
  });

  it("has the version of package.json", () => {
    expect(readFileSync("android/app/build.gradle", "utf8")).toContain(
      `versionName "${version}"`,
    );
  });
});
