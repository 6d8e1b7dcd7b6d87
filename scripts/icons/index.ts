// Writes every icon from icon.svg: `npx tsx scripts/icons`.
import {chromium, type Page} from '@playwright/test';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {systemChromium} from '../chromium';
import {ROOT} from '../root';
import {ANDROID_DRAWABLES, CORNERS, iconSvg} from './artwork';

const RES = 'android/app/src/main/res';
const CATALOG = 'ios/DailyDevotion/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCHER_DP = 48;
const LAUNCH_MARK_DP = 128;

type Picture = [file: string, pixels: number, corner: number];

const PICTURES: Picture[] = [
  // Only Android 7 uses these. Later versions draw the vectors.
  ...Object.entries(DENSITIES).map(([density, scale]): Picture => [
    `${RES}/mipmap-${density}/ic_launcher.png`,
    LAUNCHER_DP * scale,
    CORNERS.round,
  ]),
  [`${RES}/drawable-xxhdpi/launch_mark.png`, LAUNCH_MARK_DP * 3, CORNERS.round],
  ['android/play-icon.png', 512, CORNERS.square],
  [`${CATALOG}/AppIcon.appiconset/icon.png`, 1024, CORNERS.square],
  ...[2, 3].map((scale): Picture => [
    `${CATALOG}/LaunchMark.imageset/mark@${scale}x.png`,
    LAUNCH_MARK_DP * scale,
    CORNERS.round,
  ]),
];

function write(file: string, data: string | Buffer): void {
  const path = join(ROOT, file);
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, data);
}

async function render(page: Page, picture: Picture): Promise<void> {
  const [file, pixels, corner] = picture;
  await page.setViewportSize({width: pixels, height: pixels});
  await page.setContent(
    `<style>body{margin:0}svg{display:block}</style>${iconSvg(corner)}`,
  );
  // The App Store refuses an icon with an alpha channel.
  const omitBackground = corner !== CORNERS.square;
  write(file, await page.screenshot({omitBackground}));
}

async function main(): Promise<void> {
  write('web/public/icon.svg', iconSvg(CORNERS.rounded));
  for (const [name, xml] of Object.entries(ANDROID_DRAWABLES)) {
    write(`${RES}/drawable/${name}.xml`, xml);
  }
  const browser = await chromium.launch({executablePath: systemChromium()});
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await render(page, picture);
    }
  } finally {
    await browser.close();
  }
}

main();
