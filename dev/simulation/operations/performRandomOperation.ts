import type { Operation, OperationContext } from './context';
import { changeGuest, changeRoute, changeVehicle } from './recordOperations';
import { discardStoppedWrite, fixFailedWrite, retryFailedWrite } from './resolutionOperations';
import { settleBalance, settleOnBothSides, voidRecentSettlement } from './settlementOperations';
import { deleteRecentTrip, editRecentTrip, logTrip, logTripAndUndo } from './tripOperations';

const OPERATIONS = {
  logTrip,
  logTripAndUndo,
  editRecentTrip,
  deleteRecentTrip,
  settleBalance,
  settleOnBothSides,
  voidRecentSettlement,
  changeVehicle,
  changeRoute,
  changeGuest,
  fixFailedWrite,
  retryFailedWrite,
  discardStoppedWrite,
} satisfies Record<string, Operation>;

const OPERATION_WEIGHTS: Record<keyof typeof OPERATIONS, number> = {
  logTrip: 20,
  logTripAndUndo: 4,
  editRecentTrip: 16,
  deleteRecentTrip: 4,
  settleBalance: 8,
  settleOnBothSides: 5,
  voidRecentSettlement: 8,
  changeVehicle: 4,
  changeRoute: 4,
  changeGuest: 3,
  fixFailedWrite: 20,
  retryFailedWrite: 6,
  discardStoppedWrite: 20,
};

/** Draws operations until one applies to what the phone shows. */
export async function performRandomOperation(context: OperationContext): Promise<void> {
  const name = context.random.pickKey(OPERATION_WEIGHTS);
  const completion = OPERATIONS[name](context);
  if (!completion) return performRandomOperation(context);
  context.report.incrementCount(`operation.${name}`);
  await completion;
}
