import {t} from '../../src/i18n';
import {noEntitlement} from '../../src/model/access';
import {
  buyPlan,
  restorePurchase,
  showPaywall,
  takeAnswer,
} from '../../src/store/actions/billing';
import {selectPremium} from '../../src/store/selectors/records';
import {endTold} from '../../src/store/slices/entitlement';
import {uiChanged} from '../../src/store/slices/ui';
import {
  breakCall,
  holdAnswers,
  intercept,
  launch,
  pass,
  settle,
  slowDown,
  withStillTimers,
} from './support';

withStillTimers();

const LAST_MINUTE = '2027-02-15T09:29+01:00';
const EXPIRY = '2027-02-15T09:30+01:00';
const YEARS_AHEAD = '2031-01-15T09:30+01:00';

const stall = ({phone}, call) =>
  intercept(phone.billing, call, () => new Promise(() => {}));

/** Someone with a minute left of their month. */
async function subscriber() {
  const app = await launch();
  await app.act(buyPlan('1m'), uiChanged({toast: null}));
  await app.moveTo(LAST_MINUTE);
  return app;
}

const renew = ({phone}) => phone.billing.purchase('1m');

describe('at expiry', () => {
  it.each([
    ['while the app is open', app => app.moveTo(EXPIRY).then(() => app)],
    ['on coming back', app => app.comeBack(EXPIRY).then(() => app)],
    [
      'at launch',
      ({phone}) => {
        phone.clock.set(EXPIRY);
        return launch(phone);
      },
    ],
  ])('a renewal found %s never locks anything', async (_, reachExpiry) => {
    const before = await subscriber();
    await renew(before);
    const answer = holdAnswers(before.phone.billing, 'getEntitlement');
    const app = await reachExpiry(before);
    expect(selectPremium(app.state)).toBe(true);
    await answer();
    expect(selectPremium(app.state)).toBe(true);
    expect(app.state.entitlement.expiresAt).toBe('2027-03-15T08:29:00.000Z');
    expect(app.state.entitlement.ended).toBeUndefined();
    expect(app.state.ui.toast).toBeNull();
  });

  it('a silent store gets fifteen seconds, and its late renewal still counts', async () => {
    const app = await subscriber();
    await renew(app);
    const answer = holdAnswers(app.phone.billing, 'getEntitlement');
    await app.moveTo(EXPIRY);
    await pass(14_000);
    expect(selectPremium(app.state)).toBe(true);
    await pass(1000);
    expect(selectPremium(app.state)).toBe(false);
    expect(app.state.entitlement.ended).toBeUndefined();
    await answer();
    expect(selectPremium(app.state)).toBe(true);
  });

  it('a renewal missed offline is found by the Paywall, which closes', async () => {
    const app = await subscriber();
    await renew(app);
    const mend = breakCall(app.phone.billing, 'getEntitlement');
    await app.moveTo(EXPIRY);
    expect(selectPremium(app.state)).toBe(false);
    mend();
    await app.act(showPaywall());
    expect(selectPremium(app.state)).toBe(true);
    expect(app.state.ui.paywall).toBeNull();
  });

  it('an earlier check that times out does not unlock again', async () => {
    const app = await subscriber();
    stall(app, 'getEntitlement');
    await app.comeBack();
    breakCall(app.phone.billing, 'getEntitlement');
    await app.moveTo(EXPIRY);
    await pass(15_000);
    expect(selectPremium(app.state)).toBe(false);
  });

  it('the end waits to be told, across restarts, and is told once', async () => {
    const app = await subscriber();
    await app.moveTo(EXPIRY);
    const next = await launch(app.phone);
    expect(next.state.entitlement.ended).toBe(true);
    await next.act(endTold());
    await next.comeBack();
    expect((await launch(app.phone)).state.entitlement.ended).toBeUndefined();
  });

  it('no end is told to someone who never subscribed, or has again', async () => {
    expect((await launch()).state.entitlement.ended).toBeUndefined();
    const app = await subscriber();
    await app.moveTo(EXPIRY);
    await app.act(buyPlan('3m'));
    expect(app.state.entitlement.ended).toBeUndefined();
  });
});

describe('after a clock that was years ahead', () => {
  it('Premium is back as soon as the clock is right', async () => {
    const app = await subscriber();
    await app.moveTo(YEARS_AHEAD);
    expect(selectPremium(app.state)).toBe(false);
    await app.moveTo(LAST_MINUTE);
    expect(selectPremium(app.state)).toBe(true);
    expect(app.state.entitlement.ended).toBeUndefined();
  });

  it('the store is still asked at the real expiry', async () => {
    const app = await subscriber();
    const mend = breakCall(app.phone.billing, 'getEntitlement');
    await app.moveTo(YEARS_AHEAD);
    await app.moveTo(LAST_MINUTE);
    expect(selectPremium(app.state)).toBe(true);
    mend();
    await renew(app);
    await app.moveTo(EXPIRY);
    expect(selectPremium(app.state)).toBe(true);
    expect(app.state.entitlement.expiresAt).toMatch(/^2027-03-15/);
  });

  it('a free user gains nothing while the store is asked', async () => {
    const app = await launch();
    await app.comeBack(YEARS_AHEAD);
    stall(app, 'getEntitlement');
    await app.moveTo(LAST_MINUTE);
    expect(selectPremium(app.state)).toBe(false);
  });
});

describe('a checkout that outlasts a minute', () => {
  it('fails, leaves a trace, and does not stop the next', async () => {
    const app = await launch();
    const logged = jest.spyOn(app.phone.log, 'error');
    const mend = stall(app, 'purchase');
    const stalled = app.dispatch(buyPlan('1m'));
    await pass(60_000);
    expect(await stalled).toBe('failed');
    expect(logged).toHaveBeenCalledWith('billing.purchase', expect.any(Error));
    mend();
    expect(await app.act(buyPlan('3m'))).toBe('purchased');
  });

  it('is granted and confirmed when it ends, though a check said no meanwhile', async () => {
    const app = await launch();
    const onLate = jest.fn();
    slowDown(app.phone.billing, 'purchase', 90_000);
    app.dispatch(buyPlan('1m', onLate));
    await app.comeBack('2027-01-15T09:31+01:00');
    await pass(90_000);
    expect(selectPremium(app.state)).toBe(true);
    expect(app.state.ui.toast).toBe(t('premium.confirmed'));
    expect(onLate.mock.calls).toEqual([['purchased']]);
  });
});

describe('an answer that was read early and comes late', () => {
  it('does not put an earlier plan in place of a later one', async () => {
    const app = await launch();
    const {purchase} = app.phone.billing;
    const answer = holdAnswers(app.phone.billing, 'purchase');
    app.dispatch(buyPlan('1m'));
    await app.moveTo('2027-01-15T09:32+01:00');
    app.phone.billing.purchase = purchase;
    await app.act(buyPlan('6m'));
    await answer();
    expect(app.state.entitlement.plan).toBe('6m');
  });

  it('does not restore what has since been refunded', async () => {
    const app = await launch();
    await app.act(buyPlan('1m'));
    const answer = holdAnswers(app.phone.billing, 'restore');
    app.dispatch(restorePurchase());
    await settle();
    await app.moveTo('2027-01-15T09:32+01:00');
    await app.act(takeAnswer(noEntitlement(app.phone.clock.now())));
    await answer();
    expect(selectPremium(app.state)).toBe(false);
  });
});
