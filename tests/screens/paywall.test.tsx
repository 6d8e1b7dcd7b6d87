import {act, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, ActivityIndicator} from 'react-native';
import {legal} from '../../app.json';
import {t} from '../../src/i18n';
import {noEntitlement} from '../../src/model/access';
import {PREMIUM} from '../support/records';
import {
  button,
  comeBack,
  failNext,
  holdNext,
  open,
  pass,
  phoneWith,
  press,
} from './support/app';

const FAILED = t('premium.outcomes.failed');
const BEHIND = {includeHiddenElements: true};
const isOpen = () => screen.queryByTestId('paywall-close') !== null;
const spinners = () => screen.UNSAFE_queryAllByType(ActivityIndicator);
const isLocked = () =>
  within(screen.getByTestId('path-forgiveness', BEHIND)).queryByLabelText(
    t('locked.mark'),
    BEHIND,
  ) !== null;

let phone;
let billing;

beforeEach(() => {
  phone = phoneWith();
  ({billing} = phone);
});

async function openPaywall() {
  await open(phone);
  await press('tab-paths', 'path-forgiveness');
}

describe('with a slow store', () => {
  test('a spinner stands in for the plans, and Close works meanwhile', async () => {
    const answer = holdNext(billing, 'getPlans');
    await openPaywall();
    expect(spinners()).toHaveLength(1);
    expect(screen.queryByTestId('paywall-buy')).toBeNull();

    await press('paywall-close');
    await answer();
    expect(isOpen()).toBe(false);
  });

  test('the plans show the store’s own prices once they come', async () => {
    const answer = holdNext(billing, 'getPlans');
    await openPaywall();
    await answer([
      {id: '1m', price: '₺49,99'},
      {id: '3m', price: '₺129,99'},
      {id: '6m', price: '₺229,99'},
    ]);
    await press('plan-6m');
    expect(spinners()).toHaveLength(0);
    expect(screen.getByTestId('paywall-buy')).toHaveTextContent(/₺229,99/);
  });

  test('a purchase shows a spinner and cannot be started twice', async () => {
    const purchase = jest
      .spyOn(billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));
    await openPaywall();
    await press('plan-3m', 'paywall-buy', 'paywall-buy');
    expect(spinners()).toHaveLength(1);
    expect(screen.getByTestId('paywall-restore')).toBeDisabled();
    expect(purchase.mock.calls).toEqual([['3m']]);
  });

  test('a purchase that ends after Close still unlocks and is confirmed, but opens no page', async () => {
    const answer = holdNext(billing, 'purchase');
    await openPaywall();
    await press('paywall-buy', 'paywall-close');
    expect([isOpen(), isLocked()]).toEqual([false, true]);
    await answer();
    expect(isLocked()).toBe(false);
    expect(screen.getByTestId('path-forgiveness')).toBeVisible();
    expect(screen.getByTestId('toast')).toHaveTextContent(
      t('premium.confirmed'),
    );
    await pass(4000);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('a stalled checkout gives a calm message, and its late answer does not disturb the retry', async () => {
    const answerFirst = holdNext(billing, 'purchase');
    await openPaywall();
    await press('paywall-buy');
    await pass(60_000);
    expect(screen.getByRole('alert')).toHaveTextContent(FAILED);

    const answerRetry = holdNext(billing, 'purchase');
    await press('paywall-buy');
    await answerFirst({status: 'refused'});
    expect(screen.queryByRole('alert')).toBeNull();
    expect(spinners()).toHaveLength(1);
    await answerRetry();
    expect([isOpen(), isLocked()]).toEqual([false, false]);
  });

  test('a refusal that takes over a minute is still told as one', async () => {
    const answer = holdNext(billing, 'purchase');
    await openPaywall();
    await press('paywall-buy');
    await pass(60_000);
    await answer({status: 'refused'});
    expect(screen.getByRole('alert')).toHaveTextContent(
      t('premium.outcomes.refused'),
    );
  });
});

describe('with a failing store', () => {
  test('plans that do not come give a calm message, and Try again brings them', async () => {
    failNext(billing, 'getPlans');
    await openPaywall();
    expect(screen.getByRole('alert')).toHaveTextContent(FAILED);
    await press(button(t('common.retry')));
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getAllByTestId(/^plan-/)).toHaveLength(3);
  });

  test.each([
    ['purchase', 'paywall-buy'],
    ['restore', 'paywall-restore'],
  ])(
    'a failed %s gives a calm message, and buying works afterwards',
    async (call, id) => {
      failNext(billing, call);
      await openPaywall();
      await press(id);
      expect(screen.getByRole('alert')).toHaveTextContent(FAILED);
      expect(spinners()).toHaveLength(0);
      await press('paywall-buy');
      expect([isOpen(), isLocked()]).toEqual([false, false]);
    },
  );

  test('the last known entitlement holds until it expires', async () => {
    phone = phoneWith({
      records: {
        entitlement: {...PREMIUM, expiresAt: '2027-01-20T00:00:00.000Z'},
      },
    });
    jest
      .spyOn(phone.billing, 'getEntitlement')
      .mockRejectedValue(new Error('Unreachable'));
    await open(phone);
    await press('tab-paths');
    expect(isLocked()).toBe(false);
    phone.clock.set('2027-01-20T00:01Z');
    await comeBack(phone);
    expect(isLocked()).toBe(true);
  });
});

test('a cancelled purchase changes nothing and says nothing', async () => {
  jest.spyOn(billing, 'purchase').mockResolvedValue({status: 'cancelled'});
  await openPaywall();
  await press('paywall-buy');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByTestId('paywall-buy')).toBeEnabled();
  await press('paywall-close');
  expect(isLocked()).toBe(true);
});

test('a refusal is told as one, and buying works afterwards', async () => {
  jest.spyOn(billing, 'purchase').mockResolvedValueOnce({status: 'refused'});
  await openPaywall();
  await press('paywall-buy');
  expect(screen.getByRole('alert')).toHaveTextContent(
    t('premium.outcomes.refused'),
  );
  await press('paywall-buy');
  expect([isOpen(), isLocked()]).toEqual([false, false]);
});

test('a subscription on hold is offered Manage in place of a plan, and told if that fails', async () => {
  billing.getEntitlement = async () => ({
    ...noEntitlement(0),
    held: 'suspended',
  });
  failNext(billing, 'manage');
  await openPaywall();
  expect(screen.getByRole('alert')).toHaveTextContent(
    t('premium.outcomes.suspended'),
  );
  expect(screen.queryAllByTestId(/^(plan-|paywall-buy)/)).toEqual([]);
  await press('paywall-manage');
  expect(screen.getByText(FAILED)).toBeVisible();
});

test('a pending purchase says so, through a Restore too, and unlocks only when the store confirms it', async () => {
  jest.spyOn(billing, 'purchase').mockResolvedValue({status: 'pending'});
  const listening = jest.spyOn(billing, 'onEntitlement');
  await openPaywall();
  billing.restore = async () => ({...noEntitlement(0), held: 'pending'});
  for (const id of ['paywall-buy', 'paywall-restore']) {
    await press(id);
    expect(screen.getByRole('alert')).toHaveTextContent(
      t('premium.outcomes.pending'),
    );
  }
  expect(screen.queryByTestId('paywall-buy')).toBeNull();
  expect([isOpen(), isLocked()]).toEqual([true, true]);

  const [[confirm]] = listening.mock.calls;
  await act(async () => confirm(PREMIUM));
  expect([isOpen(), isLocked()]).toEqual([false, false]);
});

test('the chosen plan’s renewal is stated beside Subscribe', async () => {
  await openPaywall();
  await press('plan-3m');
  expect(
    screen.getByText('Renews every 3 months until you cancel'),
  ).toBeVisible();
});

test('VoiceOver is told of a failed purchase', async () => {
  const speak = AccessibilityInfo.announceForAccessibilityWithOptions;
  await openPaywall();
  speak.mockClear();
  failNext(billing, 'purchase');
  await press('paywall-buy');
  expect(speak.mock.calls).toEqual([[FAILED, {queue: true}]]);
});

test.each([
  ['the Paywall', ['tab-paths', 'path-forgiveness']],
  ['About', ['open-settings', 'settings-about']],
])('%s links to each legal page that has an address', async (_, way) => {
  jest.replaceProperty(legal, 'privacyPolicy', 'https://example.org/privacy');
  jest.replaceProperty(legal, 'termsOfUse', '');
  await open(phone);
  await press(...way);
  await press(screen.getByRole('link', {name: 'Privacy policy'}));
  expect(phone.browse.mock.calls).toEqual([['https://example.org/privacy']]);
  expect(screen.queryByText('Terms of use')).toBeNull();
});

test('a legal page that cannot be opened gives its address, with no sheet over it', async () => {
  jest.replaceProperty(legal, 'privacyPolicy', 'https://example.org/privacy');
  await openPaywall();
  failNext(phone, 'browse');
  await press(screen.getByRole('link', {name: 'Privacy policy'}));
  expect(screen.getByTestId('toast')).toHaveTextContent(/example.org.privacy/);
  expect(screen.queryByTestId('paywall-close')).toBeNull();
});
