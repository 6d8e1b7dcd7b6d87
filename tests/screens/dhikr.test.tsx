import {screen} from '@testing-library/react-native';
import {session} from '../../e2e/support/saved';
import {t} from '../../src/i18n';
import {open, phoneWith, press, restart, saved} from './support/app';
import {letModalFade, tapDhikr, write} from './support/input';

const shown = id => screen.getByTestId(id);
const says = (key, values) =>
  expect(screen.getByText(t(key, values))).toBeOnTheScreen();

async function openDhikr(records, at) {
  const phone = await open(phoneWith({records, at}));
  await press('tab-dhikr');
  return phone;
}

test('a count left by touching a lower target can be continued, and neither session is lost', async () => {
  const phone = await openDhikr(
    session(400, {target: 1000, completedAt: null, completedOn: null}),
  );
  await press('dhikr-target-33');
  await tapDhikr(2);
  expect(shown('dhikr-completions')).toHaveTextContent('1 paused');

  await press('dhikr-completions', 'dhikr-unfinished');
  await letModalFade();
  await restart(phone);
  await press('tab-dhikr');
  expect(shown('dhikr-count')).toHaveTextContent('400');
  expect(screen.getByText('of 1,000')).toBeVisible();
  expect(saved(phone, 'paused')).toMatchObject([{count: 2, target: 33}]);

  await press('dhikr-completions', 'dhikr-discard', 'question-confirm');
  expect(saved(phone, 'paused')).toEqual([]);
  await letModalFade();
});

test.each([
  ['at 250 of 33', 250, [], 250],
  ['after 33 and an Undo', 33, ['dhikr-undo'], 32],
  ['after 33 was carried on to 99', 33, ['dhikr-target-99'], 33],
])(
  'Reset asks %s, and the round stays in the list with its real count',
  async (_, count, presses, counted) => {
    await openDhikr(session(count));
    await press(...presses, 'dhikr-reset');
    says('dhikr.resetFinished', {counted});
    await press('dialog-confirm');
    await letModalFade();
    await press('dhikr-completions');
    expect(shown('dhikr-completion')).toHaveTextContent(
      `${counted}, target 33`,
      {exact: false},
    );
    await press('sheet-close');
    await letModalFade();
  },
);

test('a round that ends in a date’s first second keeps its counter while that date is read', async () => {
  const phone = await openDhikr(session(32), '2027-01-15T23:59:59+01:00');
  phone.storage.getMany = () => new Promise(() => {});
  phone.clock.set('2027-01-16T00:00:00.200+01:00');
  await tapDhikr();
  await tapDhikr();
  expect(shown('dhikr-count')).toHaveTextContent('34');
});

test('Today does not take a round counted on past midnight for its own', async () => {
  const at = '2027-01-15T23:00:10.000Z';
  await open(phoneWith({at, records: session(80, {tappedAt: at})}));
  says('today.dhikr', {counted: 0, target: 33});
});

test.each(['dhikr', 'sessions/2027-01-15'])(
  'Today gives no count while %s is unreadable',
  async key => {
    await open(phoneWith({records: {[key]: '{'}}));
    says('today.dhikrUnread');
  },
);

test('a full list of own phrases refuses a new one, and finds an old one in any capitals', async () => {
  const phrases = Array.from({length: 100}, (_, i) => `Name ${i}`);
  const phone = await openDhikr({phrases});
  await press('dhikr-phrase');
  await write('dhikr-own-phrase', 'Another');
  await press('dhikr-use-phrase');
  says('dhikr.fault.many', {most: 100});
  await write('dhikr-own-phrase', ' NAME 7');
  await press('dhikr-use-phrase');
  expect(saved(phone, 'dhikr').phrase).toBe('Name 7');
  expect(saved(phone, 'phrases')).toEqual(phrases);
});
