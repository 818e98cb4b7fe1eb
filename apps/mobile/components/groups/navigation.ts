import { router } from 'expo-router';

interface TripSource {
  continueTripId?: string;
  repeatTripId?: string;
}

/** Opens the Log tab for a group. A push would mount a second form on the same draft. */
export function openTripForm(groupId: string, source: TripSource = {}): void {
  router.dismissTo({ pathname: '/log', params: { groupId, ...source } });
}

export function openMembers(groupId: string): void {
  router.push(`/groups/${groupId}/members`);
}

export function openMember(groupId: string, userId: string): void {
  router.push(`/groups/${groupId}/members/${userId}`);
}
