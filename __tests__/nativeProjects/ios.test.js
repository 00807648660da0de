import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import plist from "plist";
import xcode from "xcode";

import { version } from "../../package.json";

const ASSET_CATALOG = "ios/Teban/Images.xcassets";

const { objects, rootObject } = xcode
  .project("ios/Teban.xcodeproj/project.pbxproj")
  .parseSync().hash.project;
const infoPlist = plist.parse(readFileSync("ios/Teban/Info.plist", "utf8"));
const fontFileNames = readdirSync("assets/fonts").filter((name) =>
  name.endsWith(".ttf"),
);

/** The parser keeps the quotes of a quoted value. */
function removeQuotes(value) {
  return value.replaceAll('"', "");
}

/** The parser stores each object's comment as a string beside it. */
function listObjects(sectionName) {
  return Object.values(objects[sectionName]).filter(
    (value) => typeof value === "object",
  );
}

/** Returns the id and repository path of each file below the group `id`. SDK files and build products are left out. */
function listGroupFiles(id, parentDirectory) {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  if (removeQuotes(node.sourceTree) !== "<group>") {
    return [];
  }
  const path = join(parentDirectory, removeQuotes(node.path ?? ""));
  return node.children
    ? node.children.flatMap((child) => listGroupFiles(child.value, path))
    : [{ id, path }];
}

function listProjectFiles() {
  return listGroupFiles(objects.PBXProject[rootObject].mainGroup, "ios");
}

function listBuildPhasePaths(sectionName) {
  const projectFiles = listProjectFiles();
  return listObjects(sectionName)
    .flatMap((phase) => phase.files)
    .map((file) => objects.PBXBuildFile[file.value].fileRef)
    .map((fileId) => projectFiles.find(({ id }) => id === fileId).path);
}

describe("Xcode project", () => {
  it("references only files that exist, apart from those that CocoaPods generates", () => {
    const missingPaths = listProjectFiles()
      .map(({ path }) => path)
      .filter(
        (path) => !path.startsWith(join("ios", "Pods")) && !existsSync(path),
      );

    expect(missingPaths).toEqual([]);
  });

  it("compiles each Swift file", () => {
    const swiftPaths = readdirSync("ios/Teban")
      .filter((name) => name.endsWith(".swift"))
      .map((name) => join("ios/Teban", name));

    expect(listBuildPhasePaths("PBXSourcesBuildPhase").sort()).toEqual(
      swiftPaths,
    );
  });

  it("bundles each font and sound", () => {
    expect(listBuildPhasePaths("PBXResourcesBuildPhase")).toEqual(
      expect.arrayContaining([
        ...fontFileNames.map((name) => join("assets/fonts", name)),
        ...readdirSync("assets/sounds").map((name) =>
          join("assets/sounds", name),
        ),
      ]),
    );
  });

  it("has the version of package.json in Debug and Release", () => {
    const versions = listObjects("XCBuildConfiguration")
      .map(({ buildSettings }) => buildSettings.MARKETING_VERSION)
      .filter(Boolean);

    expect(versions).toEqual([version, version]);
  });
});

describe("asset catalog", () => {
  it.each(["AppIcon.appiconset", "LaunchLogo.imageset"])(
    "lists exactly the images in %s",
    (setName) => {
      const directory = join(ASSET_CATALOG, setName);
      const { images } = JSON.parse(
        readFileSync(join(directory, "Contents.json"), "utf8"),
      );

      expect(images.map(({ filename }) => filename)).toEqual(
        readdirSync(directory).filter((name) => name.endsWith(".png")),
      );
    },
  );
});

describe("Info.plist", () => {
  it("registers each font, and the icon font that its pod bundles", () => {
    expect(infoPlist.UIAppFonts).toEqual([
      ...fontFileNames,
      "MaterialDesignIcons.ttf",
    ]);
  });

  it("names the scene delegate", () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: "$(PRODUCT_MODULE_NAME).SceneDelegate" },
    ]);
  });

  it("requests no permission", () => {
    expect(
      Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ).toEqual([]);
  });

  it.each([
    ["CFBundleLocalizations", ["en", "ja", "ko", "zh-Hans"]],
    ["UISupportedInterfaceOrientations", ["UIInterfaceOrientationPortrait"]],
    ["UIViewControllerBasedStatusBarAppearance", true],
  ])("sets %s to %j", (key, expectedValue) => {
    expect(infoPlist[key]).toEqual(expectedValue);
  });
});
