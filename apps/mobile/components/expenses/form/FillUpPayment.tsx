import { useState } from 'react';
import { GroupPaymentSheet } from '@/components/groups/GroupPaymentSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';

export function FillUpPaymentNotice() {
  return (
    <Notice
      icon="gas-station"
      title="Laps already charge for fuel"
      message="Filled up someone else’s car? Record it as a payment to its owner. Filling your own car needs no entry."
    />
  );
}

/** The owner of the most recently driven vehicle that is not the payer's own. */
function findVehicleOwnerId({ drivers, users, values: { payerId } }: ExpenseForm) {
  return drivers
    .filter(({ vehicleOwnerId }) => vehicleOwnerId !== payerId)
    .filter(({ vehicleOwnerId }) => users.some(({ id }) => id === vehicleOwnerId))
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt))[0]?.vehicleOwnerId;
}

interface FillUpPaymentButtonProps {
  form: ExpenseForm;
  onInvalid: () => void;
  onRecorded: () => void;
}

/** Records a carpool's fill-up as a payment to the vehicle's owner, so that fuel counts once. */
export function FillUpPaymentButton({ form, onInvalid, onRecorded }: FillUpPaymentButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amountCents = form.parsed.groupTotalCents;
  const payment = { fromUser: form.values.payerId, toUser: findVehicleOwnerId(form), amountCents };

  return (
    <>
      <Button
        label="Record as payment"
        onPress={() => (amountCents === undefined ? onInvalid() : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <GroupPaymentSheet
          group={form.group}
          initialPayment={payment}
          onRecorded={onRecorded}
          onDismissed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
