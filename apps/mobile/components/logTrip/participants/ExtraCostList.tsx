import { EXTRA_COST_KINDS, LIMITS, type ExtraCostKind } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { listParticipants } from '@/lib/tripForm/candidates';
import {
  addExtraCost,
  hasParticipant,
  listDriverIds,
  removeExtraCost,
  setExtraCostPayer,
} from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { EXTRA_COST_LABELS } from '@/lib/trips/describeTrip';
import { AmountField } from '../AmountField';
import { chipStyles, ParticipantChips } from './ParticipantChips';

export function ExtraCostList({ form }: { form: TripForm }) {
  const { values, context } = form;
  const payers = listParticipants(values, context);

  function addCost(kind: ExtraCostKind) {
    const [driverId = null] = listDriverIds(values);
    const payerId = hasParticipant(values, context.userId) ? context.userId : driverId;
    const cost = { kind, amountText: '', payerId };
    form.updateValues((current) => addExtraCost(current, cost));
    form.focusField(`extraCosts.${values.extraCosts.length}.amountText`);
  }

  return (
    <Section title="Extra costs">
      {values.extraCosts.map(({ kind, payerId }, index) => (
        <Card key={index}>
          <AmountField
            form={form}
            name={`extraCosts.${index}.amountText`}
            label={EXTRA_COST_LABELS[kind]}
          />
          <View style={styles.payerHeading}>
            <BodyText size={13} tone="muted">
              Paid by
            </BodyText>
            <IconButton
              plain
              icon="trash-can-outline"
              tone="muted"
              label={`Remove ${EXTRA_COST_LABELS[kind].toLowerCase()}`}
              onPress={() => form.updateValues((current) => removeExtraCost(current, index))}
            />
          </View>
          <ParticipantChips
            context={context}
            candidates={payers}
            selectedIds={[payerId]}
            role="radio"
            labelSuffix={`paid the ${EXTRA_COST_LABELS[kind].toLowerCase()}`}
            onPress={(userId) =>
              form.updateValues((current) => setExtraCostPayer(current, index, userId))
            }
          />
          <FieldError message={form.getError(`extraCosts.${index}.payerId`)} />
        </Card>
      ))}
      {values.extraCosts.length < LIMITS.extraCosts ? (
        <View style={chipStyles.row}>
          {EXTRA_COST_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon="plus"
              label={EXTRA_COST_LABELS[kind]}
              accessibilityLabel={`Add ${EXTRA_COST_LABELS[kind].toLowerCase()}`}
              onPress={() => addCost(kind)}
            />
          ))}
        </View>
      ) : (
        <BodyText size={13} tone="muted">
          A lap can have up to {LIMITS.extraCosts} extra costs.
        </BodyText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  payerHeading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
