import { getPriceUnit } from '@pitsplit/shared';
import type { Vehicle } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { submitWrite } from '../submitWrite';

export type VehicleDraft = Omit<Vehicle, 'id' | 'priceUnit' | 'lastUsedAt'>;

/** Creates a vehicle, or replaces `previous` when it is given. */
export async function saveVehicle(
  account: Account,
  draft: VehicleDraft,
  previous?: Vehicle,
): Promise<Vehicle> {
  const entity: Vehicle = {
    ...draft,
    id: previous?.id ?? account.createUuid(),
    priceUnit: getPriceUnit(draft.efficiencyUnit),
    lastUsedAt: previous?.lastUsedAt ?? null,
  };
  const kind = previous ? 'vehicle.update' : 'vehicle.create';
  await submitWrite(account, { kind, payload: { entity } });
  return entity;
}

export function deleteVehicle(account: Account, vehicle: Vehicle): Promise<void> {
  return submitWrite(account, { kind: 'vehicle.delete', payload: { entity: vehicle } });
}
