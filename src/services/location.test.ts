import {fakeGeolocation} from '../../tests/support/fakes/geolocation';
import {
  SYSTEMS,
  freezeTime,
  loggedPlaces,
  withBrokenLibrary,
} from '../../tests/support/fakes/phone';

const FOUND = {status: 'found', lat: 41.01, lng: 28.98};
const locate = () => require('./location').deviceLocator.locate();

beforeEach(() => {
  freezeTime();
  jest.spyOn(console, 'warn').mockReset();
});

test.each([
  ['a prompt', {answer: new Promise(() => {})}],
  ['a reading', {silent: true}],
])('%s that never answers times out', async (_, fault) => {
  Object.assign(fakeGeolocation('android'), fault);
  const result = locate();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({status: 'timeout'});
});

test('a library that fails to load is logged, and is not fatal', async () => {
  fakeGeolocation('ios');
  const fatal = await withBrokenLibrary(
    'react-native-geolocation-service',
    async () => expect(await locate()).toEqual({status: 'unavailable'}),
  );
  expect(fatal).toEqual([]);
  expect(loggedPlaces()).toEqual(['location.read']);
});

test.each([
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['ios', 'whenInUse'],
])('%s asks only for %s and reads once', async (system, permission) => {
  const phone = fakeGeolocation(system);
  expect(await locate()).toEqual(FOUND);
  expect(phone.asked).toEqual([permission]);
  expect(phone.reads).toEqual([
    expect.objectContaining({
      accuracy: {android: 'balanced', ios: 'reduced'},
      // Left out, either is endless.
      timeout: expect.any(Number),
      maximumAge: expect.any(Number),
    }),
  ]);
});

test.each([
  ['android', 'denied', 'denied'],
  ['android', 'never_ask_again', 'denied'],
  ['android', new Error('Not attached to an Activity'), 'unavailable'],
  ['ios', 'denied', 'denied'],
  ['ios', 'restricted', 'denied'],
  ['ios', 'disabled', 'unavailable'],
])('on %s the answer "%s" reads as %s', async (system, answer, status) => {
  const phone = fakeGeolocation(system);
  phone.answer = answer;
  expect(await locate()).toEqual({status});
  expect(phone.reads).toEqual([]);
});

describe.each(SYSTEMS)('on %s', system => {
  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [4, 'unavailable'],
    [5, 'unavailable'],
    [-1, 'unavailable'],
  ])('error %i reads as %s', async (code, status) => {
    fakeGeolocation(system).errorCode = code;
    expect(await locate()).toEqual({status});
  });
});

describe('in a browser', () => {
  function locateWith(geolocation) {
    const value = {geolocation};
    Object.defineProperty(global, 'navigator', {value, configurable: true});
    return require('./location.web').deviceLocator.locate();
  }

  test('a position is found', async () => {
    const coords = {latitude: FOUND.lat, longitude: FOUND.lng};
    expect(
      await locateWith({getCurrentPosition: found => found({coords})}),
    ).toEqual(FOUND);
  });

  test('a refusal reads as denied', async () => {
    expect(
      await locateWith({getCurrentPosition: (_, failed) => failed({code: 1})}),
    ).toEqual({status: 'denied'});
  });

  test('having no geolocation reads as unavailable', async () => {
    expect(await locateWith(undefined)).toEqual({status: 'unavailable'});
  });
});
