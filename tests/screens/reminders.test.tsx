import {act, screen} from '@testing-library/react-native';
import {t} from '../../src/i18n';
import {CITIES} from '../support/records';
import {
  button,
  comeBack,
  failNext,
  open,
  pass,
  phoneWith,
  press,
} from './support/app';

let phone;
let reminders;

beforeEach(() => {
  phone = phoneWith({profile: {city: CITIES.berlin}});
  ({reminders} = phone);
});

async function switchOn(id) {
  await open(phone);
  await press('open-settings', 'settings-reminders', `reminder-${id}`);
}

test.each([
  ['maghrib', 'Prayer'],
  ['morning', 'Today'],
])('tapping the %s reminder opens %s from any screen', async (id, name) => {
  const listening = jest.spyOn(reminders, 'onOpen');
  await open(phone);
  await press(
    'tab-library',
    'open-settings',
    'settings-reminders',
    `reminder-${id}`,
  );
  const [{tab}] = reminders.scheduled.values();

  act(() => listening.mock.lastCall[0](tab));
  await pass();
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent(name);
  expect(screen.queryByTestId('back')).toBeNull();
});

test('a reminder that launched the app opens its tab', async () => {
  reminders.onOpen = listener => {
    listener('Prayer');
    return () => {};
  };
  await open(phone);
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Prayer');
});

test('permission is not asked for until a reminder is switched on', async () => {
  const request = jest.spyOn(reminders, 'requestAccess');
  await open(phone);
  await press('open-settings', 'settings-reminders');
  expect(request).not.toHaveBeenCalled();
  await press('reminder-fajr');
  expect(request).toHaveBeenCalledTimes(1);
  await press('reminder-fajr');
  expect(request).toHaveBeenCalledTimes(1);
  expect(reminders.scheduled.size).toBe(0);
});

test('Exact alarms refused: reminders are set, and said to be late until that is allowed', async () => {
  const openSettings = jest.spyOn(reminders, 'openSettings');
  reminders.permission = {allowed: true, exact: false};
  await switchOn('asr');
  expect(reminders.scheduled.size).toBeGreaterThanOrEqual(7);
  expect(screen.getByRole('alert')).toHaveTextContent(t('reminders.mayBeLate'));

  await press('back');
  expect(screen.getByRole('alert')).toHaveTextContent(t('reminders.mayBeLate'));
  await press(button(t('reminders.allowExact')));
  expect(openSettings).toHaveBeenCalledWith('exact');
  reminders.permission = {allowed: true, exact: true};
  await comeBack(phone);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('permission taken away in system settings is told on the reminder that was on', async () => {
  await switchOn('evening');
  reminders.permission = {allowed: false, exact: true};
  await comeBack(phone);
  expect(screen.getByTestId('reminder-evening')).toHaveTextContent(
    t('reminders.refused'),
    {exact: false},
  );
  expect(reminders.scheduled.size).toBe(0);
});

test('reminders that could not be set are told, and set on the next opening', async () => {
  failNext(reminders, 'schedule');
  await switchOn('morning');
  expect(screen.getByRole('alert')).toHaveTextContent(t('reminders.failed'));
  await comeBack(phone);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(reminders.scheduled.size).toBeGreaterThanOrEqual(7);
});

test('Settings and Prayer tell of a failure too, and trying again mends it', async () => {
  failNext(reminders, 'schedule');
  await switchOn('asr');
  await press('back');
  expect(screen.getByTestId('reminders-failed')).toBeVisible();
  await press('back', 'tab-prayer');
  expect(screen.getByTestId('reminders-failed')).toBeVisible();
  await press(button(t('common.retry')));
  expect(screen.queryByTestId('reminders-failed')).toBeNull();
  expect(reminders.scheduled.size).toBe(7 + 1);
});

test('Settings says that a prayer reminder waits for a city', async () => {
  phone = phoneWith();
  await switchOn('asr');
  await press('back');
  expect(screen.getByText(t('reminders.needCity'))).toBeVisible();
});

test('a pause keeps the switches, is told on Prayer, and can be ended there', async () => {
  await switchOn('asr');
  await press('reminders-pause', 'pause-indefinite');
  expect(screen.getByTestId('reminder-asr')).toBeChecked();
  expect(reminders.scheduled.size).toBe(0);
  await press('back', 'back', 'tab-prayer', 'reminders-resume');
  expect(reminders.scheduled.size).toBe(7 + 1);
  await pass(1000);
  await press('reminders-pause', 'pause-7');
  expect(screen.getByTestId('reminders-paused')).toHaveTextContent(
    /Friday 22 January/,
  );
});
