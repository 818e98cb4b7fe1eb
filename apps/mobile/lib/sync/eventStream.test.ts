import { installFakeWebSocket } from '@/test/fakeWebSocket';
import { openEventStream } from './eventStream';

let sockets;
let onChange;
let closeStream;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = installFakeWebSocket();
  onChange = jest.fn();
  closeStream = openEventStream({ apiUrl: 'https://api.test', token: 'secret', onChange });
});

afterEach(() => closeStream());

function completeHandshake() {
  sockets[0].receiveEvent('ready');
  onChange.mockClear();
}

it('connects to a URL without the token', () => {
  expect(sockets[0].url).toBe('wss://api.test/events');
});

it('sends the token in the first message', () => {
  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

it.each([
  ['ready', {}, 'all'],
  ['ledger.changed', { resource: 'vehicles' }, 'vehicles'],
  ['ledger.changed', { resource: 'unknown' }, 'all'],
  ['friend.added', {}, 'ledger'],
  ['leaderboard.changed', {}, 'leaderboard'],
  ['unknown.changed', {}, 'all'],
])('on %s with %j reports the scope %s', (type, fields, expectedScope) => {
  sockets[0].receiveEvent(type, fields);

  expect(onChange.mock.calls).toEqual([[expectedScope, undefined]]);
});

it('reports no change on a heartbeat', () => {
  sockets[0].receiveEvent('heartbeat');

  expect(onChange).not.toHaveBeenCalled();
});

it('does not poll while the socket is ready', () => {
  completeHandshake();

  jest.advanceTimersByTime(45_000);

  expect(onChange).not.toHaveBeenCalled();
});

it('polls every 15 s while the socket is down', () => {
  completeHandshake();
  sockets[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(45_000);

  expect(onChange).toHaveBeenCalledTimes(3);
});

it('reconnects after the socket closes', () => {
  sockets[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

it('reconnects when heartbeats stop', () => {
  completeHandshake();

  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(2);
});

it('leaves no timer after it is closed', () => {
  closeStream();

  expect(jest.getTimerCount()).toBe(0);
});
