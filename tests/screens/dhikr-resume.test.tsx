import {screen} from '@testing-library/react-native';
import {open, press, restart, saved} from './support/app';
import {tapDhikr} from './support/input';

test('a count left by touching another target can be continued, and neither session is lost', async () => {
  const phone = await open();
  await press('tab-dhikr');
  await tapDhikr(20);
  await press('dhikr-target-99');
  await tapDhikr(2);
  expect(screen.getByTestId('dhikr-completions')).toHaveTextContent('1 paused');

  await press('dhikr-completions', 'dhikr-unfinished');
  await restart(phone);
  await press('tab-dhikr');

  expect(screen.getByTestId('dhikr-count')).toHaveTextContent('20');
  expect(screen.getByTestId('dhikr-target-33')).toBeChecked();
  expect(saved(phone, 'sessions/2027-01-15')).toMatchObject([
    {count: 2, target: 99},
  ]);
});
