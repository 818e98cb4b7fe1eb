import type { Stop } from '@pitsplit/shared';
import { jsonb } from 'drizzle-orm/pg-core';

/** The stops of a trip or a saved route. */
export const stopColumns = {
  stops: jsonb().$type<Stop[]>().notNull().default([]),
  legDistancesKm: jsonb().$type<number[]>(),
};
