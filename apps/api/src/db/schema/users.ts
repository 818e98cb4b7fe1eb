import { DISTANCE_UNITS, type ErrorCode } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  pgView,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { USER_KINDS } from '../../schemas/common';
import { currencyCode, instant } from './columns';
import { groups } from './groups';

export const userKind = pgEnum('user_kind', USER_KINDS);
export const distanceUnit = pgEnum('distance_unit', DISTANCE_UNITS);

/** Numbers the writes. A value is taken under the users' locks, so it follows their commit order. */
export const changeSequence = pgSequence('change_sequence');

/** A hoisted declaration, because this module and `groups` import each other. */
export function userReference() {
  return uuid().references((): AnyPgColumn => users.id);
}

/** Accounts and guests. A row is never deleted, because other users' history refers to it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: userKind().notNull().default('account'),
    displayName: text(),
    inviteCode: text(),
    recoveryCodeHash: text(),
    distanceUnit: distanceUnit().notNull().default('km'),
    currency: currencyCode().notNull().default('USD'),
    paymentDetails: text(),
    /** The newest notification that the user has read. */
    notificationsReadId: bigint({ mode: 'number' }).notNull().default(0),
    /** A guest belongs either to an account or to a group. */
    guestOwnerId: userReference(),
    guestGroupId: uuid().references((): AnyPgColumn => groups.id),
    /** For a group's guest: the account's guest from which it was created. */
    sourceGuestId: userReference(),
    /** Also set by a claim. */
    guestRemovedAt: instant(),
    /** The account that claimed this guest, to which later writes that name the guest apply. */
    claimantId: userReference(),
    /** Kept after the claim, so that the claimant can repeat a request whose reply was lost. */
    claimCodeHash: text(),
    claimCodeCreatorId: userReference(),
    createHash: text(),
    /** The last write that changed a name or erased a location in this user's history. */
    historyResetSequence: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    // Partial, so that changing a code does not block the foreign key checks of other writes.
    uniqueIndex()
      .on(table.inviteCode)
      .where(sql`invite_code is not null`),
    uniqueIndex()
      .on(table.recoveryCodeHash)
      .where(sql`recovery_code_hash is not null`),
    index()
      .on(table.guestOwnerId)
      .where(sql`guest_owner_id is not null`),
    index()
      .on(table.guestGroupId)
      .where(sql`guest_group_id is not null`),
    index()
      .on(table.sourceGuestId)
      .where(sql`source_guest_id is not null`),
    index()
      .on(table.claimantId)
      .where(sql`claimant_id is not null`),
    uniqueIndex()
      .on(table.claimCodeHash)
      .where(sql`claim_code_hash is not null`),
    check(
      'users_guest_has_owner',
      sql`num_nonnulls(guest_owner_id, guest_group_id) = (kind = 'guest')::integer`,
    ),
    check(
      'users_source_of_group_guest',
      sql`source_guest_id is null or guest_group_id is not null`,
    ),
    check('users_account_is_not_claimed', sql`claimant_id is null or kind <> 'account'`),
    check('users_only_guests_have_claim_codes', sql`claim_code_hash is null or kind = 'guest'`),
    check(
      'users_claim_code_has_creator',
      sql`(claim_code_hash is null) = (claim_code_creator_id is null)`,
    ),
    check(
      'users_only_accounts_have_payment_details',
      sql`payment_details is null or kind = 'account'`,
    ),
    check('users_invite_code_format', sql`invite_code ~ '^[A-HJ-NP-Z2-9]{6}$'`),
    check(
      'users_only_accounts_have_codes',
      sql`kind = 'account' or (invite_code is null and recovery_code_hash is null)`,
    ),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: userReference().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

/** An unordered pair of users is stored once, with the lower id in `userA`. */
export const pairColumns = {
  userA: userReference().notNull(),
  userB: userReference().notNull(),
};

export const friendships = pgTable(
  'friendships',
  { ...pairColumns, createdAt: instant().notNull().defaultNow() },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index().on(table.userB),
    check('friendships_pair_order', sql`user_a < user_b`),
  ],
);

/** Each friendship from both sides. */
export const userFriends = pgView('user_friends', {
  userId: uuid('user_id').notNull(),
  friendId: uuid('friend_id').notNull(),
}).as(
  sql`select user_a as user_id, user_b as friend_id from friendships union all select user_b, user_a from friendships`,
);

/** The outcome of each write that carried an Idempotency-Key. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: uuid().notNull(),
    /** Null for a key that version 1.0 stored, which matches any request. */
    requestHash: text(),
    /** Null when the write was applied. */
    refusal: jsonb().$type<{ code: ErrorCode; message: string }>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const codeAttempts = pgTable(
  'code_attempts',
  {
    subjectHash: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
