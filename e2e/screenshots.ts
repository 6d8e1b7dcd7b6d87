// Draws scenes for looking at: npm run screenshots -- FOLDER LOOK [PATTERN]
// LOOK is theme-textSize-width, such as dark-4-320. Add -whole for each page's full length.
import {chromium} from '@playwright/test';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {systemChromium} from '../scripts/chromium';
import {SCENES} from './support/scenes';
import {showScene} from './support/showScene';

const [folder, look, pattern = ''] = process.argv.slice(2);
const [theme, textScale, width, whole] = look.split('-');
const PORT = process.env.PORT ?? '4181';

async function draw(browser, name) {
  const viewport = {width: Number(width), height: width === '320' ? 568 : 844};
  const page = await browser.newPage({
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport,
    locale: process.env.LOCALE ?? 'en-GB',
    timezoneId: 'Europe/Berlin',
  });
  page.on('pageerror', error => console.error(name, error));
  // tsx wraps named functions in this helper, which the page would otherwise lack.
  await page.addInitScript('window.__name = value => value');
  await showScene(page, name, {theme, textScale: Number(textScale)});
  if (whole) {
    const hidden = await page.evaluate(() =>
      Math.max(
        0,
        ...[
          ...(
            document.querySelector('[aria-modal=true]') ?? document
          ).querySelectorAll('div'),
        ]
          .filter(
            each =>
              getComputedStyle(each).overflowY === 'auto' &&
              !each.closest('[aria-hidden=true]'),
          )
          .map(each => each.scrollHeight - each.clientHeight),
      ),
    );
    await page.setViewportSize({...viewport, height: viewport.height + hidden});
  }
  await page.waitForTimeout(250);
  await page.screenshot({path: `${folder}/${name}.${look}.png`});
  await page.close();
}

async function main() {
  const server = spawn(
    'node',
    ['bin/serve.mjs', process.env.WEB_BUILD ?? 'dist/web'],
    {env: {...process.env, PORT}},
  );
  await once(server.stdout, 'data');
  const browser = await chromium.launch({
    executablePath: systemChromium(),
    args: ['--disable-gpu'],
  });
  try {
    for (const name of Object.keys(SCENES).filter(each =>
      new RegExp(pattern).test(each),
    )) {
      await draw(browser, name);
    }
  } finally {
    await browser.close();
    server.kill();
  }
}

main();
