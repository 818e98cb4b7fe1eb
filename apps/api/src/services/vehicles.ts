import { validatePrice, getPriceUnit, LIMITS } from '@pitsplit/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { vehicles } from '../db/schema';
import { ApiError, requireFound } from '../errors';
import type { Vehicle, VehicleInput } from '../schemas/vehicles';
import { getProfile } from './accounts/profile';
import { hashContent } from './hash';
import {
  deleteOwnedRow,
  isNewRow,
  matchActiveRow,
  matchActiveRows,
  selectLastUsedAt,
} from './owned-rows';
import { runWrite, type Write, type Writer } from './writes';

async function selectVehicles(db: Queryable, condition: SQL | undefined): Promise<Vehicle[]> {
  const rows = await db
    .select({
      id: vehicles.id,
      nickname: vehicles.nickname,
      fuelType: vehicles.fuelType,
      efficiency: vehicles.efficiency,
      efficiencyUnit: vehicles.efficiencyUnit,
      lastPrice: vehicles.lastPrice,
      lastPriceCurrency: vehicles.lastPriceCurrency,
      lastUsedAt: selectLastUsedAt(vehicles, 'vehicle_id'),
    })
    .from(vehicles)
    .where(condition)
    .orderBy(vehicles.createdAt, vehicles.id);
  return rows.map((row) => ({ ...row, priceUnit: getPriceUnit(row.efficiencyUnit) }));
}

/** Finds a deleted vehicle too, because a repeated write answers with the current state. */
async function getOwnVehicle({ tx, userId }: Write, id: string): Promise<Vehicle> {
  const [vehicle] = await selectVehicles(
    tx,
    and(eq(vehicles.ownerId, userId), eq(vehicles.id, id)),
  );
  return requireFound(vehicle, 'vehicle');
}

/** A price without a currency is in the profile's currency. */
async function resolvePrice({ tx, userId }: Write, input: VehicleInput): Promise<VehicleInput> {
  if (input.lastPrice === null) return { ...input, lastPriceCurrency: null };
  const lastPriceCurrency = input.lastPriceCurrency ?? (await getProfile(tx, userId)).currency;
  const problem = validatePrice(input.lastPrice, lastPriceCurrency);
  if (problem) throw new ApiError('validation_failed', `body/lastPrice: ${problem}`);
  return { ...input, lastPriceCurrency };
}

export function listVehicles(db: Database, userId: string): Promise<Vehicle[]> {
  return selectVehicles(db, matchActiveRows(vehicles, userId));
}

export function createVehicle(db: Database, writer: Writer, input: VehicleInput): Promise<Vehicle> {
  return runWrite(db, writer, [], async (write) => {
    const createHash = hashContent(write.userId, input);
    if (await isNewRow(write, vehicles, { id: input.id, createHash, limit: LIMITS.vehicles })) {
      const vehicle = await resolvePrice(write, input);
      await write.tx.insert(vehicles).values({ ...vehicle, ownerId: write.userId, createHash });
    }
    return getOwnVehicle(write, input.id);
  });
}

export function updateVehicle(db: Database, writer: Writer, input: VehicleInput): Promise<Vehicle> {
  return runWrite(db, writer, [], async (write) => {
    if (!write.isReplay) {
      const [updated] = await write.tx
        .update(vehicles)
        .set(await resolvePrice(write, input))
        .where(matchActiveRow(vehicles, write.userId, input.id))
        .returning({ id: vehicles.id });
      requireFound(updated, 'vehicle');
    }
    return getOwnVehicle(write, input.id);
  });
}

export function deleteVehicle(db: Database, writer: Writer, id: string): Promise<void> {
  return deleteOwnedRow(db, writer, vehicles, id);
}
