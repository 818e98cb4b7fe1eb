import {
  getUserAmounts,
  passDeclinedAmounts,
  type DeclinableEntry,
  type ExpenseShare,
} from '@pitsplit/shared';

export type ShareAmounts = Omit<ExpenseShare, 'weight'>;

/** Each user's share after declines, in the expense's currency and in its group's. */
export function listShareAmounts(
  shares: readonly ExpenseShare[],
  entry: DeclinableEntry,
): ShareAmounts[] {
  const passShares = (field: 'shareCents' | 'convertedShareCents') =>
    passDeclinedAmounts(
      shares.map((share) => ({
        userId: share.userId,
        shareCents: share[field] ?? 0,
        paidCents: 0,
      })),
      entry,
    );
  const isConverted = shares.some(({ convertedShareCents }) => convertedShareCents !== null);
  const convertedAmounts = passShares('convertedShareCents');

  return passShares('shareCents').map(({ userId, shareCents }) => ({
    userId,
    shareCents,
    convertedShareCents: isConverted ? getUserAmounts(convertedAmounts, userId).shareCents : null,
  }));
}
