// The tour's own checks: it must fail where a phone would.
import assert from 'node:assert/strict';
import {setImmediate} from 'node:timers/promises';
import {onlyOn, type Chapter} from '../chapter';
import {begin} from '../shortcuts';

function runInApp(phone, code: string) {
  phone.app.post(phone.app.global.Function(code));
  phone.wait();
}

/** Takes React's place, and commits a tree of one new modal. */
function showNewModal(phone) {
  const fabric = phone.app.global.nativeFabricUIManager;
  const props = {visible: true, animationType: 'fade'};
  const modal = fabric.createNode(0, 'RCTModalHostView', 1, props, null);
  phone.app.post(() => fabric.completeRoot(1, [modal]));
  phone.wait();
}

export default {
  'a hidden tab, a covered page and what lies under a modal are out of reach'(
    phone,
  ) {
    begin(phone);
    phone.press('tab-dhikr');
    assert.throws(() => phone.press('today-verse'), /not on the screen/);
    const counter = phone.reach('dhikr-tap');
    phone.press('open-settings');
    assert.throws(() => phone.press('dhikr-tap'), /not on the screen/);
    phone.press('back', 'dhikr-target-other');
    phone.showsNo('dhikr-tap');
    phone.tapAt({...counter, x: 1});
    assert.equal(phone.text('dhikr-count'), '0');
  },
  'a throw and a console.error are faults'(phone) {
    runInApp(phone, 'setTimeout(() => {throw new Error("thrown")}, 10)');
    phone.expectFault(/Uncaught Error: thrown/);
    runInApp(phone, 'ErrorUtils.reportFatalError(new Error("fatal"))');
    phone.expectFault(/Uncaught Error: fatal/);
    runInApp(phone, 'console.error("logged")');
    phone.expectFault(/console.error: logged/);
  },
  async 'so is an unhandled rejection'(phone) {
    runInApp(phone, 'Promise.reject(new Error("dropped"))');
    await setImmediate();
    phone.expectFault(/Unhandled rejection: Error: dropped/);
  },
  'so is using what Hermes lacks'(phone) {
    runInApp(phone, 'new Intl.PluralRules()');
    phone.expectFault(/PluralRules is not a constructor/);
  },
  'so is a modal that takes another’s place': onlyOn('ios', phone => {
    showNewModal(phone);
    assert.deepEqual(phone.faults, []);
    showNewModal(phone);
    phone.expectFault(/while another modal is closing/);
    assert.equal(phone.surface.modals.top, undefined);
  }),
} satisfies Chapter;
