import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {TIMES, goBack, reopen, shown} from './support/user';

const MIDSUMMER = '2027-06-21T14:00+02:00';

async function openPrayer(page, city, at) {
  await launch(page, {at, profile: {city}});
  await press(page, 'tab-prayer');
}

const minutesIn = text => {
  const [, hours, minutes] = text.match(/(\d+)(?::|h )(\d+)/) ?? [];
  return hours * 60 + Number(minutes);
};

/** Published times are for a slightly different point in the city, which is worth a minute. */
const expectAbout = (page, id, time) =>
  expect
    .poll(
      async () =>
        Math.abs(
          minutesIn(await page.getByTestId(id).innerText()) - minutesIn(time),
        ),
      `${id} is within a minute of ${time}`,
    )
    .toBeLessThanOrEqual(1);

test('No twilight: fajr and isha are a dash with a note, and both can be ticked', async ({
  page,
}) => {
  await openPrayer(page, CITIES.berlin, MIDSUMMER);
  await expect(page.getByTestId('prayer-absent')).toContainText('Fajr, Isha');
  for (const prayer of ['fajr', 'isha']) {
    await expect(page.getByTestId(`time-${prayer}`)).toHaveText('—');
    await page.getByTestId(`mark-${prayer}`).check();
  }
  await moveClock(page, '2027-06-21T22:00+02:00');
  await expect(page.getByTestId('next-prayer')).toContainText('Dhuhr tomorrow');
});

test('Diyanet abroad: the calendar for Europe gives six times, two of them estimates', async ({
  page,
}) => {
  await openPrayer(page, CITIES.berlin, MIDSUMMER);
  await press(page, 'prayer-method', 'method-diyanet', 'dialog-confirm');
  await goBack(page);
  const published = ['03:15', '04:36', '13:13', '17:37', '21:40', '22:52'];
  for (const [i, name] of TIMES.entries()) {
    await expectAbout(page, `time-${name}`, published[i]);
  }
  await expect(page.getByRole('group', {name: 'estimate'})).toHaveText([
    /Fajr.*estimate/,
    /Isha.*estimate/,
  ]);
  await expect(page.getByTestId('prayer-absent')).toBeHidden();
});

test('the note about a missing time leads to the estimate', async ({page}) => {
  await openPrayer(page, CITIES.berlin, MIDSUMMER);
  await page.getByTestId('prayer-absent').getByRole('button').click();
  await press(page, 'dialog-confirm');
  await expectAbout(page, 'time-fajr', '03:15');
  await expect(page.getByTestId('prayer-method')).toContainText('Diyanet');
});

test('Margins: maghrib moves from 16:22 to 16:28 as soon as Diyanet is chosen', async ({
  page,
}) => {
  await openPrayer(page, CITIES.berlin);
  await expectAbout(page, 'time-maghrib', '16:22');
  await press(page, 'prayer-method', 'method-diyanet', 'dialog-cancel');
  await goBack(page);
  await expect(page.getByTestId('time-maghrib')).toHaveText('16:28');
});

test('Clock change: dhuhr moves by an hour, and the countdown counts real time', async ({
  page,
}) => {
  await openPrayer(page, CITIES.berlin, '2027-03-20T09:00+01:00');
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
  await openPrayer(page, CITIES.berlin, '2027-05-21T00:10+02:00');
  await expect(page.getByTestId('next-prayer')).toContainText(
    /Isha at 00:2[789]/,
  );
});

test('the next prayer moves on as its time passes, and is never sunrise', async ({
  page,
}) => {
  await openPrayer(page, CITIES.berlin, '2027-01-15T05:30+01:00');
  const highlighted = page.getByRole('group', {name: 'next prayer'});
  await expect(highlighted).toContainText('Fajr');
  await moveClock(page, '2027-01-15T07:00+01:00');
  await expect(highlighted).toContainText('Dhuhr');
  await expect(page.getByTestId('next-prayer')).toContainText('Dhuhr');
});

test('Screen reader: a box speaks prayer, time and state, a dash its note, and the countdown keeps quiet', async ({
  page,
}) => {
  await openPrayer(page, CITIES.berlin, MIDSUMMER);
  const asr = await page.getByTestId('time-asr').innerText();
  await press(page, 'mark-asr');
  await expect(
    page.getByRole('checkbox', {name: `Asr, ${asr}`, checked: true}),
  ).toBeVisible();
  await expect(
    page.getByRole('group', {name: `Fajr, ${t('prayer.absent')}`}),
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
  await openPrayer(page, CITIES.newYork, '2027-01-16T02:00+01:00');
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

test.describe('in Bradford', () => {
  test.use({timezoneId: 'Europe/London'});

  test('After isha: the next prayer is tomorrow’s fajr', async ({page}) => {
    await openPrayer(page, CITIES.bradford, '2027-01-15T22:00Z');
    await expect(page.getByTestId('next-prayer')).toContainText(
      /Fajr tomorrow at 06:0[789]/,
    );
    await expect(page.getByTestId('prayer-other-clock')).toBeHidden();
  });

  test('Asr schools: Hanafi asr moves 17:37 to 18:52', async ({page}) => {
    await openPrayer(page, CITIES.bradford, MIDSUMMER);
    await expectAbout(page, 'time-asr', '17:37');
    await press(page, 'prayer-method', 'option-hanafi');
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
      await openPrayer(page, CITIES.berlin);
      await expect(page.getByTestId('time-fajr')).toHaveText(fajr);
      await expect(page.getByTestId('time-dhuhr')).toHaveText(dhuhr);
      await expect(page.getByTestId('next-prayer')).toContainText(dhuhr);
    });
  });
}
