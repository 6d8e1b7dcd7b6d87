import assert from 'node:assert/strict';
import {onlyOn, type Chapter} from '../chapter';
import {DAY, MINUTE, SECOND} from '../device/Clock';
import {
  begin,
  openSettings,
  openTab,
  premiumOpens,
  subscribe,
} from '../shortcuts';

const SKU = 'app.dailydevotion.premium.3m';

export default {
  'Close works while the store does not answer'(phone) {
    const silence = phone.native.stall('RnIap.fetchProducts');
    begin(phone);
    phone.press('tab-paths', 'path-forgiveness');
    phone.showsNo('plan-3m');
    phone.press('paywall-close');
    silence.end();
    silence.answerLate();
  },
  'a locked path opens the Paywall, with the store’s prices, and a double tap buys nothing'(
    phone,
  ) {
    phone.doubleTap('path-forgiveness', {onto: 'paywall-buy'});
    assert.deepEqual(phone.prompts, []);
    phone.shows(
      ['plan-1m', /₺49,99/],
      ['plan-3m', /₺129,99/],
      ['plan-6m', /₺229,99/],
    );
    phone.showsNo(/sample prices/);
  },
  'a cancelled purchase changes nothing'(phone) {
    phone.store.answer = 'cancel';
    subscribe(phone, '1m');
    assert.deepEqual(phone.prompts, ['payment']);
    assert.equal(premiumOpens(phone), false);
  },
  'a declined card reads as a refusal'(phone) {
    phone.store.answer = 'decline';
    phone.press('paywall-buy');
    phone.shows(/did not accept this purchase/);
    phone.expectWarning(/billing.refusal/);
  },
  'a purchase asks for the chosen plan, unlocks, and is finished'(phone) {
    phone.store.answer = 'pay';
    subscribe(phone, '3m');
    phone.shows(['toast', /Premium is open/]);
    const [{apple, google}] = phone.native
      .callsTo('RnIap.requestPurchase')
      .at(-1)!;
    if (phone.system === 'ios') {
      assert.equal(apple.sku, SKU);
    } else {
      assert.deepEqual(google.subscriptionOffers, [
        {sku: SKU, offerToken: `${SKU}/base`},
      ]);
    }
    assert.deepEqual([...phone.store.finished], [phone.store.latest.id]);
    assert.equal(phone.storage.read('entitlement').plan, '3m');
    assert.equal(premiumOpens(phone), true);
  },
  'Settings leads to the store’s own page'(phone) {
    openSettings(phone);
    phone.press('settings-subscription');
    assert.equal(phone.appState, 'background');
  },
  'Premium holds while the store fails'(phone) {
    const outage = phone.native.fail('RnIap.getAvailablePurchases');
    phone.restart();
    assert.equal(premiumOpens(phone), true);
    phone.expectFault(/\[RN-IAP\].*getAvailablePurchases failed/s);
    phone.expectWarning(/billing.check/);
    outage.end();
  },
  'a renewal while the app is open locks nothing'(phone) {
    const {expiresAt} = phone.storage.read('entitlement');
    phone.setTime(new Date(Date.parse(expiresAt) - 10 * SECOND).toISOString());
    const stillOpen = () => phone.shows('path-start');
    phone.onMount.add(stillOpen);
    phone.wait(2 * MINUTE);
    phone.onMount.delete(stillOpen);
    assert.match(phone.storage.read('entitlement').expiresAt, /^2027-07-15/);
  },
  'Settings gives Apple’s date': onlyOn('ios', phone => {
    openSettings(phone);
    phone.shows(['settings-subscription', /Renews on 15 July 2027/]);
  }),
  'it ends with the term in which it is cancelled, and says so once'(phone) {
    phone.leave(DAY);
    phone.store.cancel();
    phone.open();
    assert.equal(premiumOpens(phone), true);
    phone.leave(100 * DAY);
    phone.open();
    assert.equal(premiumOpens(phone), false);
    openTab(phone, 'today');
    phone.press('premium-ended-close');
    phone.leave(DAY);
    phone.open();
    phone.showsNo('premium-ended');
  },
  'while a payment is pending, no second plan is offered'(phone) {
    phone.store.answer = 'pending';
    subscribe(phone, '6m');
    phone.shows(/still confirming/);
    phone.leave(MINUTE);
    phone.open();
    assert.equal(premiumOpens(phone), false);
    phone.press('paywall-restore');
    phone.shows(/still confirming/);
    phone.showsNo('paywall-buy');
  },
  'its approval unlocks'(phone) {
    phone.store.approve();
    phone.shows(['toast', /Premium is open/]);
    assert.equal(premiumOpens(phone), true);
  },
  'one on hold is offered Manage, and no other plan'(phone) {
    phone.store.failRenewal();
    phone.leave(190 * DAY);
    phone.open();
    assert.equal(premiumOpens(phone), false);
    phone.shows(/paused or on hold/);
    phone.showsNo('paywall-buy');
    phone.press('paywall-manage');
    assert.equal(phone.appState, 'background');
    phone.store.resume();
    phone.open();
    assert.equal(premiumOpens(phone), true);
  },
  'a refund locks again at the next opening'(phone) {
    phone.leave(DAY);
    phone.store.refund();
    phone.open();
    assert.equal(premiumOpens(phone), false);
    phone.shows('paywall-buy');
  },
} satisfies Chapter;
