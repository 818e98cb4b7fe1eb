import { DeleteEntryButton } from '@/components/entries/DeleteEntryButton';
import { BalanceEffectList } from '@/components/trips/BalanceEffectList';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteTrip } from '@/lib/sync/resources/trips';
import { findDeleteRestriction } from '@/lib/trips/findDeleteRestriction';

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const account = useAccount();
  const { ledger } = useLedger();
  return (
    <DeleteEntryButton
      noun="lap"
      entityId={trip.id}
      restriction={ledger && findDeleteRestriction(trip, ledger)}
      effect={<BalanceEffectList before={trip} after={null} />}
      onDelete={() => deleteTrip(account, trip)}
    />
  );
}
