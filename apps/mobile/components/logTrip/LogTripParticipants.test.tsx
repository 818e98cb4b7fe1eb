import { act, screen } from '@testing-library/react-native';
import { BEA, buildLedger, buildLedgerEntry, CAL } from '@/test/fixtures';
import { advanceTime, getButton, renderWithGarage } from '@/test/renderTripForm';
import { LogTripScreen } from './LogTripScreen';

const buildGuestEntry = (id) =>
  buildLedgerEntry(
    { id, displayName: 'Gus' },
    { kind: 'guest', isFriend: false, isOwnGuest: true },
  );

/** Selects `name` on the Crew step. The ledger then changes from `entries` to `nextEntries`. */
async function changeLedgerAfterSelecting(name, entries, nextEntries) {
  const replies = { 'GET /ledger': buildLedger(entries) };
  const { user, api, account } = await renderWithGarage(LogTripScreen, { replies });
  await advanceTime(10);
  await user.press(getButton('Type it in'));
  await user.paste(screen.getByLabelText('Distance one way'), '50');
  await user.press(getButton('Next: Car'));
  await user.press(getButton('Next: Crew'));
  await user.press(screen.getByRole('checkbox', { name }));

  api.replies['GET /ledger'] = buildLedger(nextEntries);
  await act(() => account.engine.requestPartialSync('ledger'));
  await advanceTime(10);
}

it('names a participant who has left the ledger', async () => {
  const [bea, cal] = [BEA, CAL].map((user) => buildLedgerEntry(user));

  await changeLedgerAfterSelecting('Cal', [bea, cal], [bea]);

  expect(screen.getByText(/^Cal is no longer your friend/)).toBeOnTheScreen();
});

it('keeps a guest who was merged with another phone’s', async () => {
  const friends = [BEA, CAL].map((user) => buildLedgerEntry(user));

  await changeLedgerAfterSelecting(
    /^Gus/,
    [...friends, buildGuestEntry('duplicate')],
    [...friends, buildGuestEntry('stored')],
  );

  expect(screen.getByRole('checkbox', { name: 'Gus' })).toBeChecked();
});
