import {session} from '../saved';
import {finished, usual} from './parts';

export default {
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
    'dhikr-discard',
  ],
  'dhikr-after-prayer': [{}, 'tab-dhikr', 'dhikr-phrase', 'dhikr-after-prayer'],
  'dhikr-closing-words': [
    {
      records: session(99, {
        phrase: 'After prayer',
        phraseId: 'after-prayer-closing',
        target: 100,
        completedAt: null,
        completedOn: null,
      }),
    },
    'tab-dhikr',
  ],
  'dhikr-arabic-phrase': [
    {
      records: session(7, {
        phrase: 'يَا حَيُّ يَا قَيُّومُ',
        phraseId: null,
      }),
    },
    'tab-dhikr',
  ],
  'dhikr-correcting': [
    {records: {phrases: ['Yā Latīf', 'يا رحمن']}},
    'tab-dhikr',
    'dhikr-phrase',
    'dhikr-edit',
    'dhikr-remove',
  ],
};
