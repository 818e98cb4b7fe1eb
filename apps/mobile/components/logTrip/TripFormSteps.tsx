import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { PriceJumpDialog } from '@/components/fields/PriceJumpDialog';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useDebouncedValue } from '@/lib/forms/useDebouncedValue';
import { playErrorHaptic } from '@/lib/haptics';
import type { RoadRoute } from '@/lib/routing/RoutingService';
import { useElectricTheme } from '@/lib/theme/useElectricTheme';
import { findSnapshot } from '@/lib/tripForm/context';
import { useRoadLookup } from '@/lib/tripForm/geoQueries';
import { isFormStarted } from '@/lib/tripForm/initialValues';
import type { Problem } from '@/lib/tripForm/problems';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { listVehicleChoices } from '@/lib/tripForm/vehicleChoices';
import type { TripDraft } from '@/lib/trips/buildTrip';
import { ParticipantsStep } from './participants/ParticipantsStep';
import { RunningTotal } from './participants/RunningTotal';
import { useFirstGuest } from './participants/useFirstGuest';
import { RemovalNotice } from './RemovalNotice';
import { ReviewStep } from './review/ReviewStep';
import { LocationSheet } from './route/LocationSheet';
import { RouteStep } from './route/RouteStep';
import { STEP_LABELS, StepBar } from './StepBar';
import { getStepNavigation } from './stepNavigation';
import { useOpenSheet } from './useOpenSheet';
import { useSubmitTrip } from './useSubmitTrip';
import { NewVehicleSheet } from './vehicle/NewVehicleSheet';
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
  /** Where Back leads from the step at which the form starts. */
  onLeave?: () => void;
}

/** The four steps with their button, which names the missing input until the step is complete. */
export function TripFormSteps({
  form,
  title,
  actions,
  notice,
  confirmLabel,
  onConfirm,
  onLeave,
}: TripFormStepsProps) {
  const { step, values, context, parsed } = form;
  const firstGuest = useFirstGuest(form);
  // A typed guest is created by the step's button, so the missing rider is no problem.
  const [problem] = firstGuest.isTyped ? [] : form.stepProblems;
  const { nextStep, onBack } = getStepNavigation(form, onLeave);
  const [openSheet, setOpenSheet] = useOpenSheet(step === 'route' && !isFormStarted(values));
  const { submitTrip, isSubmitting, priceQuestion } = useSubmitTrip(form, onConfirm);
  const hasNoVehicle = listVehicleChoices(values, context).length === 0;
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
    if (field === 'vehicleId' && hasNoVehicle) return setOpenSheet('vehicle');
    if (field === 'participants' && step === 'review') return form.openStep('participants');
    if (field === 'participants' && firstGuest.isAsked) return form.focusField('guestName');
    if (field === 'participants' || field === 'conversion') scrollToTop();
    playErrorHaptic();
    form.showErrors();
  }

  function continueForm() {
    if (problem) return resolveProblem(problem);
    if (!nextStep) return submitTrip();
    if (firstGuest.isTyped) return firstGuest.addGuest(nextStep);
    form.openStep(nextStep);
    if (nextStep === 'vehicle' && hasNoVehicle) setOpenSheet('vehicle');
  }

  const nextLabel = nextStep ? `Next: ${STEP_LABELS[nextStep]}` : confirmLabel;
  return (
    <Screen
      title={title}
      actions={actions}
      onBack={onBack}
      subheader={<StepBar form={form} />}
      scrollRef={scrollRef}
      footer={
        <>
          {step === 'participants' && <RunningTotal form={form} />}
          <Button
            label={problem?.prompt ?? nextLabel}
            loading={isSubmitting || firstGuest.isAdding || lookup.isFetching}
            disabled={step === 'review' && settledStep !== 'review'}
            onPress={continueForm}
          />
        </>
      }
    >
      {notice}
      <RemovalNotice form={form} removal="group" />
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
      {step === 'participants' && <ParticipantsStep form={form} firstGuest={firstGuest} />}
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
      <NewVehicleSheet
        form={form}
        visible={openSheet === 'vehicle'}
        nextStep={hasNoVehicle ? nextStep : undefined}
        onClose={closeSheet}
      />
      {priceQuestion && <PriceJumpDialog {...priceQuestion} />}
    </Screen>
  );
}
