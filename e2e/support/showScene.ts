import {launch, press} from './app';
import {SCENES} from './scenes';

/** A long list mounts in batches, so this waits until the page has stopped changing. */
async function settle(page) {
  const drawn = () =>
    page.evaluate(() => document.querySelectorAll('*').length);
  for (
    let before = 0, now = await drawn();
    now !== before;
    now = await drawn()
  ) {
    before = now;
    await page.waitForTimeout(300);
  }
  await page.evaluate(() => document.fonts.ready);
}

export async function showScene(page, name, {theme, textScale}) {
  const [start, ...steps] = SCENES[name];
  await page.emulateMedia({colorScheme: theme, reducedMotion: 'reduce'});
  const profile = start.profile === null ? {onboardedAt: null} : start.profile;
  await launch(page, {...start, profile: {...profile, textScale}});
  await page.getByRole('heading').first().waitFor();
  for (const step of steps) {
    await (typeof step === 'string' ? press(page, step) : step(page));
  }
  await settle(page);
}
