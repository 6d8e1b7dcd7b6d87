import {CITIES, PREMIUM} from '../../../tests/support/records';
import {moveClock} from '../app';
import {
  ON_MWL,
  WALKER,
  finished,
  fresh,
  history,
  log,
  reach,
  saying,
  skips,
  type,
  usual,
  walked,
} from './parts';

const withVerse = verseId => ({
  records: {
    'logs/2027-01-15': {...log('2027-01-15')['logs/2027-01-15'], verseId},
  },
});

export default {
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
  'verse-long': [withVerse('verse-2-255'), 'today-verse'],
  'verse-numbered': [withVerse('verse-1-1'), 'today-verse'],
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
    type('path-words', 'The call I keep putting off.'),
    page => moveClock(page, '2027-03-01T09:30+01:00'),
    saying('This is part of Premium'),
  ],
  'onboarding-timetable': [fresh, ...skips(2), 'city-result'],
  'today-days-away': [{...usual, at: '2027-01-19T09:30+01:00'}],
  'today-earlier-words': [
    {
      profile: WALKER,
      records: {
        ...walked([1, 3]),
        'words/inner-peace': [
          'The rent, and whether the letter will come.',
          '',
          'Mine to do: ring the office.',
          '',
          '',
          '',
          '',
        ],
      },
    },
    'earlier-words',
  ],
  'today-path-finished': [
    {
      profile: WALKER,
      records: walked([1, 2, 3, 4, 5, 6, 7]),
      at: '2027-01-25T09:30+01:00',
    },
  ],
  'today-after-midnight': [
    {
      ...usual,
      profile: {...WALKER, preferredTime: 'evening'},
      at: '2027-02-20T00:20+01:00',
    },
  ],
  'today-notices': [
    {
      profile: {...WALKER, formerMethod: 'mwl'},
      records: {
        ...walked([1, 2]),
        entitlement: {...PREMIUM, expiresAt: '2027-01-10T00:00:00.000Z'},
      },
    },
    reach('premium-ended'),
    'today-write',
  ],
  'today-ramadan-abroad': [
    {profile: {city: CITIES.makkah}, at: '2027-02-08T12:00+01:00'},
  ],
  'today-no-twilight': [{profile: ON_MWL, at: '2027-06-21T22:30+02:00'}],
  'sound-key': [usual, 'item-sounds'],
  'past-search': [
    history,
    'open-past-days',
    type('past-search', 'soup'),
    reach('past-day'),
  ],
  'past-kept': [history, 'item-keep', 'open-past-days', 'past-show-kept'],
  'past-path-words': [
    usual,
    'today-write',
    type('today-words', 'The rent, and whether the letter will come.'),
    'open-past-days',
    'past-show-paths',
  ],
};
