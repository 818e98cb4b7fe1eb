import type { Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { labelParticipants } from './userLabels';
import { useUserLabeler } from './useUserLabeler';

/** Returns `labelParticipants` for the signed-in user and their ledger. */
export function useTripLabeler(): <LabeledTrip extends Trip>(trip: LabeledTrip) => LabeledTrip {
  const { userId } = useAccount();
  const getUserLabel = useUserLabeler();
  return (trip) => labelParticipants(trip, userId, getUserLabel);
}
