// Writes the launcher and notification icons of both phones: npx tsx scripts/draw-app-icon.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const APP = path.join(import.meta.dirname, '../app');
const ANDROID_DRAWABLES = path.join(APP, 'android/app/src/main/res/drawable');
const IOS_ICON = path.join(
  APP,
  'ios/CarMarketplace/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0Z`;

// A car in profile on Android's 108-unit icon grid, inside the 66 units that no mask crops.
const CAR = [
  'M28 62Q25 62 25 59V55Q25 52 28 51L30 50.4L35.5 43.5Q38 40.5 42 40.5H54Q58 40.5 61 43L68 49L78.5 51Q83 52 83 56V59Q83 62 80 62H77.5A7.5 7.5 0 0 0 62.5 62H45.5A7.5 7.5 0 0 0 30.5 62Z',
  'M35 49.5L38.3 45.2Q39.7 43.5 42 43.5H46.5V49.5Z',
  'M49 43.5H54Q57 43.5 59 45.2L64 49.5H49Z',
  ...[38, 70].flatMap(x => [circle(x, 62, 5.5), circle(x, 62, 2)]),
].join('');

/** `margin` is how much of the grid is cut away on each side. */
const vectorDrawable = (
  sizeDp: number,
  margin: number,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${108 - margin * 2}"
    android:viewportHeight="${108 - margin * 2}">
    <group android:translateX="${-margin}" android:translateY="${-margin}">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${CAR}" />
    </group>
</vector>
`;

const iosIcon = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="16 16 76 76">
  <linearGradient id="indigo" x2="0" y2="1">
    <stop stop-color="#6366F1" /><stop offset="1" stop-color="#4338CA" />
  </linearGradient>
  <rect x="16" y="16" width="76" height="76" fill="url(#indigo)" />
  <path d="${CAR}" fill="#FFFFFF" fill-rule="evenodd" />
</svg>`;

await writeFile(path.join(ANDROID_DRAWABLES, 'ic_launcher_foreground.xml'), vectorDrawable(108, 0));
await writeFile(path.join(ANDROID_DRAWABLES, 'ic_notification.xml'), vectorDrawable(24, 23));
// The App Store refuses an icon with an alpha channel.
await sharp(Buffer.from(iosIcon)).removeAlpha().png().toFile(IOS_ICON);
