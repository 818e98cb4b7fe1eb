import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { VehicleRow } from '@/components/garage/VehicleRow';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import {
  chooseVehicle,
  limitVehicleChoices,
  type VehicleChoice,
} from '@/lib/tripForm/vehicleChoices';

interface VehicleChoiceListProps {
  form: TripForm;
  choices: VehicleChoice[];
  onAddVehicle: () => void;
}

/** Lists only as many vehicles as leave the price in view. A sheet has all of them. */
export function VehicleChoiceList({ form, choices, onAddVehicle }: VehicleChoiceListProps) {
  const { values, context } = form;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listedChoices = limitVehicleChoices(choices, useIsShortWindow() ? 2 : 3);
  const canAddVehicle = context.vehicles.length < LIMITS.vehicles || values.groupId !== null;
  const addAction = canAddVehicle ? { label: 'Add a car', onPress: onAddVehicle } : undefined;
  const listAction = { label: `All ${choices.length} cars`, onPress: () => setIsSheetOpen(true) };

  function renderChoice({ key, snapshot, caption, isSelected, select }: VehicleChoice) {
    function selectChoice() {
      form.updateValues((current) => chooseVehicle(current, select, context));
      setIsSheetOpen(false);
    }
    return (
      <VehicleRow
        key={key}
        vehicle={snapshot}
        details={caption ? [caption] : []}
        isSelected={isSelected}
        onPress={selectChoice}
      />
    );
  }

  function addVehicle() {
    setIsSheetOpen(false);
    onAddVehicle();
  }

  return (
    <>
      <Section
        title={values.groupId || context.editedTrip ? 'Which car?' : 'Your garage'}
        action={listedChoices.length < choices.length ? listAction : addAction}
      >
        {listedChoices.map(renderChoice)}
        <FieldError message={form.getError('vehicleId')} />
      </Section>
      <Sheet
        visible={isSheetOpen}
        title="All cars"
        onClose={() => setIsSheetOpen(false)}
        footer={
          canAddVehicle && <Button variant="outline" label="Add a car" onPress={addVehicle} />
        }
      >
        {choices.map(renderChoice)}
      </Sheet>
    </>
  );
}
