import * as api from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { getEntityId, type PendingWrite } from './pendingWrite';
import { toRouteInput, toSettlementInput, toTripInput, toVehicleInput } from './requestBodies';

/** Makes the API call for one write. The write's id lets the server recognise a retry. */
export function sendWrite(client: Client, write: PendingWrite): Promise<unknown> {
  const request = { client, headers: { 'idempotency-key': write.id } };
  const entityRequest = { ...request, path: { id: getEntityId(write) } };

  switch (write.kind) {
    case 'trip.create':
      return api.createTrip({ ...request, body: toTripInput(write.payload.entity) });
    case 'trip.update':
      return api.updateTrip({ ...entityRequest, body: toTripInput(write.payload.entity) });
    case 'trip.delete':
      return api.deleteTrip(entityRequest);
    case 'settlement.create': {
      const { entity, lastSettlementId } = write.payload;
      return api.createSettlement({
        ...request,
        body: toSettlementInput(entity, lastSettlementId),
      });
    }
    case 'settlement.void':
      return api.voidSettlement(entityRequest);
    case 'vehicle.create':
      return api.createVehicle({ ...request, body: toVehicleInput(write.payload.entity) });
    case 'vehicle.update':
      return api.updateVehicle({ ...entityRequest, body: toVehicleInput(write.payload.entity) });
    case 'vehicle.delete':
      return api.deleteVehicle(entityRequest);
    case 'route.create':
      return api.createRoute({ ...request, body: toRouteInput(write.payload.entity) });
    case 'route.rename':
      return api.renameRoute({ ...entityRequest, body: { name: write.payload.entity.name } });
    case 'route.delete':
      return api.deleteRoute(entityRequest);
    case 'guest.create':
      return api.createGuest({ ...request, body: write.payload.entity });
    case 'guest.rename': {
      const { displayName } = write.payload.entity;
      return api.renameGuest({ ...entityRequest, body: { displayName } });
    }
  }
}
