import {buyPlan} from '../../../src/store/actions/billing';
import {finishOnboarding} from '../../../src/store/actions/onboarding';
import {eraseEverything} from '../../../src/store/actions/records';
import {preferencesChanged} from '../../../src/store/slices/profile';
import {between, oneOf} from '../arbitraries';
import {launch} from '../support';
import {DAY, MINUTE} from '../reference/dates';
import {expectHistory} from './history';
import {weighted} from './weighted';

const anyZone = oneOf(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Jakarta',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const arrival = oneOf('moveTo', 'comeBack', 'restart');

async function travel(run, span, how, zone = run.model.zone) {
  const {app, model} = run;
  model.move(model.now + span, zone);
  if (how === 'restart') {
    app.phone.clock.set(model.now, zone);
    run.app = await launch(app.phone);
  } else {
    await app[how](model.now, zone);
  }
}

function putClockOut(run, days, how) {
  const span = (days - run.model.daysOut) * DAY;
  run.model.daysOut = days;
  return travel(run, span, how);
}

// The clock is set in the phone's settings, so the app has been left.
const fromSettings = oneOf('comeBack', 'restart');

export default {
  theme: weighted(10, [oneOf('light', 'dark')], ({app, model}, theme) => {
    model.theme = theme;
    app.dispatch(preferencesChanged({theme}));
  }),
  buy: weighted(4, [], ({app, model}) => {
    model.buyMonth();
    return app.dispatch(buyPlan('1m'));
  }),
  erase: weighted(1, [], run => {
    expectHistory(run);
    run.model.erase();
    return run.app.act(eraseEverything(), finishOnboarding({}));
  }),
  restart: weighted(100, [], run => travel(run, 0, 'restart')),
  rest: weighted(60, [between(1, 12), arrival], (run, minutes, how) =>
    travel(run, minutes * MINUTE, how),
  ),
  wait: weighted(140, [between(1, 900), arrival], (run, minutes, how) =>
    travel(run, minutes * MINUTE, how),
  ),
  stayAway: weighted(5, [between(2, 40), arrival], (run, days, how) =>
    travel(run, days * DAY, how),
  ),
  setClockBack: weighted(10, [between(1, 1440), arrival], (run, minutes, how) =>
    travel(run, -minutes * MINUTE, how),
  ),
  fly: weighted(
    20,
    [between(1, 600), arrival, anyZone],
    (run, minutes, how, zone) => travel(run, minutes * MINUTE, how, zone),
  ),
  clockYearsOut: weighted(
    8,
    [oneOf(-9862, -365, 365, 26_663), fromSettings],
    (run, days, how) => run.model.daysOut === 0 && putClockOut(run, days, how),
  ),
  clockRight: weighted(40, [fromSettings], (run, how) =>
    putClockOut(run, 0, how),
  ),
};
