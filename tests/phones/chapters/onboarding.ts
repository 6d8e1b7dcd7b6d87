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
    phone.press('city-result', 'onboarding-continue');
    phone.shows('onboarding-path-inner-peace');
  },
  'the notice comes before Start'(phone) {
    phone.press('onboarding-path-inner-peace', 'onboarding-continue');
    phone.shows(/not a source of religious rulings/, 'onboarding-start');
  },
  'Start opens Today, and the answers are stored'(phone) {
    phone.press('onboarding-start');
    phone.shows('today-verse', 'today-dua', 'today-path-done');
    const profile = phone.storage.read('profile');
    assert.deepEqual(profile.intentions, ['family']);
    assert.equal(profile.preferredTime, 'evening');
    assert.equal(profile.activePathId, 'inner-peace');
  },
  'the questions are not asked again'(phone) {
    phone.restart();
    phone.shows('today-verse');
    assert.deepEqual(phone.prompts, []);
  },
} satisfies Chapter;
