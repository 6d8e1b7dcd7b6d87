import {
  SYSTEMS,
  freezeTime,
  loggedPlaces,
  settle,
  withBrokenLibrary,
} from '../../../tests/support/fakes/phone';
import {fakeStore} from '../../../tests/support/fakes/store';
import {DAY, MINUTE, toIso} from '../../model/dates';
import {PRODUCT_IDS as SKU} from './products';

const NOW = Date.parse('2027-01-31T12:00Z');
const IN_3_MONTHS = Date.parse('2027-04-30T12:00Z');
const PREMIUM = {
  premium: true,
  plan: '3m',
  expiresAt: toIso(IN_3_MONTHS),
  checkedAt: toIso(NOW),
};
const FREE = {premium: false, plan: null, expiresAt: null};

let now;
let store;
let billing;
let heard;
const own = (fields = {}, sku = SKU['3m']) =>
  store.own(sku, {expirationDateIOS: IN_3_MONTHS, ...fields});
const pay = sku => store.announce(own({}, sku));

function start(system) {
  now = NOW;
  heard = [];
  const clock = {now: () => now};
  store = fakeStore(system, clock, {
    [SKU['1m']]: '₺49,99',
    [SKU['3m']]: '₺129,99',
    [SKU['6m']]: '₺229,99',
  });
  billing = require('./device').deviceBilling(clock);
  billing.onEntitlement(entitlement => heard.push(entitlement));
}

// The library logs every failure that it passes on.
beforeEach(() => {
  freezeTime(NOW);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockReset();
});
afterEach(() => jest.restoreAllMocks());

describe.each(SYSTEMS)('on %s', system => {
  beforeEach(() => start(system));

  test('nothing reaches the store before the first call', () => {
    expect(store.calls).toEqual([]);
    expect(billing.isSample).toBe(false);
  });

  test("the plans carry the store's prices", async () => {
    expect(await billing.getPlans()).toEqual([
      {id: '1m', price: '₺49,99'},
      {id: '3m', price: '₺129,99'},
      {id: '6m', price: '₺229,99'},
    ]);
  });

  test('a plan that the store lacks is neither listed nor sold', async () => {
    delete store.prices[SKU['6m']];
    expect(await billing.getPlans()).toHaveLength(2);
    expect(await billing.purchase('6m')).toEqual({status: 'refused'});
    store.prices = {};
    await expect(billing.getPlans()).rejects.toThrow('none of the plans');
  });

  test('a purchase grants its plan and is finished', async () => {
    store.onSheet = pay;
    expect(await billing.purchase('3m')).toEqual({
      status: 'purchased',
      entitlement: PREMIUM,
    });
    await settle();
    expect(store.finished).toEqual([store.purchases[0].id]);
    expect(heard).toEqual([PREMIUM]);
  });

  test('a cancel changes nothing, and buying works afterwards', async () => {
    store.onSheet = () => store.refuse('user-cancelled');
    expect(await billing.purchase('3m')).toEqual({status: 'cancelled'});
    expect(await billing.getEntitlement()).toMatchObject(FREE);
    store.onSheet = pay;
    expect(await billing.purchase('3m')).toMatchObject({status: 'purchased'});
  });

  test.each(['network-error', 'service-error', 'service-timeout', 'unknown'])(
    '%s rejects, and buying works afterwards',
    async code => {
      store.onSheet = () => store.refuse(code);
      await expect(billing.purchase('3m')).rejects.toMatchObject({code});
      store.onSheet = pay;
      expect(await billing.purchase('3m')).toMatchObject({status: 'purchased'});
    },
  );

  test.each([
    'billing-unavailable',
    'item-unavailable',
    'iap-not-available',
    'purchase-error',
    'already-owned',
  ])('%s with nothing owned is a refusal', async code => {
    store.onSheet = () => store.refuse(code);
    expect(await billing.purchase('3m')).toEqual({status: 'refused'});
  });

  test('"already owned" gives what is owned', async () => {
    store.onSheet = () => {
      own();
      store.refuse('already-owned');
    };
    expect(await billing.purchase('3m')).toEqual({
      status: 'purchased',
      entitlement: PREMIUM,
    });
  });

  test('a subscriber is not charged for a second plan', async () => {
    own();
    expect(await billing.purchase('6m')).toMatchObject({entitlement: PREMIUM});
    expect(store.requests).toEqual([]);
  });

  test('a double tap opens one sheet', async () => {
    store.onSheet = pay;
    expect(
      await Promise.all([billing.purchase('3m'), billing.purchase('3m')]),
    ).toMatchObject([{status: 'cancelled'}, {status: 'purchased'}]);
    await settle();
    expect(store.requests).toHaveLength(1);
  });

  test('a purchase takes the place of a stalled checkout', async () => {
    const stalled = billing.purchase('1m');
    await settle();
    store.onSheet = pay;
    expect(await billing.purchase('3m')).toMatchObject({entitlement: PREMIUM});
    expect(await stalled).toEqual({status: 'cancelled'});
  });

  test('a stalled checkout that was paid is not charged again', async () => {
    store.onSheet = () => own();
    billing.purchase('3m');
    await settle();
    expect(await billing.purchase('6m')).toMatchObject({entitlement: PREMIUM});
    expect(store.requests).toHaveLength(1);
  });

  test('the sheet has no deadline, and a late success is announced', async () => {
    billing.purchase('3m');
    await settle();
    await jest.advanceTimersByTimeAsync(DAY);
    pay(SKU['3m']);
    expect(heard).toEqual([PREMIUM]);
  });

  test.each(['initConnection', 'fetchProducts', 'getAvailablePurchases'])(
    'a stalled %s times out, and its late answer opens no sheet',
    async method => {
      store.onSheet = pay;
      const release = store.stall(method);
      const outcome = billing.purchase('3m').catch(error => error.name);
      await jest.advanceTimersByTimeAsync(MINUTE);
      expect(await outcome).toBe('TimeoutError');
      release();
      await settle();
      expect(store.requests).toEqual([]);
      expect(await billing.purchase('3m')).toMatchObject({status: 'purchased'});
    },
  );

  test("another product's error does not end the checkout", async () => {
    store.onSheet = sku => {
      store.report('user-cancelled', SKU['1m']);
      pay(sku);
    };
    expect(await billing.purchase('3m')).toMatchObject({status: 'purchased'});
    expect(loggedPlaces()).toEqual(['billing.event']);
  });

  test('a pending payment grants nothing and bars other plans', async () => {
    const held = {...FREE, held: 'pending'};
    store.onSheet = () =>
      system === 'ios'
        ? store.refuse('deferred-payment')
        : store.announce(own({purchaseState: 'pending'}));
    expect(await billing.purchase('3m')).toEqual({status: 'pending'});
    await settle();
    expect(heard).toMatchObject([held]);
    expect(await billing.restore()).toMatchObject(held);
    expect(await billing.purchase('6m')).toEqual({status: 'pending'});
    expect(store.requests).toHaveLength(1);
    expect(store.finished).toEqual([]);
    pay(SKU['3m']);
    await settle();
    expect(heard.at(-1)).toEqual(PREMIUM);
    expect(store.finished).toHaveLength(1);
    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  test('a library that fails to load rejects, and is not fatal', async () => {
    const fatal = await withBrokenLibrary('react-native-iap', () =>
      expect(billing.getEntitlement()).rejects.toThrow('No module'),
    );
    expect(fatal).toEqual([]);
  });

  test('a failure to finish keeps premium and is mended later', async () => {
    store.canFinish = false;
    store.onSheet = pay;
    expect(await billing.purchase('3m')).toMatchObject({entitlement: PREMIUM});
    await settle();
    expect(loggedPlaces()).toEqual(['billing.finish']);
    store.canFinish = true;
    await billing.getEntitlement();
    await settle();
    expect(store.finished).toHaveLength(1);
  });

  test('restore finds a purchase, or says that there is none', async () => {
    expect(await billing.restore()).toMatchObject(FREE);
    own();
    expect(await billing.restore()).toEqual(PREMIUM);
    expect(store.calls.includes('syncIOS')).toBe(system === 'ios');
  });

  test.each(['canConnect', 'canQuery', 'online'])(
    'a check without "%s" rejects, and works again later',
    async ability => {
      store[ability] = false;
      await expect(billing.getEntitlement()).rejects.toThrow();
      await expect(billing.restore()).rejects.toThrow();
      await expect(billing.purchase('3m')).rejects.toThrow();
      store[ability] = true;
      expect(await billing.getEntitlement()).toMatchObject(FREE);
    },
  );

  test("offline, the store's cached purchase still counts", async () => {
    own();
    store.online = false;
    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  test('a dropped connection is made again', async () => {
    await billing.getPlans();
    store.connected = false;
    expect(await billing.getPlans()).toHaveLength(3);
  });

  test('another product grants nothing and is left alone', async () => {
    await billing.getPlans();
    pay('app.dailydevotion.other');
    expect(await billing.getEntitlement()).toMatchObject(FREE);
    expect([...store.finished, ...heard]).toEqual([]);
  });

  test('a listener that has left hears nothing', async () => {
    const listener = jest.fn();
    billing.onEntitlement(listener)();
    await billing.getPlans();
    pay(SKU['3m']);
    expect(listener).not.toHaveBeenCalled();
  });

  test("manage opens the store's page", async () => {
    await billing.manage();
    expect(store.calls.at(-1)).toMatch(/^deepLinkToSubscriptions/);
  });
});

describe('Google Play', () => {
  beforeEach(() => start('android'));

  test("is sent the base plan's offer token", async () => {
    store.onSheet = pay;
    await billing.purchase('3m');
    expect(store.requests[0].google.subscriptionOffers).toEqual([
      {sku: SKU['3m'], offerToken: `${SKU['3m']}/base`},
    ]);
  });

  test.each([
    ['2027-02-10T12:00Z', '2027-02-28T12:00Z'],
    ['2027-02-27T12:00Z', '2027-03-06T12:00Z'],
    ['2027-02-28T12:00Z', '2027-03-31T12:00Z'],
    ['2029-06-01T12:00Z', '2029-06-30T12:00Z'],
  ])('checked at %s, leases a monthly plan until %s', async (at, until) => {
    own({}, SKU['1m']);
    now = Date.parse(at);
    const {expiresAt} = await billing.getEntitlement();
    expect(Date.parse(expiresAt)).toBe(Date.parse(until));
  });

  test('is told of a purchase once', async () => {
    own();
    await billing.getEntitlement();
    await settle();
    await billing.getEntitlement();
    await settle();
    expect(store.finished).toHaveLength(1);
  });

  test.each([
    ['suspended', {isSuspendedAndroid: true}],
    ['pending', {purchaseState: 'pending'}],
  ])('sells no plan beside a %s one', async (held, fields) => {
    own(fields);
    expect(await billing.getEntitlement()).toMatchObject({...FREE, held});
    expect(await billing.purchase('6m')).toEqual({status: held});
    expect(store.requests).toEqual([]);
  });

  test('sells again once a pending payment has lapsed', async () => {
    store.onSheet = () => store.announce(own({purchaseState: 'pending'}));
    await billing.purchase('3m');
    store.purchases = [];
    store.onSheet = pay;
    expect(await billing.purchase('3m')).toMatchObject({status: 'purchased'});
  });

  test('keeps its connection between answered checkouts', async () => {
    store.onSheet = () => store.refuse('user-cancelled');
    await billing.purchase('3m');
    await billing.purchase('3m');
    expect(store.calls).not.toContain('endConnection');
  });

  test('a slow "pending" does not follow the news that it is paid', async () => {
    await billing.getPlans();
    const release = store.stall('getAvailablePurchases');
    store.announce(own({purchaseState: 'pending'}));
    pay(SKU['3m']);
    release();
    await settle();
    expect(heard).toEqual([PREMIUM]);
  });
});

describe('the App Store', () => {
  beforeEach(() => start('ios'));
  const lapsed = {expirationDateIOS: NOW - DAY};
  const grace = until => ({
    renewalInfoIOS: {willAutoRenew: true, gracePeriodExpirationDate: until},
  });

  test.each([
    ['an expired', lapsed],
    ['a refunded', {revocationDateIOS: NOW - DAY}],
    ['a replaced', {isUpgradedIOS: true}],
    ['an out-of-grace', {...lapsed, ...grace(NOW - 1)}],
  ])('grants nothing for %s subscription', async (_, fields) => {
    own(fields);
    expect(await billing.getEntitlement()).toMatchObject(FREE);
  });

  test('keeps the latest plan through a grace period', async () => {
    const inGrace = {...lapsed, ...grace(NOW + 5 * DAY)};
    own({...inGrace, transactionDate: NOW - 200 * DAY}, SKU['1m']);
    own({...inGrace, transactionDate: NOW - 91 * DAY});
    expect(await billing.getEntitlement()).toEqual({
      ...PREMIUM,
      expiresAt: toIso(NOW + 5 * DAY),
    });
  });

  test.each([true, false])('gives the date (renews: %s)', async renews => {
    own({renewalInfoIOS: {willAutoRenew: renews}});
    expect((await billing.getEntitlement()).term).toEqual({
      renews,
      on: toIso(IN_3_MONTHS),
    });
  });

  test('sells no plan while it retries a failed renewal', async () => {
    own({
      ...lapsed,
      renewalInfoIOS: {willAutoRenew: true, isInBillingRetry: true},
    });
    expect(await billing.getEntitlement()).toMatchObject({
      ...FREE,
      held: 'suspended',
    });
    expect(await billing.purchase('6m')).toEqual({status: 'suspended'});
    expect(store.requests).toEqual([]);
  });

  test('sells again a day after a request that nobody approved', async () => {
    store.onSheet = () => store.refuse('deferred-payment');
    await billing.purchase('3m');
    now += DAY;
    store.onSheet = pay;
    expect(await billing.purchase('3m')).toMatchObject({status: 'purchased'});
  });

  test('refuses on a phone that may not make purchases', async () => {
    store.mayPay = false;
    expect(await billing.purchase('3m')).toEqual({status: 'refused'});
  });

  // OpenIAP 3.6 keeps a refund to itself, so on a phone the next check finds it.
  test('a pushed refund gives what the account still holds', async () => {
    const [old, current] = [own(lapsed), own()];
    await billing.getEntitlement();
    for (const purchase of [old, current]) {
      store.announce(Object.assign(purchase, {revocationDateIOS: NOW}));
      await settle();
    }
    expect(heard).toMatchObject([PREMIUM, FREE]);
  });

  test('announces a renewal', async () => {
    await billing.getEntitlement();
    now = IN_3_MONTHS;
    store.announce(own({expirationDateIOS: now + 91 * DAY}));
    expect(heard).toMatchObject([{expiresAt: toIso(now + 91 * DAY)}]);
  });

  test('ends a checkout that it answers with an old transaction', async () => {
    await billing.getPlans();
    const old = own(lapsed);
    store.announce(old);
    store.onSheet = () => store.announce(old);
    expect(await billing.purchase('3m')).toEqual({status: 'refused'});
  });
});
