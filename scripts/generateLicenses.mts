import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const SOURCE_MAPS = [
  "build/bundles/android.js.map",
  "build/bundles/ios.js.map",
];
const OUTPUT_FILE = "src/generated/licenses.json";

interface License {
  name: string;
  license: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license: string;
}

/** What ships without passing through Metro. */
const ASSET_LICENSES: License[] = [
  {
    name: "Barlow",
    license: "OFL-1.1",
    text: readLicenseText("assets/fonts/OFL.txt"),
  },
  {
    name: "Material Design Icons",
    license: "Apache-2.0",
    text: "Icons by the Pictogrammers community, under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0",
  },
  {
    name: "Mute",
    license: "MIT",
    text: "Copyright (c) 2017 Akram Hussein. Detects the iOS silent switch. Published under the MIT license.",
  },
];

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function readLicenseText(file: string): string {
  return readFileSync(file, "utf8")
    .replace(/^[-=]{5,}$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

/** The source maps name exactly the packages that ship, including the indirect ones. */
function listBundledPackageDirectories(): string[] {
  const sources = SOURCE_MAPS.flatMap(
    (file): string[] => JSON.parse(readFileSync(file, "utf8")).sources,
  );
  const directories = sources.flatMap(
    (source) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
  );
  return [...new Set(directories)];
}

function readPackageLicense(directory: string): License {
  const { name, license }: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  );
  const licenseFile = readdirSync(directory).find((file) =>
    /^licen[cs]e/i.test(file),
  );
  const text = licenseFile
    ? readLicenseText(path.join(directory, licenseFile))
    : `Published under the ${license} license. The package includes no license file.`;
  return { name, license, text };
}

const licensesByName = new Map(
  listBundledPackageDirectories()
    .map(readPackageLicense)
    .map((license) => [license.name, license]),
);
const packageLicenses = [...licensesByName.values()].sort((a, b) =>
  a.name.localeCompare(b.name, "en"),
);

writeFileSync(
  OUTPUT_FILE,
  `${JSON.stringify([...ASSET_LICENSES, ...packageLicenses], null, 2)}\n`,
);
