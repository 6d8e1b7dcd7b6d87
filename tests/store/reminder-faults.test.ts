import {PRAYERS} from '../../src/model/prayers';
import {eraseEverything} from '../../src/store/actions/records';
import {switchReminder} from '../../src/store/actions/reminders';
import {rebuildAsked} from '../../src/store/events';
import {cityChosen, methodChosen} from '../../src/store/slices/profile';
import {CITIES} from '../support/records';
import {ALL, instants, reminding, waiting} from './reminding';
import {breakCall, intercept, pass, settle, withStillTimers} from './support';

withStillTimers();

const PAST_DEADLINE = 6000;

/** The next call does nothing until the returned function lets it through. */
function stallNext({phone}, call) {
  let release;
  const mend = intercept(phone.reminders, call, real => {
    mend();
    return new Promise(resolve => (release = () => resolve(real())));
  });
  return () => {
    release();
    return settle();
  };
}

test('one rejected call leaves the other 35 reminders, is told, and is mended by trying again', async () => {
  const app = await reminding(PRAYERS);
  expect(waiting(app)).toHaveLength(36);
  let calls = 0;
  breakCall(app.phone.reminders, 'schedule', () => calls++ === 0);
  await app.act(cityChosen(CITIES.london));
  expect([app.state.ui.remindersFailed, waiting(app).length]).toEqual([
    true,
    35,
  ]);
  await app.act(rebuildAsked());
  expect([app.state.ui.remindersFailed, waiting(app).length]).toEqual([
    false,
    36,
  ]);
});

test.each(['access', 'waiting', 'schedule'])(
  'an opening on which every %s fails loses no reminder',
  async call => {
    const app = await reminding(PRAYERS);
    const before = waiting(app);
    // A phone trusts none that an earlier run has set.
    intercept(app.phone.reminders, 'waiting', async real =>
      (await real()).map(each => ({...each, body: ''})),
    );
    breakCall(app.phone.reminders, call);
    await app.comeBack();
    expect(waiting(app)).toEqual(before);
    expect(app.state.ui.remindersFailed).toBe(true);
  },
);

describe.each(['access', 'waiting', 'schedule', 'cancel'])(
  'a stalled %s',
  call => {
    async function stalled() {
      const app = await reminding(ALL);
      const release = stallNext(app, call);
      await app.act(methodChosen('diyanet'));
      return [app, release];
    }

    test('is told', async () => {
      const [app] = await stalled();
      await pass(PAST_DEADLINE);
      expect(app.state.ui.remindersFailed).toBe(true);
    });

    test('blocks no later rebuild, and its late answer spoils none', async () => {
      const right = instants(await reminding(ALL));
      const [app, release] = await stalled();
      await app.act(methodChosen('mwl'));
      await pass(PAST_DEADLINE);
      expect(instants(app)).toEqual(right);
      await release();
      expect(instants(app)).toEqual(right);
      expect(app.state.ui.remindersFailed).toBe(false);
    });

    test.each([0, PAST_DEADLINE])(
      'leaves nothing after Delete all, answering %i ms later',
      async delay => {
        const [app, release] = await stalled();
        await app.act(eraseEverything());
        expect(waiting(app)).toEqual([]);
        await pass(delay);
        await release();
        expect(waiting(app)).toEqual([]);
      },
    );
  },
);

describe('permission that is given late', () => {
  test.each([
    ['switches the reminder on', [], 8],
    ['does not outlive Delete all', [eraseEverything()], 0],
    [
      'does not undo a later switching off',
      [switchReminder('morning', true), switchReminder('morning', false)],
      0,
    ],
  ])('%s', async (_, meanwhile, count) => {
    const app = await reminding([]);
    const release = stallNext(app, 'requestAccess');
    app.dispatch(switchReminder('morning', true));
    await app.act(...meanwhile);
    await pass(4 * PAST_DEADLINE);
    await release();
    expect(waiting(app)).toHaveLength(count);
    expect(app.state.ui.remindersFailed).toBe(false);
  });
});
