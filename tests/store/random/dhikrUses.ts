/* eslint-env jest */
import {
  choosePhrase,
  chooseTarget,
  countDhikr,
  removePhrase,
  resetSession,
  resumeSession,
} from '../../../src/store/actions/dhikr';
import {phraseChanged} from '../../../src/store/events';
import {pausedDiscarded, tapUndone} from '../../../src/store/slices/dhikr';
import {between, oneOf} from '../arbitraries';
import {GLORY, PRAISE, afterPrayer, own} from '../phrases';
import {weighted} from './weighted';

const ownPhrase = oneOf(
  'يَا رَبِّ',
  ...[...'ABCDEFGH'].map(letter => `Yā ${letter}`),
);

export default {
  tap: weighted(400, [oneOf(1, 1, 1, 1, 2, 5, 33)], ({app, model}, count) => {
    for (let tap = 0; tap < count; tap++) {
      const haptics = Object.entries(app.phone.haptics);
      haptics.forEach(([, haptic]) => haptic.mockClear());
      app.dispatch(countDhikr());
      const felt = haptics.flatMap(([name, {mock}]) =>
        mock.calls.map(() => name),
      );
      expect(felt.join()).toBe(model.dhikr.tap());
    }
  }),
  undo: weighted(80, [], ({app, model}) => {
    model.dhikr.undo();
    app.dispatch(tapUndone());
  }),
  reset: weighted(20, [], ({app, model}) => {
    model.dhikr.reset();
    app.dispatch(resetSession());
  }),
  target: weighted(50, [oneOf(1, 3, 7, 33, 1000)], ({app, model}, target) => {
    model.dhikr.aimAt(target);
    app.dispatch(chooseTarget(target));
  }),
  phrase: weighted(20, [oneOf(GLORY, PRAISE)], ({app, model}, phrase) => {
    model.dhikr.pick(phrase.phrase);
    app.dispatch(choosePhrase(phrase));
  }),
  afterPrayer: weighted(
    25,
    [oneOf('after-prayer-closing', 'after-prayer-34')],
    ({app, model}, form) => {
      model.dhikr.pickForm(form);
      app.dispatch(choosePhrase(afterPrayer(form)));
    },
  ),
  ownPhrase: weighted(30, [ownPhrase], ({app, model}, phrase) => {
    model.dhikr.type(phrase);
    app.dispatch(choosePhrase(own(phrase)));
  }),
  correctPhrase: weighted(
    25,
    [ownPhrase, ownPhrase],
    ({app, model}, from, to) => {
      if (model.dhikr.own.includes(from) && !model.dhikr.own.includes(to)) {
        model.dhikr.correct(from, to);
        app.dispatch(phraseChanged({from, to}));
      }
    },
  ),
  removePhrase: weighted(10, [ownPhrase], ({app, model}, phrase) => {
    model.dhikr.remove(phrase);
    app.dispatch(removePhrase(phrase));
  }),
  goOn: weighted(15, [between(0, 3)], ({app, model: {dhikr}}, place) => {
    if (dhikr.paused[place]) {
      dhikr.take(dhikr.paused[place]);
      app.dispatch(resumeSession(app.state.paused[place].id));
    }
  }),
  discard: weighted(10, [between(0, 3)], ({app, model: {dhikr}}, place) => {
    if (dhikr.paused[place]) {
      dhikr.paused.splice(place, 1);
      app.dispatch(pausedDiscarded(app.state.paused[place].id));
    }
  }),
};
