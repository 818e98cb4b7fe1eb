export type DayRole = 'driver' | 'rider' | 'absent';

/** Who was in the vehicle on one day. */
export interface DayRoles {
  /** Several only while they are the source's own drivers. */
  driverIds: string[];
  riderIds: string[];
  /** The drivers whom the current one replaced. They drive again when that role is cycled on. */
  previousDriverIds: string[];
}

export function createDayRoles(participants: readonly { userId: string; isDriver: boolean }[]) {
  const listIds = (isDriver: boolean) =>
    participants.filter((item) => item.isDriver === isDriver).map(({ userId }) => userId);
  return { driverIds: listIds(true), riderIds: listIds(false), previousDriverIds: [] };
}

export function getDayRole(roles: DayRoles | undefined, userId: string): DayRole {
  if (roles?.driverIds.includes(userId)) return 'driver';
  return roles?.riderIds.includes(userId) ? 'rider' : 'absent';
}

/** Makes `userId` the only driver. The other drivers ride. */
export function assignDriver({ driverIds, riderIds }: DayRoles, userId: string): DayRoles {
  const isOther = (id: string) => id !== userId;
  return {
    driverIds: [userId],
    riderIds: [...riderIds, ...driverIds].filter(isOther),
    previousDriverIds: driverIds.includes(userId) ? [] : driverIds,
  };
}

function removeDriver(roles: DayRoles, userId: string): DayRoles {
  const coDriverIds = roles.driverIds.filter((id) => id !== userId);
  const driverIds = coDriverIds.length > 0 ? coDriverIds.slice(0, 1) : roles.previousDriverIds;
  const riderIds = [...roles.riderIds, ...coDriverIds].filter((id) => !driverIds.includes(id));
  return { driverIds, riderIds, previousDriverIds: [] };
}

function addRider(roles: DayRoles, userId: string): DayRoles {
  return { ...roles, riderIds: [...roles.riderIds, userId] };
}

/** Rider, then driver, then absent. A user who cannot be absent goes from driver to rider. */
export function cycleRole(roles: DayRoles, userId: string, canBeAbsent: boolean): DayRoles {
  switch (getDayRole(roles, userId)) {
    case 'absent':
      return addRider(roles, userId);
    case 'rider':
      return assignDriver(roles, userId);
    case 'driver': {
      const next = removeDriver(roles, userId);
      return canBeAbsent ? next : addRider(next, userId);
    }
  }
}
