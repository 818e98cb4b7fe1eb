import { createRoute, deleteRoute, renameRoute } from '@/lib/sync/resources/routes';
import { deleteVehicle, saveVehicle } from '@/lib/sync/resources/vehicles';
import { listShownRoutes, listShownVehicles } from '../phoneViews';
import type { Operation, OperationContext } from './context';
import { drawVehicleDraft, EMPTY_PATH } from './drafts';

const MAX_RECORD_COUNT = 4;

interface RecordActions<Entity> {
  create: () => Promise<unknown>;
  update: (entity: Entity) => Promise<unknown>;
  remove: (entity: Entity) => Promise<unknown>;
}

function changeRecord<Entity extends { id: string }>(
  { phone, random, label }: OperationContext,
  entities: Entity[],
  { create, update, remove }: RecordActions<Entity>,
): Promise<boolean> {
  const intent = { type: 'garage', label } as const;
  const entity = entities[random.drawInteger(0, MAX_RECORD_COUNT - 1)];
  if (!entity) return phone.performAction({ intent }, create);
  const entityId = entity.id;
  if (random.drawBoolean(0.4)) {
    const removal = { ...intent, label: null };
    return phone.performAction({ entityId, intent: removal }, () => remove(entity));
  }
  return phone.performAction({ entityId, intent }, () => update(entity));
}

export const changeVehicle: Operation = (context) => {
  const { account } = context;
  const draft = drawVehicleDraft(context);
  return changeRecord(context, listShownVehicles(account), {
    create: () => saveVehicle(account, draft),
    update: (vehicle) => saveVehicle(account, draft, vehicle),
    remove: (vehicle) => deleteVehicle(account, vehicle),
  });
};

export const changeRoute: Operation = (context) => {
  const { account, random, label } = context;
  const draft = { ...EMPTY_PATH, name: label, distanceKm: random.drawInteger(1, 300) };
  return changeRecord(context, listShownRoutes(account), {
    create: () => createRoute(account, draft),
    update: (route) => renameRoute(account, route, label),
    remove: (route) => deleteRoute(account, route),
  });
};
