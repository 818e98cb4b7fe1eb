import { createGuest } from '@/lib/sync/resources/guests';
import { recordSettlement } from '@/lib/sync/resources/settlements';
import { buildErrorResponse, installFakeApi } from '@/test/fakeApi';
import { buildLedgerEntry } from '@/test/fixtures';
import { openTestAccount } from '@/test/openTestAccount';
import { waitForWriteOutcome } from './writeOutcome';

it('resolves as blocked for a payment with a guest whose create was refused', async () => {
  installFakeApi({ 'POST /guests': buildErrorResponse(409, 'limit_reached') });
  const account = await openTestAccount();
  const entry = buildLedgerEntry(await createGuest(account, 'Gus'), { kind: 'guest' });
  const settlementId = await recordSettlement(account, entry, { currency: 'USD', amountCents: 1 });
  await account.engine.requestSync();
  expect(await waitForWriteOutcome(account.queue, settlementId)).toBe('blocked');
});
