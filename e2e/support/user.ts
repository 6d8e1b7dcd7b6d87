import {expect} from '@playwright/test';
import {press} from './app';

/** One of the app's saved records, read after every write that has already begun. */
export const savedRecord = (page, key) =>
  page.evaluate(
    wanted =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('records');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const reading = opening.result
            .transaction('entries')
            .objectStore('entries')
            .get(wanted);
          reading.onsuccess = () => {
            opening.result.close();
            resolve(reading.result ? JSON.parse(reading.result).data : null);
          };
        };
      }),
    key,
  );

/** Closes the app and opens it again, at another moment if one is given. */
export async function reopen(page, at) {
  // The app has at most one write under way and one waiting. Each read queues behind one of them.
  await savedRecord(page, 'profile');
  await savedRecord(page, 'profile');
  if (at) {
    await page.goto('about:blank');
    await page.clock.setSystemTime(new Date(at));
    await page.goto('/');
  } else {
    await page.reload();
  }
  await page.getByRole('heading').first().waitFor();
}

/** Screens behind the one in front stay in the page, out of sight. */
export const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const goBack = page =>
  page.getByTestId('back').filter({visible: true}).click();

export const skipOnboarding = page =>
  press(page, ...Array(4).fill('onboarding-skip'), 'onboarding-start');

export async function pickCity(page, name) {
  await page.getByTestId('city-search').fill(name);
  const first = page.getByTestId('city-result').first();
  await expect(first).toContainText(name);
  await first.click();
}

/** Answers the dialog that asks for a number. */
export async function typeNumber(page, text) {
  await page.getByTestId('number-input').fill(text);
  await press(page, 'dialog-confirm');
}

export async function tapDhikr(page, times) {
  await page.getByTestId('dhikr-tap').click({clickCount: times});
}

/** What the three daily cards say. */
export const selection = page =>
  Promise.all(
    ['today-verse', 'today-dua', 'today-story'].map(id =>
      page.getByTestId(id).textContent(),
    ),
  );

export const TIMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
