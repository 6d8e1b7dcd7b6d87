import {t} from '../../src/i18n';
import {
  buyPlan,
  restorePurchase,
  showPaywall,
} from '../../src/store/actions/billing';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {markPathDay, startPath} from '../../src/store/actions/paths';
import {eraseEverything} from '../../src/store/actions/records';
import {selectPremium} from '../../src/store/selectors/records';
import {selectStepOn} from '../../src/store/selectors/today';
import {preferencesChanged} from '../../src/store/slices/profile';
import {testServices} from '../support/harness';
import {PREMIUM} from '../support/records';
import {
  breakCall,
  breakReading,
  disk,
  holdAnswers,
  launch,
  phoneWith,
  saved,
  withStillTimers,
} from './support';

withStillTimers();

describe('billing', () => {
  it('opens the premium paths with a purchase, and not before', async () => {
    const app = await launch();
    await app.act(startPath('forgiveness'));
    expect(app.state.paths).toEqual({});
    expect(await app.act(buyPlan('3m'))).toBe('purchased');
    await app.act(startPath('forgiveness'));
    expect(app.state.profile.activePathId).toBe('forgiveness');
    expect(saved(app.phone, 'entitlement')).toMatchObject({
      premium: true,
      plan: '3m',
      expiresAt: '2027-04-15T08:30:00.000Z',
    });
  });

  it.each([
    ['cancelled', async () => ({status: 'cancelled'})],
    ['refused', async () => ({status: 'refused'})],
    ['failed', () => Promise.reject(new Error('Offline'))],
  ])('changes nothing for a %s purchase', async (outcome, purchase) => {
    const app = await launch();
    const [state, rows] = [app.state, disk(app.phone)];
    app.phone.billing.purchase = purchase;
    expect(await app.act(buyPlan('1m'))).toBe(outcome);
    expect(app.state).toBe(state);
    expect(disk(app.phone)).toEqual(rows);
    expect(app.phone.analytics.events).toEqual(['app_opened']);
  });

  it.each(['pending', 'suspended'])(
    'grants and confirms a %s purchase only when it settles',
    async status => {
      const phone = phoneWith();
      const subscribe = jest.spyOn(phone.billing, 'onEntitlement');
      const app = await launch(phone);
      phone.billing.purchase = async () => ({status});
      expect(await app.act(buyPlan('1m'))).toBe(status);
      expect(app.state.entitlement).toMatchObject({
        premium: false,
        held: status,
      });
      expect(app.state.ui.toast).toBeNull();
      subscribe.mock.calls[0][0](PREMIUM);
      expect(selectPremium(app.state)).toBe(true);
      expect(app.state.ui.toast).toBe(t('premium.confirmed'));
    },
  );

  it('keeps the last entitlement through failed checks, until it expires', async () => {
    const app = await launch();
    await app.act(buyPlan('1m'));
    breakCall(app.phone.billing, 'getEntitlement');
    breakCall(app.phone.billing, 'restore');
    app.phone.clock.set('2027-02-15T09:29+01:00');
    const later = await launch(app.phone);
    expect(await later.act(restorePurchase())).toBe('failed');
    expect(selectPremium(later.state)).toBe(true);
    app.phone.clock.set('2027-02-15T09:30+01:00');
    expect(selectPremium((await launch(app.phone)).state)).toBe(false);
  });

  it('ends premium when the store says that it has ended', async () => {
    expect(
      selectPremium(
        (await launch(phoneWith({records: {entitlement: PREMIUM}}))).state,
      ),
    ).toBe(false);
  });

  it('locks content at expiry while the app is open, and keeps the progress', async () => {
    const app = await launch();
    await app.act(buyPlan('1m'));
    await app.moveTo('2027-02-15T09:29+01:00');
    await app.act(
      startPath('forgiveness'),
      markPathDay('forgiveness', 1, true),
    );
    expect(selectStepOn(app.state, '2027-02-15')).toBeDefined();
    await app.moveTo('2027-02-15T09:30+01:00');
    expect(selectStepOn(app.state, '2027-02-15')).toBeUndefined();
    expect(saved(app.phone, 'paths').forgiveness.completedDays).toEqual([1]);
  });

  it('restores a purchase after Delete all, and finds nothing where there was none', async () => {
    const app = await launch();
    expect(await app.act(restorePurchase())).toBe('nothing');
    await app.act(buyPlan('6m'), eraseEverything());
    expect(selectPremium(app.state)).toBe(false);
    expect(await app.act(restorePurchase())).toBe('restored');
    expect(app.state.entitlement.plan).toBe('6m');
  });

  it.each([
    ['check', 'getEntitlement', app => app.comeBack()],
    [
      'Restore',
      'restore',
      app =>
        app.act(dispatch => {
          dispatch(restorePurchase());
        }),
    ],
  ])(
    'never lets a slow %s undo a purchase that overtook it',
    async (_, call, begin) => {
      const app = await launch();
      const release = holdAnswers(app.phone.billing, call);
      await begin(app);
      await app.act(buyPlan('1m'));
      await release();
      expect(selectPremium(app.state)).toBe(true);
    },
  );
});

describe('usage events', () => {
  const useEverything = async app => {
    await app.act(finishOnboarding({}));
    await app.act(
      showPaywall(),
      showPaywall(),
      buyPlan('1m'),
      restorePurchase(),
    );
    await app.comeBack();
  };

  it('are noted once for each action, from Start on', async () => {
    const app = await launch(testServices());
    await useEverything(app);
    expect(app.phone.analytics.events).toEqual([
      'onboarding_finished',
      'paywall_shown',
      'purchase_completed',
      'purchase_restored',
      'app_opened',
    ]);
  });

  it('stop with the switch, also after a restart', async () => {
    const app = await launch();
    await app.act(preferencesChanged({shareUsage: false}));
    await useEverything(app);
    await useEverything(await launch(app.phone));
    expect(app.phone.analytics.events).toEqual(['app_opened']);
  });

  it('are not noted while the switch cannot be read', async () => {
    const phone = phoneWith();
    breakReading(phone, 'profile');
    await useEverything(await launch(phone));
    expect(phone.analytics.events).toEqual([]);
  });
});
