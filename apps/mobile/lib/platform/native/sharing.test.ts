import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from './sharing';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const viewRef = { current: null };
const PNG_OPTIONS = { fileName: 'card.png', widthPx: 1080, heightPx: 1350 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue('iVBORw0KGgo=');
});

test('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText('Join me');
  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});

test('shares a captured view as a named PNG file', async () => {
  await sharing.shareViewAsPng(viewRef, PNG_OPTIONS);
  expect(mockWrite).toHaveBeenCalledWith('iVBORw0KGgo=', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('requests the capture size in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await sharing.shareViewAsPng(viewRef, PNG_OPTIONS);
  const expectedSize = Platform.select({
    ios: { width: 360, height: 450 },
    android: { width: 1080, height: 1350 },
  });
  expect(captureRef).toHaveBeenCalledWith(viewRef, expect.objectContaining(expectedSize));
});

test('rejects without opening the share sheet when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('View is not mounted'));
  await expect(sharing.shareViewAsPng(viewRef, PNG_OPTIONS)).rejects.toThrow('View is not mounted');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shares text content as a named file', async () => {
  await sharing.shareTextFile({
    fileName: 'ledger.csv',
    mimeType: 'text/csv',
    content: 'Zoë,6.00',
  });
  expect(mockWrite).toHaveBeenCalledWith('Zoë,6.00');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/ledger.csv', { mimeType: 'text/csv' });
});
