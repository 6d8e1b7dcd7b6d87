import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {comeBack, open, pass, phoneWith, press} from './support/app';

// Jest takes a library's iOS files. These put its Android files in their place, so that only the
// native dialog is a stand-in.
jest.mock('@react-native-community/datetimepicker/src/datetimepicker', () =>
  jest.requireActual(
    '@react-native-community/datetimepicker/src/datetimepicker.android',
  ),
);
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  time: jest.requireActual(
    '@react-native-community/datetimepicker/src/timepicker.android',
  ).default,
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({
    open: options => mockDialog.open(options),
    dismiss: async () => mockDialog.dismiss(),
  }),
);

/** As TimePickerModule.java: opening it again sets its hands anew, and only the first call is answered. */
const mockDialog = {
  shown: null,
  open(options) {
    const already = this.shown;
    this.shown = {...already, options, hands: new Date(options.value)};
    return new Promise(answer => (this.shown.answer ??= answer));
  },
  dismiss() {
    this.shown = null;
  },
  turnTo(hour, minute) {
    expect(this.shown.options.timeZoneName).toBe('UTC');
    this.shown.hands.setUTCHours(hour, minute);
  },
  async close(action) {
    const {answer, hands} = this.shown;
    this.shown = null;
    answer({action, timestamp: hands.getTime(), utcOffset: 0});
    await pass();
  },
};

async function openDialog(phone = phoneWith()) {
  await open(phone);
  await press(
    'open-settings',
    'settings-reminders',
    'reminder-evening',
    'reminder-evening-time',
  );
  return phone;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockDialog.dismiss();
});

test.each([
  [true, '21:00'],
  [false, '9:00 PM'],
])(
  'the dialog opens at the reminder’s time, with 24 hours %s',
  async (is24Hour, written) => {
    const phone = phoneWith();
    phone.clock.uses24Hours = () => is24Hour;
    await openDialog(phone);
    expect(screen.getByText(written)).toBeVisible();
    expect(mockDialog.shown.options).toMatchObject({
      is24Hour,
      timeZoneName: 'UTC',
    });
    expect(mockDialog.shown.hands.toISOString()).toMatch('T21:00');
  },
);

test('OK moves the reminder, and the dialog does not come back', async () => {
  const {reminders} = await openDialog();
  mockDialog.turnTo(22, 15);
  await mockDialog.close('timeSetAction');
  expect(screen.getByText('22:15')).toBeVisible();
  expect([...reminders.scheduled.values()][0].fireAt).toBe(
    Date.parse('2027-01-15T22:15+01:00'),
  );
  expect(mockDialog.shown).toBeNull();
});

test('Cancel keeps the old time, and the dialog can be opened again', async () => {
  await openDialog();
  mockDialog.turnTo(22, 15);
  await mockDialog.close('dismissedAction');
  expect(screen.getByText('21:00')).toBeVisible();
  await press('reminder-evening-time');
  expect(mockDialog.shown).not.toBeNull();
});

test('the hands stay where they were turned while reminders are rebuilt behind the dialog', async () => {
  const phone = await openDialog();
  mockDialog.turnTo(22, 15);
  await comeBack(phone);
  await mockDialog.close('timeSetAction');
  expect(screen.getByTestId('reminder-evening-time')).toHaveTextContent(
    /22:15/,
  );
});
