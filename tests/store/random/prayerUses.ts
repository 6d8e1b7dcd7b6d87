import {markPrayer} from '../../../src/store/actions/marks';
import {editQada} from '../../../src/store/actions/qada';
import {switchReminder} from '../../../src/store/actions/reminders';
import {adjustPrayer} from '../../../src/store/actions/times';
import {
  cityChosen,
  methodChosen,
  preferencesChanged,
} from '../../../src/store/slices/profile';
import {qadaChanged} from '../../../src/store/slices/qada';
import {CITIES} from '../../support/records';
import {between, mostlyYes, oneOf} from '../arbitraries';
import {shift} from '../reference/dates';
import {FIVE, SIX} from '../reference/Prayer';
import {weighted} from './weighted';

const prayer = oneOf(...FIVE);
const oneQada = oneOf(...SIX.map(name => [name]));

export default {
  mark: weighted(
    180,
    [between(-8, 1), prayer, mostlyYes],
    ({app, model}, days, name, done) => {
      const date = shift(model.prayer.today, days);
      model.prayer.mark(date, name, done);
      app.dispatch(markPrayer(date, name, done));
    },
  ),
  stepQada: weighted(
    60,
    [oneQada, oneOf(-1, 1)],
    ({app, model}, prayers, step) => {
      model.prayer.stepQada(prayers, step);
      app.dispatch(editQada({prayers, step}));
    },
  ),
  typeQada: weighted(
    30,
    [oneOf(SIX, ['fajr'], ['witr']), oneOf(-5, 0, 2, 2191, 99_999, 100_000)],
    ({app, model}, prayers, typed) => {
      model.prayer.typeQada(prayers, typed);
      app.dispatch(editQada({prayers, typed}));
    },
  ),
  fullDay: weighted(40, [mostlyYes], async ({app, model}, meant) => {
    const before = app.state.qada;
    await app.act(editQada({prayers: SIX, step: -1}));
    if (meant) {
      model.prayer.stepQada(SIX, -1);
    } else {
      app.dispatch(qadaChanged(before));
    }
  }),
  city: weighted(
    20,
    [oneOf(...Object.values(CITIES))],
    ({app, model}, city) => {
      model.prayer.city = city;
      app.dispatch(cityChosen(city));
    },
  ),
  method: weighted(
    10,
    [oneOf('mwl', 'diyanet', 'egypt')],
    ({app, model}, method) => {
      if (model.prayer.city) {
        model.prayer.methods[model.prayer.city.country] = method;
        app.dispatch(methodChosen(method));
      }
    },
  ),
  minutes: weighted(
    20,
    [prayer, oneOf(-31, -30, 0, 0, 4, 30, 31)],
    ({app, model}, name, by) => {
      if (model.prayer.city) {
        model.prayer.adjust(name, by);
        app.dispatch(adjustPrayer(name, by));
      }
    },
  ),
  school: weighted(5, [oneOf(null, 'hanafi')], ({app, model}, asr) => {
    model.prayer.asr = asr;
    app.dispatch(preferencesChanged({asr}));
  }),
  reminder: weighted(
    20,
    [oneOf('morning', 'asr'), mostlyYes],
    ({app, model}, id, on) => {
      model.reminders[on ? 'add' : 'delete'](id);
      return app.dispatch(switchReminder(id, on));
    },
  ),
  pause: weighted(8, [oneOf(3, 3, 10, null)], ({app, model}, days) => {
    const resumesOn = days && shift(model.prayer.today, days);
    model.prayer.pausedUntil = resumesOn ?? 'never';
    app.dispatch(preferencesChanged({prayerPause: {resumesOn}}));
  }),
  endPause: weighted(5, [], ({app, model}) => {
    model.prayer.pausedUntil = '';
    app.dispatch(preferencesChanged({prayerPause: null}));
  }),
};
