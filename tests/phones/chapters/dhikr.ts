import assert from 'node:assert/strict';
import {onlyOn, type Chapter} from '../chapter';
import {MINUTE} from '../device/Clock';
import {begin} from '../shortcuts';

function count(phone, taps: number) {
  const spot = phone.reach('dhikr-tap');
  for (let tap = 0; tap < taps; tap++) {
    phone.tapAt(spot, 60);
  }
  phone.wait();
}

export default {
  'every quick tap counts and is felt, on silent too'(phone) {
    phone.haptics.silentMode = true;
    begin(phone);
    phone.press('tab-dhikr');
    count(phone, 32);
    assert.equal(phone.text('dhikr-count'), '32');
    assert.deepEqual(
      phone.haptics.felt.splice(0),
      Array(32).fill('impactLight'),
    );
  },
  'the target is felt strongly, once, and Today has it done'(phone) {
    count(phone, 3);
    assert.deepEqual(phone.haptics.felt, [
      'impactHeavy',
      'impactLight',
      'impactLight',
    ]);
    phone.press('tab-today');
    phone.shows(['today-dhikr', /done/]);
  },
  'a double tap on Undo takes back two'(phone) {
    phone.press('tab-dhikr');
    phone.doubleTap('dhikr-undo');
    assert.equal(phone.text('dhikr-count'), '33');
  },
  'a count outlives a kill, even while a write was slow'(phone) {
    phone.press('dhikr-reset', 'dhikr-target-99');
    const slow = phone.native.stall('RNAsyncStorage.setValues');
    count(phone, 57);
    slow.end();
    slow.answerLate();
    phone.wait();
    phone.restart();
    phone.press('tab-dhikr');
    assert.equal(phone.text('dhikr-count'), '57');
  },
  'Back closes the question about Reset': onlyOn('android', phone => {
    phone.press('dhikr-reset');
    phone.shows('dialog-confirm');
    phone.goBack();
    assert.equal(phone.text('dhikr-count'), '57');
  }),
  'the user’s own phrase starts from nothing'(phone) {
    phone.press('dhikr-phrase');
    phone.type('dhikr-own-phrase', 'Yā Latīf');
    phone.press('dhikr-use-phrase');
    phone.shows(/Yā Latīf/);
    assert.equal(phone.text('dhikr-count'), '0');
  },
  'a double tap on “After prayer” adds no count'(phone) {
    phone.press('dhikr-phrase');
    phone.doubleTap('dhikr-after-prayer', {onto: 'dhikr-tap'});
    phone.shows(['dhikr-words', /Subhānallāh/], ['dhikr-count', /^0$/]);
  },
  'it moves on by itself, and a tap, a change and the end feel different'(
    phone,
  ) {
    const taps = Array(32).fill('impactLight');
    phone.haptics.felt.length = 0;
    count(phone, 34);
    phone.shows(['dhikr-words', /Alhamdu lillāh/], ['dhikr-count', /^1$/]);
    count(phone, 66);
    assert.deepEqual(phone.haptics.felt, [
      ...Array(3)
        .fill([...taps, 'notificationError'])
        .flat(),
      'impactHeavy',
    ]);
    phone.shows(['dhikr-completions', /2 done/]);
  },
  'after a rest it stands ready for the next prayer'(phone) {
    phone.leave(15 * MINUTE);
    phone.open();
    phone.shows(['dhikr-words', /Subhānallāh/], ['dhikr-count', /^0$/]);
  },
  'a double tap on Reset’s confirmation adds no count'(phone) {
    count(phone, 12);
    phone.press('dhikr-reset');
    phone.doubleTap('dialog-confirm', {onto: 'dhikr-tap'});
    assert.equal(phone.text('dhikr-count'), '0');
  },
} satisfies Chapter;
