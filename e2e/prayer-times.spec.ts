import {expect, test} from '@playwright/test';
import {PRAYERS} from '../src/model/prayers';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {expectAbout, onMwl, openPrayer} from './support/prayer';
import {TIMES, goBack, reopen, shown} from './support/user';

const MIDSUMMER = '2027-06-21T14:00+02:00';

test('No twilight: fajr and isha are a dash with a note, and both can be ticked', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), MIDSUMMER);
  await expect(page.getByTestId('prayer-absent')).toContainText(
    'Fajr and Isha have no set time, because it does not get fully dark tonight',
  );
  for (const prayer of ['fajr', 'isha']) {
    await expect(page.getByTestId(`time-${prayer}`)).toHaveText('—');
    await page.getByTestId(`mark-${prayer}`).check();
  }
  await moveClock(page, '2027-06-21T22:00+02:00');
  await expect(page.getByTestId('next-prayer')).toContainText(
    'Isha and Fajr are due tonight',
  );
});

test('Diyanet abroad: the calendar for Europe gives six times, two of them estimates', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), MIDSUMMER);
  await press(page, 'prayer-method', 'method-diyanetEurope');
  await goBack(page);
  const published = ['03:15', '04:36', '13:13', '17:37', '21:40', '22:52'];
  for (const [i, name] of TIMES.entries()) {
    await expectAbout(page, `time-${name}`, published[i]);
  }
  await expect(page.getByRole('checkbox', {name: 'estimate'})).toHaveText([
    /Fajr.*estimate/,
    /Isha.*estimate/,
  ]);
  await expect(page.getByTestId('prayer-absent')).toBeHidden();
});

test('the note about a missing time switches an estimate on and off', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), MIDSUMMER);
  await press(page, 'option-estimate');
  await expect(page.getByTestId('mark-fajr')).toHaveText(/estimate02:\d\d/);
  await expect(page.getByTestId('prayer-method')).toContainText(
    'Muslim World League',
  );
  await press(page, 'option-estimate');
  await expect(page.getByTestId('time-fajr')).toHaveText('—');
});

test('the first screen holds the countdown, each time once and all five boxes, and Friday reads Jumu‘ah', async ({
  page,
}) => {
  // What a 390 by 844 phone leaves between its status bar and its home bar.
  await page.setViewportSize({width: 390, height: 844 - 47 - 34});
  await openPrayer(page, onMwl(CITIES.berlin), '2027-01-15T03:00+01:00');
  for (const id of [
    'countdown',
    'mark-last-isha',
    ...PRAYERS.map(prayer => `mark-${prayer}`),
  ]) {
    await expect(page.getByTestId(id)).toBeInViewport({ratio: 1});
  }
  for (const name of TIMES) {
    const time = await page.getByTestId(`time-${name}`).innerText();
    await expect(
      page.getByText(time).and(page.locator(':not([aria-hidden=true] *)')),
    ).toHaveCount(1);
  }
  await expect(page.getByTestId('mark-dhuhr')).toContainText('Dhuhr / Jumu‘ah');
  await press(page, 'marks-day-2027-01-14');
  await expect(page.getByTestId('mark-dhuhr')).not.toContainText('Jumu‘ah');
});

test('Margins: maghrib moves from 16:22 to 16:28 as soon as Diyanet is chosen', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin));
  await expectAbout(page, 'time-maghrib', '16:22');
  await press(page, 'prayer-method', 'method-diyanet');
  await goBack(page);
  await expect(page.getByTestId('time-maghrib')).toHaveText('16:28');
});

test('Clock change: dhuhr moves by an hour, and the countdown counts real time', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), '2027-03-20T09:00+01:00');
  await reopen(page, '2027-03-27T09:00+01:00');
  await press(page, 'tab-prayer');
  await expectAbout(page, 'time-dhuhr', '12:12');

  await page.clock.setFixedTime(new Date('2027-03-28T01:30+01:00'));
  await expectAbout(page, 'time-dhuhr', '13:12');
  await expect(page.getByTestId('next-prayer')).toContainText('Fajr');
  await expectAbout(page, 'countdown', '2h 22m');
});

test('Isha after midnight: at 00:10 the next prayer is the isha of the day before', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), '2027-05-21T00:10+02:00');
  await expect(page.getByTestId('next-prayer')).toContainText(
    /Isha at 00:2[789]/,
  );
});

test('Fajr’s end: it leads until sunrise, which is never the next prayer', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), '2027-01-15T05:30+01:00');
  const highlighted = page.getByRole('checkbox', {name: 'next prayer'});
  await expect(highlighted).toContainText('Fajr');

  await moveClock(page, '2027-01-15T08:00+01:00');
  await expect(page.getByTestId('next-prayer')).toContainText(
    /Fajr ends at sunriseThen Dhuhr.*9m \d\ds/,
  );
  await expect(page.getByTestId('mark-fajr')).toHaveAccessibleName(/, now$/);

  await moveClock(page, '2027-01-15T08:15+01:00');
  await expect(highlighted).toContainText('Dhuhr');
  await expect(page.getByTestId('next-prayer')).toContainText(
    'Next prayerDhuhr',
  );
});

test('Screen reader: a box speaks prayer, time and state, a dash its note, and the countdown keeps quiet', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.berlin), MIDSUMMER);
  const asr = await page.getByTestId('time-asr').innerText();
  await press(page, 'mark-asr');
  await expect(
    page.getByRole('checkbox', {name: `Asr, ${asr}`, checked: true}),
  ).toBeVisible();
  await expect(
    page.getByRole('checkbox', {
      name: 'Fajr, no time, because it does not get fully dark tonight',
    }),
  ).toContainText('—');

  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveAccessibleName(/\d+ hr \d+ min/);
  expect(
    await countdown.evaluate(timer =>
      timer.closest('[aria-live], [role=alert], [role=status]'),
    ),
  ).toBeNull();
});

test('a city on another clock shows its own date and times, says so and offers a change', async ({
  page,
}) => {
  await openPrayer(page, onMwl(CITIES.newYork), '2027-01-16T02:00+01:00');
  await expect(shown(page, 'Friday 15 January')).toBeVisible();
  await expectAbout(page, 'time-dhuhr', '12:05');
  await expect(page.getByTestId('next-prayer')).toContainText('Fajr tomorrow');
  await press(page, 'tab-today');
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();

  await press(page, 'tab-prayer');
  const notice = page.getByTestId('prayer-other-clock');
  await expect(notice).toContainText('New York City');
  await notice.getByRole('button').click();
  await expect(page.getByTestId('city-search')).toBeVisible();
});

test.describe('London kept on a phone in Jakarta', () => {
  test.use({timezoneId: 'Asia/Jakarta'});

  test('“tomorrow” is counted from the date that heads the page', async ({
    page,
  }) => {
    await launch(page, {
      profile: {city: CITIES.london},
      at: '2027-01-16T02:00+07:00',
    });
    await expect(shown(page, 'Saturday 16 January')).toBeVisible();
    await expect(page.getByTestId('today-prayer')).toHaveText(
      /in LondonFajr at 06:\d\d$/,
    );
    await press(page, 'tab-prayer');
    await expect(page.getByTestId('next-prayer')).toContainText(
      'Fajr tomorrow',
    );
    await expect(page.getByTestId('marks-day-2027-01-15')).toBeChecked();
  });
});

test.describe('in Bradford', () => {
  test.use({timezoneId: 'Europe/London'});

  test('After isha: the next prayer is tomorrow’s fajr', async ({page}) => {
    await openPrayer(page, onMwl(CITIES.bradford), '2027-01-15T22:00Z');
    await expect(page.getByTestId('next-prayer')).toContainText(
      /Fajr tomorrow at 06:0[789]/,
    );
    await expect(
      page.getByRole('checkbox', {name: 'next prayer'}),
    ).toContainText('Fajr');
    await expect(page.getByTestId('prayer-other-clock')).toBeHidden();
  });

  test('Asr schools: Hanafi asr moves 17:37 to 18:52', async ({page}) => {
    await openPrayer(page, onMwl(CITIES.bradford), MIDSUMMER);
    await expectAbout(page, 'time-asr', '17:37');
    await press(page, 'prayer-method', 'asr-hanafi');
    await goBack(page);
    await expectAbout(page, 'time-asr', '18:52');
  });
});

for (const [locale, style, fajr, dhuhr] of [
  ['en-US', '12-hour', /^6:0\d\sAM$/, '12:16 PM'],
  ['en-GB', '24-hour', /^06:0\d$/, '12:16'],
  ['tr-TR', '24-hour', /^06:0\d$/, '12:16'],
  ['ar-EG', '12-hour', /^6:0\d\sAM$/, '12:16 PM'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({locale});

    test(`times are in the ${style} style`, async ({page}) => {
      await openPrayer(page, onMwl(CITIES.berlin));
      await expect(page.getByTestId('time-fajr')).toHaveText(fajr);
      await expect(page.getByTestId('time-dhuhr')).toHaveText(dhuhr);
      await expect(page.getByTestId('today-prayer')).toContainText(dhuhr);
    });
  });
}
