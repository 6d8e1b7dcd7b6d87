import {screen} from '@testing-library/react-native';
import {CITIES} from '../support/records';
import {open, pass, phoneWith, press} from './support/app';
import {tapDhikr, write} from './support/input';

// Every part of the app holds text, so the texts that were drawn show which parts were.
const mockDrawn = new Set();

jest.mock('../../src/components/AppText', () => {
  const {useId} = require('react');
  const AppText = jest.requireActual('../../src/components/AppText').default;
  return function WatchedText(props) {
    const id = useId();
    require('../../src/theme').useTheme();
    mockDrawn.add(id);
    return <AppText {...props} nativeID={id} />;
  };
});

const textsIn = element => element.findAll(({type}) => type === 'Text');

/** The texts that `action` redraws within the element with this id, and anywhere else. */
async function redrawsAround(id, action) {
  mockDrawn.clear();
  await action();
  const part = textsIn(screen.getByTestId(id));
  const drawn = textsIn(screen.UNSAFE_root).filter(({props}) =>
    mockDrawn.has(props.nativeID),
  );
  const wordsOf = texts => texts.map(({props}) => props.children);
  return {
    within: wordsOf(drawn.filter(text => part.includes(text))),
    elsewhere: wordsOf(drawn.filter(text => !part.includes(text))),
  };
}

/** A tab stays mounted once it has been seen, so all five are. */
async function openEveryTab(at, last) {
  const phone = await open(
    phoneWith({at, profile: {city: CITIES.berlin, methods: {DE: 'mwl'}}}),
  );
  await press('tab-paths', 'path-inner-peace', 'path-start', 'back');
  await press('tab-library', 'tab-prayer', 'tab-dhikr', last);
  // The navigator redraws the tab bar once more, shortly after a change of tab.
  await pass(1000);
  return phone;
}

test('a dhikr tap redraws only the counter', async () => {
  await openEveryTab('2027-01-15T20:00+01:00', 'tab-dhikr');
  // The first tap also enables Undo and Reset.
  await tapDhikr();
  const {within, elsewhere} = await redrawsAround('dhikr-tap', () =>
    tapDhikr(5),
  );
  expect(within).toContain('6');
  expect(elsewhere).toEqual([]);
});

test.each(['evening-answer', 'evening-gratitude'])(
  'typing in %s redraws no other card',
  async id => {
    await openEveryTab('2027-01-15T20:00+01:00', 'tab-today');
    const {within, elsewhere} = await redrawsAround(
      'evening-card',
      async () => {
        await write(id, 'S');
        // Near the limit the field shows a count, so the card itself must redraw.
        await write(id, 'S'.repeat(990));
      },
    );
    expect(within).not.toEqual([]);
    expect(elsewhere).toEqual([]);
  },
);

test.each([
  ['second', '12:10:00', '12:10:01', '5m 59s'],
  ['minute', '11:00:59', '11:01:00', '1h 15m'],
])(
  'the countdown’s tick to the next %s redraws only the countdown',
  async (_, from, to, left) => {
    const {clock} = await openEveryTab(
      `2027-01-15T${from}+01:00`,
      'tab-prayer',
    );
    const redraws = await redrawsAround('countdown', () => {
      clock.set(`2027-01-15T${to}+01:00`);
      return pass(1000);
    });
    expect(redraws).toEqual({within: [left], elsewhere: []});
  },
);

test('a minute added to fajr redraws its time, and neither qada nor the week', async () => {
  await openEveryTab('2027-01-15T11:00+01:00', 'tab-prayer');
  await press('prayer-method');
  const {within, elsewhere} = await redrawsAround('adjust-fajr-count', () =>
    press('adjust-fajr-plus'),
  );
  expect(within).toEqual(['+1']);
  expect(elsewhere).toContain('06:07');
  expect(elsewhere).not.toContain('Witr');
  expect(elsewhere).not.toContain('Mon');
});

test('a new text size redraws far and wide, which shows that redraws are seen', async () => {
  await openEveryTab('2027-01-15T20:00+01:00', 'open-settings');
  const {elsewhere} = await redrawsAround('text-size-4', () =>
    press('text-size-4'),
  );
  expect(elsewhere).toEqual(expect.arrayContaining(['Settings', 'Dhikr']));
});
