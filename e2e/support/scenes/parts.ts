// Starting points and steps that the scenes share.
import {CITIES} from '../../../tests/support/records';
import {press} from '../app';
import {session, walking} from '../saved';

export const WALKER = {
  city: CITIES.berlin,
  activePathId: 'inner-peace',
  pathStartDate: '2027-01-13',
};
export const walked = completedDays =>
  walking('2027-01-13', completedDays).records;
export const log = (date, gratitude = null) => ({
  [`logs/${date}`]: {
    date,
    verseId: 'verse-2-152',
    duaId: 'dua-you-are-peace',
    storyId: 'gone',
    pathTaskDone: true,
    dhikrDone: false,
    openedEarly: true,
    eveningQuestion:
      gratitude &&
      'What have you been waiting for before you let yourself rest?',
    eveningAnswer:
      gratitude && 'The letter about the flat. It may take another month.',
    gratitude,
  },
});

export const fresh = {profile: null};
export const usual = {
  profile: WALKER,
  records: {...walked([1, 2]), ...session(12)},
};
export const finished = {
  profile: WALKER,
  records: {...walked([1, 2, 3]), ...session(35)},
};
export const history = {
  records: {
    ...log('2027-01-14', 'Soup with my sister, and snow on the way home.'),
    'sessions/2027-01-14': [session(250).dhikr],
    ...log('2027-01-13'),
    ...log('2026-12-30'),
  },
};
export const midsummer = '2027-06-21T14:00+02:00';
export const skips = count => Array(count).fill('onboarding-skip');
export const type = (id, text) => page => page.getByTestId(id).fill(text);
export const reach = id => page => page.getByTestId(id).first().waitFor();
export const alerted = page => page.getByRole('alert').first().waitFor();
export const saying = text => page => page.getByText(text).first().waitFor();
export const qada = {
  counts: ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'witr'].map(
    (prayer, i) => ({prayer, count: [2191, 99999, 14, 0, 3, 0][i]}),
  ),
  madeUp: 132,
  changed: null,
};

export const ON_MWL = {city: CITIES.berlin, methods: {DE: 'mwl'}};
export const pickFile = path => async page => {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'settings-restore-copy');
  await (await choosing).setFiles(path);
};
