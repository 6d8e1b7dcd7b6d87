import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {t} from '../../src/i18n';
import {open, pass, press} from './support/app';
import {HERE, land, letModalFade, tapDhikr} from './support/input';

const ELSEWHERE = {...HERE, target: HERE.target + 1};
const area = () => screen.getByTestId('dhikr-tap');
const count = () => screen.getByTestId('dhikr-count');

let haptics;

beforeEach(async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  ({haptics} = await open());
  await press('tab-dhikr');
});

test.each([
  ['one finger counts one', [HERE], 1],
  ['two fingers that land together count two', [HERE, HERE], 2],
  [
    'a finger that lands elsewhere at the same moment is not counted',
    [ELSEWHERE, HERE],
    1,
  ],
])('%s', async (_, fingers, counted) => {
  land(area(), fingers);
  await pass();
  expect(count()).toHaveTextContent(String(counted));
  expect(haptics.light).toHaveBeenCalledTimes(counted);
});

test.each([
  ['within the area', {pageX: 370, pageY: 690}, 2],
  ['below it', {pageX: 116, pageY: 720}, 1],
  ['at the phone’s edge', {pageX: 4, pageY: 400}, 1],
])(
  'on Android, a second finger %s is judged by its place and not by its target',
  async (_, place, counted) => {
    fireEvent(area(), 'layout', {
      nativeEvent: {layout: {x: 0, y: 0, width: 358, height: 500}},
    });
    land(area(), [HERE]);
    land(area(), [{...HERE, ...place}], [HERE]);
    await pass();
    expect(count()).toHaveTextContent(String(counted));
  },
);

test('on Android, a finger on the phone’s edge is not counted, and taps made while it rests are', async () => {
  fireEvent(area(), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 358, height: 500}},
  });
  const grip = {...HERE, pageX: 1, locationX: -15};
  expect(area().props.hitSlop.left).toBeGreaterThan(-grip.locationX);
  land(area(), [grip]);
  land(area(), [HERE], [grip]);
  land(area(), [HERE], [grip]);
  await pass();
  expect(count()).toHaveTextContent('2');
});

test('on iOS, a tap counts while a thumb rests elsewhere', async () => {
  land(area(), [HERE], [ELSEWHERE]);
  await pass();
  expect(count()).toHaveTextContent('1');
});

test.each([
  ['VoiceOver', 'accessibilityTap', undefined],
  ['TalkBack', 'accessibilityAction', {nativeEvent: {actionName: 'activate'}}],
])(
  'a double tap in %s counts one and speaks “12 of 33”',
  async (_, name, event) => {
    await tapDhikr(11);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

    fireEvent(area(), name, event);
    await pass();
    expect(screen.getByRole('button', {name: '12 of 33'})).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['12 of 33'],
    ]);
  },
);

test('Past the target: undoing below it and tapping again completes nothing more', async () => {
  await tapDhikr(38);
  await press(...Array(6).fill('dhikr-undo'));
  expect(count()).toHaveTextContent('32');
  await press('tab-today');
  expect(
    screen.getByText(t('today.dhikrDone', {counted: 33, target: 33})),
  ).toBeVisible();

  await press('tab-dhikr');
  await tapDhikr();
  expect(haptics.strong).toHaveBeenCalledTimes(1);
  await press('dhikr-completions');
  expect(screen.getAllByTestId('dhikr-completion')).toHaveLength(1);
  await press('sheet-close');
  await letModalFade();
});

test('after prayer, a screen reader speaks the next phrase at each change', async () => {
  await press('dhikr-phrase', 'dhikr-after-prayer');
  await tapDhikr(32);
  fireEvent(area(), 'accessibilityTap');
  await pass();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Alhamdu lillāh'],
  ]);
});
