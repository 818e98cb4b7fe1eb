import { BodyText } from '@/components/ui/BodyText';
import { Disclosure } from '@/components/ui/Disclosure';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { findSnapshot, listParticipants } from '@/lib/tripForm/context';
import { listFuelPayerIds, setOneWay, toggleFuelPayer } from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { ExtraCostList } from './ExtraCostList';
import { ParticipantChips } from './ParticipantChips';

export function ParticipantOptions({ form }: { form: TripForm }) {
  const { values, context } = form;
  const participants = listParticipants(values, context);
  const payers = participants.filter(({ kind }) => kind !== 'guest');
  const riders = participants.filter(({ isDriver }) => !isDriver);
  const oneWayIds = riders.filter(({ isOneWay }) => isOneWay).map(({ userId }) => userId);
  const energyName = findSnapshot(values, context)?.fuelType === 'electric' ? 'charging' : 'fuel';

  return (
    <Disclosure
      summary={`Tolls and parking, who paid${values.isReturn ? ', one-way riders' : ''}`}
      defaultExpanded={values.payerIds !== null || values.extraCosts.length + oneWayIds.length > 0}
      hasError={form.stepProblems.some(
        ({ field }) => field !== 'participants' && form.getError(field),
      )}
    >
      <Section title={`Who paid for ${energyName}`}>
        <ParticipantChips
          context={context}
          candidates={payers}
          selectedIds={listFuelPayerIds(values)}
          role="checkbox"
          labelSuffix={`paid for ${energyName}`}
          onPress={(userId) => form.updateValues((current) => toggleFuelPayer(current, userId))}
        />
        <FieldError message={form.getError('payerIds')} />
      </Section>
      {values.isReturn && riders.length > 0 && (
        <Section title="One way only">
          <BodyText size={13} tone="muted">
            A rider who came one way pays half a share.
          </BodyText>
          <ParticipantChips
            context={context}
            candidates={riders}
            selectedIds={oneWayIds}
            role="checkbox"
            labelSuffix="rode one way"
            onPress={(userId) =>
              form.updateValues((current) =>
                setOneWay(current, userId, !oneWayIds.includes(userId)),
              )
            }
          />
        </Section>
      )}
      <ExtraCostList form={form} payers={payers} />
    </Disclosure>
  );
}
