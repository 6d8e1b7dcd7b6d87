import {expect, test} from '@playwright/test';
import {findPath} from '../src/content';
import {t} from '../src/i18n';
import {launch, moveClock, press} from './support/app';
import {walking} from './support/saved';
import {goBack, reopen, shown} from './support/user';

const EVENING = {...walking('2027-01-15'), at: '2027-01-15T20:00+01:00'};
const FAMILY = '👨‍👩‍👧‍👦';

test('the evening card appears at 18:00 while the app is open', async ({
  page,
}) => {
  await launch(page, {...EVENING, at: '2027-01-15T17:00+01:00'});
  await page.getByTestId('today-verse').waitFor();
  await page.clock.pauseAt(new Date('2027-01-15T17:59:58+01:00'));
  await expect(page.getByTestId('evening-card')).toBeHidden();
  await page.clock.runFor(3100);
  await expect(page.getByTestId('evening-answer')).toBeVisible();
  await expect(page.getByTestId('evening-gratitude')).toBeVisible();
  // It leads for anyone who has already seen the rest.
  const [card, verse] = await Promise.all(
    ['evening-card', 'today-verse'].map(id =>
      page.getByTestId(id).boundingBox(),
    ),
  );
  expect(card.y).toBeLessThan(verse.y);
});

test('Before bed: first opened at 00:20, it is the evening of the 19th until 04:00', async ({
  page,
}) => {
  const card = page.getByTestId('evening-card');
  await launch(page, {...walking('2027-01-17'), at: '2027-01-20T00:20+01:00'});
  await expect(card).toContainText('Evening of Tuesday 19 January');
  await expect(card).toContainText(
    findPath('inner-peace').days[2].eveningQuestion,
  );
  await expect(page.getByTestId('today-path')).toContainText('Day 4');
  await page.getByTestId('evening-answer').fill('Lighter');
  await moveClock(page, '2027-01-20T04:00+01:00');
  await expect(card).toBeHidden();
  await press(page, 'open-past-days');
  await expect(page.getByTestId('past-day')).toHaveText(
    /Tuesday 19 January.*Lighter/,
  );
});

test('the card does not say "saved" while saving fails', async ({page}) => {
  const card = page.getByTestId('evening-card');
  await launch(page, EVENING);
  await expect(card).toContainText(t('notes.saved'));
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.getByTestId('evening-gratitude').fill('Snow');
  await expect(card).toContainText(t('notes.unsaved'));
  await expect(card).not.toContainText(t('notes.saved'));
});

test('with no path, the evening card asks for gratitude alone', async ({
  page,
}) => {
  await launch(page, {at: EVENING.at});
  await expect(page.getByTestId('evening-gratitude')).toBeVisible();
  await expect(page.getByTestId('evening-answer')).toBeHidden();
});

for (const [preferredTime, order] of [
  ['morning', ['today-verse', 'evening-card']],
  ['evening', ['evening-card', 'today-verse']],
]) {
  test(`${order[0]} comes first for someone who prefers the ${preferredTime}`, async ({
    page,
  }) => {
    await launch(page, {at: EVENING.at, profile: {preferredTime}});
    const [upper, lower] = await Promise.all(
      order.map(id => page.getByTestId(id).boundingBox()),
    );
    expect(upper.y).toBeLessThan(lower.y);
  });
}

test('midnight does not take a sentence away, and it is saved to the date on which it began', async ({
  page,
}) => {
  const answer = page.getByTestId('evening-answer');
  await launch(page, {...EVENING, at: '2027-01-15T23:50+01:00'});
  await answer.pressSequentially('I was about');
  await moveClock(page, '2027-01-16T00:00:05+01:00');
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();
  await expect(answer).toBeFocused();
  await page.keyboard.type(' to say more.');
  await expect(answer).toHaveValue('I was about to say more.');
  await expect(page.getByTestId('evening-card')).toContainText(
    'Friday 15 January',
  );

  await reopen(page, '2027-01-16T20:00+01:00');
  await expect(answer).toHaveValue('');
  await press(page, 'open-past-days', 'past-day');
  await expect(
    page.getByRole('heading', {name: '15 January 2027'}),
  ).toBeVisible();
  await expect(page.getByTestId('past-answer')).toHaveValue(
    'I was about to say more.',
  );
});

const NOTES = {
  emoji: `${FAMILY} 🤲🏽 🇹🇷 ❤️`,
  Arabic: 'ٱلْحَمْدُ لِلَّهِ رَبِّ ٱلْعَٰلَمِينَ، ١٢٣ and English',
  Turkish: 'İyi ki varsın: ışık, şükür, yağmur, c\u0327ay',
  'line breaks and spaces': '  One\n\n\ntwo\t three  \n',
  'markup-like text': '<b>a</b> &amp; "b" \\n {{note}} $t(common.back) $& %s',
};

for (const [kind, note] of Object.entries(NOTES)) {
  test(`a note with ${kind} comes back exactly as typed, in Past days too`, async ({
    page,
  }) => {
    await launch(page, EVENING);
    await page.getByTestId('evening-answer').fill(note);
    await page.getByTestId('evening-gratitude').fill(note);
    await reopen(page);
    await expect(page.getByTestId('evening-answer')).toHaveValue(note);
    await expect(page.getByTestId('evening-gratitude')).toHaveValue(note);

    await reopen(page, '2027-01-16T09:00+01:00');
    await press(page, 'open-past-days');
    const row = page.getByTestId('past-day');
    await expect(row).toContainText('“');
    expect((await row.textContent()).replace(/[\u2068\u2069]/g, '')).toContain(
      note.trim().replace(/\s+/g, ' '),
    );
    await press(page, 'past-day');
    await expect(page.getByTestId('past-answer')).toHaveValue(note);
    await expect(page.getByTestId('past-gratitude')).toHaveValue(note);
  });
}

for (const [id, limit, written] of [
  ['evening-answer', 1000, '1,000'],
  ['evening-gratitude', 500, '500'],
]) {
  test(`pasting past ${written} characters keeps whole ones and says so`, async ({
    page,
  }) => {
    const field = page.getByTestId(id);
    const card = page.getByTestId('evening-card');
    const start = 'a'.repeat(limit - 2);
    await launch(page, EVENING);
    await field.fill(start);
    await expect(card).toContainText(`${limit - 2} of ${written}`);
    await expect(card.getByRole('alert')).toBeHidden();

    await page.keyboard.insertText(`${FAMILY}بِّ${FAMILY} and more`);
    await expect(field).toHaveValue(`${start}${FAMILY}بِّ`);
    await expect(card.getByRole('alert')).toHaveText(
      t('notes.full', {limit: written}),
    );

    await page.keyboard.press('Backspace');
    await expect(card.getByRole('alert')).toBeHidden();
  });
}

test('pasting too much at the start of a note leaves what was written after it', async ({
  page,
}) => {
  const field = page.getByTestId('evening-gratitude');
  await launch(page, EVENING);
  await field.fill('My own words');
  await page.keyboard.press('Home');
  await page.keyboard.insertText('x'.repeat(600));
  await expect(field).toHaveValue(`${'x'.repeat(488)}My own words`);
});

test('typing in the middle of a note keeps the cursor there', async ({
  page,
}) => {
  const field = page.getByTestId('evening-gratitude');
  await launch(page, EVENING);
  await field.fill('tea');
  await page.keyboard.press('Home');
  await page.keyboard.type('Hot mint ');
  await expect(field).toHaveValue('Hot mint tea');
});

test('an answer stays with its question when another path is started that evening', async ({
  page,
}) => {
  await launch(page, {...EVENING, premium: true});
  await page.getByTestId('evening-answer').fill('The letter');
  await press(page, 'today-path');
  await expect(page.getByTestId('path-answer')).toHaveValue('The letter');
  await goBack(page);

  await press(page, 'tab-paths', 'path-forgiveness', 'path-start');
  await page.getByTestId('path-task-done').waitFor();
  await expect(page.getByTestId('path-answer')).toBeHidden();
  await goBack(page);
  await press(page, 'tab-today');
  await expect(
    page.getByRole('textbox', {
      name: findPath('inner-peace').days[0].eveningQuestion,
    }),
  ).toHaveValue('The letter');
});
