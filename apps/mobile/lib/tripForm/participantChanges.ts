import { LIMITS } from '@pitsplit/shared';
import type { FormExtraCost, FormParticipant, TripFormValues } from './values';

export function isTripFull(values: TripFormValues): boolean {
  return values.participants.length >= LIMITS.maxParticipants;
}

export function addParticipant(values: TripFormValues, userId: string): TripFormValues {
  if (isTripFull(values) || values.participants.some((item) => item.userId === userId))
    return values;
  const participant = { userId, isDriver: false, isOneWay: false };
  return { ...values, participants: [...values.participants, participant] };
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
  return updateParticipant(values, userId, { isDriver, isOneWay: false });
}

export function setOneWay(values: TripFormValues, userId: string, isOneWay: boolean) {
  return updateParticipant(values, userId, { isOneWay });
}

function listDriverIds(values: TripFormValues): string[] {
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
