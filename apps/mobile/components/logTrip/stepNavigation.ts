import type { TripForm } from '@/lib/tripForm/useTripForm';
import { STEPS } from '@/lib/tripForm/values';

/** Where the step's button and Back lead. `onLeave` leaves the form, where Back can do so. */
export function getStepNavigation(form: TripForm, onLeave: (() => void) | undefined) {
  const { step, lastOpenIndex, context } = form;
  const { returnsToReview } = form.values;
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[Math.max(stepIndex + 1, returnsToReview ? lastOpenIndex : 0)];

  function openPreviousStep() {
    if (!context.editedTrip) form.setValues({ returnsToReview: false });
    if (previousStep) form.openStep(previousStep);
  }

  function getBackHandler() {
    if (returnsToReview && step === 'review' && onLeave) return onLeave;
    if (returnsToReview && step !== 'review' && STEPS[lastOpenIndex] === 'review')
      return () => form.openStep('review');
    return previousStep ? openPreviousStep : onLeave;
  }

  return { nextStep, onBack: getBackHandler() };
}
