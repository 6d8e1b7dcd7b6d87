import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {begin} from '../shortcuts';

export default {
  'a free story opens, with its sources'(phone) {
    begin(phone);
    phone.press('tab-library', 'library-item');
    phone.shows(/^Sources$/);
    phone.press('back');
  },
  'a locked one, far down the list, leads to the Paywall'(phone) {
    phone.scrollUntil(['library-item', /Umm Khalid/]);
    phone.press(['library-item', /Umm Khalid/]);
    phone.shows('paywall-buy');
    phone.press('paywall-close');
    assert.ok(phone.page.offset.y > 0);
    phone.scroll(-Infinity);
  },
  'concepts can be searched'(phone) {
    phone.press('library-concept');
    phone.type('library-search', 'envy');
    assert.match(phone.text('library-item'), /envy/i);
    phone.fill('library-search', 'qqqqqq');
    phone.showsNo('library-item');
  },
} satisfies Chapter;
