import { AxiosError } from 'axios';
import { getConnectionState, summarizeSync } from './summarizeSync';

test.each([
  [0, 0, 'online', 'Everything is saved.'],
  [0, 1, 'online', 'Sending 1\u00a0change.'],
  [0, 0, 'offline', 'Offline. Showing saved data.'],
  [0, 2, 'offline', 'Offline. 2\u00a0changes waiting to send.'],
  [0, 0, 'unreachable', 'Can’t reach the server. Showing saved data.'],
  [0, 1, 'error', 'The server is having trouble. 1\u00a0change waiting to send.'],
  [1, 1, 'offline', '1\u00a0change couldn’t be saved. Offline. 1\u00a0change waiting to send.'],
])(
  'summarizes %i failed and %i pending writes while %s',
  (failedCount, pendingCount, state, expected) => {
    expect(summarizeSync({ failedCount, pendingCount }, state).message).toBe(expected);
  },
);

test.each([
  [true, 'unreachable'],
  [false, 'offline'],
])('classifies an unanswered request with hasNetwork %s as %s', (hasNetwork, expected) => {
  expect(getConnectionState({ error: new AxiosError('timeout'), hasNetwork })).toBe(expected);
});
