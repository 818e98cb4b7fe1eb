import { useState } from 'react';
import { VehicleSheet } from '@/components/garage/VehicleSheet';
import { Section } from '@/components/ui/Section';
import type { VehicleDraft } from '@/lib/sync/resources/vehicles';
import { listCandidates } from '@/lib/tripForm/candidates';
import { getCurrency, isFuelByReceipts } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { Step } from '@/lib/tripForm/values';
import { selectUsedVehicle, selectVehicle } from '@/lib/tripForm/vehicleChanges';
import { chooseVehicle, type VehicleChoice } from '@/lib/tripForm/vehicleChoices';
import { ParticipantChips } from '../participants/ParticipantChips';

interface NewVehicleSheetProps {
  form: TripForm;
  visible: boolean;
  /** Opens once the vehicle is saved, unless its price is still missing. */
  nextStep?: Step;
  onClose: () => void;
}

/** Adds a vehicle to the garage and the form. In a group, another member's goes to the form only. */
export function NewVehicleSheet({ form, visible, nextStep, onClose }: NewVehicleSheetProps) {
  const { values, context } = form;
  const owners = values.groupId ? listCandidates(values, context) : [];
  const [chosenOwnerId, setChosenOwnerId] = useState<string>();
  const ownerId = owners.find(({ userId }) => userId === chosenOwnerId)?.userId ?? context.userId;
  const currency = getCurrency(values, context);

  function applyChoice(select: VehicleChoice['select']) {
    form.updateValues((current) => ({
      ...chooseVehicle(current, select, context),
      step: nextStep ?? current.step,
    }));
  }

  function selectMemberVehicle({ lastPrice, lastPriceCurrency, ...vehicleSnapshot }: VehicleDraft) {
    const price = { price: lastPrice, currency: lastPriceCurrency ?? currency };
    const used = { ...price, vehicleOwnerId: ownerId, vehicleSnapshot };
    applyChoice((current) => selectUsedVehicle(current, used, context));
  }

  return (
    <VehicleSheet
      visible={visible}
      currency={currency}
      hasPrice={!isFuelByReceipts(values, context)}
      onClose={onClose}
      onSaved={(vehicle) => applyChoice((current) => selectVehicle(current, vehicle, context))}
      onDrafted={ownerId === context.userId ? undefined : selectMemberVehicle}
    >
      {owners.length > 1 && (
        <Section title="Whose car?">
          <ParticipantChips
            context={context}
            candidates={owners}
            selectedIds={[ownerId]}
            role="radio"
            labelSuffix="as the owner"
            onPress={setChosenOwnerId}
          />
        </Section>
      )}
    </VehicleSheet>
  );
}
