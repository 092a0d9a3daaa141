import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Sharp } from 'sharp';
import { rasterise } from './rasterise';

const apps = fileURLToPath(new URL('../../../apps', import.meta.url));
const IOS = 'mobile/ios/Vireo/Images.xcassets';
const ANDROID = 'mobile/android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_POINTS = 200;

// The icon's one rectangle is its ground.
const icon = readFileSync(new URL('../brand/icon.svg', import.meta.url), 'utf8');
const rounded = icon.replace('<rect', '<rect rx="20%"');
const bird = icon.replace(/<rect[^>]*>/, '');

/** An adaptive icon is 108 dp wide, of which launchers show the middle 72. */
const adaptive = (scale: number): Sharp => {
  const margin = 18 * scale;
  const sides = { top: margin, bottom: margin, left: margin, right: margin };
  return rasterise(bird, 72 * scale).extend({ ...sides, background: 'transparent' });
};

async function write(file: string, image: Sharp): Promise<void> {
  const target = path.join(apps, file);
  mkdirSync(path.dirname(target), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(target);
}

for (const size of [192, 512]) await write(`web/public/icon-${size}.png`, rasterise(icon, size));

// The App Store refuses an icon that has an alpha channel.
await write(`${IOS}/AppIcon.appiconset/icon.png`, rasterise(icon, 1024).removeAlpha());
for (const scale of [2, 3]) {
  const image = rasterise(bird, LAUNCH_POINTS * scale);
  await write(`${IOS}/SplashScreen.imageset/bird@${scale}x.png`, image);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, rasterise(rounded, 48 * scale));
  await write(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, adaptive(scale));
  const image = rasterise(bird, LAUNCH_POINTS * scale);
  await write(`${ANDROID}/drawable-${density}/launch_bird.png`, image);
}
