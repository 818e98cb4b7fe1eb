import { z } from 'zod';
import { expenseOperationSchema, expenseResource } from './expenses';
import { groupOperationSchema, groupResource } from './groups';
import { guestOperationSchema, guestResource } from './guests';
import type { Resource } from './resource';
import { routeOperationSchema, routeResource } from './routes';
import { settlementOperationSchema, settlementResource } from './settlements';
import { tripOperationSchema, tripResource } from './trips';
import { vehicleOperationSchema, vehicleResource } from './vehicles';

/**
 * What a write does. `payload.entity` is the record as screens show it while the write is pending,
 * and the request body is derived from it.
 */
export const writeOperationSchema = z.discriminatedUnion('kind', [
  tripOperationSchema,
  settlementOperationSchema,
  vehicleOperationSchema,
  routeOperationSchema,
  guestOperationSchema,
  groupOperationSchema,
  expenseOperationSchema,
]);

export const RESOURCES: Resource<z.output<typeof writeOperationSchema>>[] = [
  tripResource,
  settlementResource,
  vehicleResource,
  routeResource,
  guestResource,
  groupResource,
  expenseResource,
];
