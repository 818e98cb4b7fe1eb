import type { CurrencyCode } from '@pitsplit/shared';
import { DISTANCE_DECIMALS, PRICE_DECIMALS } from '@pitsplit/shared';
import { bigint, doublePrecision, numeric, text, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a JavaScript Date in a page cursor loses nothing. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const cents = () => bigint({ mode: 'number' });
/** The write that last changed a row. 0 for a row that predates the change feed. */
export const writeSequence = () => bigint({ mode: 'number' }).notNull().default(0);
export const kilometres = () =>
  numeric({ precision: 20, scale: DISTANCE_DECIMALS, mode: 'number' });
/** A price or an efficiency. */
export const rate = () => numeric({ precision: 12, scale: PRICE_DECIMALS, mode: 'number' });
export const currencyCode = () => text().$type<CurrencyCode>();

export const pathColumns = {
  originLabel: text().notNull(),
  destLabel: text().notNull(),
  originLat: doublePrecision(),
  originLng: doublePrecision(),
  destLat: doublePrecision(),
  destLng: doublePrecision(),
  polyline: text(),
};
