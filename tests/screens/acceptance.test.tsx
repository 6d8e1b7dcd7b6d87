import {screen} from '@testing-library/react-native';
import {t} from '../../src/i18n';
import {CITIES} from '../support/records';
import {
  button,
  open,
  pass,
  phoneWith,
  press,
  saved,
  skipOnboarding,
} from './support/app';
import {tapDhikr} from './support/input';

// The checks in which a phone's service must be seen. The others are in e2e/acceptance.spec.ts.

const BERLIN = {profile: {city: CITIES.berlin, methods: {DE: 'mwl'}}};
const byId = id => screen.getByTestId(id);

test('Acceptance 3: Dhikr completion', async () => {
  const {haptics} = await open();
  await press('tab-dhikr', 'dhikr-target-33');
  await tapDhikr(32);
  expect(haptics.light).toHaveBeenCalledTimes(32);
  expect(haptics.strong).not.toHaveBeenCalled();

  await tapDhikr();
  expect(byId('dhikr-count')).toHaveTextContent('33');
  expect(haptics.strong).toHaveBeenCalledTimes(1);
  await press('tab-today');
  expect(
    screen.getByText(t('today.dhikrDone', {counted: 33, target: 33})),
  ).toBeVisible();
});

test('Acceptance 4: Dhikr completion fires once', async () => {
  const phone = await open();
  await press('tab-dhikr');
  await tapDhikr(33);
  const {completedAt} = saved(phone, 'dhikr');

  phone.clock.set('2027-01-15T09:31+01:00');
  await tapDhikr(5);
  expect(byId('dhikr-count')).toHaveTextContent('38');
  expect(phone.haptics.strong).toHaveBeenCalledTimes(1);
  expect(saved(phone, 'dhikr')).toMatchObject({count: 38, completedAt});
  await press('dhikr-completions');
  expect(screen.getAllByTestId('dhikr-completion')).toHaveLength(1);
});

test('Acceptance 9: Prayer reminder scheduling', async () => {
  const {reminders} = await open(phoneWith(BERLIN));
  await press('tab-prayer');
  expect(byId('time-maghrib')).toHaveTextContent('16:22');

  await press('open-settings', 'settings-reminders', 'reminder-maghrib');
  await press(...Array(10).fill('reminder-maghrib-offset-plus'));
  const today = [...reminders.scheduled.values()].filter(
    ({fireAt}) => fireAt < Date.parse('2027-01-16T00:00+01:00'),
  );
  expect(today).toMatchObject([
    {
      fireAt: Date.parse('2027-01-15T16:12+01:00'),
      body: expect.stringContaining('16:22'),
    },
  ]);
});

test('Acceptance 10: Denied notifications', async () => {
  const phone = phoneWith();
  phone.reminders.permission = {allowed: false, exact: true};
  const openSettings = jest.spyOn(phone.reminders, 'openSettings');
  const hint = 'Allow notifications in system settings';
  await open(phone);
  await press('open-settings', 'settings-reminders');
  expect(screen.queryByText(hint)).toBeNull();

  await press('reminder-morning');
  expect(byId('reminder-morning')).toHaveTextContent(hint, {exact: false});
  expect(byId('reminder-morning')).not.toBeChecked();
  expect(phone.reminders.scheduled.size).toBe(0);

  await press(button(t('reminders.openSystem')));
  expect(openSettings).toHaveBeenCalledWith('allowed');
});

test('Acceptance 12: Delete all data', async () => {
  const {reminders, storage} = await open(phoneWith(BERLIN));
  await press('tab-dhikr');
  await tapDhikr(3);
  await press('tab-prayer', 'mark-fajr', 'qada-fajr-plus');
  await press('open-settings', 'settings-reminders', 'reminder-asr', 'back');
  await press('settings-delete', 'dialog-cancel');
  expect(reminders.scheduled.size).toBeGreaterThan(0);
  expect(storage.rows.has('qada')).toBe(true);

  await pass(1000);
  const cancelAll = jest.spyOn(reminders, 'cancelAll');
  await press('settings-delete', 'dialog-confirm');
  expect(byId('onboarding-skip')).toBeVisible();
  expect(cancelAll).toHaveBeenCalled();
  expect(reminders.scheduled.size).toBe(0);
  expect([...storage.rows.keys()]).toEqual([]);

  await skipOnboarding();
  await press('tab-prayer');
  expect(byId('qada-total')).toHaveTextContent('0');
  await press('tab-dhikr');
  expect(byId('dhikr-count')).toHaveTextContent('0');
});
