import { act, screen } from '@testing-library/react-native';
import { LogTripScreen } from '@/components/logTrip/LogTripScreen';
import { saveDraft } from '@/lib/tripForm/storage';
import { buildLedger } from './fixtures';
import { listWrites } from './openTestAccount';
import { renderScreen } from './renderScreen';
import { buildValues, FRIEND_ENTRIES, VEHICLE } from './tripFormFixtures';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getLoggedTrip(account) {
  return listWrites(account).at(-1).payload.entity;
}

/** Presses `name` to open the Review step, and waits until its button accepts presses. */
export async function openReview(user, name = 'Step 4 of 4: Review') {
  await user.press(getButton(name));
  await advanceTime(1000);
}

/** Renders `Screen` for a user with one vehicle and two friends. */
export async function renderWithGarage(Screen, options) {
  const replies = {
    'GET /vehicles': { vehicles: [VEHICLE] },
    'GET /ledger': buildLedger(FRIEND_ENTRIES),
    ...options.replies,
  };
  const result = await renderScreen(Screen, { ...options, replies });
  await advanceTime(10);
  return result;
}

/** `draft` holds overrides of a complete stored form. Without it, the form starts empty. */
export function renderLogTrip({ draft, ...options } = {}) {
  return renderWithGarage(LogTripScreen, {
    route: 'log',
    url: '/log',
    prepareAccount: (account) => draft && saveDraft(account, buildValues(draft)),
    ...options,
  });
}
