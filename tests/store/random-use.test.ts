import './withoutReduxChecks';
import fc from 'fast-check';
import dhikrUses from './random/dhikrUses';
import {expectHistory} from './random/history';
import phoneUses from './random/phoneUses';
import prayerUses from './random/prayerUses';
import {expectPresent} from './random/present';
import todayUses from './random/todayUses';
import {Reference} from './reference';
import {launch, phoneWith, settle, withStillTimers} from './support';

withStillTimers();

const USES = {...dhikrUses, ...todayUses, ...prayerUses, ...phoneUses};

test('10,000 random actions, with restarts, flights and wrong clocks among them, leave what the reference holds', async () => {
  const steps = fc.sample(
    fc.noBias(
      fc.oneof(
        ...Object.entries(USES).map(([name, {weight, inputs}]) => ({
          weight,
          arbitrary: fc.tuple(fc.constant(name), ...inputs),
        })),
      ),
    ),
    10_000,
  );
  expect(new Set(steps.map(([name]) => name))).toEqual(
    new Set(Object.keys(USES)),
  );

  // It draws the install's seed and the sessions' ids, so it must repeat and yet vary.
  let drawn = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => {
    drawn = (drawn * 48_271) % 2_147_483_647;
    return drawn / 2_147_483_647;
  });
  const phone = phoneWith();
  const run = {
    app: await launch(phone),
    model: new Reference(phone.clock.now(), phone.clock.zone()),
  };
  for (const [index, [name, ...inputs]] of steps.entries()) {
    await USES[name].apply(run, ...inputs);
    await settle();
    expectPresent(run, `${index}: ${name}`);
    if (index % 250 === 0) {
      expectHistory(run);
    }
  }
  expectHistory(run);
}, 300_000);
