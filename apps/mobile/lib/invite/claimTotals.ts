import { sumBalanceChanges } from '@pitsplit/shared';
import type { ClaimInvite } from '@/lib/api/generated';

/** What the claim would add to the claimant's position, in each currency where that is not 0. */
export function sumClaimedBalances({ guestBalances, groups }: ClaimInvite) {
  return sumBalanceChanges([...guestBalances.flatMap(({ balances }) => balances), ...groups]);
}
