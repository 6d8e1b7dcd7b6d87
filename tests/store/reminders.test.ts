import {t} from '../../src/i18n';
import {DAY, MINUTE} from '../../src/model/dates';
import {eraseEverything} from '../../src/store/actions/records';
import {switchReminder} from '../../src/store/actions/reminders';
import {adjustPrayer} from '../../src/store/actions/times';
import {
  cityChosen,
  estimateSwitched,
  methodChosen,
  preferencesChanged,
} from '../../src/store/slices/profile';
import {CITIES} from '../support/records';
import {ALL, instants, reminding, waiting} from './reminding';
import {
  breakCall,
  breakReading,
  launch,
  pass,
  slowDown,
  withStillTimers,
} from './support';

withStillTimers();

test('Old city’s alerts: after Istanbul becomes New York the first is at 17:15, and none of Istanbul’s is left', async () => {
  const app = await reminding(['maghrib'], {
    city: CITIES.istanbul,
    at: '2027-02-10T09:00-05:00',
    zone: 'America/New_York',
  });
  expect(waiting(app)[0].body).toContain('Istanbul');
  await app.act(cityChosen(CITIES.newYork));
  expect(instants(app)[0]).toBe(Date.parse('2027-02-10T17:15-05:00'));
  expect(waiting(app).filter(({body}) => body.includes('Istanbul'))).toEqual(
    [],
  );
});

test('Past alerts: opened at 16:15, the first is tomorrow’s', async () => {
  const app = await reminding(['maghrib']);
  await app.comeBack('2027-01-15T16:15+01:00');
  expect(new Date(instants(app)[0]).toISOString()).toMatch(/^2027-01-16T15:1/);
});

test('Early alert’s words: the 16:12 reminder says that maghrib is at 16:22', async () => {
  const app = await reminding(['maghrib'], {at: '2027-01-15T12:00+01:00'});
  expect(waiting(app)[0]).toMatchObject({
    fireAt: Date.parse('2027-01-15T16:12+01:00'),
    body: expect.stringMatching(/Maghrib.*16:22/),
    tab: 'Prayer',
  });
});

test.each([
  ['the method', 'maghrib', methodChosen('diyanet'), 6, 8],
  ['Hanafi asr', 'asr', preferencesChanged({asr: 'hanafi'}), 25, 45],
  ['a prayer’s minutes', 'isha', adjustPrayer('isha', 12), 12, 12],
])(
  'New method: a change of %s moves its reminders at once',
  async (_, prayer, change, least, most) => {
    const app = await reminding([prayer]);
    const [before] = instants(app);
    await app.act(change);
    const moved = (instants(app)[0] - before) / MINUTE;
    expect(moved).toBeGreaterThanOrEqual(least);
    expect(moved).toBeLessThanOrEqual(most);
    expect(waiting(app)).toHaveLength(7 + 1);
  },
);

test('A northern summer: London’s fajr and isha each have their reminder', async () => {
  const app = await reminding(['fajr', 'isha'], {
    city: CITIES.london,
    at: '2026-06-15T01:00+01:00',
  });
  expect(instants(app).slice(0, 2)).toEqual([
    Date.parse('2026-06-15T02:39+01:00'),
    Date.parse('2026-06-15T22:44+01:00'),
  ]);
});

test('a missing time has a reminder only with an estimate, and that says so', async () => {
  const app = await reminding(['fajr'], {at: '2027-06-21T12:00Z'});
  expect(waiting(app)).toEqual([]);
  await app.act(estimateSwitched(true));
  expect(waiting(app)).toHaveLength(7 + 1);
  expect(waiting(app)[0].body).toMatch('Fajr is estimated at');
});

test('a pause of some days ends without the app being opened', async () => {
  const app = await reminding(['asr']);
  await app.act(preferencesChanged({prayerPause: {resumesOn: '2027-01-25'}}));
  expect(new Date(instants(app)[0]).toISOString()).toMatch(/^2027-01-25/);
  expect(waiting(app)).toHaveLength(7 + 1);
});

test('an open pause spares the morning, lasts over a restart, and ends when resumed', async () => {
  const first = await reminding(['morning', 'asr']);
  const before = instants(first);
  await first.act(preferencesChanged({prayerPause: {resumesOn: null}}));
  const app = await launch(first.phone);
  expect(waiting(app).map(({reminder}) => reminder.id)).toEqual(
    Array(7 + 1).fill('morning'),
  );
  await app.act(preferencesChanged({prayerPause: null}));
  expect(instants(app)).toEqual(before);
});

test('Exact alarms refused: reminders are still scheduled, and are said to be late perhaps', async () => {
  const app = await reminding(['morning']);
  expect(app.state.ui.remindersMayBeLate).toBe(false);
  app.phone.reminders.permission = {allowed: true, exact: false};
  await app.comeBack();
  expect(waiting(app)).toHaveLength(7 + 1);
  expect(app.state.ui.remindersMayBeLate).toBe(true);
});

test.each(['comeBack', 'moveTo'])(
  'Abroad: 07:00 set in New York next fires at 07:00 in Jakarta (%s)',
  async arrive => {
    const app = await reminding(['morning'], {
      at: '2027-02-15T00:00-05:00',
      zone: 'America/New_York',
    });
    await app[arrive]('2027-02-15T12:00+07:00', 'Asia/Jakarta');
    expect(instants(app)[0]).toBe(Date.parse('2027-02-16T07:00+07:00'));
  },
);

test('all seven reminders stay within Android’s 50, the last being the notice to open the app', async () => {
  const app = await reminding(ALL, {at: '2027-03-24T12:00+01:00'});
  // The short day puts an eighth evening within seven times 24 hours.
  await app.comeBack('2027-03-24T20:55+01:00');
  expect(waiting(app)).toHaveLength(50);
  expect(waiting(app).at(-1).title).toBe(t('notification.last.title'));
  expect(instants(app).at(-1) - app.phone.clock.now()).toBeGreaterThan(
    6.5 * DAY,
  );
});

test.each([0, 5, 15, 25, 200, 515])(
  'rebuilds that overlap by starting %i ms apart leave no duplicates',
  async gap => {
    const app = await reminding(ALL);
    ['schedule', 'cancel', 'waiting', 'access'].forEach(call =>
      slowDown(app.phone.reminders, call, 10),
    );
    for (const city of [CITIES.istanbul, CITIES.newYork, CITIES.bradford]) {
      app.dispatch(cityChosen(city));
      await pass(gap);
    }
    await pass(3000);
    expect(instants(app)).toEqual(
      instants(await reminding(ALL, {city: CITIES.bradford})),
    );
  },
);

test('Delete all in the middle of a rebuild leaves nothing scheduled', async () => {
  const app = await reminding(ALL);
  slowDown(app.phone.reminders, 'schedule', 10);
  app.dispatch(methodChosen('diyanet'));
  await pass(55);
  await app.act(eraseEverything());
  await pass(3000);
  expect(waiting(app)).toEqual([]);
});

test('a denied permission leaves the switch off and schedules nothing', async () => {
  const app = await launch();
  app.phone.reminders.permission = {allowed: false, exact: true};
  await app.act(switchReminder('morning', true));
  expect(app.state.ui.remindersRefused).toBe(true);
  expect(app.state.reminders[0].enabled).toBe(false);
  expect(waiting(app)).toEqual([]);
});

test('permission is asked for only on switching one on, and reminders return with it', async () => {
  const app = await reminding(['morning']);
  const ask = jest.spyOn(app.phone.reminders, 'requestAccess');
  app.phone.reminders.permission = {allowed: false, exact: true};
  await app.comeBack();
  expect([app.state.ui.remindersRefused, waiting(app).length]).toEqual([
    true,
    0,
  ]);
  app.phone.reminders.permission = {allowed: true, exact: true};
  await app.comeBack();
  expect([app.state.ui.remindersRefused, waiting(app).length]).toEqual([
    false,
    8,
  ]);
  await app.act(switchReminder('morning', false));
  expect(waiting(app)).toEqual([]);
  expect(ask).not.toHaveBeenCalled();
});

test('a rebuild that fails says so, and the next opening mends it', async () => {
  const app = await reminding(['morning']);
  const mend = breakCall(app.phone.reminders, 'schedule');
  await app.comeBack('2027-01-16T09:30+01:00');
  expect(app.state.ui.remindersFailed).toBe(true);
  mend();
  await app.comeBack();
  expect([app.state.ui.remindersFailed, waiting(app).length]).toEqual([
    false,
    8,
  ]);
});

test.each(['profile', 'reminders'])(
  'what is scheduled stays while %s cannot be read',
  async key => {
    const app = await reminding(ALL);
    const before = waiting(app);
    breakReading(app.phone, key);
    expect(waiting(await launch(app.phone))).toEqual(before);
  },
);

test('in Ramadan, and only then, the fajr reminder leads with imsak where the timetable prints one', async () => {
  const app = await reminding(['fajr'], {
    city: CITIES.jakarta,
    at: '2027-02-07T01:00+07:00',
    zone: 'Asia/Jakarta',
  });
  const [before, first] = waiting(app).map(({body}) => body);
  expect(before).toBe('Fajr is at 04:38 in Jakarta.');
  expect(first).toBe('Suhoor ends at 04:29. Fajr is at 04:39 in Jakarta.');
});

test('moving the Hijri date moves the reminders that name imsak with it', async () => {
  const app = await reminding(['fajr'], {
    city: CITIES.jakarta,
    at: '2027-03-08T19:30+07:00',
    zone: 'Asia/Jakarta',
  });
  expect(waiting(app)[0].body).toMatch(/^Fajr is at/);
  await app.act(preferencesChanged({hijriShift: -1}));
  expect(waiting(app)[0].body).toMatch(/^Suhoor ends at 04:33/);
});
