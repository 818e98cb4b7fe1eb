import { Disclosure } from '@/components/ui/Disclosure';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { listParticipants } from '@/lib/tripForm/candidates';
import { findSnapshot, isFuelByReceipts } from '@/lib/tripForm/context';
import { listPortionDetails } from '@/lib/tripForm/describePortion';
import { listFuelPayerIds, toggleFuelPayer } from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { ExtraCostList } from './ExtraCostList';
import { ParticipantChips } from './ParticipantChips';
import { PortionList } from './PortionList';

export function ParticipantOptions({ form }: { form: TripForm }) {
  const { values, context } = form;
  const participants = listParticipants(values, context);
  const hasPortions = participants.some((item) => listPortionDetails(item, values).length > 0);
  const isUsed = values.payerIds !== null || values.extraCosts.length > 0 || hasPortions;
  const energyName = findSnapshot(values, context)?.fuelType === 'electric' ? 'charging' : 'fuel';

  return (
    <Disclosure
      summary="Part of the way, shares, who paid, tolls"
      defaultExpanded={isUsed || values.stops.length > 0}
      hasError={form.stepProblems.some(
        ({ field }) => field !== 'participants' && form.getError(field),
      )}
    >
      <PortionList form={form} participants={participants} />
      {!isFuelByReceipts(values, context) && (
        <Section title={`Who paid for ${energyName}`}>
          <ParticipantChips
            context={context}
            candidates={participants}
            selectedIds={listFuelPayerIds(values)}
            role="checkbox"
            labelSuffix={`paid for ${energyName}`}
            onPress={(userId) => form.updateValues((current) => toggleFuelPayer(current, userId))}
          />
          <FieldError message={form.getError('payerIds')} />
        </Section>
      )}
      <ExtraCostList form={form} />
    </Disclosure>
  );
}
