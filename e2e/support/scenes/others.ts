import {PREMIUM} from '../../../tests/support/records';
import {alerted, pickFile, reach, saying, type, usual} from './parts';

export default {
  library: [{}, 'tab-library'],
  'library-no-match': [{}, 'tab-library', type('library-search', 'zzz')],
  'library-locked': [{}, 'tab-library', type('library-search', 'musa')],
  'library-elsewhere': [{}, 'tab-library', type('library-search', 'patience')],
  'library-only-elsewhere': [
    {},
    'tab-library',
    'library-concept',
    type('library-search', 'madyan'),
  ],
  concept: [{}, 'tab-library', 'library-concept', 'library-item'],
  paywall: [{}, 'tab-paths', 'path-forgiveness', 'plan-3m'],
  'paywall-nothing-to-restore': [
    {},
    'tab-paths',
    'path-forgiveness',
    'paywall-restore',
    alerted,
  ],
  'premium-bought': [
    {},
    'tab-library',
    type('library-search', 'madyan'),
    'library-item',
    'paywall-buy',
    reach('toast'),
  ],
  'premium-ended': [
    {records: {entitlement: PREMIUM}},
    page => page.getByTestId('premium-ended').scrollIntoViewIfNeeded(),
  ],
  settings: [usual, 'open-settings'],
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
    'today-path-done',
    reach('storage-unsaved'),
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
  'copy-question': [
    usual,
    'open-settings',
    pickFile('tests/fixtures/copy-1.json'),
    reach('dialog-confirm'),
  ],
  'copy-refused': [
    usual,
    'open-settings',
    pickFile('app.json'),
    reach('copy-fault'),
  ],
};
