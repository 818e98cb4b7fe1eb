import { PRICE_RECORD_LIMIT, type PriceRecord } from '@pitsplit/shared';
import { and, desc, eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable, type Transaction } from '../db/client';
import { vehiclePriceGroups, vehiclePrices } from '../db/schema';

type PriceRow = typeof vehiclePrices.$inferSelect;

export function toPriceRecord(row: PriceRow): PriceRecord {
  const { price, currency, priceUnit, tripId } = row;
  const [typedAt, effectiveAt] = [row.typedAt.toISOString(), row.effectiveAt.toISOString()];
  return { price, currency, priceUnit, typedAt, effectiveAt, tripId };
}

/** A lateral subquery: the newest records of the joined row of `vehiclePriceGroups`. */
export function selectNewestPrices(db: Queryable) {
  return db
    .select()
    .from(vehiclePrices)
    .where(
      and(
        eq(vehiclePrices.vehicleId, vehiclePriceGroups.vehicleId),
        eq(vehiclePrices.currency, vehiclePriceGroups.currency),
        eq(vehiclePrices.priceUnit, vehiclePriceGroups.priceUnit),
      ),
    )
    .orderBy(
      desc(vehiclePrices.effectiveAt),
      desc(vehiclePrices.typedAt),
      desc(vehiclePrices.sequence),
    )
    .limit(PRICE_RECORD_LIMIT)
    .as('newest_prices');
}

const insertPriceWithGroup = defineQuery((db) => {
  // Wrapped in `sql`, a placeholder skips the column's encoder, which takes no null or ISO string.
  const bindField = (field: keyof PriceRow) => sql`${sql.placeholder(field)}`;
  const group = {
    vehicleId: bindField('vehicleId'),
    currency: bindField('currency'),
    priceUnit: bindField('priceUnit'),
  };
  const insertedGroup = db
    .$with('inserted_group')
    .as(db.insert(vehiclePriceGroups).values(group).onConflictDoNothing());
  return db
    .with(insertedGroup)
    .insert(vehiclePrices)
    .values({
      ...group,
      price: bindField('price'),
      typedAt: bindField('typedAt'),
      effectiveAt: bindField('effectiveAt'),
      tripId: bindField('tripId'),
    })
    .prepare('insert_price_with_group');
});

export async function insertPriceRecord(
  tx: Transaction,
  vehicleId: string,
  record: PriceRecord,
): Promise<void> {
  await insertPriceWithGroup(tx).execute({ ...record, vehicleId });
}

const deleteTripPrice = defineQuery((db) =>
  db
    .delete(vehiclePrices)
    .where(eq(vehiclePrices.tripId, sql.placeholder('tripId')))
    .returning()
    .prepare('delete_trip_price'),
);

/** Deletes the record of a trip. Returns it if it was a record of the trip's `vehicleId`. */
export async function deleteTripPriceRecord(
  tx: Transaction,
  trip: { id: string; vehicleId: string | null },
): Promise<PriceRecord | undefined> {
  const [row] = await deleteTripPrice(tx).execute({ tripId: trip.id });
  return row?.vehicleId === trip.vehicleId ? toPriceRecord(row) : undefined;
}
