import type { Vehicle, VehicleSnapshot } from '@/lib/api/generated';
import { buildVehicleKey } from '@/lib/trips/tripVehicle';
import { findCandidateId } from './candidates';
import {
  findGroupDefaults,
  findSnapshot,
  findUserName,
  getCurrency,
  type TripFormContext,
} from './context';
import { listDriverIds, setOnlyDriver } from './participantChanges';
import type { TripFormValues } from './values';
import {
  getSelectedOwnerId,
  isVehicleSelected,
  selectLoggedVehicle,
  selectUsedVehicle,
  selectVehicle,
  toUsedVehicle,
} from './vehicleChanges';

const SNAPSHOT_FIELDS = ['nickname', 'fuelType', 'efficiency', 'efficiencyUnit'] as const;

/** One row of the Vehicle step. */
export interface VehicleChoice {
  key: string;
  snapshot: VehicleSnapshot;
  caption?: string;
  isSelected: boolean;
  select: (values: TripFormValues) => TripFormValues;
}

/** "Your car" or "Cara’s car" */
export function describeVehicleOwner(ownerId: string, context: TripFormContext): string {
  if (ownerId === context.userId) return 'Your car';
  return `${findUserName(ownerId, context) ?? 'Someone else'}’s car`;
}

function isSameSnapshot(a: VehicleSnapshot, b: VehicleSnapshot): boolean {
  return SNAPSHOT_FIELDS.every((field) => a[field] === b[field]);
}

function listLoggedChoices(values: TripFormValues, context: TripFormContext): VehicleChoice[] {
  const trip = context.editedTrip;
  if (!trip) return [];
  const used = toUsedVehicle(trip);
  return [
    {
      key: buildVehicleKey(used.vehicleOwnerId, used.vehicleSnapshot),
      snapshot: trip.vehicleSnapshot,
      caption: `${describeVehicleOwner(used.vehicleOwnerId, context)}, as logged on this lap`,
      isSelected: values.keptSnapshot !== null && isVehicleSelected(values, used, context),
      select: (current) => selectLoggedVehicle(current, trip, context),
    },
  ];
}

/** Most recently used first, without the edited trip's vehicle unless that has changed since. */
function listGarageChoices(values: TripFormValues, context: TripFormContext): VehicleChoice[] {
  const { vehicles, editedTrip } = context;
  const getLastUsedMs = ({ lastUsedAt }: Vehicle) => (lastUsedAt ? Date.parse(lastUsedAt) : 0);
  return vehicles
    .filter(
      (vehicle) =>
        vehicle.id !== editedTrip?.vehicleId ||
        !isSameSnapshot(vehicle, editedTrip.vehicleSnapshot),
    )
    .sort((a, b) => getLastUsedMs(b) - getLastUsedMs(a))
    .map((vehicle) => ({
      key: vehicle.id,
      snapshot: vehicle,
      caption: values.groupId ? describeVehicleOwner(context.userId, context) : undefined,
      isSelected: !values.keptSnapshot && vehicle.id === values.vehicleId,
      select: (current) => selectVehicle(current, vehicle, context),
    }));
}

/** The vehicles that were driven in the group, newest first, and the form's kept one. */
function listUsedChoices(values: TripFormValues, context: TripFormContext): VehicleChoice[] {
  const { keptSnapshot } = values;
  const currency = getCurrency(values, context);
  const driven = (findGroupDefaults(values, context)?.drivers ?? [])
    .filter(({ vehicleOwnerId }) => vehicleOwnerId !== context.userId)
    .filter(({ vehicleOwnerId }) => findCandidateId(vehicleOwnerId, values, context))
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt));
  const vehicleOwnerId = getSelectedOwnerId(values, context);
  const kept = keptSnapshot
    ? [{ vehicleOwnerId, vehicleSnapshot: keptSnapshot, price: null, currency }]
    : [];
  return [...driven, ...kept].map((used) => ({
    key: buildVehicleKey(used.vehicleOwnerId, used.vehicleSnapshot),
    snapshot: used.vehicleSnapshot,
    caption: describeVehicleOwner(used.vehicleOwnerId, context),
    isSelected: keptSnapshot !== null && isVehicleSelected(values, used, context),
    select: (current) => selectUsedVehicle(current, used, context),
  }));
}

/** Every vehicle that the form can use, each once. */
export function listVehicleChoices(values: TripFormValues, context: TripFormContext) {
  const choices = [listLoggedChoices, listGarageChoices, listUsedChoices].flatMap((listChoices) =>
    listChoices(values, context),
  );
  return choices.filter((choice) => choice === choices.find(({ key }) => key === choice.key));
}

/** The first `maxCount` choices, of which the last gives way to a selected one further down. */
export function limitVehicleChoices(choices: VehicleChoice[], maxCount: number): VehicleChoice[] {
  const selected = choices.slice(maxCount).find(({ isSelected }) => isSelected);
  return selected ? [...choices.slice(0, maxCount - 1), selected] : choices.slice(0, maxCount);
}

/**
 * Applies the user's own choice of a vehicle. On a new trip in a group, its owner takes over from
 * a sole driver who was only there as the default or as the owner of the previous vehicle.
 */
export function chooseVehicle(
  values: TripFormValues,
  select: VehicleChoice['select'],
  context: TripFormContext,
): TripFormValues {
  const next = select(values);
  const [driverId, ...otherDriverIds] = listDriverIds(values);
  const ownerId = getSelectedOwnerId(next, context);
  const isDriverImplied =
    otherDriverIds.length === 0 &&
    (!findSnapshot(values, context) || driverId === getSelectedOwnerId(values, context));
  const isNewGroupTrip = values.groupId !== null && !context.editedTrip;
  return isNewGroupTrip && isDriverImplied && findCandidateId(ownerId, values, context)
    ? setOnlyDriver(next, ownerId)
    : next;
}
