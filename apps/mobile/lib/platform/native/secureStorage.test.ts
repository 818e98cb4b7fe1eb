import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores a value that is readable after the first unlock', async () => {
  await secureStorage.setItem('token', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('returns the stored value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('secret');
  await expect(secureStorage.getItem('token')).resolves.toBe('secret');
});

test('rejects when the keychain cannot be read', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));
  await expect(secureStorage.getItem('token')).rejects.toThrow('Keychain is locked');
});

test('deletes a value', async () => {
  await secureStorage.deleteItem('token');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', expect.anything());
});
