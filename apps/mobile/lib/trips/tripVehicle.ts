import type { Trip } from '@/lib/api/generated';

export function getVehicleOwnerId(trip: Pick<Trip, 'vehicleOwnerId' | 'creatorId'>): string {
  return trip.vehicleOwnerId ?? trip.creatorId;
}

/** Only its owner sees a vehicle's id, so members tell vehicles apart by owner and nickname. */
export function buildVehicleKey(ownerId: string, { nickname }: Trip['vehicleSnapshot']): string {
  return `${ownerId}/${nickname}`;
}

export function getVehicleKey(trip: Trip): string {
  return buildVehicleKey(getVehicleOwnerId(trip), trip.vehicleSnapshot);
}
