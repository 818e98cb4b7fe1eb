import { hasDeclined, updateDeclinedUserIds } from '@pitsplit/shared';
import { BalanceEffectList } from '@/components/trips/BalanceEffectList';
import { DeclineButton } from '@/components/trips/DeclineButton';
import type { Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { setTripDeclined } from '@/lib/sync/resources/trips';
import { getParticipantName } from '@/lib/trips/describeTrip';
import { useTripLabeler } from '@/lib/users/useTripLabeler';

export function DeclineTripButton({ trip }: { trip: Trip }) {
  const account = useAccount();
  const labelTrip = useTripLabeler();
  const { userId } = account;
  const isDeclined = hasDeclined(trip, userId);
  const declinedUserIds = updateDeclinedUserIds(trip.declinedUserIds, userId, !isDeclined);

  return (
    <DeclineButton
      noun="lap"
      entityId={trip.id}
      isDeclined={isDeclined}
      creatorName={getParticipantName(labelTrip(trip), trip.creatorId, userId)}
      effect={<BalanceEffectList before={trip} after={{ ...trip, declinedUserIds }} />}
      onChange={(isDeclining) => setTripDeclined(account, trip, isDeclining)}
    />
  );
}
