import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {DAY} from '../device/Clock';
import {begin, openSettings, premiumOpens, subscribe} from '../shortcuts';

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
  'a locked path opens the Paywall, with the store’s prices'(phone) {
    phone.press('path-forgiveness');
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
  'a purchase asks for the chosen plan, unlocks, and is finished'(phone) {
    phone.store.answer = 'pay';
    subscribe(phone, '3m');
    phone.showsNo('paywall-buy');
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
    outage.end();
  },
  'it renews, and ends with the term in which it is cancelled'(phone) {
    phone.leave(100 * DAY);
    phone.store.cancel();
    phone.open();
    assert.equal(premiumOpens(phone), true);
    phone.leave(100 * DAY);
    phone.open();
    assert.equal(premiumOpens(phone), false);
  },
  'a pending payment unlocks only once it is approved'(phone) {
    phone.store.answer = 'pending';
    subscribe(phone, '6m');
    phone.shows(/still confirming/);
    assert.equal(premiumOpens(phone), false);
    phone.store.approve();
    assert.equal(premiumOpens(phone), true);
  },
  'a refund locks again at the next opening'(phone) {
    phone.leave(DAY);
    phone.store.refund();
    phone.open();
    assert.equal(premiumOpens(phone), false);
  },
} satisfies Chapter;
