import { advanceTime, launchNativeApp } from './launchNativeApp';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { FakeResponse } from '../fakeApi';
import { ACE, BEA, buildLeaderboardEntry } from '../fixtures';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';
const REPLIES = {
  'GET /export': new FakeResponse(200, 'Name\r\nZoë\r\n', 'text/csv; charset=utf-8'),
  'GET /leaderboard': {
    currency: 'USD',
    entries: [ACE, BEA].map((user) => buildLeaderboardEntry(user, { totalKm: 100, tripCount: 1 })),
  },
};

async function pressShareButton(screenName, buttonName) {
  const { user } = await launchNativeApp({ url: `pitsplit://${screenName}`, replies: REPLIES });
  await user.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime();
}

function getSharedFile() {
  const [uri, options] = shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

test('the invite reaches the share sheet as text with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressShareButton('profile', 'Share invite code');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('http://api.test/invite/K7QM2X'),
  });
});

test('the share card reaches the share sheet as a PNG file', async () => {
  captureRef.mockResolvedValue(PNG_SIGNATURE_BASE64);
  await pressShareButton('leaderboard', 'Share card');
  const { file, options } = getSharedFile();
  expect([file.extension, options.mimeType]).toEqual(['.png', 'image/png']);
  expect(await file.base64()).toBe(PNG_SIGNATURE_BASE64);
});

test('the captured card is a mounted native view', async () => {
  captureRef.mockResolvedValue(PNG_SIGNATURE_BASE64);
  await pressShareButton('leaderboard', 'Share card');
  const [viewRef] = captureRef.mock.lastCall;
  expect(viewRef.current.props.collapsable).toBe(false);
});

test('the export reaches the share sheet as a UTF-8 CSV file with a byte order mark', async () => {
  await pressShareButton('profile', /^Export CSV/);
  const { file, options } = getSharedFile();
  expect([file.extension, options.mimeType]).toEqual(['.csv', 'text/csv']);
  expect(Buffer.from(await file.bytes()).toString()).toBe('\ufeffName\r\nZoë\r\n');
});

test('a share sheet that fails to open shows an error', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));
  await pressShareButton('profile', /^Export CSV/);
  expect(screen.getByText('Couldn’t share the file. Try again.')).toBeOnTheScreen();
});
