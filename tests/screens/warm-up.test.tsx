import {act, screen, within} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {walking} from '../../e2e/support/saved';
import {CITIES} from '../support/records';
import {SAMPLE} from '../store/sample';
import {comeBack, holdNext, open, pass, phoneWith, press} from './support/app';

// Lets a test keep the warm-up waiting, as a slow phone would.
let mockWait = Promise.resolve();
jest.mock('../../src/components/onDemand', () => {
  const real = jest.requireActual('../../src/components/onDemand');
  return {...real, loadAhead: () => mockWait.then(real.loadAhead)};
});

function holdWarmUp() {
  let release;
  mockWait = new Promise(resolve => (release = resolve));
  return async () => {
    await act(async () => release());
    await pass();
  };
}

const inBerlin = records =>
  phoneWith({profile: {city: CITIES.berlin}, records});
const isMounted = id =>
  screen.queryByTestId(id, {includeHiddenElements: true}) !== null;

// First, since code that has been loaded stays loaded for the rest of the file.
test('tabs, pages and sheets open before the warm-up, which then leaves the user where they are', async () => {
  const finish = holdWarmUp();
  await open(inBerlin());
  await press('tab-paths', 'path-forgiveness');
  expect(screen.getByTestId('plan-3m')).toBeVisible();
  await press('paywall-close', 'path-inner-peace');
  expect(isMounted('dhikr-count')).toBe(false);

  await finish();
  expect(isMounted('dhikr-count')).toBe(true);
  expect(screen.getByTestId('path-start')).toBeVisible();
  await press('back');
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Paths');
});

test('tabs that were mounted ahead are hidden from a screen reader', async () => {
  await open(inBerlin());
  expect(isMounted('mark-fajr')).toBe(true);
  expect(screen.queryByTestId('mark-fajr')).toBeNull();
});

describe('the path being walked', () => {
  const onDayThree = () => open(phoneWith(walking('2027-01-13', [1, 2])));

  test('is mounted ahead, unseen, and leaves the status bar to Today', async () => {
    const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
    await onDayThree();
    expect(isMounted('path-day-3')).toBe(true);
    expect(screen.queryByTestId('path-day-3')).toBeNull();
    expect(setBarStyle).toHaveBeenLastCalledWith('light-content');

    await press('today-path-done', 'today-path');
    expect(screen.getByTestId('path-task-done')).toBeChecked();
    expect(setBarStyle).toHaveBeenLastCalledWith('dark-content');
    await press('back');
    expect(screen.getByTestId('today-verse')).toBeVisible();
  });

  test('gives way to another path', async () => {
    await onDayThree();
    await press(
      'tab-paths',
      'path-forgiveness',
      'paywall-buy',
      'path-forgiveness',
    );
    expect(screen.getByRole('heading', {name: 'Forgiveness'})).toBeVisible();
    expect(screen.getByTestId('path-day-1')).toBeChecked();
    expect(screen.getByTestId('path-day-3')).toBeDisabled();
  });

  test('opens on the first day that was left, if its week ends while it waits', async () => {
    const phone = await onDayThree();
    await press('today-path-done');
    phone.clock.set('2027-01-25T09:00+01:00');
    await comeBack(phone);
    await press('today-path');
    expect(screen.getByTestId('path-day-4')).toBeChecked();
  });

  test('goes with Delete all', async () => {
    await onDayThree();
    await press('open-settings', 'settings-delete', 'dialog-confirm');
    expect(screen.getByTestId('onboarding-skip')).toBeVisible();
    expect(isMounted('path-day-3')).toBe(false);
  });
});

test('Past days shows the latest month while the earlier ones are still being listed', async () => {
  const phone = await open(
    inBerlin({
      'logs/2027-01-14': SAMPLE['logs/2027-01-14'],
      'logs/2026-11-02': SAMPLE['logs/2026-11-02'],
    }),
  );
  const list = holdNext(phone.storage, 'getAllKeys');
  await press('open-past-days');
  expect(screen.getByTestId('past-day')).toHaveTextContent(/14 January/);
  expect(screen.getByTestId('past-earlier')).toBeDisabled();

  await list();
  await press('past-earlier');
  expect(
    within(screen.getByTestId('past-day')).getByText(/The first evening/),
  ).toBeVisible();
});

test('Past days, left open, gains each day as it ends', async () => {
  const phone = await open(inBerlin());
  await press('open-past-days');
  for (const date of ['2027-01-16', '2027-01-17']) {
    phone.clock.set(`${date}T09:00+01:00`);
    await comeBack(phone);
  }
  expect(screen.getAllByTestId('past-day')).toHaveLength(2);
});
