// Redraws every native icon and launch image from assets/mark.ts:
//   node dev/run.mjs dev/icons.ts
import {mkdir, writeFile} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import {MARK} from '../assets/mark';
import {BRAND} from '../stylesheets/colors';
import {LAUNCH_OPTIONS} from './drive/chromium';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Shotline/Images.xcassets';

/** The middle of the mark's ink, which is not quite the middle of its grid. */
const CENTRE = {x: 15.35, y: 15.9};
/** Each picture's side, in units of the mark's grid. */
const SIDE = {launch: 32, square: 44, round: 50, adaptive: 72};

const ANDROID_ICON_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

interface Slot {
  idiom: string;
  points: number;
  scale: number;
}

const slots = (idiom: string, sizes: number[], scales: number[]): Slot[] =>
  sizes.flatMap(points => scales.map(scale => ({idiom, points, scale})));

const IOS_ICONS = [
  ...slots('iphone', [20, 29, 40, 60], [2, 3]),
  ...slots('ipad', [20, 29, 40], [1, 2]),
  ...slots('ipad', [76, 83.5], [2]),
  ...slots('ios-marketing', [1024], [1]),
];
const IOS_LAUNCH_MARKS = slots('universal', [128], [1, 2, 3]);

const {line, lineWidth, buoy} = MARK;

const offset = (side: number) => ({
  x: (side / 2 - CENTRE.x).toFixed(2),
  y: (side / 2 - CENTRE.y).toFixed(2),
});

const ground = (insetPct: number, radiusPct: number) => {
  const extent = `${100 - 2 * insetPct}%`;
  return `<rect x="${insetPct}%" y="${insetPct}%" width="${extent}"
    height="${extent}" rx="${radiusPct}%" fill="${BRAND}"/>`;
};

const svg = (side: number, behind = '') => `
  <svg viewBox="0 0 ${side} ${side}" style="position: fixed; inset: 0">
    ${behind}
    <g transform="translate(${offset(side).x} ${offset(side).y})">
      <path d="${line}" fill="none" stroke="#fff" stroke-width="${lineWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="${buoy.cx}" cy="${buoy.cy}" r="${buoy.r}" fill="#fff"/>
    </g>
  </svg>`;

const vectorDrawable = (side: number) => {
  // The format has no circle.
  const half = (dx: number) => `a${buoy.r},${buoy.r} 0 1,0 ${dx},0`;
  const start = `M${buoy.cx - buoy.r},${buoy.cy}`;
  return `<!-- Written by dev/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group
        android:translateX="${offset(side).x}"
        android:translateY="${offset(side).y}">
        <path
            android:pathData="${line}"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${lineWidth}" />
        <path
            android:fillColor="#ffffff"
            android:pathData="${start} ${half(2 * buoy.r)} ${half(
    -2 * buoy.r,
  )} Z" />
    </group>
</vector>
`;
};

const draw = async (page: Page, picture: string, px: number, path: string) => {
  await page.setViewportSize({width: px, height: px});
  await page.setContent(picture);
  await page.screenshot({path, omitBackground: true});
};

const drawAndroid = async (page: Page) => {
  await writeFile(
    `${ANDROID}/drawable/mark.xml`,
    vectorDrawable(SIDE.adaptive),
  );
  // Android 7 has no adaptive icons.
  const square = svg(SIDE.square, ground(4, 16));
  const round = svg(SIDE.round, ground(4, 50));
  for (const [density, px] of Object.entries(ANDROID_ICON_PX)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    await draw(page, square, px, `${folder}/ic_launcher.png`);
    await draw(page, round, px, `${folder}/ic_launcher_round.png`);
  }
};

const drawIosSet = async (
  page: Page,
  set: string,
  picture: string,
  wanted: Slot[],
) => {
  await mkdir(`${IOS}/${set}`, {recursive: true});
  const images = [];
  for (const {idiom, points, scale} of wanted) {
    const filename = `${points * scale}.png`;
    await draw(page, picture, points * scale, `${IOS}/${set}/${filename}`);
    const size = idiom === 'universal' ? undefined : `${points}x${points}`;
    images.push({filename, idiom, scale: `${scale}x`, size});
  }
  const contents = {images, info: {author: 'xcode', version: 1}};
  await writeFile(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
};

const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  const page = await browser.newPage();
  await drawAndroid(page);
  const icon = svg(SIDE.square, ground(0, 0));
  await drawIosSet(page, 'AppIcon.appiconset', icon, IOS_ICONS);
  await drawIosSet(page, 'Mark.imageset', svg(SIDE.launch), IOS_LAUNCH_MARKS);
} finally {
  await browser.close();
}
