import {screen} from '@testing-library/react-native';
import {CITIES} from '../support/records';
import {
  comeBack,
  open,
  pass,
  phoneWith,
  press,
  restart,
  skipOnboarding,
} from './support/app';
import {tapDhikr, write} from './support/input';

/** The events noted since the last look. */
const newEvents = ({analytics}) => analytics.events.splice(0);

async function openQuietly(options) {
  const phone = await open(phoneWith(options));
  newEvents(phone);
  return phone;
}

test('launching and each return to the app are noted once', async () => {
  const phone = await open();
  expect(newEvents(phone)).toEqual(['app_opened']);
  phone.clock.set('2027-01-16T09:00+01:00');
  await pass(2000);
  expect(newEvents(phone)).toEqual([]);
  await comeBack(phone);
  expect(newEvents(phone)).toEqual(['app_opened']);
});

test('finishing onboarding is the first thing noted, and redoing it is not', async () => {
  const phone = await open(phoneWith({profile: null}));
  expect(newEvents(phone)).toEqual([]);
  await skipOnboarding();
  expect(newEvents(phone)).toEqual(['onboarding_finished']);
  await press('open-settings', 'settings-redo');
  await skipOnboarding();
  expect(newEvents(phone)).toEqual([]);
});

test('opening a library item is noted once', async () => {
  const phone = await openQuietly();
  await press('tab-library', 'library-item', 'back');
  expect(newEvents(phone)).toEqual(['library_item_opened']);
});

test('showing the Paywall and buying are each noted once', async () => {
  const phone = await openQuietly();
  await press('tab-paths', 'path-forgiveness', 'plan-3m');
  expect(newEvents(phone)).toEqual(['paywall_shown']);
  await press('paywall-buy');
  expect(newEvents(phone)).toEqual(['purchase_completed']);
});

test('a restore is noted once, and only when it finds a purchase', async () => {
  const phone = await openQuietly();
  await press('open-settings', 'settings-restore');
  expect(newEvents(phone)).toEqual([]);
  await phone.billing.purchase('1m');
  await press('settings-restore');
  expect(newEvents(phone)).toEqual(['purchase_restored']);
});

test('reading, writing, praying and counting are never noted', async () => {
  const phone = await openQuietly({
    at: '2027-01-15T20:00+01:00',
    profile: {city: CITIES.berlin},
  });
  await write('evening-gratitude', 'Snow');
  await press('today-verse', 'back', 'today-dua', 'back');
  await press('tab-prayer', 'mark-isha', 'qada-fajr-plus', 'tab-dhikr');
  await tapDhikr(33);
  expect(newEvents(phone)).toEqual([]);
});

test('the switch in Settings stops every event, on later launches too', async () => {
  const phone = await openQuietly();
  await press('open-settings');
  expect(screen.getByTestId('settings-usage')).toBeChecked();
  await press('settings-usage', 'settings-subscription', 'paywall-buy');
  await restart(phone);
  await press('tab-library', 'library-item');
  expect(newEvents(phone)).toEqual([]);
});
