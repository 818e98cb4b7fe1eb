import type { ErrorCode } from '@pitsplit/shared';
import type {
  SavedRoute,
  Settlement,
  Trip,
  UserKind,
  UserSummary,
  Vehicle,
} from '@/lib/api/generated';

export interface Counterparty {
  user: UserSummary;
  kind: UserKind;
}

/**
 * What a write does. `entity` is the record as screens show it while the write is pending, and the
 * request body is derived from it. `previous` is the version whose debts the write replaces.
 */
export type WriteOperation =
  | { kind: 'trip.create'; payload: { entity: Trip } }
  | { kind: 'trip.update' | 'trip.delete'; payload: { entity: Trip; previous: Trip } }
  | {
      kind: 'settlement.create';
      payload: { entity: Settlement; counterparty: Counterparty; lastSettlementId: string | null };
    }
  | { kind: 'settlement.void'; payload: { entity: Settlement; counterparty: Counterparty } }
  | { kind: 'vehicle.create' | 'vehicle.update' | 'vehicle.delete'; payload: { entity: Vehicle } }
  | { kind: 'route.create' | 'route.rename' | 'route.delete'; payload: { entity: SavedRoute } }
  | { kind: 'guest.create' | 'guest.rename'; payload: { entity: UserSummary } };

export interface WriteProgress {
  /**
   * - `queued`: never sent.
   * - `attempted`: sent with no definite answer, so the server may have applied it.
   * - `acknowledged`: applied, and kept until the cached data includes it.
   * - `failed`: refused, and kept until the user fixes or discards it.
   */
  status: 'queued' | 'attempted' | 'acknowledged' | 'failed';
  serverErrorCount: number;
  failureCode: ErrorCode | null;
}

export type PendingWrite = WriteOperation &
  WriteProgress & {
    /** Sent as the Idempotency-Key header. */
    id: string;
    /** Position in the queue. */
    sequence: number;
    createdAt: string;
  };

type WriteOf<Resource extends string> = Extract<PendingWrite, { kind: `${Resource}.${string}` }>;
export type TripWrite = WriteOf<'trip'>;
export type SettlementWrite = WriteOf<'settlement'>;

export function isWriteOf<Resource extends 'trip' | 'settlement' | 'vehicle' | 'route' | 'guest'>(
  resource: Resource,
  write: PendingWrite,
): write is WriteOf<Resource> {
  return write.kind.startsWith(`${resource}.`);
}

export function isCreateWrite(write: PendingWrite): boolean {
  return write.kind.endsWith('.create');
}

export function getEntityId(write: WriteOperation): string {
  return write.payload.entity.id;
}

/** The users whose balances the write can move. */
export function listAffectedUserIds(write: PendingWrite): string[] {
  if (isWriteOf('settlement', write)) {
    return [write.payload.entity.fromUser, write.payload.entity.toUser];
  }
  if (!isWriteOf('trip', write)) return [];
  const previousParticipants =
    write.kind === 'trip.create' ? [] : write.payload.previous.participants;
  return [...write.payload.entity.participants, ...previousParticipants].map(
    ({ userId }) => userId,
  );
}
