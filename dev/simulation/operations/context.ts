import type { Account } from '@/lib/session/account';
import type { Phone } from '../phone';
import type { Random } from '../random';
import type { Report } from '../report';

export interface OperationContext {
  phone: Phone;
  /** The account that is open on `phone`. */
  account: Account;
  phones: Phone[];
  random: Random;
  report: Report;
  /** Unique to the operation. It names the version that the operation writes. */
  label: string;
}

/** Returns null when the phone shows nothing to which the operation applies. */
export type Operation = (context: OperationContext) => Promise<void> | null;
