import { resubmitSettlement } from '@/lib/sync/resources/settlements';
import { discardWrite, retryWrite } from '@/lib/sync/submitWrite';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { findResolution } from '@/lib/sync/findResolution';
import { listShownEntries, listShownWrites } from '../phoneViews';
import type { Operation, OperationContext } from './context';
import { buildPaymentIntent } from './settlementOperations';
import { editTrip, listEditableTrips } from './tripOperations';

/** Applies the fix that the sync screen offers for `write`, if there is one. */
function fixWrite(context: OperationContext, write: TrackedWrite): Promise<void> | null {
  const { phone, account } = context;
  const entityId = write.payload.entity.id;
  const { fix } = findResolution(write, listShownEntries(account), String);
  if (fix?.kind === 'resubmit') {
    const { amountCents } = fix;
    const intent = buildPaymentIntent({ ...fix.write.payload.entity, amountCents });
    return phone.performAction({ entityId, intent }, () =>
      resubmitSettlement(account, fix.write, fix.entry, amountCents),
    );
  }
  const trip = listEditableTrips(context).find(({ id }) => id === entityId);
  return fix && trip ? editTrip(context, trip) : null;
}

function pickWrite({ account, random }: OperationContext, states: TrackedWrite['state'][]) {
  const writes = listShownWrites(account).filter(({ state }) => states.includes(state));
  return writes.length > 0 ? random.pickItem(writes) : null;
}

export const fixFailedWrite: Operation = (context) => {
  const write = pickWrite(context, ['failed']);
  return write && fixWrite(context, write);
};

export const retryFailedWrite: Operation = (context) => {
  const write = pickWrite(context, ['failed']);
  return write && context.phone.performAction({}, (account) => retryWrite(account, write.id));
};

export const discardStoppedWrite: Operation = (context) => {
  const write = pickWrite(context, context.random.drawBoolean(0.8) ? ['failed'] : ['blocked']);
  return (
    write &&
    context.phone.performAction({ entityId: write.payload.entity.id }, (account) =>
      discardWrite(account, write.id),
    )
  );
};
