export type SeatRole = 'driver' | 'rider' | 'absent';

/** Who was in the vehicle on one day. */
export interface DaySeats {
  /** Several only while they are the source's own drivers. */
  driverIds: string[];
  riderIds: string[];
  /** The drivers whom the current one replaced. They drive again when that seat is cycled on. */
  previousDriverIds: string[];
}

export function createSeats(participants: readonly { userId: string; isDriver: boolean }[]) {
  const listIds = (isDriver: boolean) =>
    participants.filter((item) => item.isDriver === isDriver).map(({ userId }) => userId);
  return { driverIds: listIds(true), riderIds: listIds(false), previousDriverIds: [] };
}

export function getSeatRole(seats: DaySeats | undefined, userId: string): SeatRole {
  if (seats?.driverIds.includes(userId)) return 'driver';
  return seats?.riderIds.includes(userId) ? 'rider' : 'absent';
}

/** Makes `userId` the only driver. The other drivers ride. */
export function assignDriver({ driverIds, riderIds }: DaySeats, userId: string): DaySeats {
  const isOther = (id: string) => id !== userId;
  return {
    driverIds: [userId],
    riderIds: [...riderIds, ...driverIds].filter(isOther),
    previousDriverIds: driverIds.includes(userId) ? [] : driverIds,
  };
}

function removeDriver(seats: DaySeats, userId: string): DaySeats {
  const coDriverIds = seats.driverIds.filter((id) => id !== userId);
  const driverIds = coDriverIds.length > 0 ? coDriverIds.slice(0, 1) : seats.previousDriverIds;
  const riderIds = [...seats.riderIds, ...coDriverIds].filter((id) => !driverIds.includes(id));
  return { driverIds, riderIds, previousDriverIds: [] };
}

function addRider(seats: DaySeats, userId: string): DaySeats {
  return { ...seats, riderIds: [...seats.riderIds, userId] };
}

/** Rider, then driver, then absent. A user who cannot be absent goes from driver to rider. */
export function cycleSeat(seats: DaySeats, userId: string, canBeAbsent: boolean): DaySeats {
  switch (getSeatRole(seats, userId)) {
    case 'absent':
      return addRider(seats, userId);
    case 'rider':
      return assignDriver(seats, userId);
    case 'driver': {
      const next = removeDriver(seats, userId);
      return canBeAbsent ? next : addRider(next, userId);
    }
  }
}
