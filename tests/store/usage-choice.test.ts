import {finishOnboarding} from '../../src/store/actions/onboarding';
import {eraseEverything} from '../../src/store/actions/records';
import {launch, phoneWith, withStillTimers} from './support';

withStillTimers();

test('Delete all does not switch usage events back on', async () => {
  const app = await launch(phoneWith({profile: {shareUsage: false}}));
  await app.act(eraseEverything(), finishOnboarding({}));
  await launch(app.phone);
  expect(app.phone.analytics.events).toEqual([]);
});
