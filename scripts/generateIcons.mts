/** Renders the app icons and launch logos of both native projects from the SVG files in assets/icon/. */
import { Buffer } from "node:buffer";
import { mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

import sharp, { type Sharp } from "sharp";

const PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const ANDROID_DIRECTORY = "android/app/src/main/res";
const IOS_DIRECTORY = "ios/Teban/Images.xcassets";

/** Each SVG file is an adaptive icon layer, of which a launcher shows only the center. */
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
const LAUNCH_LOGO_SIZE_DP = 288;
const IOS_ICON_SIZE_PX = 1024;
const SVG_DPI = 72;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

type LayerName = "background" | "stones" | "monochrome";

function renderLayer(name: LayerName, sizePx: number): Sharp {
  return sharp(join(PROJECT_DIRECTORY, `assets/icon/${name}.svg`), {
    density: (SVG_DPI * sizePx) / LAYER_SIZE_DP,
  }).resize(sizePx);
}

/** Renders the stones over the background, cropped to the visible area. */
async function renderSquareIcon(sizePx: number): Promise<Sharp> {
  const layerSizePx = (sizePx * LAYER_SIZE_DP) / VISIBLE_SIZE_DP;
  const marginPx = (layerSizePx - sizePx) / 2;
  const layers = await renderLayer("background", layerSizePx)
    .composite([{ input: await renderLayer("stones", layerSizePx).toBuffer() }])
    .toBuffer();
  return sharp(layers).extract({
    left: marginPx,
    top: marginPx,
    width: sizePx,
    height: sizePx,
  });
}

/** Android 7 applies no mask of its own. */
async function renderRoundIcon(sizePx: number): Promise<Sharp> {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  const icon = await renderSquareIcon(sizePx);
  return icon.composite([{ input: Buffer.from(mask), blend: "dest-in" }]);
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = join(PROJECT_DIRECTORY, relativePath);
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const layerSizePx = LAYER_SIZE_DP * scale;
    const images = {
      ic_launcher: await renderRoundIcon(LEGACY_ICON_SIZE_DP * scale),
      ic_launcher_background: renderLayer("background", layerSizePx),
      ic_launcher_foreground: renderLayer("stones", layerSizePx),
      ic_launcher_monochrome: renderLayer("monochrome", layerSizePx),
    };
    for (const [name, image] of Object.entries(images)) {
      await writePng(
        `${ANDROID_DIRECTORY}/mipmap-${density}/${name}.png`,
        image,
      );
    }
  }
  await writePng(
    `${ANDROID_DIRECTORY}/drawable-nodpi/launch_logo.png`,
    renderLayer("stones", LAUNCH_LOGO_SIZE_DP * ANDROID_SCALES.xxhdpi),
  );
}

async function writeIosImages(): Promise<void> {
  const icon = await renderSquareIcon(IOS_ICON_SIZE_PX);
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    icon.removeAlpha(),
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderLayer("stones", LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

await writeAndroidImages();
await writeIosImages();
