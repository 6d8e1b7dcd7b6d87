import {buyPlan, showPaywall} from '../../src/store/actions/billing';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {eraseEverything, setAside} from '../../src/store/actions/records';
import {switchUsage} from '../../src/store/actions/usage';
import {selectStage} from '../../src/store/selectors/records';
import {testServices} from '../support/harness';
import {copyOf, newPhone, restore} from './copying';
import {breakCall, launch, phoneWith, withStillTimers} from './support';

withStillTimers();

async function refusing() {
  const app = await launch();
  await app.act(switchUsage(false));
  app.phone.analytics.events.length = 0;
  return app;
}

/** The events noted on reopening, answering the first questions, and reopening again. */
async function eventsOfANewStart(phone) {
  const app = await launch(phone);
  await app.act(setAside(['profile']), finishOnboarding({}));
  expect(selectStage((await launch(phone)).state)).toBe('ready');
  return phone.analytics.events;
}

test('nothing is noted before Start', async () => {
  const app = await newPhone();
  await app.comeBack();
  await app.act(showPaywall(), buyPlan('1m'));
  expect(app.phone.analytics.events).toEqual([]);
  await app.act(finishOnboarding({}));
  expect(app.phone.analytics.events).toEqual(['onboarding_finished']);
});

describe('a refusal of usage events', () => {
  it('outlives Delete all, even one that an earlier version stored', async () => {
    const app = await launch(phoneWith({profile: {shareUsage: false}}));
    await app.act(eraseEverything(), finishOnboarding({}));
    await launch(app.phone);
    expect(app.phone.analytics.events).toEqual([]);
  });

  it('outlives Delete all and a restart', async () => {
    const app = await refusing();
    await app.act(eraseEverything());
    expect(await eventsOfANewStart(app.phone)).toEqual([]);
  });

  it('outlives damaged settings that are begun afresh', async () => {
    const {phone} = await refusing();
    phone.storage.rows.set('profile', '{');
    expect(await eventsOfANewStart(phone)).toEqual([]);
  });

  it('outlives Delete all on a disk that had no room for it', async () => {
    const phone = phoneWith({profile: {shareUsage: false}});
    breakCall(phone.refusals, 'setMany', () => phone.storage.rows.size > 0);
    await (await launch(phone)).act(eraseEverything());
    expect(await eventsOfANewStart(phone)).toEqual([]);
  });

  it('is assumed where it cannot be read', async () => {
    const phone = testServices();
    breakCall(phone.refusals, 'getMany');
    expect(await eventsOfANewStart(phone)).toEqual([]);
  });

  it('outlives restoring a copy from before it', async () => {
    const copy = await copyOf(await launch());
    const app = await refusing();
    await app.act(eraseEverything());
    await restore(app, copy);
    await launch(app.phone);
    expect(app.phone.analytics.events).toEqual([]);
  });

  it('travels in a copy', async () => {
    const app = await newPhone();
    await restore(app, await copyOf(await refusing()));
    app.phone.storage.rows.set('profile', '{');
    expect(await eventsOfANewStart(app.phone)).toEqual([]);
  });

  it('ends when the switch is put back on', async () => {
    const app = await refusing();
    await app.act(switchUsage(true), eraseEverything());
    expect(await eventsOfANewStart(app.phone)).toEqual([
      'onboarding_finished',
      'app_opened',
    ]);
  });
});
