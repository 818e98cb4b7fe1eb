import {
  buildGaragePriceRecords,
  getLastPriceFields,
  getPriceUnit,
  LIMITS,
  validatePrice,
  type PriceRecord,
} from '@pitsplit/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../db/client';
import { trips, vehiclePriceGroups, vehicles } from '../db/schema';
import { ApiError, requireFound } from '../errors';
import type { Vehicle, VehicleInput } from '../schemas/vehicles';
import { getProfile } from './accounts/profile';
import { hashContent } from './hash';
import {
  deleteOwnedRow,
  isNewRow,
  matchActiveRow,
  matchActiveRows,
  matchOwnRow,
  selectLatestTrip,
} from './owned-rows';
import { insertPriceRecord, selectNewestPrices, toPriceRecord } from './vehicle-prices';
import { runWrite, type Write, type Writer } from './writes';

/** One row for each listed price record, and one for a vehicle that has none. */
function selectVehicleRows(db: Queryable, condition: SQL | undefined) {
  const prices = selectNewestPrices(db);
  return db
    .select()
    .from(vehicles)
    .leftJoinLateral(selectLatestTrip(db, vehicles, trips.vehicleId), sql`true`)
    .leftJoin(vehiclePriceGroups, eq(vehiclePriceGroups.vehicleId, vehicles.id))
    .leftJoinLateral(prices, sql`true`)
    .where(condition)
    .orderBy(vehicles.createdAt, vehicles.id, prices.effectiveAt, prices.typedAt, prices.sequence);
}

const selectActiveVehicles = defineQuery((db) =>
  selectVehicleRows(db, matchActiveRows(vehicles, sql.placeholder('userId'))).prepare(
    'select_active_vehicles',
  ),
);

const selectOwnVehicle = defineQuery((db) =>
  selectVehicleRows(db, matchOwnRow(vehicles)).prepare('select_own_vehicle'),
);

function toVehicles(rows: Awaited<ReturnType<typeof selectVehicleRows>>): Vehicle[] {
  const firstRows = rows.filter((row, index) => row.vehicles.id !== rows[index - 1]?.vehicles.id);
  return firstRows.map((row) => {
    const { id, nickname, fuelType, efficiency, efficiencyUnit } = row.vehicles;
    const prices = rows.flatMap(({ newest_prices: price }) =>
      price?.vehicleId === id ? [toPriceRecord(price)] : [],
    );
    return {
      id,
      nickname,
      fuelType,
      efficiency,
      efficiencyUnit,
      priceUnit: getPriceUnit(efficiencyUnit),
      prices,
      ...getLastPriceFields({ efficiencyUnit, prices }),
      lastUsedAt: row.latest_trip?.tripInstant.toISOString() ?? null,
    };
  });
}

async function getOwnVehicle({ tx, userId }: Write, id: string): Promise<Vehicle> {
  const [vehicle] = toVehicles(await selectOwnVehicle(tx).execute({ userId, id }));
  return requireFound(vehicle, 'vehicle');
}

/** A price without a currency is in the profile's currency. */
async function resolvePrice({ tx, userId }: Write, input: VehicleInput): Promise<VehicleInput> {
  if (input.lastPrice === null) return input;
  const lastPriceCurrency = input.lastPriceCurrency ?? (await getProfile(tx, userId)).currency;
  const message = validatePrice(input.lastPrice, lastPriceCurrency);
  if (message) throw new ApiError('validation_failed', `body/lastPrice: ${message}`);
  return { ...input, lastPriceCurrency };
}

async function saveGaragePrice(
  write: Write,
  input: VehicleInput,
  storedPrices: PriceRecord[],
): Promise<void> {
  const price = await resolvePrice(write, input);
  for (const record of buildGaragePriceRecords(storedPrices, price, Date.now())) {
    await insertPriceRecord(write.tx, input.id, record);
  }
}

function toVehicleColumns({ id, nickname, fuelType, efficiency, efficiencyUnit }: VehicleInput) {
  return { id, nickname, fuelType, efficiency, efficiencyUnit };
}

export async function listVehicles(db: Database, userId: string): Promise<Vehicle[]> {
  return toVehicles(await selectActiveVehicles(db).execute({ userId }));
}

export function createVehicle(db: Database, writer: Writer, input: VehicleInput): Promise<Vehicle> {
  return runWrite(db, writer, [], async (write) => {
    const { priceTypedAt, ...content } = input;
    const createHash = hashContent(write.userId, content);
    if (await isNewRow(write, vehicles, { id: input.id, createHash, limit: LIMITS.vehicles })) {
      await write.tx
        .insert(vehicles)
        .values({ ...toVehicleColumns(input), ownerId: write.userId, createHash });
      await saveGaragePrice(write, input, []);
    }
    return getOwnVehicle(write, input.id);
  });
}

export function updateVehicle(db: Database, writer: Writer, input: VehicleInput): Promise<Vehicle> {
  return runWrite(db, writer, [], async (write) => {
    if (!write.isReplay) {
      const [updated] = await write.tx
        .update(vehicles)
        .set(toVehicleColumns(input))
        .where(matchActiveRow(vehicles, write.userId, input.id))
        .returning({ id: vehicles.id });
      const { prices } = await getOwnVehicle(write, requireFound(updated, 'vehicle').id);
      await saveGaragePrice(write, input, prices);
    }
    return getOwnVehicle(write, input.id);
  });
}

export function deleteVehicle(db: Database, writer: Writer, id: string): Promise<void> {
  return deleteOwnedRow(db, writer, vehicles, id);
}
