import { findResolution } from '@/lib/sync/findResolution';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { getShownLedger, listShownWrites } from '../phoneViews';
import type { Operation, OperationContext } from './context';
import { editExpense, listActiveExpenses } from './groupOperations';
import { changeGuestName } from './guestOperations';
import { editTrip, listEditableTrips } from './tripOperations';

/** An operation on a failed write and the options that the Sync screen shows for it. */
function defineResolution(
  resolveWrite: (
    context: OperationContext,
    write: TrackedWrite,
    resolution: ReturnType<typeof findResolution>,
  ) => ReturnType<Operation>,
): Operation {
  return (context) => {
    const { account, random } = context;
    const failedWrites = listShownWrites(account).filter(({ state }) => state === 'failed');
    if (failedWrites.length === 0) return null;
    const write = random.pickItem(failedWrites);
    return resolveWrite(context, write, findResolution(write, getShownLedger(account), String));
  };
}

export const fixFailedWrite = defineResolution((context, write, { fixes }) => {
  if (fixes.length === 0) return null;
  const fix = context.random.pickItem(fixes);
  const { entityId, intent, version } = context.model.getWrite(write.id);
  if (fix.kind === 'renameGuest')
    return changeGuestName(context, entityId, version?.groupId ?? undefined);
  if (fix.kind === 'navigate') {
    const trip = listEditableTrips(context).find(({ id }) => id === entityId);
    if (trip) return editTrip(context, trip);
    const expense = listActiveExpenses(context).find(({ id }) => id === entityId);
    return expense ? editExpense(context, expense) : null;
  }

  if (intent.type !== 'payment') throw new Error(`${write.kind} offers the fix "${fix.label}"`);
  // "Record 400" names a new amount. "Record anyway" and "It’s a second payment" keep it.
  const amountCents = Number(/\d+/.exec(fix.label)?.[0] ?? intent.payment.amountCents);
  const payment = { ...intent.payment, amountCents };
  return context.phone.performAction(
    { entityId, intent: { type: 'payment', payment, isConfirmed: true } },
    (account) => account.submitWrite(fix.operation),
  );
});

export const retryFailedWrite = defineResolution(({ phone, model }, { id }, { canRetry }) => {
  const { entityId, intent } = model.getWrite(id);
  if (!canRetry) return null;
  return phone.performAction({ entityId, intent }, (account) => account.retryWrite(id));
});

/** The held writes to the same record must be discarded with it. */
export const discardFailedWrite = defineResolution(async ({ phone, runReport }, write) => {
  const entityId = write.payload.entity.id;
  const listRecordWrites = () =>
    listShownWrites(phone.getAccount()).filter(
      ({ payload, sequence }) => payload.entity.id === entityId && sequence >= write.sequence,
    );
  if (listRecordWrites().length > 1) runReport.incrementCount('check.discardWithHeldWrites');
  await phone.performAction({ entityId }, (account) => account.discardWrite(write.id));

  // A kill can prevent the discard, but must not leave only a part of it done.
  const [remainingWrite] = listRecordWrites();
  if (remainingWrite && remainingWrite.id !== write.id) {
    runReport.addViolation(
      `${phone.name}: write ${remainingWrite.id} is still queued after a discard`,
    );
  }
});
