import { LIMITS } from '@pitsplit/shared';
import type { FormExtraCost, FormParticipant, PartialRide, TripFormValues } from './values';

/** A participant on the whole trip, with one share. */
export function createParticipant(userId: string, isDriver = false): FormParticipant {
  return { userId, isDriver, isOneWay: false, partialRide: null, shareCount: 1 };
}

export function hasParticipant({ participants }: TripFormValues, userId: string): boolean {
  return participants.some((participant) => participant.userId === userId);
}

export function isTripFull(values: TripFormValues): boolean {
  return values.participants.length >= LIMITS.maxParticipants;
}

export function addParticipant(values: TripFormValues, userId: string): TripFormValues {
  if (isTripFull(values) || hasParticipant(values, userId)) return values;
  return { ...values, participants: [...values.participants, createParticipant(userId)] };
}

/** An extra cost that the user paid is left without a payer, so that the form asks for one. */
export function removeParticipant(values: TripFormValues, userId: string): TripFormValues {
  const payerIds = values.payerIds?.filter((payerId) => payerId !== userId);
  return {
    ...values,
    participants: values.participants.filter((participant) => participant.userId !== userId),
    payerIds: payerIds?.length ? payerIds : null,
    extraCosts: values.extraCosts.map((cost) =>
      cost.payerId === userId ? { ...cost, payerId: null } : cost,
    ),
  };
}

/** Gives the role, the payments and the vehicle of `replacedUserId` to `userId`. */
export function replaceParticipant(
  values: TripFormValues,
  replacedUserId: string,
  userId: string,
): TripFormValues {
  const mapUserId = (id: string) => (id === replacedUserId ? userId : id);
  return {
    ...values,
    participants: values.participants.map((item) => ({ ...item, userId: mapUserId(item.userId) })),
    payerIds: values.payerIds?.map(mapUserId) ?? null,
    extraCosts: values.extraCosts.map((cost) => ({
      ...cost,
      payerId: cost.payerId && mapUserId(cost.payerId),
    })),
    vehicleOwnerId: values.vehicleOwnerId && mapUserId(values.vehicleOwnerId),
  };
}

function updateParticipant(
  values: TripFormValues,
  userId: string,
  changes: Partial<FormParticipant>,
): TripFormValues {
  const participants = values.participants.map((participant) =>
    participant.userId === userId ? { ...participant, ...changes } : participant,
  );
  return { ...values, participants };
}

export function setDriver(values: TripFormValues, userId: string, isDriver: boolean) {
  return updateParticipant(values, userId, { isDriver, isOneWay: false, partialRide: null });
}

/** Puts `userId` on the trip as its only driver. Nothing changes if they cannot be added. */
export function setOnlyDriver(values: TripFormValues, userId: string): TripFormValues {
  const next = addParticipant(values, userId);
  if (!hasParticipant(next, userId)) return values;
  const participants = next.participants.map((item) => ({ ...item, isDriver: false }));
  return setDriver({ ...next, participants }, userId, true);
}

export function setOneWay(values: TripFormValues, userId: string, isOneWay: boolean) {
  return updateParticipant(values, userId, { isOneWay, partialRide: null });
}

export function setPartialRide(values: TripFormValues, userId: string, partialRide: PartialRide) {
  return updateParticipant(values, userId, { isOneWay: false, partialRide });
}

export function setShareCount(values: TripFormValues, userId: string, shareCount: number) {
  return updateParticipant(values, userId, { shareCount });
}

export function listDriverIds(values: TripFormValues): string[] {
  return values.participants.filter(({ isDriver }) => isDriver).map(({ userId }) => userId);
}

export function listFuelPayerIds(values: TripFormValues): string[] {
  return values.payerIds ?? listDriverIds(values);
}

/** Choosing exactly the drivers restores the default, which follows later changes of driver. */
export function toggleFuelPayer(values: TripFormValues, userId: string): TripFormValues {
  const currentIds = listFuelPayerIds(values);
  const payerIds = currentIds.includes(userId)
    ? currentIds.filter((payerId) => payerId !== userId)
    : [...currentIds, userId];
  const driverIds = listDriverIds(values);
  const isDefault =
    payerIds.length === driverIds.length && payerIds.every((id) => driverIds.includes(id));
  return { ...values, payerIds: isDefault ? null : payerIds };
}

export function addExtraCost(values: TripFormValues, cost: FormExtraCost): TripFormValues {
  return { ...values, extraCosts: [...values.extraCosts, cost] };
}

export function setExtraCostPayer(values: TripFormValues, index: number, payerId: string) {
  const extraCosts = values.extraCosts.map((cost, costIndex) =>
    costIndex === index ? { ...cost, payerId } : cost,
  );
  return { ...values, extraCosts };
}

export function removeExtraCost(values: TripFormValues, index: number): TripFormValues {
  return { ...values, extraCosts: values.extraCosts.filter((_, costIndex) => costIndex !== index) };
}
