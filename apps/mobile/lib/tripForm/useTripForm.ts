import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toTripAt } from '@/lib/dates';
import type { TripFormContext } from './context';
import { parseTripForm } from './parseTripForm';
import type { FieldName } from './problems';
import { reconcileValues } from './reconcileValues';
import { switchToManualDistance } from './routeChanges';
import { useGroupContext } from './useGroupContext';
import { STEPS, tripFormSchema, type Step, type TripFormValues } from './values';
import { selectDefaultVehicle } from './vehicleChanges';

export type TripForm = ReturnType<typeof useTripForm>;

const FIELD_NAMES = tripFormSchema.keyof().options;

/** The state of the four steps, for a new trip and for an edit. */
export function useTripForm(defaultValues: TripFormValues, accountContext: TripFormContext) {
  const { control, getValues, setValue, setFocus } = useForm({ defaultValues });
  // Parsing copies the values, which react-hook-form mutates in place.
  const storedValues = useWatch({ control, compute: (current) => tripFormSchema.parse(current) });
  const context = useGroupContext(accountContext, storedValues.groupId);
  const [stepWithErrorsShown, setStepWithErrorsShown] = useState<Step | null>(null);

  // Focus waits for the next commit, because the same update may mount the field.
  const [focusRequest, setFocusRequest] = useState<{ field: FieldName } | null>(null);
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.field);
  }, [focusRequest, setFocus]);
  const focusField = (field: FieldName) => setFocusRequest({ field });

  /** Applies a pure change, such as those of `routeChanges`. */
  function updateValues(change: (current: TripFormValues) => TripFormValues) {
    const current = getValues();
    const next = change(current);
    for (const name of FIELD_NAMES) {
      if (next[name] !== current[name]) setValue(name, next[name]);
    }
  }

  function setValues(changes: Partial<TripFormValues>) {
    updateValues((current) => ({ ...current, ...changes }));
  }

  function replaceValues(nextValues: TripFormValues) {
    setStepWithErrorsShown(null);
    setValues(nextValues);
  }

  const values = reconcileValues(storedValues, context);
  const parsed = parseTripForm(values, context, toTripAt(new Date()));
  // A step opens only when every earlier step is complete.
  const lastOpenIndex = STEPS.indexOf(parsed.problems[0]?.step ?? 'review');
  const step = STEPS[Math.min(STEPS.indexOf(values.step), lastOpenIndex)] ?? 'route';
  const stepProblems = parsed.problems.filter((problem) => problem.step === step);

  const isOutdated = values !== storedValues || step !== values.step;
  const storeReconciledValues = useEffectEvent(() =>
    updateValues((current) => ({ ...reconcileValues(current, context), step })),
  );
  useEffect(() => {
    if (isOutdated) storeReconciledValues();
  }, [isOutdated]);

  function openStep(nextStep: Step) {
    setStepWithErrorsShown(null);
    updateValues((current) => ({
      ...(nextStep === 'vehicle' ? selectDefaultVehicle(current, context) : current),
      step: nextStep,
    }));
  }

  /** Opens `nextStep` for a change, after which its button returns to Review. */
  function reviseStep(nextStep: Step) {
    setValues({ returnsToReview: true });
    openStep(nextStep);
  }

  /** Shows the step's errors from now on, and focuses the first text field that has one. */
  function showErrors() {
    setStepWithErrorsShown(step);
    if (stepProblems[0]) focusField(stepProblems[0].field);
  }

  function startTypingDistance() {
    updateValues(switchToManualDistance);
    focusField('distanceText');
  }

  function getError(field: FieldName): string | undefined {
    if (stepWithErrorsShown !== step) return undefined;
    return stepProblems.find((problem) => problem.field === field)?.message;
  }

  return {
    control,
    context,
    values,
    parsed,
    step,
    stepProblems,
    lastOpenIndex,
    updateValues,
    setValues,
    replaceValues,
    openStep,
    reviseStep,
    showErrors,
    focusField,
    startTypingDistance,
    getError,
  };
}
