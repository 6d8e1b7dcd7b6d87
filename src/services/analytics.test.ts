import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {loggedPlaces} from '../../tests/support/fakes/phone';
import {analyticsFor, localAnalytics, sendingAnalytics} from './analytics';

let server, address, received, answer, send;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockReset();
  received = [];
  answer = response => response.end();
  server = createServer(async (request, response) => {
    const {method, url, headers} = request;
    received.push({method, url, headers, body: await text(request)});
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${server.address().port}/events`;
  send = jest.spyOn(globalThis, 'fetch');
});

afterEach(async () => {
  jest.useRealTimers();
  send.mockRestore();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

const sendsEnded = () =>
  Promise.allSettled(send.mock.results.map(({value}) => value));

test('an event is one POST whose body is its name and nothing else', async () => {
  answer = response => response.setHeader('Set-Cookie', 'id=1').end();
  const analytics = analyticsFor(address);
  for (const name of ['app_opened', 'paywall_shown']) {
    expect(analytics.track(name)).toBeUndefined();
    await sendsEnded();
  }
  expect(received).toMatchObject(
    ['app_opened', 'paywall_shown'].map(body => ({
      method: 'POST',
      url: '/events',
      body,
    })),
  );
  expect(received[1].headers.cookie).toBeUndefined();
  expect(send).toHaveBeenLastCalledWith(address, {
    method: 'POST',
    body: 'paywall_shown',
    credentials: 'omit',
  });
});

test.each([
  ['answers with an error', response => response.writeHead(500).end()],
  ['drops the connection', response => response.destroy()],
])(
  'an event is dropped and not retried when the server %s',
  async (_, failure) => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    const analytics = sendingAnalytics(address);
    answer = failure;
    analytics.track('app_opened');
    await sendsEnded();
    await jest.advanceTimersByTimeAsync(24 * 3_600_000);

    answer = response => response.end();
    analytics.track('paywall_shown');
    await sendsEnded();
    expect(received.map(({body}) => body)).toEqual([
      'app_opened',
      'paywall_shown',
    ]);
  },
);

test('a send that fails is logged', async () => {
  answer = response => response.destroy();
  sendingAnalytics(address).track('app_opened');
  await sendsEnded();
  expect(loggedPlaces()).toEqual(['usage.send']);
});

test('with no address, events stay in memory', () => {
  const analytics = analyticsFor('');
  analytics.track('app_opened');
  expect(analytics).toMatchObject({sends: false, events: ['app_opened']});
  expect(send).not.toHaveBeenCalled();
});

test('memory keeps only the latest thousand events', () => {
  const analytics = localAnalytics();
  ['paywall_shown', ...Array(1000).fill('app_opened')].forEach(analytics.track);
  expect(analytics.events).toEqual(Array(1000).fill('app_opened'));
});
