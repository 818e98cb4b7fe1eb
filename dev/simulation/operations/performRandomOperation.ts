import type { Operation, OperationContext } from './context';
import { changeRoute, changeVehicle } from './garageOperations';
import {
  addExpense,
  addGroup,
  changeRecentExpense,
  declineRecentExpense,
  makeSuggestedPayment,
  voidGroupPayment,
} from './groupOperations';
import { addGuestOnBothPhones, changeGuest } from './guestOperations';
import { inviteToGroup, settleAndLeaveGroup, shareGuestClaim } from './membershipOperations';
import { discardFailedWrite, fixFailedWrite, retryFailedWrite } from './resolutionOperations';
import {
  settleBalance,
  settleGuestBalance,
  settleOnBothSides,
  voidPaymentOnBothPhones,
  voidRecentPayment,
} from './settlementOperations';
import {
  changeTripOnBothPhones,
  declineRecentTrip,
  deleteRecentTrip,
  editRecentTrip,
  logTrip,
  logTripAndUndo,
} from './tripOperations';

const OPERATIONS = {
  logTrip,
  logTripAndUndo,
  editRecentTrip,
  deleteRecentTrip,
  changeTripOnBothPhones,
  settleBalance,
  settleOnBothSides,
  voidRecentPayment,
  voidPaymentOnBothPhones,
  changeVehicle,
  changeRoute,
  changeGuest,
  addGuestOnBothPhones,
  addGroup,
  addExpense,
  changeRecentExpense,
  declineRecentExpense,
  makeSuggestedPayment,
  voidGroupPayment,
  declineRecentTrip,
  settleGuestBalance,
  inviteToGroup,
  settleAndLeaveGroup,
  shareGuestClaim,
  fixFailedWrite,
  retryFailedWrite,
  discardFailedWrite,
} satisfies Record<string, Operation>;

const OPERATION_WEIGHTS: Record<keyof typeof OPERATIONS, number> = {
  logTrip: 20,
  logTripAndUndo: 4,
  editRecentTrip: 14,
  deleteRecentTrip: 3,
  changeTripOnBothPhones: 10,
  settleBalance: 10,
  settleOnBothSides: 5,
  voidRecentPayment: 3,
  voidPaymentOnBothPhones: 3,
  changeVehicle: 4,
  changeRoute: 4,
  changeGuest: 4,
  addGuestOnBothPhones: 3,
  addGroup: 4,
  addExpense: 12,
  changeRecentExpense: 8,
  declineRecentExpense: 4,
  makeSuggestedPayment: 7,
  voidGroupPayment: 3,
  declineRecentTrip: 6,
  settleGuestBalance: 3,
  inviteToGroup: 4,
  settleAndLeaveGroup: 3,
  shareGuestClaim: 3,
  fixFailedWrite: 20,
  retryFailedWrite: 6,
  discardFailedWrite: 16,
};

/** Draws operations until one applies to what the phone shows. */
export async function performRandomOperation(context: OperationContext): Promise<void> {
  const name = context.random.pickKey(OPERATION_WEIGHTS);
  const completion = OPERATIONS[name](context);
  if (!completion) return performRandomOperation(context);
  context.runReport.incrementCount(`operation.${name}`);
  await completion;
}
