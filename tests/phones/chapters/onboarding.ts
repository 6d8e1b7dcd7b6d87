import assert from 'node:assert/strict';
import {onlyOn, type Chapter} from '../chapter';

export default {
  'a new phone opens on the first question, and asks for nothing'(phone) {
    phone.open();
    phone.shows('intention-peace', 'onboarding-skip');
    phone.showsNo('tab-today');
    assert.deepEqual(phone.prompts, []);
  },
  'Continue waits for an answer'(phone) {
    phone.press('onboarding-continue', 'intention-family');
    assert.equal(phone.stateOf('intention-family').checked, true);
    phone.press('onboarding-continue');
    phone.shows('prefer-evening');
  },
  'Back returns to the card before, with its answer': onlyOn(
    'android',
    phone => {
      phone.goBack();
      assert.equal(phone.stateOf('intention-family').checked, true);
      phone.press('onboarding-continue');
    },
  ),
  'a city is found as it is typed, and one tap picks it with the keyboard up'(
    phone,
  ) {
    phone.press('prefer-evening', 'onboarding-continue');
    phone.type('city-search', 'diyarbakir');
    assert.match(phone.text('city-result'), /Diyarbak/);
    phone.press('city-result');
    phone.shows(['onboarding-city', /Diyarbak/], ['times-preview', /Diyanet/]);
  },
  'a double tap does not unpick a city'(phone) {
    phone.press('onboarding-city');
    phone.fill('city-search', 'berlin');
    phone.doubleTap('city-result', {onto: 'onboarding-city'});
    phone.shows(['onboarding-city', /Berlin/]);
  },
  'its times are shown, with the other timetables in use there'(phone) {
    phone.shows(
      ['times-preview', /Diyanet for Europe/],
      ['preview-maghrib', /16:28/],
      ['method-mwl', /Fajr\s06:06/],
    );
    phone.press('method-mwl');
    phone.shows(['preview-maghrib', /16:22/]);
  },
  'the notice comes before Start, even after a double tap'(phone) {
    phone.press('onboarding-continue', 'onboarding-path-inner-peace');
    phone.doubleTap('onboarding-continue', {onto: 'onboarding-start'});
    phone.shows(/not a source of religious rulings/, 'onboarding-start');
  },
  'Start opens Today, and the answers are stored'(phone) {
    phone.press('onboarding-start');
    phone.shows('today-verse', 'today-dua', 'today-path-done');
    const profile = phone.storage.read('profile');
    assert.deepEqual(profile.intentions, ['family']);
    assert.equal(profile.preferredTime, 'evening');
    assert.deepEqual(profile.methods, {DE: 'mwl'});
    assert.equal(profile.activePathId, 'inner-peace');
  },
  'the questions are not asked again'(phone) {
    phone.restart();
    phone.shows('today-verse');
    assert.deepEqual(phone.prompts, []);
  },
} satisfies Chapter;
