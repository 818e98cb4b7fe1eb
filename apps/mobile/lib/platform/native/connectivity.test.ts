import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribe(initialState) {
  const listener = jest.fn();
  const remove = jest.fn();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = connectivity.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { listener, remove, unsubscribe, emitState };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

test('reports the current state on subscribe', async () => {
  const { listener } = subscribe(Promise.resolve({ isConnected: false }));
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports a later change', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: false }));
  await flushPromises();
  emitState({ isConnected: true });
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('drops an initial state that resolves after a change', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: false }));
  emitState({ isConnected: true });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

test('counts a network without verified internet access as online', async () => {
  const { listener } = subscribe(
    Promise.resolve({ isConnected: true, isInternetReachable: false }),
  );
  await flushPromises();
  expect(listener).toHaveBeenCalledWith(true);
});

test('counts an unreadable state as online', async () => {
  const { listener } = subscribe(Promise.reject(new Error('Network state is unavailable')));
  await flushPromises();
  expect(listener).toHaveBeenCalledWith(true);
});

test('reports nothing after unsubscribe', async () => {
  const { listener, remove, unsubscribe } = subscribe(Promise.resolve({ isConnected: true }));
  unsubscribe();
  await flushPromises();
  expect(remove).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});
