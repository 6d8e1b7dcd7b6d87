import {CITIES} from '../../tests/support/records';
import {moveClock} from './app';
import {session} from './saved';

const WALKER = {
  city: CITIES.berlin,
  activePathId: 'inner-peace',
  pathStartDate: '2027-01-13',
};
const walked = completedDays => ({
  paths: {
    'inner-peace': {
      pathId: 'inner-peace',
      startDate: '2027-01-13',
      completedDays,
      lastActiveDate: '2027-01-14',
    },
  },
});
const log = (date, gratitude = null) => ({
  [`logs/${date}`]: {
    date,
    verseId: 'verse-2-152',
    duaId: 'dua-you-are-peace',
    storyId: 'gone',
    pathTaskDone: true,
    dhikrDone: false,
    eveningQuestion:
      gratitude &&
      'What have you been waiting for before you let yourself rest?',
    eveningAnswer:
      gratitude && 'The letter about the flat. It may take another month.',
    gratitude,
  },
});

const fresh = {profile: null};
const usual = {profile: WALKER, records: {...walked([1, 2]), ...session(12)}};
const finished = {
  profile: WALKER,
  records: {...walked([1, 2, 3]), ...session(35)},
};
const history = {
  records: {
    ...log('2027-01-14', 'Soup with my sister, and snow on the way home.'),
    ...log('2027-01-13'),
    ...log('2026-12-30'),
  },
};
const midsummer = '2027-06-21T14:00+02:00';
const skips = count => Array(count).fill('onboarding-skip');
const type = (id, text) => page => page.getByTestId(id).fill(text);
const reach = id => page => page.getByTestId(id).first().waitFor();
const alerted = page => page.getByRole('alert').first().waitFor();
const saying = text => page => page.getByText(text).first().waitFor();
const qada = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'witr'].map(
  (prayer, i) => ({prayer, count: [2191, 99999, 14, 0, 3, 0][i]}),
);

/** Every screen and state: how the app starts, then test ids to press or steps to run. */
export const SCENES = {
  'onboarding-intention': [fresh, 'intention-peace', 'intention-family'],
  'onboarding-time': [fresh, ...skips(1), 'prefer-evening'],
  'onboarding-city': [fresh, ...skips(2), reach('city-result')],
  'onboarding-path': [fresh, ...skips(3), 'onboarding-path-inner-peace'],
  'onboarding-notice': [fresh, ...skips(4)],
  today: [usual],
  'today-new': [
    {
      profile: {
        intentions: ['forgiveness'],
        onboardedAt: '2027-01-15T08:00:00.000Z',
      },
    },
  ],
  'today-evening': [
    {
      ...finished,
      at: '2027-01-15T20:10+01:00',
      profile: {...WALKER, preferredTime: 'evening'},
    },
    type('evening-gratitude', 'A long walk. '.repeat(50)),
  ],
  'today-path-over': [{...usual, at: '2027-02-20T09:30+01:00'}],
  verse: [usual, 'today-verse'],
  supplication: [usual, 'today-dua'],
  story: [{premium: true}, 'today-story'],
  'past-days': [history, 'open-past-days', reach('past-day')],
  'past-days-empty': [{}, 'open-past-days', saying('Your days will gather')],
  'past-day': [history, 'open-past-days', 'past-day'],
  paths: [usual, 'tab-paths'],
  'path-detail': [usual, 'today-path'],
  'path-not-started': [{premium: true}, 'tab-paths', 'path-praying-on-time'],
  'path-restart': [usual, 'today-path', 'path-start'],
  'path-locked': [
    {},
    'tab-paths',
    'path-forgiveness',
    'paywall-buy',
    'path-forgiveness',
    page => moveClock(page, '2027-03-01T09:30+01:00'),
    saying('This is part of Premium'),
  ],
  library: [{}, 'tab-library'],
  'library-no-match': [{}, 'tab-library', type('library-search', 'zzz')],
  'library-locked': [{}, 'tab-library', type('library-search', 'musa')],
  concept: [{}, 'tab-library', 'library-concept', 'library-item'],
  prayer: [
    {...usual, records: {qada}},
    'tab-prayer',
    'mark-fajr',
    'qada-asr-minus',
  ],
  'prayer-no-city': [{}, 'tab-prayer'],
  'prayer-no-twilight': [{...usual, at: midsummer}, 'tab-prayer'],
  'prayer-estimates': [
    {
      at: midsummer,
      profile: {city: CITIES.berlin, method: 'diyanet', europeCalendar: true},
    },
    'tab-prayer',
  ],
  'prayer-far-city-at-night': [{profile: {city: CITIES.newYork}}, 'tab-prayer'],
  'qada-typing': [
    usual,
    'tab-prayer',
    'qada-fajr-count',
    type('number-input', '1.5'),
    'dialog-confirm',
  ],
  'city-search': [
    {},
    'tab-prayer',
    'prayer-city',
    type('city-search', 'brad'),
    reach('city-result'),
  ],
  'city-no-match': [
    {},
    'tab-prayer',
    'prayer-city',
    reach('city-result'),
    type('city-search', 'qqqq'),
  ],
  'city-location-denied': [
    {},
    page => page.context().grantPermissions([]),
    'tab-prayer',
    'prayer-city',
    'city-locate',
    alerted,
  ],
  'city-distant': [
    {},
    page => page.context().grantPermissions(['geolocation']),
    page => page.context().setGeolocation({latitude: 57, longitude: 1}),
    'tab-prayer',
    'prayer-city',
    'city-locate',
    reach('dialog-confirm'),
  ],
  'city-list-failed': [
    {},
    page => page.route(/cities/, route => route.abort()),
    'tab-prayer',
    'prayer-city',
    alerted,
  ],
  calculation: [usual, 'tab-prayer', 'prayer-method'],
  'calculation-europe': [
    usual,
    'tab-prayer',
    'prayer-method',
    'method-diyanet',
  ],
  dhikr: [usual, 'tab-dhikr'],
  'dhikr-reached': [finished, 'tab-dhikr'],
  'dhikr-long-phrase': [
    usual,
    'tab-dhikr',
    'dhikr-phrase',
    page => page.getByText('illallāhu wahdah').click(),
  ],
  'dhikr-own-phrase': [
    {
      records: session(1234, {
        phrase: 'Yā Hayyu yā Qayyūm, bi-rahmatika astaghīth',
        phraseId: null,
        target: 9999,
        completedAt: null,
        completedOn: null,
      }),
    },
    'tab-dhikr',
  ],
  'dhikr-reset': [usual, 'tab-dhikr', 'dhikr-reset'],
  'dhikr-phrases': [usual, 'tab-dhikr', 'dhikr-phrase'],
  'dhikr-completions': [
    finished,
    'tab-dhikr',
    'dhikr-target-99',
    'dhikr-tap',
    'dhikr-target-33',
    'dhikr-completions',
  ],
  paywall: [{}, 'tab-paths', 'path-forgiveness', 'plan-3m'],
  'paywall-nothing-to-restore': [
    {},
    'tab-paths',
    'path-forgiveness',
    'paywall-restore',
    alerted,
  ],
  settings: [usual, 'open-settings'],
  reminders: [
    usual,
    'open-settings',
    'settings-reminders',
    'reminder-evening',
    'reminder-maghrib',
    'reminder-maghrib-offset-plus',
  ],
  'delete-all': [usual, 'open-settings', 'settings-delete'],
  about: [{}, 'open-settings', 'settings-about'],
  licences: [{}, 'open-settings', 'settings-about', 'about-licences'],
  licence: [{}, 'open-settings', 'settings-about', 'about-licences', 'licence'],
  'record-damaged': [
    {records: {qada: '{"format":1,"da'}},
    reach('storage-unreadable'),
  ],
  'record-unsaved': [
    usual,
    page =>
      page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('Full', 'QuotaExceededError');
        };
      }),
    'tab-dhikr',
    'dhikr-tap',
    reach('storage-unsaved'),
  ],
  'screen-failed': [
    {},
    page => page.route(/laterLibraries/, route => route.abort()),
    page => page.reload(),
    'tab-prayer',
    saying('Something went wrong'),
  ],
  'open-elsewhere': [
    {},
    page =>
      page.evaluate(() => new BroadcastChannel('tabs').postMessage('opened')),
    saying('Open in another tab'),
  ],
  'settings-unreadable': [
    {records: {profile: '{"format":9}'}},
    reach('storage-unreadable'),
  ],
};
