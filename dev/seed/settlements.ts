import { randomUUID } from 'node:crypto';
import * as api from '@/lib/api/generated';
import type { User } from '../resilience/users';
import type { DemoUsers } from './users';

/** Records the payment of `fraction` of the pair's USD balance, by whichever of the two owes it. */
async function settleBalance({ client, userId }: User, otherUser: User, fraction: number) {
  const { data: ledger } = await api.getLedger({ client });
  const entry = ledger.entries.find(({ user }) => user.id === otherUser.userId);
  const netCents = entry?.balances.find(({ currency }) => currency === 'USD')?.netCents ?? 0;
  const body: api.SettlementInput = {
    id: randomUUID(),
    fromUser: netCents > 0 ? otherUser.userId : userId,
    toUser: netCents > 0 ? userId : otherUser.userId,
    amountCents: Math.ceil(Math.abs(netCents) * fraction),
    currency: 'USD',
  };
  return (await api.createSettlement({ client, body })).data;
}

/** A full payment, a partial one and a voided one. */
export async function recordSettlements({
  users: { ace, bea, cal, zoe },
}: DemoUsers): Promise<void> {
  await settleBalance(zoe, ace, 1);
  await settleBalance(ace, bea, 0.5);
  const { id } = await settleBalance(cal, ace, 0.25);
  await api.voidSettlement({ client: ace.client, path: { id } });
}
