import {PREMIUM, returningProfile, stored} from '../../tests/support/records';

/** Writes straight into one of the app's IndexedDB stores. The page must be on the app's origin. */
export const fillStore = (page, name, entries) =>
  page.evaluate(
    ([database, rows]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(database, 1);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('entries');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          Object.entries(rows).forEach(([key, value]) =>
            writing.objectStore('entries').put(value, key),
          );
          writing.oncomplete = () => resolve(opening.result.close());
        };
      }),
    [name, entries],
  );

/**
 * Opens the app at a moment, from which its clock runs on. `profile: null` is a fresh install;
 * otherwise it holds fields for a returning user, and `records` their other stored keys.
 */
export async function launch(
  page,
  {
    at = '2027-01-15T09:30+01:00',
    profile = {},
    records = {},
    premium = false,
  } = {},
) {
  await page.clock.install({time: new Date(at)});
  if (profile) {
    await page.goto('/icon.svg');
    await fillStore(
      page,
      'records',
      stored({
        profile: returningProfile(profile),
        ...(premium && {entitlement: PREMIUM}),
        ...records,
      }),
    );
    if (premium) {
      await fillStore(page, 'sample-store', {
        'sample-purchase': JSON.stringify(PREMIUM),
      });
    }
  }
  await page.goto('/');
}

/** Presses each test id in turn. The clock is put on between them, so that no two are a double tap. */
export async function press(page, ...ids) {
  for (const id of ids) {
    await page.getByTestId(id).filter({visible: true}).first().click();
    await page.clock.runFor(400);
  }
}

/** Two taps at one place, as quick as a hasty thumb's. */
export async function doubleTap(page, id, apart = 160) {
  const control = page.getByTestId(id).filter({visible: true}).first();
  await control.click({trial: true});
  const {x, y, width, height} = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (const wait of [apart, 400]) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(wait);
  }
  await page.clock.resume();
}

/** Moves the device's clock while the app stays open. The app notices within a second. */
export async function moveClock(page, at) {
  await page.clock.setSystemTime(new Date(at));
  await page.clock.runFor(1100);
}
