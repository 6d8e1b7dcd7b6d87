import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {MINUTE} from '../device/Clock';
import {
  backToTabs,
  begin,
  chooseCity,
  openSettings,
  returnAt,
} from '../shortcuts';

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
    phone.expectWarning(/location.read/);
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
  'Today marks the prayer at hand in one tap'(phone) {
    phone.press('tab-today');
    returnAt(phone, '2027-01-15T16:30+03:00');
    phone.press(['today-mark', /Asr/], 'tab-prayer');
    assert.equal(phone.stateOf('mark-asr').checked, true);
    assert.match(phone.storage.rows.get('marks/2027-01-15')!, /asr/);
  },
  'the table runs 30 days ahead, and names iftar in Ramadan'(phone) {
    phone.press('prayer-month');
    phone.shows(['month-2027-01-15', /6:50.*6:06/s]);
    phone.scrollUntil('month-2027-02-14');
    phone.shows(['month-2027-02-14', /Ramadan.*iftar/is]);
    phone.showsNo('month-2027-02-15');
  },
  'a city picked in Settings shows its timetable'(phone) {
    openSettings(phone);
    phone.press('settings-city');
    phone.fill('city-search', 'berlin');
    phone.press('city-result');
    phone.shows(
      ['times-preview', /Diyanet for Europe/],
      ['preview-maghrib', /4:28/],
    );
    phone.press('city-done');
    phone.shows(['settings-city', /Berlin/]);
  },
  'Calculation takes typed minutes, on keys that have a minus'(phone) {
    phone.press('settings-method', 'adjust-maghrib-count');
    assert.match(
      phone.find('number-input').props.keyboardType,
      /^(numeric|numbers-and-punctuation)$/,
    );
    phone.fill('number-input', '-6');
    phone.press('dialog-confirm');
    phone.shows(['preview-maghrib', /4:22/]);
    assert.equal(phone.stateOf('adjust-maghrib-minus').disabled, true);
    backToTabs(phone);
    phone.shows(['time-maghrib', /4:22/]);
  },
  'the minutes stay behind with their city'(phone) {
    chooseCity(phone, 'istanbul');
    phone.shows(['time-maghrib', /6:06/]);
  },
} satisfies Chapter;
