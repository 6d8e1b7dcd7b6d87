import {screen} from '@testing-library/react-native';
import {t} from '../../src/i18n';
import {SAMPLE_COPY} from '../store/copying';
import {
  button,
  failNext,
  holdNext,
  open,
  pass,
  phoneWith,
  press,
  restart,
  saved,
} from './support/app';
import {tapDhikr, write} from './support/input';

const EVENING = {at: '2027-01-15T20:00+01:00'};
const tryAgain = () => press(button(t('common.retry')));
const unreadable = kind =>
  t('storage.unreadable', {names: t(`storage.names.${kind}`)});

/** Every read that asks for this key fails, until the returned function mends it. */
function breakReading({storage}, key) {
  const {getMany} = storage;
  storage.getMany = keys =>
    keys.includes(key) ? Promise.reject(new Error('Disk')) : getMany(keys);
  return () => (storage.getMany = getMany);
}

test('settings that cannot be read never lead to onboarding, and Try again opens Today', async () => {
  const phone = phoneWith();
  const before = new Map(phone.storage.rows);
  const mend = breakReading(phone, 'profile');
  await open(phone);
  await tryAgain();
  expect(screen.getByRole('alert')).toHaveTextContent(unreadable('profile'));
  expect(screen.queryByTestId('onboarding-skip')).toBeNull();
  expect(phone.storage.rows.get('profile')).toBe(before.get('profile'));

  mend();
  await tryAgain();
  expect(screen.getByTestId('today-verse')).toBeVisible();
});

test('a count that cannot be read cannot be counted over, and Try again brings it back', async () => {
  const phone = await open();
  await press('tab-dhikr');
  await tapDhikr(12);
  const mend = breakReading(phone, 'dhikr');
  await restart(phone);
  await press('tab-dhikr');
  expect(screen.getByRole('alert')).toHaveTextContent(unreadable('dhikr'));
  expect(screen.queryByTestId('dhikr-tap')).toBeNull();

  mend();
  await tryAgain();
  expect(screen.getByTestId('dhikr-count')).toHaveTextContent('12');
});

test('notes that cannot be read cannot be written over, and Try again brings them back', async () => {
  const phone = await open(phoneWith(EVENING));
  await write('evening-gratitude', 'Snow');
  const mend = breakReading(phone, 'logs/2027-01-15');
  await restart(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(unreadable('logs'));
  expect(screen.queryByTestId('evening-gratitude')).toBeNull();

  mend();
  await tryAgain();
  expect(screen.getByTestId('evening-gratitude')).toHaveDisplayValue('Snow');
});

test('a damaged record is left alone until the user begins it afresh, and a copy is kept', async () => {
  const damaged = '{"format":1,"da';
  const phone = await open(phoneWith({records: {qada: damaged}}));
  await press('tab-prayer', 'mark-fajr');
  expect(screen.getByRole('alert')).toHaveTextContent(unreadable('qada'));
  expect(phone.storage.rows.get('qada')).toBe(damaged);

  await press(
    button(t('storage.setAside')),
    'dialog-confirm',
    'qada-fajr-plus',
  );
  expect(screen.getByTestId('qada-total')).toHaveTextContent('1');
  expect([...phone.storage.rows.values()]).toContain(damaged);
});

test('a record from a newer version asks for an update, and cannot be begun afresh', async () => {
  await open(phoneWith({records: {paths: '{"format":99,"data":{}}'}}));
  await press('tab-paths');
  expect(screen.getByRole('alert')).toHaveTextContent(
    t('storage.newer', {names: t('storage.names.paths')}),
  );
  expect(screen.queryByText(t('storage.setAside'))).toBeNull();
});

test('a failed save is told on every screen, and the note is saved once there is room', async () => {
  const phone = await open(phoneWith(EVENING));
  const full = jest
    .spyOn(phone.storage, 'setMany')
    .mockRejectedValue(new Error('Full'));
  await write('evening-gratitude', 'Snow');
  expect(screen.getByTestId('evening-gratitude')).toHaveDisplayValue('Snow');
  expect(screen.getByRole('alert')).toHaveTextContent(t('storage.unsaved'));
  await press('open-settings');
  expect(screen.getByTestId('storage-unsaved')).toBeVisible();

  full.mockRestore();
  await pass(60_000);
  expect(screen.queryByTestId('storage-unsaved')).toBeNull();
  expect(saved(phone, 'logs/2027-01-15').gratitude).toBe('Snow');
});

test('past days that cannot be listed say so, and Try again lists them', async () => {
  const phone = await open();
  phone.clock.set('2027-01-16T09:00+01:00');
  await restart(phone);
  failNext(phone.storage, 'getAllKeys');
  await press('open-past-days');
  expect(screen.getByRole('alert')).toHaveTextContent(t('past.failed'));
  await tryAgain();
  expect(screen.getByTestId('past-day')).toHaveTextContent(/Friday 15 January/);
});

test('a Delete all that fails says so, and can be repeated', async () => {
  const phone = await open();
  failNext(phone.storage, 'clear');
  await press('open-settings', 'settings-delete', 'dialog-confirm');
  expect(screen.getByRole('alert')).toHaveTextContent(t('erase.failed'));
  expect(saved(phone, 'profile')).toBeDefined();
  await pass(1000);
  await press('settings-delete', 'dialog-confirm');
  expect(screen.getByTestId('onboarding-skip')).toBeVisible();
});

test('a read that stalls at launch gets a message, and Try again opens Today', async () => {
  const phone = phoneWith();
  holdNext(phone.storage, 'getMany');
  await open(phone);
  await pass(4000);
  expect(screen.getByText(t('storage.blockedTitle'))).toBeVisible();
  await tryAgain();
  expect(screen.getByTestId('today-verse')).toBeVisible();
});

test('a restore that stops half way says so, and finishes by itself', async () => {
  const phone = await open(phoneWith({profile: null}));
  phone.files.picked = SAMPLE_COPY;
  const full = jest
    .spyOn(phone.storage, 'removeMany')
    .mockRejectedValue(new Error('Full'));
  await press('onboarding-restore-copy', 'dialog-confirm');
  expect(screen.getByRole('alert')).toHaveTextContent(t('storage.restoring'));
  full.mockRestore();
  await pass(5000);
  expect(screen.getByTestId('today-verse')).toBeVisible();
});

test('a restore over a newer version’s record asks for an update', async () => {
  const phone = await open(phoneWith({records: {kept: '{"format":99}'}}));
  phone.files.picked = SAMPLE_COPY;
  await press('open-settings', 'settings-restore-copy', 'dialog-confirm');
  expect(screen.getByTestId('copy-fault')).toHaveTextContent(
    t('copy.faults.newerHere'),
  );
});
