import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { VehicleSheet } from '@/components/garage/VehicleSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useDebouncedValue } from '@/lib/forms/useDebouncedValue';
import { playErrorHaptic } from '@/lib/haptics';
import type { RoadRoute } from '@/lib/routing/RoutingService';
import { useElectricTheme } from '@/lib/theme/useElectricTheme';
import { findSnapshot, getCurrency, isGarageEmpty } from '@/lib/tripForm/context';
import { useRoadLookup } from '@/lib/tripForm/geoQueries';
import type { Problem } from '@/lib/tripForm/problems';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { STEPS } from '@/lib/tripForm/values';
import { selectVehicle } from '@/lib/tripForm/vehicleChanges';
import type { TripDraft } from '@/lib/trips/buildTrip';
import { ParticipantsStep } from './participants/ParticipantsStep';
import { ReviewStep } from './review/ReviewStep';
import type { EndpointName } from './route/endpointText';
import { LocationSheet } from './route/LocationSheet';
import { RouteStep } from './route/RouteStep';
import { STEP_LABELS, StepBar } from './StepBar';
import { useSubmitTrip } from './useSubmitTrip';
import { VehicleStep } from './vehicle/VehicleStep';

/** Confirm replaces "Next: Review" in the same position, so it is disabled for the duration of a double tap. */
const CONFIRM_DELAY_MS = 600;

interface TripFormStepsProps {
  form: TripForm;
  title: string;
  actions?: ReactNode;
  /** Rendered above the step. */
  notice?: ReactNode;
  confirmLabel: string;
  /** Queues the trip. A rejection is shown as a storage error. */
  onConfirm: (draft: TripDraft) => Promise<void>;
}

/** The four steps with their button, which names the missing input until the step is complete. */
export function TripFormSteps({
  form,
  title,
  actions,
  notice,
  confirmLabel,
  onConfirm,
}: TripFormStepsProps) {
  const { step, values, context, parsed } = form;
  const [problem] = form.stepProblems;
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  const [openSheet, setOpenSheet] = useState<EndpointName | 'vehicle' | null>(null);
  const { submitTrip, isSubmitting } = useSubmitTrip(form, onConfirm);
  const settledStep = useDebouncedValue(step, CONFIRM_DELAY_MS);
  useElectricTheme(findSnapshot(values, context)?.fuelType === 'electric');

  // The road is stored in the form, so that a draft keeps its distance offline.
  const lookup = useRoadLookup(values);
  const storeRoad = useEffectEvent((road: RoadRoute) => form.setValues({ road }));
  useEffect(() => {
    if (lookup.data) storeRoad(lookup.data);
  }, [lookup.data]);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0 });
  const closeSheet = () => setOpenSheet(null);

  function resolveProblem({ field }: Problem) {
    if (field === 'origin' || field === 'destination') return setOpenSheet(field);
    if (field === 'road') return form.startTypingDistance();
    if (field === 'vehicleId' && isGarageEmpty(context)) return setOpenSheet('vehicle');
    if (field === 'participants' && step === 'review') return form.openStep('participants');
    if (field === 'participants') scrollToTop();
    playErrorHaptic();
    form.showErrors();
  }

  function continueForm() {
    if (problem) return resolveProblem(problem);
    if (!nextStep) return void submitTrip();
    form.openStep(nextStep);
    if (nextStep === 'vehicle' && isGarageEmpty(context)) setOpenSheet('vehicle');
  }

  const nextLabel = nextStep ? `Next: ${STEP_LABELS[nextStep]}` : confirmLabel;
  return (
    <Screen
      title={title}
      actions={actions}
      onBack={previousStep && (() => form.openStep(previousStep))}
      subheader={<StepBar form={form} />}
      scrollRef={scrollRef}
      footer={
        <Button
          label={problem?.prompt ?? nextLabel}
          loading={isSubmitting || lookup.isFetching}
          disabled={step === 'review' && settledStep !== 'review'}
          onPress={continueForm}
        />
      }
    >
      {notice}
      {step === 'route' && (
        <RouteStep
          form={form}
          lookup={lookup}
          onSearch={setOpenSheet}
          onRouteSelected={scrollToTop}
        />
      )}
      {step === 'vehicle' && (
        <VehicleStep form={form} onAddVehicle={() => setOpenSheet('vehicle')} />
      )}
      {step === 'participants' && <ParticipantsStep form={form} />}
      {step === 'review' && parsed.trip && <ReviewStep form={form} trip={parsed.trip} />}
      {(['origin', 'destination'] as const).map((name) => (
        <LocationSheet
          key={name}
          form={form}
          name={name}
          visible={openSheet === name}
          onClose={closeSheet}
          onSearchDestination={() => setOpenSheet('destination')}
        />
      ))}
      <VehicleSheet
        visible={openSheet === 'vehicle'}
        currency={getCurrency(values, context)}
        onClose={closeSheet}
        onSaved={(vehicle) =>
          form.updateValues((current) => selectVehicle(current, vehicle, context))
        }
      />
    </Screen>
  );
}
