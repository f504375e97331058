import { createFakeSocket } from '../../../tests/fakeSocket';
import { RealtimeConnection } from './RealtimeConnection';

let sockets;
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  connection = new RealtimeConnection(
    () => {
      sockets.push(createFakeSocket());
      return sockets.at(-1);
    },
    () => 'access-1',
  );
});

afterEach(() => jest.useRealTimers());

it('joins with the access token once the socket opens', () => {
  connection.subscribe('post:1', jest.fn());

  sockets[0].onopen();

  expect(sockets[0].sentMessages).toEqual([
    { type: 'join', channel: 'post:1', accessToken: 'access-1' },
  ]);
});

it('does not pass on a message of another channel', () => {
  const listener = jest.fn();
  connection.subscribe('post:1', listener);

  sockets[0].receive({ type: 'post:update', channel: 'post:2' });

  expect(listener).not.toHaveBeenCalled();
});

it('stays in a channel that has another subscriber', () => {
  const unsubscribe = connection.subscribe('post:1', jest.fn());
  connection.subscribe('post:1', jest.fn());
  sockets[0].onopen();

  unsubscribe();

  expect(sockets[0].sentMessages.map(({ type }) => type)).toEqual(['join']);
});

it('closes the socket after the last subscriber', () => {
  const unsubscribe = connection.subscribe('post:1', jest.fn());

  unsubscribe();

  expect(sockets[0].close).toHaveBeenCalled();
});

it('joins again after a disconnection', () => {
  connection.subscribe('post:1', jest.fn());
  sockets[0].onclose();

  jest.advanceTimersByTime(1000);
  sockets[1].onopen();

  expect(sockets[1].sentMessages).toMatchObject([{ type: 'join', channel: 'post:1' }]);
});

it('replaces a socket that does not answer a ping', () => {
  connection.subscribe('post:1', jest.fn());
  sockets[0].onopen();
  sockets[0].receive({ type: 'joined', channel: 'post:1' });

  jest.advanceTimersByTime(51_000);

  expect(sockets).toHaveLength(2);
});

it.each([
  [1000, 2],
  [2000, 3],
])(
  'backs off so that %d ms after a second failure it has opened %d sockets',
  (delayMs, expectedCount) => {
    connection.subscribe('post:1', jest.fn());
    sockets[0].onclose();
    jest.advanceTimersByTime(1000);

    sockets[1].onclose();
    jest.advanceTimersByTime(delayMs);

    expect(sockets).toHaveLength(expectedCount);
  },
);
