// Renders the native icons and launch images from the app's logo and theme.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import {
  LOGO_PATHS,
  LOGO_VIEW_BOX_SIZE,
} from '../../app/src/assets/logoPaths.js';
import { gradients } from '../../app/src/constants/theme.js';

const APP_DIRECTORY = join(import.meta.dirname, '../../app');
const ANDROID_RESOURCES = join(APP_DIRECTORY, 'android/app/src/main/res');
const IOS_ASSETS = join(APP_DIRECTORY, 'ios/Amikina/Images.xcassets');

const [TOP_COLOR, BOTTOM_COLOR] = gradients.brand;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// `size` is in points; `logoShare` and `cornerShare` are fractions of it.
const LAUNCH_LOGO = { size: 96, logoShare: 1 };
const LAUNCH_BACKGROUND = { size: 256, logoShare: 0, hasBackground: true };
const IOS_ICON = { size: 1024, logoShare: 0.7, hasBackground: true };
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', { ...IOS_ICON, size: 48, cornerShare: 0.22 }],
  // Launchers mask an adaptive icon to its central 66 points.
  ['mipmap', 'ic_launcher_foreground', { size: 108, logoShare: 0.46 }],
  ['drawable', 'ic_notification', { size: 24, logoShare: 1 }],
  ['drawable', 'launch_logo', LAUNCH_LOGO],
];

function buildSvg({ logoShare, hasBackground, cornerShare = 0 }, pixelSize) {
  const offset = (pixelSize * (1 - logoShare)) / 2;
  const logoScale = (pixelSize * logoShare) / LOGO_VIEW_BOX_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}">
    <linearGradient id="brand" x2="0" y2="1">
      <stop stop-color="${TOP_COLOR}"/><stop offset="1" stop-color="${BOTTOM_COLOR}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${pixelSize * cornerShare}" fill="${hasBackground ? 'url(#brand)' : 'none'}"/>
    <g fill="white" transform="translate(${offset} ${offset}) scale(${logoScale})">
      ${LOGO_PATHS.map(path => `<path d="${path}"/>`).join('')}
    </g>
  </svg>`;
}

async function writePng(outputPath, image, scale = 1) {
  const png = sharp(Buffer.from(buildSvg(image, image.size * scale))).png();
  // The App Store refuses an icon that has an alpha channel.
  const isOpaque = image.hasBackground && !image.cornerShare;
  await mkdir(dirname(outputPath), { recursive: true });
  await (isOpaque ? png.removeAlpha() : png).toFile(outputPath);
}

async function writeAssetContents(setDirectory, images) {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    join(setDirectory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeIosImageSet(name, image) {
  const setDirectory = join(IOS_ASSETS, `${name}.imageset`);
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `${name}@${scale}x.png`;
    await writePng(join(setDirectory, filename), image, scale);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetContents(setDirectory, images);
}

// Xcode derives every smaller size from the 1024-pixel icon.
async function writeIosIcon() {
  const setDirectory = join(IOS_ASSETS, 'AppIcon.appiconset');
  const filename = 'AppIcon.png';
  await writePng(join(setDirectory, filename), IOS_ICON);
  await writeAssetContents(setDirectory, [
    { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
  ]);
}

async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, image] of ANDROID_IMAGES) {
      const directory = join(ANDROID_RESOURCES, `${type}-${density}`);
      await writePng(join(directory, `${name}.png`), image, scale);
    }
  }
}

async function writeAndroidColors() {
  await writeFile(
    join(ANDROID_RESOURCES, 'values/colors.xml'),
    `<resources>
    <color name="brand_top">${TOP_COLOR}</color>
    <color name="brand_bottom">${BOTTOM_COLOR}</color>
</resources>
`,
  );
}

await writeAndroidColors();
await writeAndroidImages();
await writeIosIcon();
await writeIosImageSet('LaunchLogo', LAUNCH_LOGO);
await writeIosImageSet('LaunchBackground', LAUNCH_BACKGROUND);
