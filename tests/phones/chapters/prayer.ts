import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {MINUTE} from '../device/Clock';
import {backToTabs, begin} from '../shortcuts';

export default {
  'with no city, Prayer asks for one'(phone) {
    begin(phone);
    phone.press('tab-prayer');
    phone.shows(/Choose a city to see times/);
  },
  'refusing location leaves the search, and reads no position'(phone) {
    phone.location.permission.answer = 'denied';
    phone.press('prayer-city', 'city-locate');
    assert.deepEqual(phone.prompts, ['location']);
    phone.shows(/not allowed/, 'city-search');
    assert.deepEqual(
      phone.native.callsTo('RNFusedLocation.getCurrentPosition'),
      [],
    );
  },
  'a position that never comes runs out of time'(phone) {
    phone.location.permission.status = 'granted';
    phone.location.fix = null;
    phone.press('city-locate');
    phone.wait(MINUTE);
    phone.shows(/took too long/);
  },
  'a position gives the nearest city’s times, and is not stored'(phone) {
    phone.location.fix = {latitude: 41.0141, longitude: 28.9493};
    phone.press('city-locate');
    backToTabs(phone);
    phone.shows(
      /[Iİ]stanbul/,
      ['time-fajr', /06:50/],
      ['time-maghrib', /18:06/],
    );
    assert.doesNotMatch([...phone.storage.rows.values()].join(), /28\.9493/);
  },
  'the next prayer counts down'(phone) {
    const before = phone.text(['next-prayer', /Dhuhr|Jumu/]);
    phone.wait(MINUTE);
    assert.notEqual(phone.text('next-prayer'), before);
  },
  'the times follow the phone’s 12-hour clock'(phone) {
    phone.leave(MINUTE);
    phone.locale.uses24Hours = false;
    phone.open();
    phone.shows(['time-maghrib', /6:06\sPM/]);
  },
  'a mark is stored under its date'(phone) {
    phone.press('mark-fajr');
    assert.equal(phone.stateOf('mark-fajr').checked, true);
    assert.match(phone.storage.rows.get('marks/2027-01-15')!, /fajr/);
  },
  'qada stops at nothing'(phone) {
    phone.press('qada-fajr-plus', 'qada-fajr-minus', 'qada-fajr-minus');
    assert.equal(phone.text('qada-fajr-count'), '0');
    assert.equal(phone.stateOf('qada-fajr-minus').disabled, true);
  },
  'a count can be typed, in Arabic digits too'(phone) {
    phone.press('qada-witr-count');
    phone.fill('number-input', '٢١٩١');
    phone.press('dialog-confirm');
    assert.equal(phone.text('qada-witr-count'), '2,191');
  },
} satisfies Chapter;
