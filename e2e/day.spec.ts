import {expect, test} from '@playwright/test';
import {POOLS, getItem} from '../src/content';
import {ITEMS} from '../src/content/generated/items';
import {t} from '../src/i18n';
import {
  arabicLines,
  lettersThatFit,
  withLastNumber,
} from '../src/model/arabicLines';
import {launch, moveClock, press} from './support/app';
import {counting, walking} from './support/saved';
import {log} from './support/scenes/parts';
import {reopen, selection, shown, skipOnboarding} from './support/user';

test('the selection of a fresh install is the same on every opening that day', async ({
  page,
}) => {
  await launch(page, {at: '2027-01-15T00:05+01:00', profile: null});
  await skipOnboarding(page);
  const first = await selection(page);
  for (const time of ['00:30', '12:00', '23:45']) {
    await reopen(page, `2027-01-15T${time}+01:00`);
    expect(await selection(page)).toEqual(first);
  }
});

test('the day rolls over at midnight while the app is open', async ({page}) => {
  await launch(page, {...walking('2027-01-15'), at: '2027-01-15T23:00+01:00'});
  await page.getByTestId('today-path-done').check();
  const before = await selection(page);
  await page.clock.pauseAt(new Date('2027-01-15T23:59:58+01:00'));
  await expect(shown(page, 'Friday 15 January')).toBeVisible();

  await page.clock.resume();
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();
  await expect(page.getByTestId('today-path')).toContainText('Day 2');
  await expect(page.getByTestId('today-path-done')).not.toBeChecked();
  await expect(page.getByTestId('evening-card')).toContainText(
    'Evening of Friday 15 January',
  );
  (await selection(page)).forEach((card, i) =>
    expect(card).not.toBe(before[i]),
  );
});

test('an unfinished dhikr survives midnight, and a finished one gives way', async ({
  page,
}) => {
  const count = page.getByTestId('dhikr-count');
  await launch(page, counting(32));
  await page.getByTestId('today-dhikr').waitFor();
  await moveClock(page, '2027-01-16T00:01+01:00');
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();
  await press(page, 'tab-dhikr', 'dhikr-tap');
  await expect(count).toHaveText('33');

  await moveClock(page, '2027-01-17T00:01+01:00');
  await expect(count).toHaveText('0');
  await press(page, 'tab-today');
  await expect(page.getByTestId('today-dhikr')).toContainText(
    t('today.dhikr', {counted: 0, target: 33}),
  );
});

test('the page says so once the path step and the dhikr are both done', async ({
  page,
}) => {
  const {profile, records} = walking('2027-01-15');
  await launch(page, {profile, records: {...records, ...counting(32).records}});
  await page.getByTestId('today-path-done').check();
  await expect(page.getByTestId('today-all-done')).toBeHidden();
  await press(page, 'tab-dhikr', 'dhikr-tap', 'tab-today');
  await expect(page.getByTestId('today-all-done')).toBeVisible();
});

test('each part of today is one tap from the top, and the open tab leads back up', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await launch(page, {...walking('2027-01-15'), at: '2027-01-15T20:00+01:00'});
  await expect(page.getByTestId('today-verse')).toBeInViewport();
  await page.getByTestId('today-dua').waitFor();
  for (const [part, id] of [
    ['dua', 'today-dua'],
    ['steps', 'today-path-done'],
    ['story', 'today-story'],
    ['evening', 'evening-card'],
  ]) {
    await expect(page.getByTestId(id)).not.toBeInViewport({ratio: 0.9});
    await press(page, `glance-${part}`);
    await expect(page.getByTestId(id)).toBeInViewport({ratio: 0.9});
    await press(page, 'tab-today');
    await expect(page.getByTestId('open-settings')).toBeInViewport({ratio: 1});
  }
});

test('after an evening’s writing, the morning opens at the top', async ({
  page,
}) => {
  await launch(page, {at: '2027-01-15T22:00+01:00'});
  await page.getByTestId('evening-gratitude').fill('Snow');
  await expect(page.getByTestId('open-settings')).not.toBeInViewport();
  await moveClock(page, '2027-01-16T07:00+01:00');
  await expect(shown(page, 'Saturday 16 January')).toBeInViewport();
});

test('a locked story points to a free one, and buying opens the locked one', async ({
  page,
}) => {
  const story = POOLS.stories.map(getItem).find(({premium}) => premium);
  const key = 'logs/2027-01-15';
  await launch(page, {
    records: {[key]: {...log('2027-01-15')[key], storyId: story.id}},
  });
  await press(page, 'today-free-story');
  await expect(shown(page, t('item.sources'))).toBeVisible();
  await press(page, 'back', 'today-story', 'paywall-buy');
  await expect(page.getByRole('heading', {name: story.title})).toBeVisible();
  await expect(shown(page, t('item.sources'))).toBeVisible();
});

test('the pronunciation key is one tap from the transliteration', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'item-sounds');
  await expect(page.getByTestId('sound-key')).toContainText(t('sounds.limits'));
});

for (const [textScale, growth] of [
  [1, 1],
  [4, 1.4],
]) {
  test(`Arabic words that are held together fit a line at size ${textScale}, 320 wide`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await launch(page, {profile: {textScale}});
    const arabic = page.getByTestId('today-verse').locator('[lang=ar]');
    await arabic.waitFor();
    await page.evaluate(() => document.fonts.ready);
    const most = lettersThatFit(320 / growth);
    const runs = Object.keys(ITEMS).flatMap(id =>
      arabicLines(withLastNumber(getItem(id)), most).split(/[ \n]/),
    );
    const tooWide = await arabic.evaluate(
      (element, all) => {
        const {fontSize, fontFamily, paddingLeft} = getComputedStyle(element);
        const canvas = document.createElement('canvas').getContext('2d');
        canvas.font = `${fontSize} ${fontFamily}`;
        const line = element.clientWidth - 2 * parseFloat(paddingLeft);
        return all.filter(run => canvas.measureText(run).width > line);
      },
      runs.filter(run => run.includes('\u00A0')),
    );
    expect(tooWide).toEqual([]);
  });
}

test.describe('on a journey', () => {
  // Chromium lets only one session set the zone, so the test's own must be the first.
  test.use({timezoneId: ({}, provide) => provide(undefined)});

  test('a zone change moves the date forward and back, and each date keeps its own', async ({
    page,
    context,
  }) => {
    const device = await context.newCDPSession(page);
    const flyTo = timezoneId =>
      device.send('Emulation.setTimezoneOverride', {timezoneId});
    await flyTo('Europe/Berlin');
    await launch(page, {at: '2027-01-15T20:00+01:00'});
    await page.getByTestId('evening-gratitude').fill('A window seat');
    const friday = await selection(page);
    await reopen(page);

    await flyTo('Asia/Tokyo');
    await expect(shown(page, 'Saturday 16 January')).toBeVisible();
    const saturday = await selection(page);
    expect(saturday).not.toEqual(friday);

    await flyTo('Europe/London');
    await expect(shown(page, 'Friday 15 January')).toBeVisible();
    expect(await selection(page)).toEqual(friday);
    await expect(page.getByTestId('evening-gratitude')).toHaveValue(
      'A window seat',
    );

    await moveClock(page, '2027-01-16T08:00Z');
    await expect(shown(page, 'Saturday 16 January')).toBeVisible();
    expect(await selection(page)).toEqual(saturday);
  });
});
