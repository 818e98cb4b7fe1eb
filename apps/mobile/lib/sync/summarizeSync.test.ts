import { summarizeSync } from './summarizeSync';

const pending = { state: 'pending' };
const failed = { state: 'failed' };

test.each([
  [[], 'online', 'Everything is saved.'],
  [[pending], 'online', 'Sending 1\u00a0change.'],
  [[], 'offline', 'Offline. Showing saved data.'],
  [[pending, pending], 'offline', 'Offline. 2\u00a0changes waiting to send.'],
  [[pending], 'error', 'The server is having trouble. 1\u00a0change waiting to send.'],
  [[failed, pending], 'offline', '1\u00a0change couldn’t be saved.'],
])('summarizes %j while %s', (writes, connectionState, expectedMessage) => {
  expect(summarizeSync(writes, connectionState).message).toBe(expectedMessage);
});
