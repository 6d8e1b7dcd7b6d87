import {fireEvent, screen} from '@testing-library/react-native';
import {open, pass, press} from './support/app';

// The library's own iOS component runs here, down to the native view that it draws.
const wheel = () => screen.UNSAFE_getByType('RNDateTimePicker');

/** The native view reports the same day at the chosen time, in the zone that it was given. */
function turnWheelTo(hour, minute) {
  expect(wheel().props.timeZoneName).toBe('UTC');
  const timestamp = new Date(wheel().props.date).setUTCHours(hour, minute);
  fireEvent(wheel(), 'change', {nativeEvent: {timestamp, utcOffset: 0}});
}

const FADE = 1000;

let reminders;
const firstReminder = () => [...reminders.scheduled.values()][0].fireAt;

beforeEach(async () => {
  ({reminders} = await open());
  await press(
    'open-settings',
    'settings-reminders',
    'reminder-morning',
    'reminder-morning-time',
  );
});

describe('on iOS', () => {
  // A sheet waits for the one before it to fade, even if that was another test's.
  afterEach(async () => {
    screen.unmount();
    await pass(FADE);
  });

  test('the wheel opens at the reminder’s time', () => {
    expect(wheel().props).toMatchObject({mode: 'time', timeZoneName: 'UTC'});
    expect(new Date(wheel().props.date).toISOString()).toMatch('T07:00');
  });

  test('the wheel may turn many times, and only Save moves the reminder', async () => {
    turnWheelTo(5, 0);
    turnWheelTo(5, 45);
    expect(firstReminder()).toBe(Date.parse('2027-01-16T07:00+01:00'));

    await press('dialog-confirm');
    expect(screen.getByText('05:45')).toBeVisible();
    expect(firstReminder()).toBe(Date.parse('2027-01-16T05:45+01:00'));
  });

  test('Cancel keeps the old time, and the wheel opens at it again', async () => {
    turnWheelTo(23, 59);
    await press('dialog-cancel');
    expect(screen.getByText('07:00')).toBeVisible();
    await pass(FADE);
    await press('reminder-morning-time');
    expect(new Date(wheel().props.date).toISOString()).toMatch('T07:00');
  });
});
