import type { Limit } from 'p-limit';
import type { Account } from '@/lib/session/account';
import type { Model } from '../model';
import type { Phone } from '../phone';
import type { Random } from '../random';
import type { RunReport } from '../runReport';

export interface OperationContext {
  phone: Phone;
  /** The account that is open on `phone`. A restart replaces it. */
  account: Account;
  phones: Phone[];
  model: Model;
  random: Random;
  runReport: RunReport;
  /** Runs a task between two requests, so that the model knows its position in the server's order. */
  runExclusively: Limit;
  /** Unique to the operation. It names the version that the operation writes. */
  label: string;
}

/** Returns null when the phone shows nothing to which the operation applies. */
export type Operation = (context: OperationContext) => Promise<unknown> | null;

/** The context for a further step of the same operation, on `phone`. */
export async function continueOnPhone(
  context: OperationContext,
  phone: Phone,
): Promise<OperationContext> {
  await phone.restartAppIfKilled();
  return { ...context, phone, account: phone.getAccount(), label: `${context.label}x` };
}

/** The other phone of the same account, if there is one. */
export function findSecondPhone({ phone, phones, account }: OperationContext): Phone | undefined {
  return phones.find((other) => other !== phone && other.getAccount().userId === account.userId);
}
