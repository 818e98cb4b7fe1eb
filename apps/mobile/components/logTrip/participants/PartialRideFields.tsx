import type { ParseResult } from '@pitsplit/shared';
import { View } from 'react-native';
import { InputChoices } from '@/components/fields/InputChoices';
import { FieldError } from '@/components/ui/FieldError';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { listPointNames } from '@/lib/tripForm/describePortion';
import { getLegDistancesKm } from '@/lib/tripForm/parseRoute';
import { setOneWay, setPartialRide } from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { FormParticipant, PartialRide } from '@/lib/tripForm/values';

const MODE_OPTIONS = [
  { value: 'whole', label: 'Whole lap' },
  { value: 'oneWay', label: 'One way' },
  { value: 'span', label: 'Between stops' },
  { value: 'distance', label: 'A distance' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];
type Span = Extract<PartialRide, { kind: 'span' }>;

interface SpanFieldsProps {
  span: Span;
  pointNames: string[];
  onChange: (span: Span) => void;
}

/** Joining at or after the point of leaving moves that point to the destination. */
function SpanFields({ span, pointNames, onChange }: SpanFieldsProps) {
  const options = pointNames.map((label, index) => ({ value: String(index), label }));

  function setFromIndex(fromIndex: number) {
    const toIndex = span.toIndex > fromIndex ? span.toIndex : pointNames.length - 1;
    onChange({ ...span, fromIndex, toIndex });
  }

  return (
    <>
      <Section title="Joins at">
        <RadioChips
          label="Joins at"
          options={options.slice(0, -1)}
          value={String(span.fromIndex)}
          onChange={(value) => setFromIndex(Number(value))}
        />
      </Section>
      <Section title="Leaves at">
        <RadioChips
          label="Leaves at"
          options={options.slice(span.fromIndex + 1)}
          value={String(span.toIndex)}
          onChange={(value) => onChange({ ...span, toIndex: Number(value) })}
        />
      </Section>
    </>
  );
}

interface PartialRideFieldsProps {
  form: TripForm;
  participant: FormParticipant;
  /** The rider's parsed distance. */
  result: ParseResult<unknown>;
  isErrorShown: boolean;
}

export function PartialRideFields(props: PartialRideFieldsProps) {
  const { form, participant, result, isErrorShown } = props;
  const { values } = form;
  const { userId, isOneWay, partialRide } = participant;
  const mode: Mode = partialRide?.kind ?? (isOneWay && values.isReturn ? 'oneWay' : 'whole');
  const hasSpans = getLegDistancesKm(values) !== null || mode === 'span';
  const isOffered = { whole: true, oneWay: values.isReturn, span: hasSpans, distance: true };
  const error = result.ok || !isErrorShown ? undefined : result.message;

  const changePartialRide = (next: PartialRide) =>
    form.updateValues((current) => setPartialRide(current, userId, next));
  const changeText = (text: string) => changePartialRide({ kind: 'distance', text, exactKm: null });

  function changeMode(nextMode: Mode) {
    if (nextMode === mode) return;
    if (nextMode === 'distance') return changeText('');
    if (nextMode === 'span')
      return changePartialRide({ kind: 'span', fromIndex: 1, toIndex: values.stops.length + 1 });
    form.updateValues((current) => setOneWay(current, userId, nextMode === 'oneWay'));
  }

  return (
    <>
      <Section title="How far?">
        <RadioChips
          label="How far?"
          options={MODE_OPTIONS.filter(({ value }) => isOffered[value])}
          value={mode}
          onChange={changeMode}
        />
      </Section>
      {partialRide?.kind === 'span' && (
        <>
          <SpanFields
            span={partialRide}
            pointNames={listPointNames(values)}
            onChange={changePartialRide}
          />
          <FieldError message={result.ok ? undefined : result.message} />
        </>
      )}
      {partialRide?.kind === 'distance' && (
        <View>
          <TextField
            label="Distance ridden"
            hint={values.isReturn ? 'In total, both ways together.' : undefined}
            suffix={values.distanceUnit}
            font="pixel"
            keyboardType="decimal-pad"
            autoFocus={partialRide.text === ''}
            value={partialRide.text}
            error={error}
            onChangeText={changeText}
          />
          <InputChoices result={result} onChoose={changeText} />
        </View>
      )}
    </>
  );
}
